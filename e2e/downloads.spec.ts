import type { DownloadList } from '../apps/mobile/src/api/generated/schema';
import { expireSubscription, startTrial } from './support/billing';
import { expect, test } from './support/fixtures';
import {
  countStoredFiles,
  downloadEpisode,
  openLibraryTab,
  requestDownload,
  setFreeBytes,
} from './support/library';
import { listNotifications } from './support/notifications';
import { EPISODE, expectPlaybackFrom, getButton, openTranscript } from './support/playback';

const DOWNLOADS_PATH = '/library?tab=downloads';
const MEDIA_PATTERN = '**/files/**';

test('acceptance check 4: a downloaded episode plays in airplane mode', async ({
  page,
  signIn,
  device,
}) => {
  await signIn({ tier: 'premium' });
  await downloadEpisode(page);
  // Without the cached responses, the text can only come from the download.
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('/offlineCache/'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await device.setAirplaneMode(true);
  await device.restart();

  await openLibraryTab(page, 'Downloads');
  await getButton(page, `Play ${EPISODE.title}`).click();
  await page.getByTestId('download-row').getByText(EPISODE.title).click();

  await expectPlaybackFrom(page, 0);
  await openTranscript(page);
});

test('acceptance check 8: an expired trial removes downloads at the next launch', async ({
  page,
  signIn,
  device,
}) => {
  const account = await signIn();
  await requestDownload(page);
  await startTrial(page);
  await getButton(page, 'Download').click();
  await expect(getButton(page, 'Downloaded')).toBeVisible();

  await expireSubscription(page);
  await expect(getButton(page, 'Download')).toBeVisible();
  expect(await countStoredFiles(page)).toBe(2);
  await device.restart(DOWNLOADS_PATH);

  await expect(page.getByText('Listen anywhere')).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
  await expect.poll(() => account.sendRequest('GET', '/downloads')).toEqual({ items: [] });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Free plan')).toBeVisible();
});

test("a book's narration downloads and plays in airplane mode", async ({
  page,
  signIn,
  device,
}) => {
  await signIn({ tier: 'premium' });
  await page.goto('/item/meditations');
  await page.getByRole('tab', { name: 'Listen' }).click();
  await getButton(page, 'Download').click();
  await expect(getButton(page, 'Downloaded')).toBeVisible();
  await device.setAirplaneMode(true);
  await device.restart(DOWNLOADS_PATH);

  await getButton(page, 'Play Meditations').click();
  await page.getByTestId('download-row').getByText('Meditations').click();
  await page.getByRole('tab', { name: 'Listen' }).click();

  await expectPlaybackFrom(page, 0);
});

test('low storage fails a download, and Retry completes it', async ({ page, signIn }) => {
  const account = await signIn({ tier: 'premium' });
  await setFreeBytes(page, 50_000_000);
  await requestDownload(page);
  await expect(getButton(page, 'Retry download')).toBeVisible();
  await page.goto(DOWNLOADS_PATH);
  await expect(page.getByTestId('download-row')).toContainText('Not enough storage');

  await setFreeBytes(page, 1_000_000_000);
  await getButton(page, `Retry ${EPISODE.title}`).click();

  await expect(page.getByText('Ready offline')).toBeVisible();
  await expect
    .poll(
      async () => (await account.sendRequest<DownloadList>('GET', '/downloads')).items[0]?.state,
    )
    .toBe('done');
});

test('a Wi-Fi sign-in page served as audio is not a download', async ({ page, signIn }) => {
  await signIn({ tier: 'premium' });
  await page.route(MEDIA_PATTERN, (route) =>
    route.fulfill({ contentType: 'audio/mp4', body: '<html><body>Sign in</body></html>' }),
  );
  await requestDownload(page);
  await expect(page.getByText(/Wi-Fi may need a sign-in/)).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('a download interrupted by a restart completes afterwards', async ({
  page,
  signIn,
  device,
}) => {
  await signIn({ tier: 'premium' });
  await page.route(MEDIA_PATTERN, () => {}, { times: 1 });
  const stalledRequest = page.waitForRequest(MEDIA_PATTERN);
  await requestDownload(page);
  await stalledRequest;

  await device.restart(DOWNLOADS_PATH);

  await expect(page.getByText('Ready offline')).toBeVisible();
});

test('Settings shows storage use and enables the alert; Edit deletes', async ({ page, signIn }) => {
  await signIn({ tier: 'premium' });
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Alert when a download is done' }).click();
  await downloadEpisode(page);
  expect(await listNotifications(page)).toMatchObject([{ body: EPISODE.title }]);

  await page.goto('/settings');
  await page.getByRole('button', { name: /^Download storage [\d.]+ [KM]B/ }).click();
  await getButton(page, 'Edit').click();
  await getButton(page, `Delete download of ${EPISODE.title}`).click();

  await expect(page.getByText('No downloads yet')).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});
