import { expect, test } from '../support/fixtures';
import { EPISODE } from '../support/playback';

test('not found', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/no/such/page');
  await expect(page.getByRole('button', { name: 'Go to your feed' })).toBeVisible();
  await capture('not-found');
});

test('render error', async ({ page, signIn, capture }) => {
  await signIn();
  await page.route('**/segments', (route) => route.fulfill({ json: { items: null } }));
  await page.goto(`/item/${EPISODE.id}`);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error-boundary');
});
