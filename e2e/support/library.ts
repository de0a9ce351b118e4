import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { FILE_CACHE_NAME, FREE_BYTES_KEY } from '../../apps/mobile/dev/storageKeys';
import type { CollectionList, HighlightRequest } from '../../apps/mobile/src/api/generated/schema';
import type { Account } from './account';
import { EPISODE, getButton, openEpisode } from './playback';

export async function saveItems(account: Account, itemIds: string[]): Promise<void> {
  for (const itemId of itemIds) {
    await account.sendRequest('POST', '/interactions', { itemId, kind: 'save' });
  }
}

/** Resolves to the highlight's id. */
export async function createHighlight(
  account: Account,
  fields: Pick<HighlightRequest, 'text'> & Partial<HighlightRequest>,
): Promise<string> {
  const id = randomUUID();
  const updatedAt = new Date().toISOString();
  await account.sendRequest('POST', '/highlights', {
    id,
    itemId: EPISODE.id,
    updatedAt,
    ...fields,
  });
  return id;
}

/** Resolves to the collection's id. */
export async function createCollection(
  account: Account,
  name: string,
  itemIds: string[] = [],
): Promise<string> {
  const id = randomUUID();
  await account.sendRequest('PUT', '/collections', { id, name, itemIds });
  return id;
}

export async function listCollections(account: Account): Promise<CollectionList['items']> {
  return (await account.sendRequest<CollectionList>('GET', '/collections')).items;
}

/** Runs `action` and publishes the item again, because the tests of a run share the server. */
export async function runWithItemWithdrawn(
  editor: Account,
  itemId: string,
  action: () => Promise<void>,
): Promise<void> {
  await editor.sendRequest('POST', `/admin/items/${itemId}/withdraw`);
  try {
    await action();
  } finally {
    await editor.sendRequest('POST', `/admin/items/${itemId}/publish`);
  }
}

export async function openLibraryTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('tab', { name }).click();
}

export async function requestDownload(page: Page, itemId = EPISODE.id): Promise<void> {
  await openEpisode(page, itemId);
  await getButton(page, 'Download').click();
}

export async function downloadEpisode(page: Page, itemId = EPISODE.id): Promise<void> {
  await requestDownload(page, itemId);
  await expect(getButton(page, 'Downloaded')).toBeVisible();
}

export function countStoredFiles(page: Page): Promise<number> {
  return page.evaluate(
    async (name) => (await (await caches.open(name)).keys()).length,
    FILE_CACHE_NAME,
  );
}

export function setFreeBytes(page: Page, byteCount: number): Promise<void> {
  return page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    FREE_BYTES_KEY,
    String(byteCount),
  ] as const);
}
