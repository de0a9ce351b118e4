import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { toast } from 'sonner-native';

import { buildCard, buildErrorBody } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { AddToCollectionSheet } from './AddToCollectionSheet';
import { CollectionNameSheet } from './CollectionNameSheet';
import { MAX_ITEM_COUNT } from './collectionsApi';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const CARD = buildCard();
const onClose = jest.fn();

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const listSavedBodies = ({ server }) => server.history.put.map(({ data }) => JSON.parse(data));

async function renderAddSheet(fields = {}) {
  const app = createTestStore();
  const collection = { id: 'collection-1', name: 'Calm', itemIds: [], readOnly: false, ...fields };
  app.server.onGet('/collections').replyOnce(200, { items: [collection], cards: [] });
  app.server.onAny().networkError();
  renderWithProviders(<AddToCollectionSheet card={CARD} onClose={onClose} />, app);
  return { ...app, checkbox: await screen.findByRole('checkbox', { name: 'Calm' }) };
}

function renderNameSheet(name) {
  const app = renderWithProviders(<CollectionNameSheet onClose={onClose} />);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  return app;
}

test('adding an item is undone and reported when the request fails', async () => {
  const { checkbox } = await renderAddSheet();
  fireEvent.press(checkbox);
  await waitFor(() => expect(toast.error.mock.lastCall[0]).toContain("You're offline"));
  await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
});

test('a full collection refuses another item', async () => {
  const itemIds = Array.from({ length: MAX_ITEM_COUNT }, (_, index) => `other-${index}`);
  const app = await renderAddSheet({ itemIds });
  fireEvent.press(app.checkbox);
  expect(toast.error).toHaveBeenCalledWith('A collection holds up to 200 items');
  expect(listSavedBodies(app)).toEqual([]);
});

test('a read-only collection opens the Paywall', async () => {
  fireEvent.press((await renderAddSheet({ readOnly: true })).checkbox);
  expect(router.navigate.mock.lastCall[0].params).toEqual({ reason: 'collection_read_only' });
});

test('a blank name shows an error and sends nothing', () => {
  const app = renderNameSheet('   ');
  pressButton('Create collection');
  expect(screen.getByText('Give your collection a name.')).toBeOnTheScreen();
  expect(listSavedBodies(app)).toEqual([]);
});

test('a retry after a lost response sends the same id and name', async () => {
  const app = renderNameSheet(' Calm ');
  app.server.onPut('/collections').networkErrorOnce();
  app.server.onPut('/collections').reply(({ data }) => [200, data]);
  pressButton('Create collection');
  await screen.findByText("You're offline");
  pressButton('Create collection');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  const [first, second] = listSavedBodies(app);
  expect(second).toEqual({ id: first.id, name: 'Calm', itemIds: [] });
});

test("the server's limit closes the sheet and opens the Paywall", async () => {
  renderNameSheet('Fourth').server.onPut().reply(402, buildErrorBody('collection_limit'));
  pressButton('Create collection');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(router.navigate.mock.lastCall[0].params).toEqual({ reason: 'collection_limit' });
});

test('closing with a typed name asks first', () => {
  renderNameSheet('Calm');
  pressButton('Close');
  expect(onClose).not.toHaveBeenCalled();
  pressButton('Discard');
  expect(onClose).toHaveBeenCalled();
});
