import type { Page } from '@playwright/test';

import type { AdminItem, ItemType } from '../apps/mobile/src/api/generated/schema';
import type { Account } from './support/account';
import {
  attachFile,
  getFixtureUrl,
  getItemRow,
  getSheet,
  importItem,
  importLink,
  JOB_TIMEOUT,
  openReview,
  test,
} from './support/admin';
import { askQuestion, getLatestExchange, getSearchInput } from './support/assistant';
import { scrollToFeedEnd } from './support/feed';
import { expect } from './support/fixtures';
import { dragBetween, getButton, getPositionSec } from './support/playback';

interface ImportedItem {
  type: ItemType;
  title: string;
  searchText: string;
  question: string;
}

const FEED_FILTERS = { podcast: 'Listen', book: 'Read', video: 'Watch', wiki: 'Know' };
const BOOK = { title: 'The Sourdough Notebook', fileName: 'the-sourdough-notebook.md' };

let editor: Account;

test.beforeEach(async ({ page, signIn }) => {
  editor = await signIn({ role: 'editor' });
  await page.goto('/admin');
});

async function publishFromQueue(page: Page, title: string): Promise<void> {
  await openReview(page, title);
  await getButton(page, 'Publish').click();
  await expect(page).toHaveURL(/\/admin$/);
  await expect(getItemRow(page, title)).toBeHidden();
}

async function expectLearnerFindsItem(page: Page, item: ImportedItem): Promise<void> {
  await page.goto('/');
  await page.getByRole('radio', { name: FEED_FILTERS[item.type] }).click();
  expect(await scrollToFeedEnd(page)).toContain(item.title);

  await page.goto('/search');
  await getSearchInput(page).fill(item.searchText);
  await expect(page.getByTestId('search-result').filter({ hasText: item.title })).toBeVisible();

  await page.goto('/ask');
  await askQuestion(page, item.question);
  await expect(getLatestExchange(page).getByTestId('source-row').first()).toContainText(item.title);
}

test.describe('from a source to a learner', () => {
  test('a feed episode with a transcript', async ({ page, signIn, apiServer }) => {
    const title = 'Why there are two tides a day';
    await importLink(page, getFixtureUrl(apiServer, 'shoreline.xml'));
    await getButton(page, 'Pick episodes of Shoreline').click(JOB_TIMEOUT);
    await page.getByRole('checkbox', { name: title }).click();
    await getButton(page, 'Import 1 episode').click();
    await publishFromQueue(page, title);

    await signIn();
    const question = 'What is a neap tide?';
    await expectLearnerFindsItem(page, {
      type: 'podcast',
      title,
      searchText: 'neap tide',
      question,
    });
  });

  test('an uploaded book', async ({ page, signIn, apiServer }) => {
    await page.getByRole('radio', { name: 'Book' }).click();
    await attachFile(page, 'Attach a file', getFixtureUrl(apiServer, BOOK.fileName));
    await getButton(page, 'Import').click();
    await publishFromQueue(page, BOOK.title);

    await signIn();
    await expectLearnerFindsItem(page, {
      type: 'book',
      title: BOOK.title,
      searchText: 'sourdough starter',
      question: 'What is a sourdough starter?',
    });
  });

  test('an uploaded video with captions', async ({ page, signIn, apiServer }) => {
    const title = 'The waggle dance';
    await page.getByRole('radio', { name: 'Video' }).click();
    await attachFile(page, 'Attach a file', getFixtureUrl(apiServer, 'the-waggle-dance.mp4'));
    await attachFile(
      page,
      'Attach captions (optional)',
      getFixtureUrl(apiServer, 'the-waggle-dance.vtt'),
    );
    await getButton(page, 'Import').click();
    await publishFromQueue(page, title);

    await signIn();
    const question = 'What is the waggle dance?';
    await expectLearnerFindsItem(page, { type: 'video', title, searchText: 'waggle', question });
  });

  test('a linked article, without server events', async ({ page, signIn, apiServer }) => {
    const title = 'Fresnel lens';
    await page.route(`${apiServer.url}/events`, (route) => route.abort());
    await page.reload();
    await page.getByRole('radio', { name: 'Wiki' }).click();
    await importLink(page, getFixtureUrl(apiServer, 'fresnel-lens.md'));
    await publishFromQueue(page, title);

    await signIn();
    const question = 'How does a Fresnel lens work?';
    await expectLearnerFindsItem(page, { type: 'wiki', title, searchText: 'Fresnel', question });
  });
});

test('a learner cannot open the console', async ({ page, signIn }) => {
  const learner = await signIn();
  for (const path of ['/admin', '/admin/feeds', '/admin/item/what-is-in-your-control']) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: 'For editors only' })).toBeVisible();
  }
  await expect(learner.sendRequest('GET', '/admin/items')).rejects.toThrow(/403/);
});

test('a failed import can be retried and dismissed', async ({ page, apiServer }) => {
  const row = page.getByTestId('import-row').filter({ hasText: 'Missing', visible: true });
  await importLink(page, getFixtureUrl(apiServer, 'missing.xml'));
  await expect(row).toContainText('There is no sample source at this link.', JOB_TIMEOUT);

  const retryPromise = page.waitForResponse((response) => /\/retry$/.test(response.url()));
  await row.getByRole('button', { name: /^Retry/ }).click();
  expect((await retryPromise).ok()).toBe(true);
  await row.getByRole('button', { name: /^Dismiss/ }).click(JOB_TIMEOUT);
  await expect(row).toBeHidden();
});

test('an unpublished episode plays in the preview', async ({ page, apiServer }) => {
  const itemId = await importItem(editor, getFixtureUrl(apiServer, 'tides.m4a'));
  await page.goto(`/admin/item/${itemId}/preview`);
  await getButton(page, 'Play').click();
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(1);
});

test('a feed can be followed and unfollowed', async ({ page, apiServer }) => {
  await importLink(page, getFixtureUrl(apiServer, 'shoreline.xml'));
  await getButton(page, 'Pick episodes of Shoreline').click(JOB_TIMEOUT);
  await page.getByRole('switch', { name: 'Follow this feed' }).click();
  await getButton(page, 'Follow without importing').click();

  await getButton(page, 'Feeds').click();
  await page.getByRole('button', { name: /Shoreline.*Checked/ }).click();
  await getButton(page, 'Unfollow').click();
  await expect(page.getByText('Unfollow Shoreline?')).toBeVisible();
  await getButton(getSheet(page), 'Unfollow').click();
  await expect(page.getByText('No followed feeds')).toBeVisible();
});

test.describe('an imported book', () => {
  let itemPath: string;

  test.beforeEach(async ({ page, apiServer }) => {
    const itemId = await importItem(editor, getFixtureUrl(apiServer, BOOK.fileName), 'book');
    itemPath = `/admin/items/${itemId}`;
    await page.goto(`/admin/item/${itemId}`);
  });

  test('regenerating keeps an edited summary on request', async ({ page }) => {
    const summary = 'Flour, water and a week of waiting.';
    await getButton(page, 'Edit summary').click();
    await page.getByRole('textbox', { name: 'Summary' }).fill(summary);
    await getButton(page, 'Save').click();
    await expect(page.getByText('Edited summary')).toBeVisible();

    await page.getByRole('button', { name: /Regenerate everything/ }).click();
    await getButton(page, 'Keep edits, regenerate the rest').click();
    await expect(getButton(page, 'Regenerate summary')).toBeHidden();
    await expect(getButton(page, 'Regenerate summary')).toBeVisible(JOB_TIMEOUT);
    expect(await editor.sendRequest('GET', itemPath)).toMatchObject({ summary });
  });

  test('dragging a takeaway saves the new order', async ({ page }) => {
    const listTakeawayIds = async () =>
      (await editor.sendRequest<AdminItem>('GET', itemPath)).segments
        .filter(({ kind }) => kind === 'takeaway')
        .map(({ id }) => id);
    const [firstId, secondId, ...otherIds] = await listTakeawayIds();
    const handles = page.getByRole('button', { name: /^Reorder/ });
    // Away from the edges, where dragging also scrolls.
    await handles.nth(1).evaluate((handle) => handle.scrollIntoView({ block: 'center' }));
    await dragBetween(page, handles.first(), handles.nth(1));
    await expect.poll(listTakeawayIds).toEqual([secondId, firstId, ...otherIds]);
  });

  test('a takeaway can be added and deleted', async ({ page }) => {
    const text = 'Weigh the flour.';
    await getButton(page, 'Add takeaway').click();
    await page.getByRole('textbox', { name: 'Text' }).pressSequentially(text);
    await getButton(page, 'Save').click();

    await getButton(page, `Edit ${text}`).click();
    await getButton(page, 'Delete takeaway').click();
    await getButton(page, 'Delete').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(getButton(page, `Edit ${text}`)).toBeHidden();
  });

  test('the author, a topic and Featured are saved', async ({ page }) => {
    await getButton(page, `Edit title: ${BOOK.title}`).click();
    await page.getByRole('textbox', { name: 'Author or show' }).fill('Tangent');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await getButton(page, 'Edit topics').click();
    await page.getByRole('checkbox', { name: 'Business' }).click();
    await getButton(page, 'Save').click();
    await page.getByRole('switch', { name: 'Feature in the feed' }).click();

    await expect
      .poll(() => editor.sendRequest('GET', itemPath))
      .toMatchObject({
        creator: 'Tangent',
        topics: expect.arrayContaining(['business']),
        featured: true,
      });
  });

  test('an uploaded recording becomes the narration', async ({ page, apiServer }) => {
    await page.getByRole('tab', { name: /Chapters/ }).click();
    await page.getByRole('button', { name: 'Edit The starter' }).click();
    await attachFile(page, 'Upload a recording', getFixtureUrl(apiServer, 'tides.m4a'));
    // The recording lasts about three minutes, and synthesized narration less than one.
    await expect(getSheet(page)).toContainText(/Narrated · [23]:/, JOB_TIMEOUT);
  });

  test('the preview locks the third chapter for free users only', async ({ page }) => {
    await getButton(page, 'Preview').click();
    const thirdChapter = page.getByTestId('chapter-row').nth(2);
    await expect(thirdChapter).toContainText('Premium');

    await page.getByRole('tab', { name: 'Premium' }).click();
    await expect(thirdChapter).not.toContainText('Premium');
    await thirdChapter.click();
    await expect(page.getByText(/Chapter 3 of 3/)).toBeVisible();
  });

  test('it can be unpublished and published again', async ({ page }) => {
    await editor.sendRequest('POST', `${itemPath}/publish`);
    await page.reload();
    await getButton(page, 'Unpublish').click();
    await getButton(getSheet(page), 'Unpublish').click();

    await page.getByRole('tab', { name: 'Withdrawn 1' }).click();
    await getItemRow(page, BOOK.title).click();
    await getButton(page, 'Publish again').click();
    await expect(page.getByRole('tab', { name: 'Withdrawn 0' })).toBeVisible();
  });
});
