import type { FeaturedList, FeedPage } from '../apps/mobile/src/api/generated/schema';
import type { Account } from './support/account';
import { getCardAction, getFirstTitle, listRenderedTitles, scrollToFeedEnd } from './support/feed';
import { expect, test } from './support/fixtures';
import { toggleTopics } from './support/onboarding';

async function listAllTitles(account: Account): Promise<string[]> {
  const titles: string[] = [];
  let route: string | null = '/feed';
  while (route) {
    const { items, nextCursor }: FeedPage = await account.sendRequest('GET', route);
    titles.push(...items.map(({ title }) => title));
    route = nextCursor && `/feed?cursor=${encodeURIComponent(nextCursor)}`;
  }
  return titles;
}

test('acceptance check 9: a hidden card does not return after a refresh', async ({
  page,
  device,
  signIn,
}) => {
  const account = await signIn();
  await page.goto('/');
  const title = await getFirstTitle(page);

  await getCardAction(page, 'Hide', title).click();
  await expect(getCardAction(page, 'Hide', title)).toBeHidden();
  await expect.poll(() => listAllTitles(account)).not.toContain(title);
  await device.restart();

  expect(await getFirstTitle(page)).not.toBe(title);
  expect(await scrollToFeedEnd(page)).not.toContain(title);
});

test('acceptance check 11: an offline launch shows cached cards and a banner', async ({
  page,
  device,
  signIn,
}) => {
  await signIn();
  await page.goto('/');
  const title = await getFirstTitle(page);

  await device.setAirplaneMode(true);
  await device.restart();

  await expect(page.getByRole('status')).toContainText("You're offline");
  expect(await getFirstTitle(page)).toBe(title);
  await device.setAirplaneMode(false);
  await expect(page.getByRole('status')).toBeHidden();
});

test('Undo returns a hidden card to its position', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  const title = await getFirstTitle(page);

  await getCardAction(page, 'Hide', title).click();
  await page.getByText('Undo').click();

  await expect.poll(() => getFirstTitle(page)).toBe(title);
});

test('a save becomes the reason for related cards', async ({ page, device, signIn }) => {
  const account = await signIn();
  const meditations = (await account.listCards('book')).find(
    ({ title }) => title === 'Meditations',
  );
  await account.sendRequest('POST', '/interactions', { itemId: meditations?.id, kind: 'save' });

  await device.restart();

  await expect(page.getByText('Because you saved Meditations').first()).toBeVisible();
});

test('a like and a save survive a restart', async ({ page, device, signIn }) => {
  await signIn();
  await page.goto('/');
  const title = await getFirstTitle(page);
  await device.setAirplaneMode(true);

  await getCardAction(page, 'Like', title).click();
  await getCardAction(page, 'Save', title).click();
  await device.restart();

  await expect(getCardAction(page, 'Unlike', title)).toBeVisible();
  await expect(getCardAction(page, 'Unsave', title)).toBeVisible();
});

test('a filter shows only its type', async ({ page, signIn }) => {
  const account = await signIn();
  const videoTitles = (await account.listCards('video')).map(({ title }) => title);
  await page.goto('/');

  await page.getByRole('radio', { name: 'Watch' }).click();

  await expect.poll(() => getFirstTitle(page)).toBe(videoTitles[0]);
  expect(videoTitles).toEqual(expect.arrayContaining(await listRenderedTitles(page)));
});

test('scrolling reaches every item that is not in the Featured rail', async ({ page, signIn }) => {
  const account = await signIn();
  const featured = await account.sendRequest<FeaturedList>('GET', '/feed/featured');
  const railTitles = featured.items.map(({ title }) => title);
  const expectedTitles = (await listAllTitles(account)).filter(
    (title) => !railTitles.includes(title),
  );
  await page.goto('/');
  await getFirstTitle(page);

  const titles = await scrollToFeedEnd(page);

  expect(titles.slice(0, expectedTitles.length).sort()).toEqual(expectedTitles.sort());
});

test('"Pick more topics" edits the interests and returns to the feed', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await page.getByRole('radio', { name: 'Watch' }).click();
  await scrollToFeedEnd(page);

  await page.getByRole('button', { name: 'Pick more topics' }).click();
  await toggleTopics(page, ['Art']);
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Tuned to your 4 topics')).toBeInViewport();
});
