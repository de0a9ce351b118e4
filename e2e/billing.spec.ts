import type { Page } from '@playwright/test';

import type { Profile } from '../apps/mobile/src/api/generated/schema';
import type { Account } from './support/account';
import { expireSubscription, openPaywall, startTrial, TRIAL_BUTTON_NAME } from './support/billing';
import { expect, test } from './support/fixtures';
import { denyNotifications, listNotifications } from './support/notifications';
import {
  expectPlaybackFrom,
  getButton,
  getPositionSec,
  openEpisode,
  openTranscript,
  scrollTranscript,
} from './support/playback';

const DAY_MS = 86_400_000;

let account: Account;

async function getEntitlement(): Promise<Profile['entitlement']> {
  return (await account.sendRequest<Profile>('GET', '/me')).entitlement;
}

async function startTrialFromSettings(page: Page): Promise<void> {
  await openPaywall(page);
  await startTrial(page);
  await expect(page.getByText('3 days left · then yearly')).toBeVisible();
}

test.beforeEach(async ({ page, signIn }) => {
  account = await signIn();
  await page.goto('/settings');
  await expect(page.getByText('Free plan')).toBeVisible();
});

test('the trial lasts 3 days and schedules a notification for its last day', async ({ page }) => {
  await startTrialFromSettings(page);

  const { tier, expiresAt } = await getEntitlement();
  const expiryTime = Date.parse(expiresAt ?? '');
  expect(tier).toBe('trial');
  expect((expiryTime - Date.now()) / DAY_MS).toBeCloseTo(3);
  const [notification] = await listNotifications(page);
  expect((expiryTime - (notification?.deliveryTime ?? 0)) / DAY_MS).toBeCloseTo(1);
});

test('the reminder shows in the app when notifications are denied', async ({ page }) => {
  await denyNotifications(page);
  await startTrialFromSettings(page);
  expect(await listNotifications(page)).toEqual([]);

  await page.evaluate((delayMs) => fakeBilling.endPeriod(delayMs), DAY_MS);

  await expect(page.getByRole('heading', { name: 'Your trial ends within a day' })).toBeVisible();
});

test('renewal leads to Premium', async ({ page }) => {
  await startTrialFromSettings(page);

  await page.evaluate(() => fakeBilling.endPeriod());

  await expect(page.getByText(/^Renews /)).toBeVisible();
  expect((await getEntitlement()).tier).toBe('premium');
  expect(await listNotifications(page)).toEqual([]);
});

test('cancelling in the store keeps access until the trial ends', async ({ page }) => {
  await startTrialFromSettings(page);
  const { expiresAt } = await getEntitlement();

  await getButton(page, 'Manage').click();
  await getButton(page, 'Change or cancel').click();
  await getButton(page, 'Cancel subscription').click();
  await getButton(page, 'Done').click();

  await expect(page.getByText('3 days left · then free')).toBeVisible();
  expect(await getEntitlement()).toMatchObject({ tier: 'trial', willRenew: false, expiresAt });
});

test('after expiry the user is free and can subscribe without a trial', async ({ page }) => {
  await startTrialFromSettings(page);
  await expireSubscription(page);
  await expect(page.getByText('Free plan')).toBeVisible();

  await openPaywall(page);
  await getButton(page, 'Subscribe').click();

  await expect(page.getByText(/^Renews /)).toBeVisible();
});

test('a trial that ended while the app was closed is free offline', async ({ page, device }) => {
  await startTrialFromSettings(page);
  await device.setAirplaneMode(true);
  await device.restart('/settings');
  await expect(page.getByText('Premium trial')).toBeVisible();

  await page.clock.install({ time: Date.now() + 3 * DAY_MS });
  await device.restart('/settings');

  await expect(page.getByText('Free plan')).toBeVisible();
});

for (const [purchaseStatus, message] of [
  ['refused', 'The store declined the purchase.'],
  ['cancelled', 'Purchase cancelled.'],
] as const) {
  test(`a ${purchaseStatus} purchase leaves the user on free`, async ({ page }) => {
    await page.evaluate((switches) => fakeBilling.setSwitches(switches), { purchaseStatus });
    await openPaywall(page);

    await getButton(page, TRIAL_BUTTON_NAME).click();

    await expect(page.getByRole('alert')).toContainText(message);
    expect((await getEntitlement()).tier).toBe('free');
  });
}

test('Restore unlocks a purchase from another device', async ({ page }) => {
  await openPaywall(page);
  await getButton(page, 'Restore').click();
  await expect(page.getByRole('alert')).toContainText("didn't find an active subscription");

  await page.evaluate(() => fakeBilling.addRestorablePurchase());
  await getButton(page, 'Restore purchases').click();

  await expect(page.getByText(/^Renews /)).toBeVisible();
  expect((await getEntitlement()).tier).toBe('premium');
});

test('offline, the Paywall offers Retry and recovers', async ({ page, device }) => {
  await device.setAirplaneMode(true);
  await openPaywall(page);
  await expect(getButton(page, 'Retry')).toBeVisible();

  await device.setAirplaneMode(false);

  await expect(getButton(page, TRIAL_BUTTON_NAME)).toBeVisible();
});

test('a purchase that is interrupted completes on reconnection', async ({ page, device }) => {
  await page.route('**/billing/receipts', (route) => route.abort());
  await openPaywall(page);
  await getButton(page, TRIAL_BUTTON_NAME).click();
  await expect(page.getByText('Almost there')).toBeVisible();
  await device.setAirplaneMode(true);
  await page.unroute('**/billing/receipts');

  await device.setAirplaneMode(false);

  await expect(page.getByText('Tangent Premium')).toBeHidden();
  await expect(page.getByText('Premium trial')).toBeVisible();
});

test("Terms opens the operator's page", async ({ page }) => {
  await openPaywall(page);

  await getButton(page, 'Terms').last().click();

  await expect(page.getByRole('heading', { name: /^Terms/ })).toBeVisible();
});

test('the Featured limit follows the tier', async ({ page }) => {
  await page.getByRole('tab', { name: 'Feed' }).click();
  await getButton(page, 'See Premium').click();
  await startTrial(page);
  await expect(getButton(page, 'See Premium')).toBeHidden();

  await expireSubscription(page);

  await expect(getButton(page, 'See Premium')).toBeVisible();
});

test('a purchase unlocks the transcript at its scroll and playback positions', async ({ page }) => {
  const getScrollOffset = () => page.getByTestId('transcript').evaluate((list) => list.scrollTop);
  const unlockButton = getButton(page, 'Unlock the transcript');
  await openEpisode(page, undefined, '?startSec=20');
  await openTranscript(page);
  // A wheel event that closely follows the list's own scroll does not stop it following playback.
  await expect(async () => {
    await scrollTranscript(page, -50);
    await scrollTranscript(page, 5_000);
    await expect(getButton(page, 'Back to current line')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(unlockButton).toBeInViewport({ ratio: 1 });
  const [scrollOffset, positionSec] = [await getScrollOffset(), await getPositionSec(page)];
  expect(scrollOffset).toBeGreaterThan(0);

  await unlockButton.click();
  await expect(page.getByRole('heading', { name: 'Read the full transcript.' })).toBeVisible();
  await startTrial(page);

  await expect(unlockButton).toBeHidden();
  expect(await getScrollOffset()).toBe(scrollOffset);
  await getButton(page, 'Play').click();
  await expectPlaybackFrom(page, positionSec);
});

test('audio keeps playing through a purchase', async ({ page }) => {
  await openEpisode(page, undefined, '?startSec=20&autoplay=1');
  await expectPlaybackFrom(page, 20);

  await page.getByRole('button', { name: /more key moment/ }).click();
  await startTrial(page);

  const positionSec = await getPositionSec(page);
  expect(positionSec).toBeGreaterThan(20);
  await expectPlaybackFrom(page, positionSec);
});
