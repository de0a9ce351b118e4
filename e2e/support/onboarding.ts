import type { Page } from '@playwright/test';

import type { ApiServer } from './apiServer';

/** Submits `email` on the Welcome screen and returns the code that the server sends to it. */
export function requestSignInCode(
  page: Page,
  apiServer: ApiServer,
  email: string,
): Promise<string> {
  return apiServer.captureSignInCode(email, async () => {
    await page.getByLabel('Email address', { exact: true }).fill(email);
    await page.getByRole('button', { name: 'Send me a code' }).click();
  });
}

export function getWrongCode(code: string): string {
  return code === '482917' ? '482918' : '482917';
}

export async function toggleTopics(page: Page, names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
}
