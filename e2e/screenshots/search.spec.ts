import { getSearchInput } from '../support/assistant';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/playback';

test('search', async ({ page, device, signIn, capture }) => {
  await signIn();
  await page.goto('/search');
  const input = getSearchInput(page);
  await input.fill('stoicism');
  await input.press('Enter');
  await expect(page.getByTestId('search-result').first()).toBeVisible();
  await capture('search-results');

  await input.fill('carburettor');
  await input.press('Enter');
  await expect(page.getByText('No matches')).toBeVisible();
  await capture('search-no-matches');

  await getButton(page, 'Browse topics').click();
  await capture('search');

  await page.route('**/search?q=sleep*', () => {});
  await input.fill('sleep');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('search-loading');

  await device.setAirplaneMode(true);
  await input.fill('habits');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('search-offline');
});
