import type { Page } from '@playwright/test';

import type { ShareLink } from '../apps/mobile/src/api/generated/schema';
import { expect, test } from './support/fixtures';
import { createHighlight } from './support/library';
import { requestSignInCode } from './support/onboarding';
import { EPISODE, getButton, getPositionSec, getSeekBar, openEpisode } from './support/playback';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** The browser's share stand-in copies the message and then the URL. */
async function readSharedLink(page: Page): Promise<{ message: string; url: string }> {
  await expect(page.getByText('Link copied')).toBeVisible();
  const lines = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
  return { message: lines.slice(0, -1).join('\n'), url: lines.at(-1)! };
}

test('an item is shared with its title and a link to its public page', async ({ page, signIn }) => {
  await signIn();
  await openEpisode(page);
  await getButton(page, 'Share').click();
  const { message, url } = await readSharedLink(page);
  expect(message).toBe(EPISODE.title);

  await page.goto(url);

  await expect(page.getByRole('heading', { name: EPISODE.title })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in Tangent' })).toHaveAttribute(
    'href',
    `tangent://shared/${EPISODE.id}`,
  );
});

test("a highlight's page shows its text and not its note", async ({ page, signIn }) => {
  await createHighlight(await signIn(), { text: 'Use <b>less</b> & aim.', note: 'A private note' });
  await page.goto('/library?tab=highlights');
  await getButton(page, 'Edit highlight').click();
  await getButton(page, 'Share').click();

  await page.goto((await readSharedLink(page)).url);

  await expect(page.getByRole('blockquote')).toHaveText('“Use <b>less</b> & aim.”');
  expect(await page.content()).not.toContain('A private note');
});

test("a friend's link opens at the passage after sign-in", async ({
  page,
  apiServer,
  createAccount,
}) => {
  const [owner, friend] = [await createAccount(), await createAccount({ tier: 'premium' })];
  const highlightId = await createHighlight(owner, { text: 'The aim.', startSec: 60 });
  const { token } = await owner.sendRequest<ShareLink>('POST', '/share-links', {
    itemId: EPISODE.id,
    highlightId,
  });

  await page.goto(`/shared/${token}`);
  await page
    .getByLabel('6-digit code')
    .fill(await requestSignInCode(page, apiServer, friend.email));

  await expect(getSeekBar(page)).toBeVisible();
  await expect.poll(() => getPositionSec(page)).toBeGreaterThanOrEqual(59);
});

test('an unknown link says that it is no longer available', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/shared/unknown-token');
  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
});

test('sharing offline offers a retry', async ({ page, signIn, device }) => {
  await createHighlight(await signIn(), { text: 'The aim is yours.' });
  await page.goto('/library?tab=highlights');
  await expect(page.getByTestId('highlight-card')).toBeVisible();
  await device.setAirplaneMode(true);
  await getButton(page, 'Share highlight').click();
  const retryButton = page.getByText('Retry');
  await expect(retryButton).toBeVisible();

  await device.setAirplaneMode(false);
  await retryButton.click();

  expect((await readSharedLink(page)).message).toContain('The aim is yours.');
});
