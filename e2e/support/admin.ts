import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { ImportRecord, ItemType } from '../../apps/mobile/src/api/generated/schema';
import type { Account } from './account';
import type { ApiServer } from './apiServer';
import { test as base } from './fixtures';
import { getButton } from './playback';

/** An import includes generation and, for a book, speech synthesis. */
export const JOB_TIMEOUT = { timeout: 60_000 };

/** Another set of worker fixtures gets another worker, so these imports reach no other spec. */
export const test = base.extend<object, { hasOwnServer: boolean }>({
  hasOwnServer: [true, { scope: 'worker' }],
});

export function getFixtureUrl(server: ApiServer, name: string): string {
  return `${server.url}/dev/fixtures/${name}`;
}

export function getItemRow(page: Page, title: string): Locator {
  return page.getByTestId('item-row').filter({ hasText: title, visible: true });
}

/** The sheet on top. */
export function getSheet(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export async function importLink(page: Page, url: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Link to import' }).fill(url);
  await getButton(page, 'Import').click();
}

/** Presses `buttonName` and picks the file that is served at `url`. */
export async function attachFile(page: Page, buttonName: string, url: string): Promise<void> {
  const buffer = await (await page.request.get(url)).body();
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const file = { name: path.basename(url), mimeType: 'application/octet-stream', buffer };
  await (await chooserPromise).setFiles(file);
}

export async function openReview(page: Page, title: string): Promise<void> {
  await expect(getItemRow(page, title)).toContainText('Review', JOB_TIMEOUT);
  await getItemRow(page, title).getByRole('button').first().click();
  await expect(
    page.getByRole('button', { name: /^Edit title/ }).filter({ hasText: title }),
  ).toBeVisible();
}

/** Imports a single item through the API and returns its id. */
export async function importItem(editor: Account, url: string, type?: ItemType): Promise<string> {
  let job = await editor.sendRequest<ImportRecord>('POST', '/admin/imports', { url, type });
  await expect(async () => {
    job = await editor.sendRequest('GET', `/admin/imports/${job.id}`);
    expect(job.status).toBe('done');
  }).toPass(JOB_TIMEOUT);
  return job.itemId ?? '';
}
