import { sendRequest } from '@/api/sendRequest';
import { sessionApi } from '@/features/session/sessionApi';
import { buildChanges } from '@/testing/factories';
import { createTestStore } from '@/testing/testStore';

import { REPEATED_FAILURE_WINDOW_MS, selectIsOnline } from './connectivitySlice';

/** Subscribes to `/topics`, the only route that fails, and lets the app probe the server. */
async function createAppWithFailingRoute() {
  const app = createTestStore();
  app.server.onGet('/topics').networkError();
  // The loop needs an answer that arrives after the failed query has settled.
  app.server.onGet('/library/changes').withDelayInMs(100).reply(200, buildChanges());
  app.store.dispatch(sessionApi.endpoints.getTopics.initiate());
  await jest.advanceTimersByTimeAsync(30_000);
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test('a route that fails while others answer is retried once', async () => {
  const { server } = await createAppWithFailingRoute();
  expect(server.history.get.filter(({ url }) => url === '/topics')).toHaveLength(2);
});

test('a route that fails while others answer leaves the app online', async () => {
  const { store } = await createAppWithFailingRoute();
  expect(selectIsOnline(store.getState())).toBe(true);
});

test('a failure of another route counts as an outage', async () => {
  const { store, server } = await createAppWithFailingRoute();
  server.onGet('/me').networkError();
  await store.dispatch(sendRequest({ url: '/me' }));
  expect(selectIsOnline(store.getState())).toBe(false);
});

test('a much later failure of the same route counts as an outage', async () => {
  const { store } = await createAppWithFailingRoute();
  await jest.advanceTimersByTimeAsync(REPEATED_FAILURE_WINDOW_MS);
  await store.dispatch(sendRequest({ url: '/topics' }));
  expect(selectIsOnline(store.getState())).toBe(false);
});
