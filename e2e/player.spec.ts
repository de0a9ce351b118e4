import type { LibraryChanges } from '../apps/mobile/src/api/generated/schema';
import { expect, test } from './support/fixtures';
import {
  addToQueue,
  dragBetween,
  EPISODE,
  expectPlaybackFrom,
  getButton,
  getPositionSec,
  getSeekBar,
  openEpisode,
  OTHER_EPISODE_IDS,
} from './support/playback';

test('plays, skips, scrubs and pauses', async ({ page, signIn }) => {
  await signIn();
  await openEpisode(page);
  await getButton(page, 'Play').click();
  await expectPlaybackFrom(page, 0);

  await getButton(page, 'Pause').click();
  const pausedSec = await getPositionSec(page);
  await getButton(page, 'Forward 15 seconds').click();
  await expect.poll(() => getPositionSec(page)).toBe(pausedSec + 15);

  const middleSec = Number(await getSeekBar(page).getAttribute('aria-valuemax')) / 2;
  await dragBetween(page, page.getByTestId('waveform').locator('div').first(), getSeekBar(page));
  await getButton(page, 'Play').click();
  await expectPlaybackFrom(page, middleSec);
});

test('audio continues in the mini player, and the position reaches the server', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await openEpisode(page, EPISODE.id, '?startSec=60&autoplay=1');
  await expectPlaybackFrom(page, 60);
  await getButton(page, 'Close').click();

  const miniPlayer = page.getByTestId('mini-player');
  await expect(miniPlayer).toContainText(EPISODE.title);
  await getButton(miniPlayer, 'Pause').click();

  await expect
    .poll(async () => {
      const { interactions } = await account.sendRequest<LibraryChanges>('GET', '/library/changes');
      return interactions.find(({ kind }) => kind === 'view')?.positionSec ?? 0;
    })
    .toBeGreaterThan(60);
  await expect(page.getByTestId('resume-card')).toHaveCount(1);
});

test('resumes at the position of another device', async ({ page, signIn }) => {
  const account = await signIn();
  const position = { itemId: EPISODE.id, kind: 'view', progress: 0.5, positionSec: 96 };
  await account.sendRequest('POST', '/interactions', position);
  await openEpisode(page);
  await expect.poll(() => getPositionSec(page)).toBe(96);
  await getButton(page, 'Play').click();
  await expectPlaybackFrom(page, 96);
});

test('a refused media URL is renewed without losing the position', async ({ page, signIn }) => {
  await signIn();
  await page.route('**/files/**', (route) => route.fulfill({ status: 403 }), { times: 1 });
  await openEpisode(page, EPISODE.id, '?startSec=60&autoplay=1');
  await expectPlaybackFrom(page, 60);
});

test('offline playback shows a failure that Retry clears', async ({ page, device, signIn }) => {
  await signIn();
  await openEpisode(page);
  await device.setAirplaneMode(true);
  await getButton(page, 'Play').click();
  await expect(page.getByText('Reconnect to keep listening.')).toBeVisible();

  await device.setAirplaneMode(false);
  await getButton(page, 'Retry').click();
  await expectPlaybackFrom(page, 0);
});

test('a reordered queue survives a restart and plays in order', async ({
  page,
  device,
  signIn,
}) => {
  await signIn();
  for (const itemId of [EPISODE.id, ...OTHER_EPISODE_IDS]) await addToQueue(page, itemId);
  await page.goto('/queue');
  const handles = page.getByRole('button', { name: /^Reorder/ });
  await dragBetween(page, handles.nth(1), handles.nth(0));
  await expect(page.getByTestId('queue-row').first()).toContainText('a habit');

  await device.restart('/queue');
  const durationSec = await getSeekBar(page).getAttribute('aria-valuemax');
  await openEpisode(page, EPISODE.id, `?startSec=${Number(durationSec) - 4}&autoplay=1`);
  await getButton(page, 'Queue, 2 items').click();

  await expect(page.getByTestId('now-playing')).toContainText('How long does a habit take?');
  await expectPlaybackFrom(page, 0);
});
