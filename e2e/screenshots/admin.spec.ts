import type { AdminItemPage, ImportList } from '../../apps/mobile/src/api/generated/schema';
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
} from '../support/admin';
import { expect } from '../support/fixtures';
import { getButton } from '../support/playback';

test('console states', async ({ page, signIn, capture, device, apiServer }) => {
  await signIn({ role: 'editor' });
  await page.goto('/admin');
  await expect(page.getByRole('tab', { name: /Queue \d/ })).toBeVisible();
  await capture('admin-empty');

  await importLink(page, 'not a link');
  await expect(page.getByText(/Enter a link/)).toBeVisible();
  await capture('admin-invalid-link');

  await page.getByRole('radio', { name: 'Video' }).click();
  await attachFile(page, 'Attach a file', getFixtureUrl(apiServer, 'the-waggle-dance.mp4'));
  await page.getByRole('tab', { name: /Published/ }).click();
  await expect(page.getByTestId('item-row').first()).toBeVisible();
  await capture('admin-upload-published');

  await getButton(page, 'Filter').click();
  await page.getByRole('textbox', { name: 'Filter by title' }).fill('how');
  await capture('admin-filter');

  await device.setAirplaneMode(true);
  await device.restart('/admin');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await capture('admin-offline');
});

test('feeds', async ({ page, signIn, capture, apiServer }) => {
  await signIn({ role: 'editor' });
  await page.goto('/admin');
  await importLink(page, getFixtureUrl(apiServer, 'shoreline.xml'));
  await page.getByRole('button', { name: /^Pick episodes of .*Shoreline/ }).click(JOB_TIMEOUT);
  await page.getByRole('checkbox', { name: /two tides/ }).click();
  await page.getByRole('switch', { name: 'Follow this feed' }).click();
  await capture('admin-episodes');

  await getButton(page, 'Import 1 episode').click();
  await openReview(page, 'Why there are two tides a day');
  await capture('admin-review-podcast');
  await page.getByTestId('segment-row').first().getByRole('button').click();
  await capture('admin-edit-key-moment');
  await getButton(getSheet(page), 'Close').click();
  await page.getByRole('button', { name: /^Transcript/ }).click();
  await capture('admin-transcript');

  await page.goto('/admin/feeds');
  await page.getByRole('button', { name: /Shoreline/ }).click();
  await capture('admin-feeds');
});

test('queue', async ({ page, signIn, capture, apiServer }) => {
  const editor = await signIn({ role: 'editor' });
  await importItem(editor, getFixtureUrl(apiServer, 'the-waggle-dance.mp4'));
  const draftId = await importItem(editor, getFixtureUrl(apiServer, 'fresnel-lens.md'), 'wiki');
  await editor.sendRequest('POST', `/admin/items/${draftId}/draft`);
  // A real job finishes too quickly to be captured while it runs.
  await page.route(`${apiServer.url}/admin/imports`, async (route) => {
    if (route.request().method() !== 'GET') return route.continue();
    const response = await route.fetch();
    const list: ImportList = await response.json();
    const runningJobs = list.items.map((job) => ({
      ...job,
      id: `${job.id}-running`,
      status: 'running',
      type: 'book',
      title: 'The Wealth of Nations',
      stepLabel: 'Writing takeaways',
      stepNumber: 3,
      progress: 0.7,
    }));
    await route.fulfill({ response, json: { ...list, items: [...runningJobs, ...list.items] } });
  });
  await page.goto('/admin');
  await importLink(page, getFixtureUrl(apiServer, 'salt-roads.mp3'));
  await expect(page.getByText(/no sample source/)).toBeVisible(JOB_TIMEOUT);
  await capture('admin-queue');

  await getItemRow(page, 'waggle').getByRole('button').first().click();
  await expect(page.getByText(/No transcript/)).toBeVisible();
  await capture('admin-review-notes');
});

test('review', async ({ page, signIn, capture, apiServer }) => {
  const editor = await signIn({ role: 'editor' });
  await importItem(editor, getFixtureUrl(apiServer, 'the-sourdough-notebook.md'), 'book');
  await page.goto('/admin');
  await openReview(page, 'The Sourdough Notebook');
  await capture('admin-review');

  await getButton(page, 'Edit topics').click();
  await capture('admin-edit-topics');
  await getButton(getSheet(page), 'Close').click();

  await getButton(page, 'Edit summary').click();
  await page.getByRole('textbox', { name: 'Summary' }).fill('Flour, water and a week of waiting.');
  await capture('admin-edit-summary');
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: /Chapters/ }).click();
  await getButton(page, 'Delete item').scrollIntoViewIfNeeded();
  await capture('admin-review-options');

  await page.getByTestId('segment-row').first().getByRole('button').click();
  await capture('admin-edit-chapter');
  await getButton(getSheet(page), 'Close').click();

  await page.getByRole('button', { name: /Regenerate everything/ }).click();
  await expect(page.getByText('Replace your edits?')).toBeVisible();
  await capture('admin-regenerate');
});

test('preview and unpublish', async ({ page, signIn, capture }) => {
  const editor = await signIn({ role: 'editor' });
  const { items } = await editor.sendRequest<AdminItemPage>('GET', '/admin/items?status=published');
  for (const type of ['podcast', 'book', 'video', 'wiki']) {
    await page.goto(`/admin/item/${items.find((item) => item.type === type)?.id}`);
    await getButton(page, 'Preview').click();
    await expect(page.getByTestId('preview')).toBeVisible();
    await capture(`admin-preview-${type}`);
  }
  await getButton(page, 'Close').click();
  await getButton(page, 'Unpublish').click();
  await capture('admin-unpublish');
});

test('loading and missing item', async ({ page, signIn, capture, apiServer }) => {
  await signIn({ role: 'editor' });
  await page.goto('/admin/item/unknown');
  await expect(getButton(page, 'Back to the console')).toBeVisible();
  await capture('admin-missing-item');

  await page.route(`${apiServer.url}/admin/items?*`, () => {});
  await getButton(page, 'Back to the console').click();
  await capture('admin-loading');
});

test('a learner', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/admin');
  await expect(page.getByText('For editors only')).toBeVisible();
  await capture('admin-refused');
});
