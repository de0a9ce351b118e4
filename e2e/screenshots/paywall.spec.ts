import { openPaywall, startTrial, TRIAL_BUTTON_NAME } from '../support/billing';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings');
  await expect(page.getByText('Free plan')).toBeVisible();
});

test('trial offer', async ({ page, capture }) => {
  await openPaywall(page);
  await expect(page.getByRole('button', { name: TRIAL_BUTTON_NAME })).toBeVisible();
  await capture('paywall-trial');
});

test('headline for a reason', async ({ page, capture }) => {
  await page.goto('/paywall?reason=download_locked');
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await capture('paywall-reason');
});

test('trial already used', async ({ page, capture }) => {
  await page.evaluate(() => fakeBilling.setSwitches({ isTrialAvailable: false }));
  await openPaywall(page);
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  await capture('paywall-subscribe');
});

test('refused purchase', async ({ page, capture }) => {
  await page.evaluate(() => fakeBilling.setSwitches({ purchaseStatus: 'refused' }));
  await openPaywall(page);
  await page.getByRole('button', { name: TRIAL_BUTTON_NAME }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('paywall-refused');
});

test('unconfirmed purchase', async ({ page, capture }) => {
  await page.route('**/billing/receipts', (route) => route.fulfill({ status: 500 }));
  await openPaywall(page);
  await page.getByRole('button', { name: TRIAL_BUTTON_NAME }).click();
  await expect(page.getByText('Almost there')).toBeVisible();
  await capture('paywall-unconfirmed');
});

test('loading', async ({ page, capture }) => {
  await page.route('**/me', () => {});
  await openPaywall(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('paywall-loading');
});

test('offline', async ({ page, device, capture }) => {
  await device.setAirplaneMode(true);
  await openPaywall(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('paywall-offline');
});

test('store unreachable', async ({ page, capture }) => {
  await page.evaluate(() => fakeBilling.setSwitches({ isReachable: false }));
  await openPaywall(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('paywall-store-error');
});

test('no plans', async ({ page, capture }) => {
  await page.evaluate(() => fakeBilling.setSwitches({ hasPlans: false }));
  await openPaywall(page);
  await expect(page.getByText("Premium isn't on sale yet")).toBeVisible();
  await capture('paywall-no-plans');
});

test('already subscribed', async ({ page, capture }) => {
  await openPaywall(page);
  await startTrial(page);
  await page.goto('/paywall');
  await expect(page.getByText('You have Premium')).toBeVisible();
  await capture('paywall-subscribed');
});
