import { expect, type Page } from '@playwright/test';

// Declares the page global `fakeBilling`.
import type {} from '../../apps/mobile/dev/fakeBilling';

export const TRIAL_BUTTON_NAME = 'Start my 3-day free trial';

/** Opens the Paywall from the Settings screen. */
export async function openPaywall(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Upgrade' }).click();
  await expect(page.getByText('Tangent Premium')).toBeVisible();
}

/** Starts the trial on an open Paywall and waits until the Paywall closes. */
export async function startTrial(page: Page): Promise<void> {
  await page.getByRole('button', { name: TRIAL_BUTTON_NAME }).click();
  await expect(page.getByText('Tangent Premium')).toBeHidden();
}

/** Cancels the fake store's subscription, ends its period and waits until the server knows. */
export async function expireSubscription(page: Page): Promise<void> {
  const response = page.waitForResponse(
    async (response) =>
      response.url().endsWith('/billing/receipts') &&
      (await response.json()).entitlement?.tier === 'free',
  );
  await page.evaluate(() => {
    fakeBilling.cancelSubscription();
    fakeBilling.endPeriod();
  });
  await response;
}
