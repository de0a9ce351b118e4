import { expireSubscription, openPaywall, startTrial } from '../support/billing';
import { expect, test } from '../support/fixtures';
import {
  createCollection,
  createHighlight,
  downloadEpisode,
  openLibraryTab,
  requestDownload,
  runWithItemWithdrawn,
  saveItems,
  setFreeBytes,
} from '../support/library';
import { EPISODE, getButton, openEpisode, OTHER_EPISODE_IDS } from '../support/playback';

const DAY_MS = 86_400_000;
const VIDEO_ID = 'the-circles-of-concern';
const ARTICLE_ID = 'the-great-wave-off-kanagawa';
const WITHDRAWN_ID = 'the-library-of-alexandria';

const getPastTime = (dayCount: number) => new Date(Date.now() - dayCount * DAY_MS).toISOString();

test('empty, loading and offline tabs', async ({ page, signIn, device, capture }) => {
  await signIn();
  await page.route(/\/(library\/changes|collections)/, () => {});
  await page.goto('/library');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('library-loading');
  await device.setAirplaneMode(true);
  await capture('library-never-loaded');

  await page.unrouteAll();
  await device.setAirplaneMode(false);
  await device.restart('/library');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  for (const name of ['Saved', 'Highlights', 'Collections', 'Downloads']) {
    await page.getByRole('tab', { name }).click();
    await capture(`library-${name.toLowerCase()}-empty`);
  }
});

test('saved and highlights', async ({ page, signIn, createAccount, device, capture }) => {
  const account = await signIn();
  await saveItems(account, [
    'meditations',
    WITHDRAWN_ID,
    ARTICLE_ID,
    'walden',
    VIDEO_ID,
    EPISODE.id,
  ]);
  for (const [itemId, progress] of Object.entries({
    meditations: 1,
    [VIDEO_ID]: 0.3,
    [EPISODE.id]: 0.2,
  })) {
    await account.sendRequest('POST', '/interactions', { itemId, kind: 'view', progress });
  }
  await createHighlight(account, {
    text: 'The aim is yours. The moment the arrow leaves the bow, it belongs to the wind.',
    note: 'Read this before Thursday’s interview.',
    startSec: 112,
  });
  await createHighlight(account, {
    itemId: 'walden',
    text: 'Our life is frittered away by detail. Simplify, simplify.',
    createdAt: getPastTime(1),
  });
  await createHighlight(account, {
    itemId: VIDEO_ID,
    text: 'Kindness is a matter of drawing the far circles a little closer.',
    startSec: 40,
    createdAt: getPastTime(40),
  });
  await runWithItemWithdrawn(await createAccount({ role: 'editor' }), WITHDRAWN_ID, async () => {
    await page.goto('/library');
    await expect(page.getByText('No longer available')).toBeVisible();
    await capture('library-saved');
  });

  await page.getByRole('tab', { name: 'Highlights' }).click();
  await capture('library-highlights');
  await device.setAirplaneMode(true);
  await getButton(page, 'Share highlight').first().click();
  await capture('library-share-offline');
  await getButton(page, 'Search your library').click();
  await page.keyboard.type('simplify');
  await capture('library-search');
});

test('collections', async ({ page, signIn, capture }) => {
  const account = await signIn();
  await page.goto('/settings');
  await openPaywall(page);
  await startTrial(page);
  await createCollection(account, 'Steady mind', ['meditations', EPISODE.id, VIDEO_ID, 'stoicism']);
  await createCollection(account, 'Slow Sundays', ['walden', ARTICLE_ID, ...OTHER_EPISODE_IDS]);
  await createCollection(account, 'Things to read when the week is finally over, and then some');
  await createCollection(account, 'Ancient worlds', ['what-ended-the-roman-empire', WITHDRAWN_ID]);
  await saveItems(account, ['walden', 'stoicism']);
  await expireSubscription(page);
  await page.goto('/library?tab=collections');
  await expect(page.getByText('Read-only')).toBeVisible();
  await capture('library-collections');

  await getButton(page, 'Reorder collections').click();
  await capture('collection-order');
  await getButton(page, 'Done').click();
  await page.getByRole('button', { name: /^Ancient worlds/ }).click();
  await capture('collection-read-only');
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /^Steady mind/ }).click();
  await getButton(page, 'Play all').click();
  await capture('collection');
  await getButton(page, 'Add items').click();
  await capture('collection-add-items');
  await getButton(page, 'Close').click();
  await getButton(page, 'Edit').click();
  await capture('collection-edit');
  await getButton(page, 'Done').click();
  await getButton(page, 'Options for Steady mind').click();
  await getButton(page, 'Rename').click();
  await capture('collection-rename');

  await openEpisode(page);
  await capture('download-locked');
  await getButton(page, 'More').click();
  await getButton(page, 'Add to collection').click();
  await capture('collection-add-to');
});

test('downloads', async ({ page, signIn, device, capture }) => {
  await signIn({ tier: 'premium' });
  await setFreeBytes(page, 84_000_000);
  await downloadEpisode(page);
  await capture('download-done');
  await setFreeBytes(page, 1_000_000);
  await requestDownload(page, 'what-ended-the-roman-empire');
  await expect(getButton(page, 'Retry download')).toBeVisible();
  await setFreeBytes(page, 84_000_000);
  await page.route('**/files/**', () => {});
  for (const itemId of OTHER_EPISODE_IDS) await requestDownload(page, itemId);
  await capture('download-queued');

  await device.restart();
  await openLibraryTab(page, 'Downloads');
  await capture('library-downloads');
  await getButton(page, 'Edit').click();
  await capture('library-downloads-edit');

  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await device.setAirplaneMode(true);
  await device.restart('/library?tab=downloads');
  await expect(page.getByText('Expired after 7 days offline')).toBeVisible();
  await capture('library-downloads-expired');
});

test('shared links', async ({ page, signIn, apiServer, capture }) => {
  const account = await signIn();
  const text = 'The aim is yours. The moment the arrow leaves the bow, it belongs to the wind.';
  const link = { itemId: EPISODE.id, highlightId: await createHighlight(account, { text }) };
  await page.goto((await account.sendRequest<{ url: string }>('POST', '/share-links', link)).url);
  await capture('share-page-highlight');
  await page.goto(`${apiServer.url}/shared/walden`);
  await capture('share-page-item');
  await page.goto('/shared/unknown-token');
  await expect(page.getByText('No longer available')).toBeVisible();
  await capture('shared-link-unavailable');
});
