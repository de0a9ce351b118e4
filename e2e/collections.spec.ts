import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createCollection, listCollections, openLibraryTab, saveItems } from './support/library';
import {
  dragBetween,
  EPISODE,
  getButton,
  openEpisode,
  OTHER_EPISODE_IDS,
} from './support/playback';

const COLLECTIONS_PATH = '/library?tab=collections';

async function swapFirstRows(page: Page): Promise<void> {
  const handles = page.getByRole('button', { name: /^Reorder / });
  const secondLabel = await handles.nth(1).getAttribute('aria-label');
  await dragBetween(page, handles.nth(1), handles.first());
  await expect(handles.first()).toHaveAccessibleName(secondLabel!);
}

test('acceptance check 6: a fourth free collection opens the Paywall and is not created', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await createCollection(account, 'First');
  await createCollection(account, 'Second');
  await page.goto(COLLECTIONS_PATH);
  await getButton(page, 'New collection').first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Third');
  await getButton(page, 'Create collection').click();
  await expect(page.getByTestId('collection-card')).toHaveCount(3);

  await getButton(page, 'New collection').click();

  await expect(page.getByText('Tangent Premium')).toBeVisible();
  expect(await listCollections(account)).toHaveLength(3);
});

test('a collection can be renamed and deleted', async ({ page, signIn }) => {
  const account = await signIn();
  await createCollection(account, 'Calm');
  await page.goto(COLLECTIONS_PATH);
  await getButton(page, 'Options for Calm').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Steady mind');
  await getButton(page, 'Save name').click();

  await getButton(page, 'Options for Steady mind').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete collection').click();

  await expect(page.getByText('No collections yet')).toBeVisible();
  expect(await listCollections(account)).toEqual([]);
});

test('collections can be reordered', async ({ page, signIn }) => {
  const account = await signIn();
  await createCollection(account, 'First');
  await createCollection(account, 'Second');
  await page.goto(COLLECTIONS_PATH);
  await getButton(page, 'Reorder collections').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await swapFirstRows(page);
  await getButton(page, 'Done').click();

  await expect(page.getByTestId('collection-card')).toHaveText([/Second/, /First/]);
  await expect.poll(async () => (await listCollections(account))[0]?.name).toBe('Second');
});

test('an item is added from its screen', async ({ page, signIn }) => {
  const account = await signIn();
  await createCollection(account, 'Calm');
  await openEpisode(page);
  await getButton(page, 'More').click();
  await getButton(page, 'Add to collection').click();
  await page.getByRole('checkbox', { name: 'Calm' }).click();

  await expect(page.getByRole('checkbox', { name: 'Calm' })).toBeChecked();
  await expect.poll(async () => (await listCollections(account))[0]?.itemIds).toEqual([EPISODE.id]);
});

test('items are added from saved, reordered and removed', async ({ page, signIn }) => {
  const account = await signIn();
  const getItemIds = async () => (await listCollections(account))[0]?.itemIds;
  await saveItems(account, ['walden']);
  await page.goto(`/collection/${await createCollection(account, 'Calm', ['stoicism'])}`);
  await getButton(page, 'Add items').click();
  await page.getByRole('checkbox', { name: 'Walden' }).click();
  await getButton(page, 'Close').click();
  await expect.poll(getItemIds).toEqual(['stoicism', 'walden']);

  await getButton(page, 'Edit').click();
  await swapFirstRows(page);
  await expect.poll(getItemIds).toEqual(['walden', 'stoicism']);

  await getButton(page, 'Remove Walden').click();
  await expect.poll(getItemIds).toEqual(['stoicism']);
});

test('holding a dragged item at the edge scrolls to the end of a long list', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  const [firstId, ...otherIds] = (await account.listCards()).slice(0, 15).map(({ id }) => id);
  await page.goto(
    `/collection/${await createCollection(account, 'Calm', [firstId!, ...otherIds])}`,
  );
  await getButton(page, 'Edit').click();
  const handles = page.getByRole('button', { name: /^Reorder / });
  await expect(handles.last()).not.toBeInViewport();

  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(40, page.viewportSize()!.height - 5, { steps: 30 });
  await expect(handles.last()).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect
    .poll(async () => (await listCollections(account))[0]?.itemIds.indexOf(firstId!))
    .toBeGreaterThanOrEqual(otherIds.length - 1);
});

test('Play all plays the first episode and queues the rest', async ({ page, signIn }) => {
  const itemIds = ['stoicism', EPISODE.id, ...OTHER_EPISODE_IDS];
  await page.goto(`/collection/${await createCollection(await signIn(), 'Calm', itemIds)}`);
  await getButton(page, 'Play all').click();
  await expect(getButton(page, 'Pause')).toBeVisible();

  await page.goto('/queue');
  await expect(page.getByRole('button', { name: /^Reorder / })).toHaveCount(2);
});

test("another device's collection appears, and stays after a cold start offline", async ({
  page,
  signIn,
  device,
}) => {
  const account = await signIn();
  await page.goto(COLLECTIONS_PATH);
  await expect(page.getByText('No collections yet')).toBeVisible();
  await createCollection(account, 'Calm', ['walden']);
  await expect(page.getByTestId('collection-card')).toHaveCount(1);

  await device.setAirplaneMode(true);
  await device.restart();
  await openLibraryTab(page, 'Collections');
  await getButton(page, 'Calm, 1 item').click();

  await expect(page.getByTestId('library-item')).toContainText('Walden');
});
