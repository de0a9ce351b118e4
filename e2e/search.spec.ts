import { getSearchInput } from './support/assistant';
import { expect, test } from './support/fixtures';
import { EPISODE, expectPlaybackFrom, getButton } from './support/playback';

test('a misspelled query finds results, which a type filter narrows', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await getButton(page, 'Search').click();
  await getSearchInput(page).pressSequentially('stoicsm');
  await expect(page.getByTestId('search-match').first()).toHaveText(/stoic/i);

  await page.getByRole('radio', { name: 'Listen' }).click();

  const results = page.getByTestId('search-result');
  await expect(results.first()).toContainText(EPISODE.title);
  await expect(results.filter({ hasNotText: 'Podcast ·' })).toHaveCount(0);
});

test('a passage plays from its second', async ({ page, signIn }) => {
  await signIn({ tier: 'premium' });
  await page.goto('/search');
  await getSearchInput(page).fill('archer');
  const result = page.getByTestId('search-result').filter({ hasText: EPISODE.title });
  const [, minutes, seconds] = (await result.innerText()).match(/Play from (\d+):(\d+)/) ?? [];

  await result.getByTestId('search-passage').click();

  await expectPlaybackFrom(page, Number(minutes) * 60 + Number(seconds));
});

test('a recent search survives a restart and can be repeated or removed', async ({
  page,
  device,
  signIn,
}) => {
  await signIn();
  await page.goto('/search');
  await getSearchInput(page).fill('"sleep" & 😴');
  await getSearchInput(page).press('Enter');
  await expect(page.getByTestId('search-result').first()).toBeVisible();
  await device.restart('/search');

  await getButton(page, '"sleep" & 😴').click();
  await expect(page.getByTestId('search-match').first()).toHaveText(/sleep/i);

  await getButton(page, 'Clear search').click();
  await getButton(page, 'Remove "sleep" & 😴').click();
  await expect(page.getByText('Recent searches')).toBeHidden();
});
