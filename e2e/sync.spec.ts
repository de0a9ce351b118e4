import type { LibraryChanges } from '../apps/mobile/src/api/generated/schema';
import type { Account } from './support/account';
import { getCardAction, getFirstTitle } from './support/feed';
import { expect, test } from './support/fixtures';
import { requestSignInCode } from './support/onboarding';

async function listSavedTitles(account: Account): Promise<string[]> {
  const { interactions, items } = await account.sendRequest<LibraryChanges>(
    'GET',
    '/library/changes',
  );
  const savedIds = interactions
    .filter(({ kind, active }) => kind === 'save' && active)
    .map(({ itemId }) => itemId);
  return items.filter(({ id }) => savedIds.includes(id)).map(({ title }) => title);
}

test('an offline save reaches the server after a restart and a reconnection', async ({
  page,
  device,
  signIn,
}) => {
  const account = await signIn();
  await page.goto('/');
  const title = await getFirstTitle(page);
  await device.setAirplaneMode(true);
  await getCardAction(page, 'Save', title).click();
  await device.restart();
  await expect(getCardAction(page, 'Unsave', title)).toBeVisible();
  expect(await listSavedTitles(account)).toEqual([]);

  await device.setAirplaneMode(false);

  await expect.poll(() => listSavedTitles(account)).toEqual([title]);
});

test('an offline save survives an expired session', async ({ page, apiServer, device, signIn }) => {
  const account = await signIn();
  await page.goto('/');
  const title = await getFirstTitle(page);
  await device.setAirplaneMode(true);
  await getCardAction(page, 'Save', title).click();
  await account.sendRequest('POST', '/auth/logout');
  await device.setAirplaneMode(false);

  const code = await requestSignInCode(page, apiServer, account.email);
  const saveResponse = page.waitForResponse(
    (response) => response.url().endsWith('/interactions') && response.status() === 200,
  );
  await page.getByLabel('6-digit code').fill(code);

  expect(await (await saveResponse).json()).toMatchObject({ kind: 'save', active: true });
});

test("another device's save appears without a refresh", async ({ page, signIn }) => {
  const account = await signIn();
  const streamResponse = page.waitForResponse('**/events');
  await page.goto('/');
  const title = await getFirstTitle(page);
  await streamResponse;
  const card = (await account.listCards()).find((candidate) => candidate.title === title);

  await account.sendRequest('POST', '/interactions', { itemId: card?.id, kind: 'save' });

  await expect(getCardAction(page, 'Unsave', title)).toBeVisible();
});

test('the cached feed renders before any response arrives', async ({
  page,
  apiServer,
  device,
  signIn,
}) => {
  await signIn();
  await page.goto('/');
  const title = await getFirstTitle(page);

  await page.route(`${apiServer.url}/**`, () => {});
  await device.restart();

  expect(await getFirstTitle(page)).toBe(title);
});
