import { expect, test } from '../support/fixtures';
import { getWrongCode, requestSignInCode, toggleTopics } from '../support/onboarding';

test('welcome and email code', async ({ page, apiServer, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await capture('welcome');

  await page.getByRole('button', { name: 'Send me a code' }).click();
  await capture('welcome-error');

  const code = await requestSignInCode(page, apiServer, 'reader@example.com');
  await page.getByLabel('6-digit code').fill('48');
  await capture('code');

  await page.getByLabel('6-digit code').fill(getWrongCode(code));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('code-error');
});

test('interests', async ({ page, signIn, capture }) => {
  await signIn({ interests: [] });
  await page.goto('/');
  await toggleTopics(page, ['Philosophy']);
  await capture('interests-incomplete');

  await toggleTopics(page, ['Science', 'Psychology']);
  await capture('interests');
});

test('interests offline', async ({ page, device, signIn, capture }) => {
  await signIn({ interests: [] });
  await device.setAirplaneMode(true);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('interests-offline');
});
