import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorBody } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { HistoryScreen } from './HistoryScreen';

jest.mock('expo-router', () => require('../testing/routerMock'));
jest.mock('@shopify/flash-list', () => require('@/testing/flashListMock'));

const buildPage = (title, nextCursor) => ({
  items: [{ id: title, title, updatedAt: '2026-03-08T12:00:00Z' }],
  nextCursor,
});

async function renderFirstPage() {
  const app = createTestStore();
  app.server.onGet('/ai/threads').replyOnce(200, buildPage('Thread 1', 'page-2'));
  renderWithProviders(<HistoryScreen />, app);
  await screen.findByText('Thread 1');
  return app;
}

const scrollToEnd = () => fireEvent(screen.getByText('Thread 1'), 'endReached');

test('the end of the list appends the next page', async () => {
  const { server } = await renderFirstPage();
  server.onGet('/ai/threads').reply(200, buildPage('Thread 2', null));
  scrollToEnd();

  await screen.findByText('Thread 2');
  expect(screen.getAllByText(/^Thread/)).toHaveLength(2);
  expect(server.history.get.at(-1).params.cursor).toBe('page-2');
});

test('a failed page keeps the earlier ones and can be retried', async () => {
  const { server } = await renderFirstPage();
  server.onGet('/ai/threads').replyOnce(500, buildErrorBody('internal_error'));
  server.onGet('/ai/threads').replyOnce(200, buildPage('Thread 2', null));
  scrollToEnd();
  fireEvent.press(await screen.findByText('Retry'));

  await screen.findByText('Thread 2');
  expect(screen.getAllByText(/^Thread/)).toHaveLength(2);
});
