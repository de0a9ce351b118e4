import { expect, test } from '../support/fixtures';
import {
  addToQueue,
  EPISODE,
  getButton,
  longPress,
  openEpisode,
  openTranscript,
  OTHER_EPISODE_IDS,
  scrollTranscript,
} from '../support/playback';

test('episode', async ({ page, signIn, capture }) => {
  await signIn();
  await openEpisode(page);
  await page.getByTestId('key-moment').nth(2).click();
  await page.getByRole('heading', { name: EPISODE.title }).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, -1000);
  await capture('episode');

  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.mouse.wheel(0, 1000);
  await capture('episode-insights');

  for (const [name, screenshotName] of [
    [/^Playback speed/, 'episode-speed'],
    [/^Sleep timer/, 'episode-sleep-timer'],
    [/^More$/, 'episode-menu'],
  ] as const) {
    await page.getByRole('button', { name }).click();
    await capture(screenshotName);
    await getButton(page.getByRole('dialog'), 'Close').click();
  }

  await getButton(page, 'Close').first().click();
  await expect(page.getByTestId('feed-card').first()).toBeVisible();
  await capture('mini-player');

  await getButton(page, 'See all').click();
  await expect(page.getByTestId('mini-player').filter({ visible: true })).toBeVisible();
  await capture('mini-player-featured');
});

test('free transcript', async ({ page, signIn, capture }) => {
  await signIn();
  await openEpisode(page, EPISODE.id, '?startSec=14');
  await openTranscript(page);
  await longPress(page.getByTestId('transcript-line').nth(1));
  await page.getByRole('textbox', { name: 'Your note' }).fill('Read this before the interview.');
  await capture('highlight-sheet');

  await getButton(page, 'Save note').click();
  await expect(page.getByText('Note saved')).toBeHidden({ timeout: 10_000 });
  await capture('transcript');

  await scrollTranscript(page, 5000);
  await capture('transcript-locked');

  await page.getByRole('slider').click();
  await getButton(page, 'Save passage just heard').click();
  await capture('transcript-moment-saved');
  await page.getByText('Add note').click();
  await capture('highlight-sheet-moment');
});

test('transcript search', async ({ page, signIn, capture }) => {
  await signIn({ tier: 'premium' });
  await openEpisode(page);
  await openTranscript(page);
  await getButton(page, 'Search transcript').click();
  await page.getByRole('textbox', { name: 'Find in transcript' }).fill('archer');
  await capture('transcript-search');
});

test('queue', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/queue');
  await expect(page.getByText('Nothing up next')).toBeVisible();
  await capture('queue-empty');

  for (const itemId of [EPISODE.id, ...OTHER_EPISODE_IDS]) await addToQueue(page, itemId);
  await page.goto('/queue');
  await getButton(page, 'Play').click();
  await capture('queue');
});

test('episode without waveform or segments, with a long title', async ({
  page,
  signIn,
  capture,
}) => {
  await signIn();
  await page.route(
    ({ pathname }) => pathname === `/items/${EPISODE.id}`,
    async (route) => {
      const item: object = await (await route.fetch()).json();
      const title = `${EPISODE.title} A long conversation about effort, luck and what the Stoics would make of a job interview`;
      await route.fulfill({ json: { ...item, title, waveformPeaks: null } });
    },
  );
  await page.route('**/segments', (route) =>
    route.fulfill({ json: { items: [], lockedCounts: {}, lockStartSeconds: {} } }),
  );
  await openEpisode(page, EPISODE.id, '?startSec=60');
  await capture('episode-plain');
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await capture('transcript-empty');
});

test('item states', async ({ page, device, signIn, capture }) => {
  await signIn();
  await page.goto('/item/withdrawn-item');
  await expect(page.getByText('No longer available')).toBeVisible();
  await capture('item-unavailable');

  await openEpisode(page);
  await device.setAirplaneMode(true);
  await getButton(page, 'Play').click();
  await capture('episode-offline');

  await device.restart(`/item/${OTHER_EPISODE_IDS[0]}`);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('item-offline');

  await device.setAirplaneMode(false);
  await page.route('**/segments', () => {});
  await device.restart(`/item/${OTHER_EPISODE_IDS[1]}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('item-loading');
});
