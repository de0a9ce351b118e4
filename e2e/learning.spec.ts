import type { ReviewList } from '../apps/mobile/src/api/generated/schema';
import { expect, test } from './support/fixtures';
import { addActivity, addHighlight, confirmExport, getRecordedSeconds } from './support/learning';
import { EPISODE, expectPlaybackFrom, getButton, openEpisode } from './support/playback';
import { ARTICLE, openContent, scrollText, VIDEO } from './support/reading';

test('the ring adds listening to another device’s time, and the goal can be turned off', async ({
  page,
  signIn,
  device,
}) => {
  const account = await signIn();
  await addActivity(account, 58);
  await openEpisode(page);
  await getButton(page, 'Play').click();
  await expectPlaybackFrom(page, 3);
  await getButton(page, 'Pause').click();
  await expect.poll(() => getRecordedSeconds(account, EPISODE.id)).toBeGreaterThan(60);

  await device.setAirplaneMode(true);
  await device.restart();
  await expect(page.getByRole('button', { name: 'Daily goal: 1 of 20 minutes' })).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Daily goal.*20 min$/ }).click();
  await page.getByRole('radio', { name: 'Off' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(getButton(page, 'This week')).toBeVisible();
});

test('reading and watching count toward the goal', async ({ page, signIn }) => {
  const account = await signIn();
  await openContent(page, ARTICLE);
  await expect
    .poll(
      async () => {
        await scrollText(page, 20);
        return getRecordedSeconds(account, ARTICLE.id);
      },
      { intervals: [3_000], timeout: 20_000 },
    )
    .toBeGreaterThan(0);

  await openContent(page, VIDEO, '?autoplay=1');
  await expect
    .poll(() => getRecordedSeconds(account, VIDEO.id), { timeout: 30_000 })
    .toBeGreaterThan(10);
});

test('This week shows minutes, finished items, highlights, the streak and topics', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await addActivity(account, 25 * 60);
  await addHighlight(account, { text: 'The aim is yours.' });
  await account.sendRequest('POST', '/interactions', { itemId: EPISODE.id, kind: 'complete' });
  await page.goto('/');

  await page.getByRole('button', { name: 'Daily goal: 25 of 20 minutes' }).click();

  for (const label of ['25 min time learning', '1 item finished', '1 highlight']) {
    await expect(page.getByLabel(label, { exact: true })).toBeVisible();
  }
  await expect(page.getByText('Goal met on 1 day')).toBeVisible();
  await expect(page.getByText('1-day streak')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Philosophy' })).toBeVisible();
});

test('a review replays its audio, works offline and syncs later', async ({
  page,
  signIn,
  device,
}) => {
  const account = await signIn({ tier: 'premium' });
  await addHighlight(account, { text: 'First passage.', startSec: 20 });
  await addHighlight(account, { text: 'Second passage.', startSec: 60 });
  await page.goto('/library?tab=highlights');
  await expect(page.getByText('2 highlights · 1 min')).toBeVisible();
  await getButton(page, 'Start, daily review').click();
  await getButton(page, 'Replay').click();
  await expect(getButton(page, 'Stop')).toBeVisible();

  await device.setAirplaneMode(true);
  await getButton(page, 'Got it').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await device.restart('/review');
  await expect(page.getByTestId('review-card')).toContainText('Second passage.');
  await getButton(page, 'Show again').click();
  await expect(page.getByText('Your next review is tomorrow.')).toBeVisible();

  await device.setAirplaneMode(false);
  await expect
    .poll(async () => {
      const { items } = await account.sendRequest<ReviewList>('GET', '/reviews');
      return items.map(({ recallCount }) => recallCount).sort();
    })
    .toEqual([0, 1]);
});

test('a free user exports highlights that link back, and all data', async ({ page, signIn }) => {
  const account = await signIn();
  await addHighlight(account, { text: 'The aim is yours.', startSec: 65, note: 'For Thursday' });
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Export highlights' }).click();
  const markdown = await confirmExport(page);
  expect(markdown).toContain('> The aim is yours.\n\n**Note:** For Thursday');

  await page.getByRole('button', { name: 'Export your data' }).click();
  const { tables } = JSON.parse(await confirmExport(page));
  expect(tables.highlights).toMatchObject([{ note: 'For Thursday' }]);

  await page.goto(/\[1:05\]\((.+)\)/.exec(markdown)?.[1] ?? '');
  await expect(page.getByText('1:05').filter({ visible: true }).first()).toBeVisible();
});
