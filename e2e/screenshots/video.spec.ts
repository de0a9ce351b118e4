import { expect, test } from '../support/fixtures';
import { getButton } from '../support/playback';
import { openContent, VIDEO } from '../support/reading';

test('free video', async ({ page, signIn, capture }) => {
  await signIn();
  await openContent(page, VIDEO);
  await capture('video');

  const part = page.getByTestId('breakdown-part').nth(1);
  await part.getByRole('button', { expanded: false }).click();
  await part.getByRole('button', { name: /^Play from/ }).click();
  await expect(getButton(page, 'Show controls')).toBeVisible();
  await capture('video-playing');

  await getButton(page, 'Show controls').click();
  await getButton(page, 'Pause').click();
  await page.getByRole('button', { name: /^Insights/ }).click();
  await capture('video-insights');
});

test('transcript', async ({ page, signIn, capture }) => {
  await signIn({ tier: 'premium' });
  await openContent(page, VIDEO, '?startSec=20&autoplay=1');
  await page.getByRole('button', { name: /^Transcript/ }).click();
  await capture('video-transcript');
});

test('captions', async ({ page, signIn, capture }) => {
  await signIn({ tier: 'premium' });
  await openContent(page, VIDEO, '?startSec=16');
  await getButton(page, 'Show captions').click();
  await getButton(page, 'Play').click();
  await expect(page.getByTestId('video-caption')).toBeVisible();
  await capture('video-captions');
});

test('offline, failure and buffering', async ({ page, signIn, capture, device }) => {
  await signIn();
  await openContent(page, VIDEO);
  await device.setAirplaneMode(true);
  await getButton(page, 'Play').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('video-offline');

  await device.setAirplaneMode(false);
  await page.route('**/files/**', (route) => route.fulfill({ status: 404 }));
  await getButton(page, 'Retry').click();
  await expect(page.getByText('This video couldn’t be played.')).toBeVisible();
  await capture('video-failed');

  await page.route('**/files/**', () => {});
  await getButton(page, 'Retry').click();
  await capture('video-buffering');
});
