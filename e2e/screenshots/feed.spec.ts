import type { FeedCard } from '../../apps/mobile/src/api/generated/schema';
import { getCardAction, getFirstTitle, scrollFeed, scrollToFeedEnd } from '../support/feed';
import { expect, test } from '../support/fixtures';

test('feed', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/');
  const title = await getFirstTitle(page);
  await getCardAction(page, 'Like', title).click();
  await getCardAction(page, 'Save', title).click();
  await capture('feed');

  await getCardAction(page, 'Hide', title).click();
  await capture('feed-undo');

  await page.getByText('Undo').click();
  await scrollFeed(page, 600);
  await capture('feed-scrolled');

  await scrollToFeedEnd(page);
  await scrollFeed(page, 1000);
  await capture('feed-end');
});

test('featured', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/');
  await page.getByRole('button', { name: 'See Premium' }).scrollIntoViewIfNeeded();
  await capture('feed-featured-upgrade');

  await page.getByRole('button', { name: 'See all' }).click();
  await capture('featured');
});

test('continue rail, online and offline', async ({ page, device, signIn, capture }) => {
  const account = await signIn({ tier: 'premium' });
  for (const type of ['book', 'podcast'] as const) {
    const [card] = await account.listCards(type);
    await account.sendRequest('POST', '/interactions', {
      itemId: card?.id,
      kind: 'view',
      progress: 0.4,
    });
  }
  await page.goto('/');
  await expect(page.getByTestId('resume-card')).toHaveCount(2);
  await capture('feed-continue');

  await device.setAirplaneMode(true);
  await device.restart();
  await expect(page.getByRole('status')).toBeVisible();
  await capture('feed-offline');

  await page.getByRole('radio', { name: 'Know' }).click();
  await capture('feed-offline-uncached');
});

test('empty feed', async ({ page, signIn, capture }) => {
  const account = await signIn();
  for (const { id } of await account.listCards('video')) {
    await account.sendRequest('POST', '/interactions', { itemId: id, kind: 'hide' });
  }
  await page.goto('/');
  await page.getByRole('radio', { name: 'Watch' }).click();
  await expect(page.getByRole('button', { name: 'Add Mindset' })).toBeVisible();
  await capture('feed-empty');
});

test('loading and failed feed', async ({ page, apiServer, signIn, capture }) => {
  await signIn();
  const feedUrl = `${apiServer.url}/feed*`;
  await page.route(feedUrl, () => undefined);
  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('feed-loading');

  await page.route(feedUrl, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('feed-error');
});

test('long titles', async ({ page, apiServer, signIn, capture }) => {
  await signIn();
  await page.route(new RegExp(`^${apiServer.url}/feed`), async (route) => {
    const response = await route.fetch();
    const list: { items: FeedCard[] } = await response.json();
    const items = list.items.map((card) => ({
      ...card,
      title: `${card.title}: what four decades of research can and cannot tell us about it`,
      reason: 'Because you saved The History of the Decline and Fall of the Roman Empire',
    }));
    await route.fulfill({ response, json: { ...list, items } });
  });
  await page.goto('/');
  await getFirstTitle(page);
  await capture('feed-long-titles');
});
