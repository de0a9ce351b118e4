import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { serverEventReceived } from '@/features/events/serverEvents';
import { buildAdminItem, buildImport, createEditorStore } from '@/testing/adminFixtures';
import { buildErrorBody } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { ACTIVE_POLL_INTERVAL_MS } from '../api/useAdminPolling';
import { ConsoleScreen } from './ConsoleScreen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));

const COUNTS = { draft: 0, review: 1, published: 128, withdrawn: 2 };
const LIMITS = { maxMediaBytes: 2_000_000, maxDocumentBytes: 1_000_000 };

/** The server reads the returned `queue` on each request, so a test can change it. */
async function renderConsole({ jobs = [], items = [], nextCursor = null } = {}) {
  const app = createEditorStore();
  const queue = { jobs, items };
  app.server
    .onGet('/admin/imports')
    .reply(() => [
      200,
      { items: queue.jobs, totalCount: queue.jobs.length, nextCursor: null, limits: LIMITS },
    ]);
  app.server.onGet('/admin/items').reply(({ params }) => {
    const olderItems = [buildAdminItem({ id: 'item-2', title: 'Walden' })];
    const page = params.cursor ? { items: olderItems } : { items: queue.items, nextCursor };
    return [200, { counts: COUNTS, ...page }];
  });
  renderWithProviders(<ConsoleScreen />, app);
  await screen.findByText('Published 128');
  return { ...app, queue };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function submitLink(link) {
  fireEvent.changeText(screen.getByLabelText('Link to import'), link);
  pressButton('Import');
}

test('the queue counts imports together with unpublished items', async () => {
  await renderConsole({ items: [buildAdminItem()], jobs: [buildImport({ status: 'failed' })] });
  expect(await screen.findByText('Queue 2')).toBeOnTheScreen();
});

test('an import event refreshes the queue', async () => {
  const { store, queue } = await renderConsole();
  queue.jobs = [buildImport({ status: 'running', stepLabel: 'Reading', stepNumber: 2 })];
  act(() => void store.dispatch(serverEventReceived({ event: 'import', data: '{}' })));
  expect(await screen.findByText('Reading · step 2 of 4', {}, { timeout: 5000 })).toBeOnTheScreen();
});

test('a finished import becomes an item without an event', async () => {
  const { queue } = await renderConsole({ jobs: [buildImport()] });
  await screen.findByText('Waiting to start');
  Object.assign(queue, { jobs: [], items: [buildAdminItem()] });
  const timeout = 3 * ACTIVE_POLL_INTERVAL_MS;
  expect(await screen.findByText('Ready for review', {}, { timeout })).toBeOnTheScreen();
});

test('a refused link stays in the field with the reason', async () => {
  const { server } = await renderConsole();
  server.onPost('/admin/imports').reply(400, buildErrorBody('invalid', 'Enter a link.'));
  submitLink('tides');
  expect(await screen.findByText('Enter a link.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Link to import')).toHaveDisplayValue('tides');
});

test('a duplicate import says so', async () => {
  const { server } = await renderConsole();
  server.onPost('/admin/imports').reply(200, buildImport());
  server
    .onGet('/admin/imports/job-1')
    .reply(200, buildImport({ status: 'done', isDuplicate: true, itemId: 'item-1' }));
  submitLink('https://example.com/book.epub');
  expect(await screen.findByText('Already imported')).toBeOnTheScreen();
});

test('a file past the size limit is refused before it is uploaded', async () => {
  const { server, services } = await renderConsole();
  services.filePicker.pickFile.mockResolvedValue({ name: 'talk.mp3', sizeBytes: 3_000_000 });
  pressButton('Attach a file');
  await screen.findByText('talk.mp3');
  pressButton('Import');
  expect(screen.getByText('“talk.mp3” is 3 MB. The limit is 2 MB.')).toBeOnTheScreen();
  expect(server.history.post).toEqual([]);
});

test('the filter searches the selected tab', async () => {
  const { server } = await renderConsole();
  fireEvent.press(screen.getByRole('tab', { name: 'Withdrawn 2' }));
  pressButton('Filter');
  fireEvent.changeText(screen.getByLabelText('Filter by title'), ' tides ');
  await waitFor(() =>
    expect(server.history.get.at(-1).params).toMatchObject({ status: 'withdrawn', q: 'tides' }),
  );
});

test('the end of the list loads the next page', async () => {
  await renderConsole({ items: [buildAdminItem()], nextCursor: '7' });
  fireEvent(screen.getByTestId('admin-list'), 'endReached');
  expect(await screen.findByText('Walden')).toBeOnTheScreen();
});
