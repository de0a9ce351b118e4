import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { RecentActivity } from '../../apps/mobile/src/api/generated/schema';
import { getLocalDate } from '../../apps/mobile/src/features/activity/localDate';
import type { Account } from './account';
import { EPISODE, getButton } from './playback';

/** Adds `seconds` of learning that ended at `endMs`, as another device would. */
export async function addActivity(
  account: Account,
  seconds: number,
  { itemId = EPISODE.id, endMs = Date.now() } = {},
): Promise<void> {
  await account.sendRequest('POST', '/interactions', { itemId, kind: 'view' });
  await account.sendRequest('POST', '/activity/spans', {
    itemId,
    date: getLocalDate(endMs),
    startedAt: new Date(endMs - seconds * 1000).toISOString(),
    endedAt: new Date(endMs).toISOString(),
  });
}

/** Returns the seconds that the server has stored for the item. */
export async function getRecordedSeconds(account: Account, itemId: string): Promise<number> {
  const { spans } = await account.sendRequest<RecentActivity>('GET', '/activity?since=2020-01-01');
  return spans
    .filter((span) => span.itemId === itemId)
    .reduce((sum, span) => sum + (Date.parse(span.endedAt) - Date.parse(span.startedAt)) / 1000, 0);
}

export async function addHighlight(
  account: Account,
  fields: { text: string; itemId?: string; startSec?: number; note?: string; createdAt?: string },
): Promise<void> {
  const defaults = { id: randomUUID(), itemId: EPISODE.id, updatedAt: new Date().toISOString() };
  await account.sendRequest('POST', '/highlights', { ...defaults, ...fields });
}

/** Confirms the open export sheet and returns the text of the shared file. */
export async function confirmExport(page: Page): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export').click(),
  ]);
  return readFile(await download.path(), 'utf8');
}
