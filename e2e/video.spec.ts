import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton, getPositionSec, listSegments, longPress } from './support/playback';
import { expectCompletion, openContent, VIDEO } from './support/reading';

function getVideoSec(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

async function expectVideoFrom(page: Page, positionSec: number): Promise<void> {
  await expect.poll(async () => (await getVideoSec(page)) - positionSec).toBeGreaterThan(0.2);
  expect(await getVideoSec(page)).toBeLessThan(positionSec + 10);
}

test('a timestamp seeks, and the position is resumed', async ({ page, signIn, device }) => {
  const account = await signIn();
  const [, { startSec = 0 } = {}] = await listSegments(account, 'breakdown', VIDEO.id);
  await openContent(page, VIDEO);
  await page
    .getByRole('button', { name: /^Play from/ })
    .last()
    .click();
  await expectVideoFrom(page, startSec);
  await getButton(page, 'Pause').click();
  const pausedSec = await getPositionSec(page);

  await device.restart(`/item/${VIDEO.id}`);
  await expect.poll(() => getPositionSec(page)).toBe(pausedSec);
  await getButton(page, 'Play').click();
  await expectVideoFrom(page, pausedSec);
});

test('watching to the end completes the video', async ({ page, signIn }) => {
  const account = await signIn();
  await openContent(page, VIDEO, '?startSec=75&autoplay=1');
  await expectCompletion(account, VIDEO.id);
});

test('a refused URL is renewed at the same position', async ({ page, signIn }) => {
  await signIn();
  await page.route('**/files/**', (route) => route.fulfill({ status: 403 }), { times: 1 });
  await openContent(page, VIDEO, '?startSec=30&autoplay=1');
  await expectVideoFrom(page, 30);
});

test('the video goes full screen', async ({ page, signIn }) => {
  await signIn();
  await openContent(page, VIDEO, '?autoplay=1');
  await getButton(page, 'Full screen').click();
  await expect(page.locator('video:fullscreen')).toHaveJSProperty('controls', true);
});

test('a transcript highlight replays on the same screen', async ({ page, signIn }) => {
  const account = await signIn({ tier: 'premium' });
  const [, , line] = await listSegments(account, 'transcript_line', VIDEO.id);
  await page.goto(`/item/${VIDEO.id}?segmentId=${line?.id}`);
  await longPress(page.getByText(line?.text ?? ''));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Play|Replay)/ })
    .click();

  await expectVideoFrom(page, line?.startSec ?? 0);
  await expect(page.getByTestId('video')).toHaveCount(1);
  await expect(page.getByTestId('active-transcript-line')).toBeVisible();
});

test('the speed sheet stays open after the controls hide', async ({ page, signIn }) => {
  await signIn();
  await openContent(page, VIDEO, '?autoplay=1');
  await page.getByRole('button', { name: /^Playback speed/ }).click();
  await expect(page.getByLabel('Show controls')).toBeAttached();
  await page.getByRole('dialog').getByText('1.5×').click();
  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 1.5);
});
