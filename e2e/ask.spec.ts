import type { Page } from '@playwright/test';

import {
  ASK_URL_PATTERN,
  askQuestion,
  getComposer,
  getLatestExchange,
  OFF_TOPIC_QUESTION,
  sendQuestion,
  spendFreeQuestions,
  STOICISM_QUESTION,
  waitForReply,
} from './support/assistant';
import { startTrial } from './support/billing';
import { expect, test } from './support/fixtures';
import { EPISODE, expectPlaybackFrom, getButton, openEpisode } from './support/playback';

const PAYWALL_HEADLINE = 'Ask more questions.';

function expectRemainingQuestions(page: Page, count: number): Promise<void> {
  return expect(page.getByTestId('quota-indicator')).toHaveText(`${count} of 5 left today`);
}

async function getAnswerLength(page: Page): Promise<number> {
  return (await getLatestExchange(page).getByTestId('answer-text').innerText()).length;
}

test('acceptance check 2: a sixth question opens the Paywall and the counter reads 0', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/ask');
  for (const remainingCount of [4, 3, 2, 1, 0]) {
    await askQuestion(page, STOICISM_QUESTION);
    await expectRemainingQuestions(page, remainingCount);
  }

  await sendQuestion(page, 'Why do we sleep?');

  await expect(page.getByText(PAYWALL_HEADLINE)).toBeVisible();
  await getButton(page, 'Close').click();
  await expectRemainingQuestions(page, 0);
  await expect(page.getByTestId('question').last()).toHaveText('Why do we sleep?');
  await expect(page.getByTestId('exchange')).toHaveCount(5);
});

test('acceptance check 7: an answer mixes types and Shorter shortens it', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/ask');
  await askQuestion(page, STOICISM_QUESTION);
  await expect(page.getByTestId('answer-text')).toContainText('Stoicism is');
  const typeLabels = page.getByTestId('source-row').getByText(/^(Podcast|Book lens|Video|Wiki)$/);
  expect(new Set(await typeLabels.allInnerTexts()).size).toBeGreaterThanOrEqual(2);
  const firstLength = await getAnswerLength(page);

  await waitForReply(page, () => getButton(page, 'Shorter').click());

  await expect(getLatestExchange(page).getByTestId('answer-text')).toBeInViewport({ ratio: 1 });
  expect(await getAnswerLength(page)).toBeLessThan(firstLength);
});

test('the refinement toolbar is in view below a long answer', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/ask');
  await askQuestion(page, STOICISM_QUESTION);

  await waitForReply(page, () => getButton(page, 'Deeper').click());

  await expect(getLatestExchange(page).getByTestId('question')).toBeInViewport();
  await expect(getButton(page, 'Shorter').last()).toBeInViewport({ ratio: 1 });
});

test('acceptance check 11: after an offline launch Ask shows Retry', async ({
  page,
  device,
  signIn,
}) => {
  await signIn();
  await page.goto('/');
  await expect(page.getByTestId('feed-card').first()).toBeVisible();
  await device.setAirplaneMode(true);
  await device.restart();

  await page.getByRole('tab', { name: 'Ask' }).click();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await sendQuestion(page, STOICISM_QUESTION);
  await expect(page.getByText('Not sent')).toBeVisible();
  await device.setAirplaneMode(false);
  await waitForReply(page, () => getButton(page, 'Retry').click());
  await expectRemainingQuestions(page, 4);
});

test('a retry after a lost response costs nothing extra', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/ask');
  await page.route(
    ASK_URL_PATTERN,
    async (route) => {
      await route.fetch();
      await route.abort('timedout');
    },
    { times: 1 },
  );
  await sendQuestion(page, STOICISM_QUESTION);
  await expectRemainingQuestions(page, 4);

  await waitForReply(page, () => getButton(page, 'Retry').click());

  await expectRemainingQuestions(page, 4);
});

test('starting the trial answers the refused question', async ({ page, signIn }) => {
  await spendFreeQuestions(await signIn());
  await page.goto('/ask');
  await sendQuestion(page, 'Why do we sleep?');
  await expect(page.getByText(PAYWALL_HEADLINE)).toBeVisible();

  await startTrial(page);

  await expect(page.getByTestId('answer-text')).toContainText(/sleep/i);
  await expect(page.getByText('Unlimited', { exact: true })).toBeVisible();
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo', locale: 'en-US' });

  test('the quota resets at 9:00 AM', async ({ page, signIn }) => {
    await signIn();
    await page.goto('/ask');
    await page.getByTestId('quota-indicator').click();

    await expect(page.getByRole('dialog')).toContainText(/reset at 9:00\sAM/);
  });
});

test('a question without a match is free and its suggestions have answers', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/ask');
  await askQuestion(page, OFF_TOPIC_QUESTION);
  await expect(page.getByRole('heading', { name: 'Nothing in the app yet' })).toBeVisible();
  await expect(page.getByTestId('suggested-prompt')).toHaveCount(3);
  await expectRemainingQuestions(page, 5);

  await waitForReply(page, () => page.getByTestId('suggested-prompt').first().click());

  await expect(page.getByTestId('answer-text')).toBeVisible();
});

test('"Ask about this" cites the episode, and the citation plays from its second', async ({
  page,
  signIn,
}) => {
  await signIn({ tier: 'premium' });
  await openEpisode(page);
  await getButton(page, 'More').click();
  await getButton(page, 'Ask about this').click();
  await expect(page.getByTestId('item-chip')).toContainText(EPISODE.title);

  const { message } = await askQuestion(page, 'What does the archer teach?');
  const citation = message.citations.find(({ startSec }) => startSec);
  expect(citation?.itemId).toBe(EPISODE.id);
  await page
    .getByRole('link', { name: `Source ${citation?.number}:` })
    .first()
    .click();

  await expectPlaybackFrom(page, Math.floor(citation?.startSec ?? NaN));
});

test('a book citation opens its chapter', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/ask');
  const { message } = await askQuestion(page, 'What is the morning rehearsal?');
  const citation = message.citations.find(({ chapterNumber }) => chapterNumber);

  await page
    .getByRole('link', { name: `Source ${citation?.number}:` })
    .first()
    .click();

  await expect(page).toHaveURL(/\/chapter\//);
  await expect(page.getByRole('heading', { name: citation?.sectionTitle ?? '-' })).toBeInViewport();
});

test('an article citation opens at its section', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/ask?itemId=stoicism');
  await askQuestion(page, 'How did it inspire cognitive behavioural therapy?');

  await page
    .getByRole('link', { name: /: Stoicism, (?!Introduction)/ })
    .first()
    .click();

  await expect(page.getByRole('link', { name: /^cognitive behavioural/i })).toBeInViewport();
});

test('a past thread reopens and takes a follow-up', async ({ page, device, signIn }) => {
  await signIn();
  await page.goto('/ask');
  await askQuestion(page, STOICISM_QUESTION);
  await device.restart('/ask');
  await getButton(page, 'History').click();
  await page.getByRole('button', { name: STOICISM_QUESTION }).last().click();
  await expect(page.getByTestId('answer-text')).toBeVisible();

  await getComposer(page).fill('who founded it?');
  await waitForReply(page, () => getComposer(page).press('Enter'));

  await expect(getLatestExchange(page)).toContainText('Zeno');
});
