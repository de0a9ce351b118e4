import { expect, test } from '../support/fixtures';

test('not found', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/no/such/page');
  await expect(page.getByRole('button', { name: 'Go to your feed' })).toBeVisible();
  await capture('not-found');
});
