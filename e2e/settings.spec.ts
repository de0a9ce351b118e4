import type { Page } from '@playwright/test';

import type { Profile } from '../apps/mobile/src/api/generated/schema';
import type { ApiServer } from './support/apiServer';
import { openPaywall, startTrial } from './support/billing';
import { getCardAction, getFirstTitle } from './support/feed';
import { expect, test } from './support/fixtures';
import { listNotifications } from './support/notifications';
import { requestSignInCode, toggleTopics } from './support/onboarding';
import { getButton, openEpisode } from './support/playback';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const getRow = (page: Page, label: string) => page.getByRole('button', { name: label });

async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await getRow(page, label).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function signOut(page: Page): Promise<void> {
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Send me a code')).toBeVisible();
}

async function enterAccount(page: Page, apiServer: ApiServer, email: string): Promise<void> {
  const code = await requestSignInCode(page, apiServer, email);
  await page.getByLabel('6-digit code').fill(code);
}

/** Saves the first card of the feed and returns its title. */
async function saveFirstCard(page: Page): Promise<string> {
  const title = await getFirstTitle(page);
  const response = page.waitForResponse('**/interactions');
  await getCardAction(page, 'Save', title).click();
  await response;
  return title;
}

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('the display name and interests are saved to the account', async ({ page, signIn }) => {
  const account = await signIn();
  await page.goto('/settings');

  await getRow(page, 'Display name').click();
  await page.getByLabel('What should we call you?').fill('<b>Zoë</b>');
  await page.keyboard.press('Enter');
  await expect(getRow(page, 'Display name <b>Zoë</b>')).toBeVisible();
  await getRow(page, 'Interests').click();
  await toggleTopics(page, ['Art']);
  await page.getByRole('button', { name: /^(Save|Continue)/ }).click();

  await expect(getRow(page, 'Interests 4 topics')).toBeVisible();
  expect(await account.sendRequest<Profile>('GET', '/me')).toMatchObject({
    displayName: '<b>Zoë</b>',
    interests: expect.arrayContaining(['art']),
  });
});

test('the dark appearance survives a restart', async ({ page, signIn, device }) => {
  await signIn();
  await page.goto('/settings');
  const heading = page.getByRole('heading', { name: 'Settings' });
  await expect(heading).toHaveCSS('color', 'rgb(31, 41, 55)');

  await chooseOption(page, 'Appearance', 'Dark');
  await device.restart('/settings');

  await expect(heading).toHaveCSS('color', 'rgb(252, 253, 237)');
});

test('the player starts at the default speed', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings');

  await chooseOption(page, 'Default speed', '1.5×');
  await openEpisode(page);

  await expect(page.getByText('1.5×')).toBeVisible();
});

test('sign-out revokes the session and leaves nothing for a second user', async ({
  page,
  signIn,
  createAccount,
  apiServer,
}) => {
  const account = await signIn();
  await page.goto('/');
  const savedTitle = await saveFirstCard(page);
  await openTab(page, 'Settings');
  await chooseOption(page, 'Default speed', '2×');

  await signOut(page);

  await expect(() => expect(account.sendRequest('GET', '/me')).rejects.toThrow('401')).toPass();
  for (const value of [account.user.id, account.email, account.token, savedTitle]) {
    await expect.poll(() => readStorage(page)).not.toContain(value);
  }
  await enterAccount(page, apiServer, (await createAccount()).email);
  await expect(getCardAction(page, 'Save', savedTitle)).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getRow(page, 'Default speed 1×')).toBeVisible();
});

test("a second user cannot restore the first user's subscription", async ({
  page,
  signIn,
  createAccount,
  apiServer,
}) => {
  await signIn();
  await page.goto('/settings');
  await openPaywall(page);
  await startTrial(page);
  await signOut(page);
  expect(await listNotifications(page)).toEqual([]);

  await enterAccount(page, apiServer, (await createAccount()).email);
  await openTab(page, 'Settings');
  await openPaywall(page);
  await getButton(page, 'Restore').click();

  await expect(page.getByRole('alert')).toContainText('belongs to another Tangent account');
});

test('sign-out warns about a change until it is sent', async ({ page, signIn, device }) => {
  await signIn();
  await page.goto('/');
  const title = await getFirstTitle(page);
  await device.setAirplaneMode(true);
  await getCardAction(page, 'Save', title).click();
  await openTab(page, 'Settings');

  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 change not synced yet')).toBeVisible();
  await device.setAirplaneMode(false);

  await expect(page.getByText('1 change not synced yet')).toBeHidden();
});

test('deletion ends the session, and the address signs up empty', async ({
  page,
  signIn,
  apiServer,
}) => {
  const account = await signIn();
  await page.goto('/');
  const savedTitle = await saveFirstCard(page);
  await openTab(page, 'Settings');

  await getButton(page, 'Delete account').click();
  await expect(page.getByText("This doesn't cancel your subscription.")).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(account.sendRequest('GET', '/me')).rejects.toThrow('401');
  await expect.poll(() => readStorage(page)).not.toContain(account.user.id);
  await enterAccount(page, apiServer, account.email);
  await toggleTopics(page, ['Philosophy', 'Science', 'History']);
  await getButton(page, 'Continue').click();
  await expect(getCardAction(page, 'Save', savedTitle)).toBeVisible();
});
