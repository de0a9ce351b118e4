import { expect, type Locator, type Page } from '@playwright/test';

import type { SegmentList } from '../../apps/mobile/src/api/generated/schema';
import type { Account } from './account';
import { USES_STRESS_CONTENT } from './settings';

export const BOOK = { id: 'meditations', title: 'Meditations' };
export const VIDEO = { id: 'the-circles-of-concern', title: 'The circles of concern' };
export const ARTICLE = { id: 'stoicism', title: 'Stoicism' };

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: !USES_STRESS_CONTENT }).filter({ visible: true });
}

export function getChapterButton(page: Page, chapterNumber: number): Locator {
  return page.getByRole('button', { name: `Chapter ${chapterNumber}:` });
}

export async function openContent(page: Page, item: typeof BOOK, query = ''): Promise<void> {
  await page.goto(`/item/${item.id}${query}`);
  await expect(getHeading(page, item.title).first()).toBeVisible();
}

export async function scrollText(page: Page, distance: number): Promise<void> {
  await page.getByTestId('reading-text').filter({ visible: true }).hover();
  await page.mouse.wheel(0, distance);
}

/** The list grows as its rows are measured, so one scroll may not reach `target`. */
export async function scrollTextTo(page: Page, target: Locator): Promise<void> {
  await expect(async () => {
    await scrollText(page, 3000);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
}

/** Replaces the article's sections with `sections`, given as [title, Markdown]. */
export async function replaceSections(page: Page, sections: [string, string][]): Promise<void> {
  await page.route(`**/items/${ARTICLE.id}/segments`, async (route) => {
    const response = await route.fetch();
    const segmentList: SegmentList = await response.json();
    const items = sections.map(([title, body], order) => ({
      ...segmentList.items[0],
      ...{ id: `section-${order}`, level: 2, order, title, body },
    }));
    await route.fulfill({ response, json: { ...segmentList, items } });
  });
}

export async function expectCompletion(account: Account, itemId: string): Promise<void> {
  await expect
    .poll(() => account.sendRequest('GET', '/library/changes'))
    .toMatchObject({
      interactions: expect.arrayContaining([
        expect.objectContaining({ itemId, kind: 'complete', active: true }),
      ]),
    });
}
