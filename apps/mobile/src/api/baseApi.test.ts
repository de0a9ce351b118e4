import { router } from 'expo-router';

import { selectIsOnline } from '@/features/connectivity/connectivitySlice';
import { buildErrorBody } from '@/testing/factories';
import { createTestStore } from '@/testing/testStore';

import { baseApi } from './baseApi';
import { mapFailure } from './failure';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const { read, write, writeInBackground } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    read: build.query({ query: () => '/resource' }),
    write: build.mutation({ query: () => ({ method: 'POST', url: '/resource' }) }),
    writeInBackground: build.mutation({
      query: () => ({ method: 'POST', url: '/resource' }),
      extraOptions: { opensPaywall: false },
    }),
  }),
}).endpoints;

test('sends the bearer token with a 10 s timeout', async () => {
  const { store, server } = createTestStore();
  server.onGet('/resource').reply(200, {});
  await store.dispatch(read.initiate());
  expect(server.history.get[0]).toMatchObject({
    timeout: 10_000,
    headers: { Authorization: 'Bearer test-token' },
  });
});

test.each([
  [401, 'unauthorized'],
  [402, 'limit'],
  [403, 'rejected'],
  [404, 'notFound'],
  [422, 'rejected'],
  [429, 'busy'],
  [500, 'server'],
])("maps status %i to %s with the server's message", async (status, kind) => {
  const { store, server } = createTestStore({ user: null });
  server.onGet('/resource').reply(status, buildErrorBody('some_code', 'Some text.'));
  const { error } = await store.dispatch(read.initiate());
  expect(error).toEqual({ kind, code: 'some_code', message: 'Some text.' });
});

test.each([
  ['a network error', (handler) => handler.networkError()],
  ['a timeout', (handler) => handler.timeout()],
  ["a proxy's 502", (handler) => handler.reply(502, '<html>Bad Gateway</html>')],
  ['a Wi-Fi sign-in page', (handler) => handler.reply(200, '<html>Sign in</html>')],
])('treats %s as offline', async (_name, configureHandler) => {
  const { store, server } = createTestStore();
  configureHandler(server.onGet('/resource'));
  const { error } = await store.dispatch(read.initiate());
  expect(error).toMatchObject({ kind: 'offline', message: "You're offline" });
  expect(selectIsOnline(store.getState())).toBe(false);
});

test("a proxy's refusal is not reported as offline", async () => {
  const { store, server } = createTestStore();
  server.onGet('/resource').reply(413, '<html>Too large</html>');
  expect((await store.dispatch(read.initiate())).error.kind).toBe('server');
});

test("hides an unexpected error's text from the user", () => {
  expect(mapFailure(new TypeError('x is undefined')).message).toBe(
    'Something went wrong. Please try again.',
  );
});

test('a 402 on a mutation opens the Paywall with its reason', async () => {
  const { store, server } = createTestStore();
  server.onAny().reply(402, buildErrorBody('question_limit'));
  await store.dispatch(write.initiate());
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/paywall',
    params: { reason: 'question_limit' },
  });
});

test.each([
  ['a query', read],
  ['a background mutation', writeInBackground],
])('a 402 on %s does not open the Paywall', async (_name, endpoint) => {
  const { store, server } = createTestStore();
  server.onAny().reply(402, buildErrorBody('content_locked'));
  await store.dispatch(endpoint.initiate());
  expect(router.navigate).not.toHaveBeenCalled();
});
