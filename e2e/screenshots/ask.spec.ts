import type { Route } from '@playwright/test';

import {
  ASK_URL_PATTERN,
  askQuestion,
  createRoadmap,
  getComposer,
  OFF_TOPIC_QUESTION,
  sendQuestion,
  spendFreeQuestions,
  STOICISM_QUESTION,
  waitForReply,
} from '../support/assistant';
import { expect, test } from '../support/fixtures';
import { EPISODE, getButton } from '../support/playback';

test('ask and answers', async ({ page, device, signIn, capture }) => {
  await signIn();
  await page.goto('/ask');
  await expect(page.getByTestId('suggested-prompt')).toHaveCount(4);
  await capture('ask');

  await page.getByTestId('quota-indicator').click();
  await capture('ask-quota');
  await getButton(page, 'Close').click();

  await askQuestion(page, STOICISM_QUESTION);
  await capture('ask-answer');

  await getButton(page, 'More specific').click();
  await capture('ask-refine');
  await getButton(page, 'Close').click();

  await waitForReply(page, () => getButton(page, 'Deeper').click());
  await capture('ask-deeper');

  await waitForReply(page, () => getButton(page, 'Roadmap').last().click());
  await capture('ask-roadmap-reply');

  await askQuestion(page, OFF_TOPIC_QUESTION);
  await capture('ask-no-match');

  await getComposer(page).fill('Why do habits take so long to form? '.repeat(57));
  await capture('ask-too-long');

  await getComposer(page).clear();
  await device.setAirplaneMode(true);
  await capture('ask-offline-thread');
});

test('ask about an item', async ({ page, signIn, capture }) => {
  await signIn({ tier: 'premium' });
  await page.goto(`/ask?itemId=${EPISODE.id}`);
  await expect(page.getByTestId('suggested-prompt').first()).toBeVisible();
  await capture('ask-about-item');
});

test('ask states', async ({ page, device, signIn, capture }) => {
  await spendFreeQuestions(await signIn());
  await page.route('**/ai/suggestions*', () => {}, { times: 1 });
  await page.goto('/ask');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('ask-loading');

  const heldRoutes: Route[] = [];
  await page.route(ASK_URL_PATTERN, (route) => heldRoutes.push(route), { times: 1 });
  await sendQuestion(page, 'How do I get my focus back?');
  await capture('ask-thinking');

  const error = { code: 'answer_failed', message: 'We couldn’t write that answer. Try again.' };
  await heldRoutes[0]?.fulfill({ status: 503, json: { error } });
  await capture('ask-failed');

  await getButton(page, 'Retry').click();
  await expect(page.getByText('Ask more questions.')).toBeVisible();
  await getButton(page, 'Close').click();
  await capture('ask-limit');

  await device.setAirplaneMode(true);
  await capture('ask-offline');

  await getButton(page, 'New conversation').click();
  await capture('ask-offline-launch');
});

test('roadmap and history', async ({ page, signIn, capture }) => {
  const account = await signIn();
  await page.goto('/ask');
  await page.getByText('Build a roadmap').click();
  await capture('roadmap-sheet');

  await page.goto('/threads');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await capture('history-empty');

  await account.sendRequest('POST', '/ai/ask', { text: STOICISM_QUESTION });
  const { message } = await createRoadmap(account, 'Stoicism');
  for (const [index, progress] of [1, 1, 0.2].entries()) {
    const itemId = message.itemIds[index];
    await account.sendRequest('POST', '/interactions', { itemId, kind: 'view', progress });
  }
  await page.goto('/threads');
  await expect(page.getByText(STOICISM_QUESTION)).toBeVisible();
  await capture('history');

  await page.getByRole('tab', { name: 'Roadmaps' }).click();
  await capture('history-roadmaps');

  await page.getByRole('button', { name: /^Open roadmap/ }).click();
  await expect(page.getByTestId('roadmap-step').getByText('Continue')).toBeVisible();
  await capture('roadmap');

  await page.goto('/roadmap/unknown');
  await expect(page.getByText('No longer available')).toBeVisible();
  await capture('roadmap-unavailable');
});
