import { act } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';

import { catalogApi } from '@/features/catalog/catalogApi';
import { connectionChanged } from '@/features/connectivity/connectivitySlice';
import { useUserRefresh } from '@/features/session/hooks';
import { selectIsSignedIn } from '@/features/session/sessionSlice';
import { buildCard, buildChanges, buildErrorBody, buildUser } from '@/testing/factories';
import { renderHookWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { IDLE_TIMEOUT_MS } from './eventStream';
import { useServerEvents } from './useServerEvents';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

let pendingRead;

function createStreamResponse(_url, { signal }) {
  signal.addEventListener('abort', () => pendingRead.reject(new Error('Aborted')));
  const read = () => new Promise((resolve, reject) => (pendingRead = { resolve, reject }));
  return Promise.resolve({ ok: true, body: { getReader: () => ({ read }) } });
}

async function sendChunk(text) {
  pendingRead.resolve({ done: false, value: Buffer.from(text) });
  await advanceTime(0);
}

async function renderServerEvents() {
  const app = createTestStore();
  app.server.onGet('/me').reply(200, buildUser());
  app.server.onGet('/library/changes').reply(200, buildChanges());
  app.server.onGet('/items/item-1').reply(200, buildCard());
  app.store.dispatch(catalogApi.endpoints.getItem.initiate('item-1'));
  renderHookWithProviders(() => [useUserRefresh(), useServerEvents()], app);
  await advanceTime(0);
  app.server.resetHistory();
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  fetch.mockImplementation(createStreamResponse);
});
afterAll(() => jest.useRealTimers());

test.each([
  ['entitlement', ['/me']],
  ['library', ['/library/changes']],
  ['item', ['/items/item-1', '/library/changes']],
  ['unknown', []],
])('a split %s event refetches %p', async (name, expectedUrls) => {
  const { server } = await renderServerEvents();
  await sendChunk(`event: ${name}\ndata: {"itemId"`);
  await sendChunk(':"item-1"}\n\n');
  expect(server.history.get.map(({ url }) => url).sort()).toEqual(expectedUrls);
});

test('a stream that ends is reopened, and missed changes are pulled', async () => {
  const { server } = await renderServerEvents();
  pendingRead.resolve({ done: true });
  await advanceTime(1_000);
  expect(fetch).toHaveBeenCalledTimes(2);
  expect(server.history.get.map(({ url }) => url)).toContain('/library/changes');
});

test('a silent stream is reopened', async () => {
  await renderServerEvents();
  await advanceTime(IDLE_TIMEOUT_MS + 1_000);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('refused connections are retried with backoff', async () => {
  fetch.mockResolvedValue({ ok: false });
  await renderServerEvents();
  await advanceTime(60_000);
  expect(fetch.mock.calls.length).toBeGreaterThan(4);
  expect(fetch.mock.calls.length).toBeLessThan(10);
});

test('a session that was revoked while the app is idle ends', async () => {
  const { store, server } = await renderServerEvents();
  fetch.mockResolvedValue({ ok: false, status: 401 });
  server.onGet('/me').reply(401, buildErrorBody('invalid_token'));
  pendingRead.resolve({ done: true });
  await advanceTime(1_000);
  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('the stream stays closed while offline', async () => {
  const { store } = await renderServerEvents();
  act(() => void store.dispatch(connectionChanged(false)));
  await advanceTime(120_000);
  expect(fetch).toHaveBeenCalledTimes(1);
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
