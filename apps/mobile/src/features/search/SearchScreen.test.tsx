import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildPosition, EPISODE } from '@/features/assistant/testing/assistantFixtures';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { SearchScreen } from './SearchScreen';
import { MAX_RECENT_QUERY_COUNT, queryUsed, selectRecentQueries } from './searchSlice';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('@shopify/flash-list', () => require('@/testing/flashListMock'));

const RESULT = {
  ...EPISODE,
  passage: {
    ...buildPosition({ segmentId: 'line', startSec: 95 }),
    spans: [
      { text: 'The ', isMatch: false },
      { text: 'archer', isMatch: true },
      { text: ' aims.', isMatch: false },
    ],
  },
};

async function renderSearch() {
  const app = createTestStore();
  const requests = [];
  app.server.onGet('/topics').reply(200, { items: [{ id: 'art', name: 'Art' }] });
  app.server.onGet('/search').reply(({ params }) => {
    requests.push(params);
    if (params.q === 'timeout') return [504, ''];
    return [200, { items: params.type === 'video' ? [] : [RESULT], nextCursor: null }];
  });
  renderWithProviders(<SearchScreen />, app);
  await screen.findByText('Browse topics');
  return { ...app, requests };
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Search Tangent'), text);
}

test('rapid typing makes one request and marks the matched word', async () => {
  const { requests } = await renderSearch();
  ['a', 'arc', 'archer '].forEach(typeQuery);

  expect(await screen.findByTestId('search-match')).toHaveTextContent('archer');
  expect(requests).toMatchObject([{ q: 'archer' }]);
});

test('a passage opens at its position', async () => {
  await renderSearch();
  typeQuery('archer');
  fireEvent.press(await screen.findByText('Play from 1:35'));

  expect(router.push.mock.lastCall[0].params).toMatchObject({ id: EPISODE.id, startSec: 95 });
});

test('the end of the list appends the next page', async () => {
  const { server } = await renderSearch();
  const nextResult = { ...RESULT, id: 'next', title: 'The next result' };
  server
    .onGet('/search')
    .reply(({ params }) => [
      200,
      params.cursor === 'page-2'
        ? { items: [nextResult], nextCursor: null }
        : { items: [RESULT], nextCursor: 'page-2' },
    ]);
  typeQuery('archer');
  fireEvent(await screen.findByTestId('search-result'), 'endReached');

  await waitFor(() => expect(screen.getAllByTestId('search-result')).toHaveLength(2));
  expect(screen.getAllByTestId('search-result')[1]).toHaveTextContent(/The next result/);
});

test('a type without matches offers to search every type', async () => {
  await renderSearch();
  fireEvent.press(screen.getByLabelText('Watch'));
  typeQuery('archer');
  expect(await screen.findByText('No videos match')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Search everything'));
  expect(await screen.findByTestId('search-result')).toBeOnTheScreen();
});

test('a failed search replaces the previous results and can be retried', async () => {
  const { requests } = await renderSearch();
  typeQuery('archer');
  await screen.findByTestId('search-result');
  typeQuery('timeout');
  fireEvent.press(await screen.findByText('Retry'));

  expect(screen.queryByTestId('search-result')).toBeNull();
  await waitFor(() => expect(requests.map(({ q }) => q)).toEqual(['archer', 'timeout', 'timeout']));
});

test('a query becomes recent when a result is opened, not while it is typed', async () => {
  const { store } = await renderSearch();
  typeQuery('archer');
  const passage = await screen.findByTestId('search-passage');
  expect(selectRecentQueries(store.getState())).toEqual([]);

  fireEvent.press(passage);
  expect(selectRecentQueries(store.getState())).toEqual(['archer']);
});

test('recent queries are unique regardless of case, newest first', () => {
  const { store } = createTestStore();
  ['Rome', 'sleep', '', 'rome'].forEach((query) => store.dispatch(queryUsed(query)));

  expect(selectRecentQueries(store.getState())).toEqual(['rome', 'sleep']);
});

test('the oldest recent query is dropped past the limit', () => {
  const { store } = createTestStore();
  for (let index = 0; index <= MAX_RECENT_QUERY_COUNT; index += 1) {
    store.dispatch(queryUsed(`query ${index}`));
  }

  expect(selectRecentQueries(store.getState()).at(-1)).toBe('query 1');
});
