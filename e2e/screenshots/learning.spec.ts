import type { Page } from '@playwright/test';

import type { Account } from '../support/account';
import { expect, test } from '../support/fixtures';
import { addActivity, addHighlight } from '../support/learning';
import { EPISODE, getButton } from '../support/playback';

const DAY_MS = 86_400_000;
/** A Sunday in the past, so that a whole week has data whichever day the test runs on. */
const NOW_MS = new Date(2026, 2, 15, 18).getTime();
const MINUTES_BY_DAY = [24, 21, 9, 28, 22, 26, 12];
const ITEM_IDS = [EPISODE.id, 'walden', 'black-hole'];
const LONG_QUOTE =
  'Some things are within our power, while others are not. Within our power are opinion, motivation, desire and aversion; not within our power are our body, our property, reputation and office.';

async function addWeek(page: Page, account: Account): Promise<void> {
  await page.clock.setSystemTime(NOW_MS);
  for (const [index, minutes] of MINUTES_BY_DAY.entries()) {
    const endMs = NOW_MS - (6 - index) * DAY_MS;
    await addActivity(account, minutes * 60, { itemId: ITEM_IDS[index % ITEM_IDS.length], endMs });
  }
  const at = new Date(NOW_MS - 5 * DAY_MS).toISOString();
  for (const itemId of ITEM_IDS) {
    await account.sendRequest('POST', '/interactions', { itemId, kind: 'complete', at });
  }
  const highlights = [
    { itemId: 'walden', text: 'Our life is frittered away by detail. Simplify, simplify.' },
    { text: LONG_QUOTE, startSec: 42, note: 'Read this before Thursday’s interview.' },
    { text: 'The aim is yours.', startSec: 72 },
  ];
  for (const [index, highlight] of highlights.entries()) {
    const createdAt = new Date(Date.parse(at) + index).toISOString();
    await addHighlight(account, { ...highlight, createdAt });
  }
}

/** Captures NAME-loading and NAME-error while `apiUrl` stalls and then fails. */
async function captureRequestStates(
  page: Page,
  capture: (name: string) => Promise<void>,
  {
    name,
    apiUrl,
    startRequest,
  }: { name: string; apiUrl: string; startRequest: () => Promise<unknown> },
): Promise<void> {
  let isStalled = true;
  await page.route(apiUrl, async (route) => {
    await expect.poll(() => isStalled).toBe(false);
    await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await Promise.all([page.waitForRequest(apiUrl), startRequest()]);
  await capture(`${name}-loading`);
  isStalled = false;
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture(`${name}-error`);
  await page.unroute(apiUrl);
}

test('goal and week', async ({ page, signIn, device, capture }) => {
  await addWeek(page, await signIn());
  await page.goto('/');
  const ring = page.getByRole('button', { name: 'Daily goal: 12 of 20' });
  await expect(ring).toBeVisible();
  await capture('goal-ring');
  await ring.click();
  await expect(page.getByText('Top topics')).toBeVisible();
  await capture('week');
  await device.setAirplaneMode(true);
  await capture('week-offline');
  await page.getByRole('button', { name: /^Daily goal.*20 min$/ }).click();
  await capture('goal-options');
  await page.getByRole('radio', { name: 'Off' }).click();
  await capture('week-goal-off');
});

test('week without data', async ({ page, signIn, apiServer, capture }) => {
  await signIn();
  await captureRequestStates(page, capture, {
    name: 'week',
    apiUrl: `${apiServer.url}/activity?*`,
    startRequest: () => page.goto('/week'),
  });
  await getButton(page, 'Retry').click();
  await expect(page.getByText('A fresh week')).toBeVisible();
  await capture('week-empty');
});

test('review', async ({ page, signIn, device, capture }) => {
  await addWeek(page, await signIn({ tier: 'premium' }));
  await page.goto('/library?tab=highlights');
  await expect(page.getByText('3 highlights · 1 min')).toBeVisible();
  await capture('review-card');
  await getButton(page, 'Start, daily review').click();
  await capture('review');
  await getButton(page, 'Got it').click();
  await capture('review-long-quote');
  await getButton(page, 'Got it').click();
  await device.setAirplaneMode(true);
  await capture('review-offline');
  await getButton(page, 'Show again').click();
  await capture('review-done');
});

test('review without data', async ({ page, signIn, apiServer, capture }) => {
  await signIn({ tier: 'premium' });
  await captureRequestStates(page, capture, {
    name: 'review',
    apiUrl: `${apiServer.url}/reviews`,
    startRequest: () => page.goto('/review'),
  });
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Nothing to review yet')).toBeVisible();
  await capture('review-empty');
});

test('review and export for a free user', async ({ page, signIn, capture }) => {
  await addHighlight(await signIn(), { text: 'The aim is yours.', startSec: 72 });
  await page.goto('/library?tab=highlights');
  await expect(page.getByText('Early access with Premium')).toBeVisible();
  await capture('review-card-free');
  await getButton(page, 'Export highlights').click();
  await capture('export-highlights');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'See how, daily review').click();
  await capture('review-free');
});

test('export states', async ({ page, signIn, apiServer, device, capture }) => {
  await signIn();
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Export highlights' }).click();
  await expect(page.getByText('No highlights yet')).toBeVisible();
  await capture('export-empty');
  await getButton(page, 'Cancel').click();
  await page.getByRole('button', { name: 'Export your data' }).click();
  await captureRequestStates(page, capture, {
    name: 'export',
    apiUrl: `${apiServer.url}/me/export`,
    startRequest: () => getButton(page, 'Export').click(),
  });
  await device.setAirplaneMode(true);
  await getButton(page, 'Try again').click();
  await capture('export-offline');
});
