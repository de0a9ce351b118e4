import { expect, type Locator, type Page } from '@playwright/test';

import type { ItemSegment, SegmentList } from '../../apps/mobile/src/api/generated/schema';
import type { Account } from './account';

export const EPISODE = { id: 'what-is-in-your-control', title: 'What is in your control?' };
export const OTHER_EPISODE_IDS = ['the-price-of-blue', 'how-long-does-a-habit-take'];

const LONG_PRESS_MS = 600;

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function getSeekBar(page: Page): Locator {
  return page.getByRole('slider', { name: 'Playback position' }).filter({ visible: true });
}

export async function getPositionSec(page: Page): Promise<number> {
  return Number(await getSeekBar(page).getAttribute('aria-valuenow'));
}

/** Waits until the position has advanced past `positionSec`, which only real playback does. */
export async function expectPlaybackFrom(page: Page, positionSec: number): Promise<void> {
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(positionSec);
  expect(await getPositionSec(page)).toBeLessThan(positionSec + 10);
}

export async function openEpisode(page: Page, itemId = EPISODE.id, query = ''): Promise<void> {
  await page.goto(`/item/${itemId}${query}`);
  await expect(getSeekBar(page)).toBeVisible();
}

export async function openTranscript(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await expect(page.getByTestId('transcript-line').first()).toBeVisible();
}

export async function scrollTranscript(page: Page, distance: number): Promise<void> {
  await page.getByTestId('transcript').hover();
  await page.mouse.wheel(0, distance);
}

export function longPress(locator: Locator): Promise<void> {
  return locator.click({ delay: LONG_PRESS_MS });
}

export async function addToQueue(page: Page, itemId: string): Promise<void> {
  await openEpisode(page, itemId);
  await getButton(page, 'More').click();
  await getButton(page, 'Add to queue').click();
  await expect(page.getByText('Added to your queue')).toBeVisible();
}

export async function listSegments(
  account: Account,
  kind: ItemSegment['kind'],
  itemId = EPISODE.id,
): Promise<{ id: string; text: string; startSec: number }[]> {
  const { items } = await account.sendRequest<SegmentList>('GET', `/items/${itemId}/segments`);
  return items
    .filter((segment) => segment.kind === kind)
    .map(({ id, body, startSec }) => ({ id, text: body ?? '', startSec: startSec ?? 0 }));
}

/** Drags from the centre of `source` to the centre of `target`, in steps that gestures recognize. */
export async function dragBetween(page: Page, source: Locator, target: Locator): Promise<void> {
  const { x = 0, y = 0, width = 0, height = 0 } = (await target.boundingBox()) ?? {};
  await source.hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 30 });
  await page.mouse.up();
}
