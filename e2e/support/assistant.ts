import { expect, type Locator, type Page } from '@playwright/test';

import type { AskResponse } from '../../apps/mobile/src/api/generated/schema';
import type { Account } from './account';
import { getButton } from './playback';

export const STOICISM_QUESTION = 'Explain stoicism simply';
export const OFF_TOPIC_QUESTION = 'How do I replace a carburettor?';
export const ASK_URL_PATTERN = '**/ai/ask';

const FREE_QUESTION_COUNT = 5;

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Your question' });
}

export function getLatestExchange(page: Page): Locator {
  return page.getByTestId('exchange').last();
}

export function getSearchInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Search Tangent' });
}

export async function sendQuestion(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

/** Runs `action`, waits until its reply is on screen and returns the response. */
export async function waitForReply(page: Page, action: () => Promise<void>): Promise<AskResponse> {
  const responsePromise = page.waitForResponse(ASK_URL_PATTERN);
  await action();
  const response: AskResponse = await (await responsePromise).json();
  await expect(getLatestExchange(page).getByTestId('question')).toHaveText(response.question.text);
  return response;
}

export function askQuestion(page: Page, text: string): Promise<AskResponse> {
  return waitForReply(page, () => sendQuestion(page, text));
}

export async function spendFreeQuestions(account: Account): Promise<void> {
  for (let count = 0; count < FREE_QUESTION_COUNT; count += 1) {
    await account.sendRequest('POST', '/ai/ask', { text: STOICISM_QUESTION });
  }
}

export function createRoadmap(account: Account, topic: string): Promise<AskResponse> {
  return account.sendRequest('POST', '/ai/ask', { text: topic, roadmap: true });
}
