import { expireSubscription, openPaywall, startTrial } from '../support/billing';
import { expect, test } from '../support/fixtures';

const HOUR_MS = 3_600_000;

test('subscription states', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/settings');
  await openPaywall(page);
  await startTrial(page);
  await expect(page.getByText('Premium is unlocked')).toBeHidden();
  await capture('settings-trial');

  await page.getByRole('button', { name: 'Manage' }).click();
  await capture('settings-subscription');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.evaluate((delayMs) => fakeBilling.endPeriod(delayMs), 23 * HOUR_MS);
  await expect(page.getByText('Your trial ends within a day')).toBeVisible();
  await capture('trial-reminder');
  await page.getByRole('button', { name: 'Got it' }).click();

  await page.evaluate(() => fakeBilling.endPeriod());
  await expect(page.getByText(/^Renews /)).toBeVisible();
  await capture('settings-premium');

  await page.evaluate(() => fakeBilling.cancelSubscription());
  await expect(page.getByText(/^Ends /)).toBeVisible();
  await capture('settings-cancelled');

  await page.evaluate(() => fakeBilling.setPanelOpen(true));
  await capture('fake-store');
  await page.getByRole('button', { name: 'Done' }).click();

  await expireSubscription(page);
  await expect(page.getByText('Free plan')).toBeVisible();
  await capture('settings-free');
});

test('editor with a long name', async ({ page, signIn, capture }) => {
  const account = await signIn({ role: 'editor' });
  await account.sendRequest('PATCH', '/me', { displayName: 'A very long display name '.repeat(2) });
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: /A very long/ })).toBeVisible();
  await capture('settings-editor');
});

test('sheets', async ({ page, signIn, capture }) => {
  await signIn({ tier: 'premium' });
  await page.goto('/settings');
  for (const [label, name] of [
    ['Default speed', 'settings-speed'],
    ['Display name', 'settings-display-name'],
  ]) {
    await page.getByRole('button', { name: label }).click();
    await capture(name);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await capture('settings-delete-account');
});

test('sign-out with unsent changes', async ({ page, signIn, device, capture }) => {
  await signIn();
  await page.goto('/');
  const saveButton = page.getByRole('button', { name: /^Save / }).first();
  await expect(saveButton).toBeVisible();
  await device.setAirplaneMode(true);
  await saveButton.click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 change not synced yet')).toBeVisible();
  await capture('settings-sign-out');
});
