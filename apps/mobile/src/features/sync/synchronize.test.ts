import { toast } from 'sonner-native';

import { sendRequest } from '@/api/sendRequest';
import { selectIsOnline } from '@/features/connectivity/connectivitySlice';
import { startSession } from '@/features/session/sessionThunks';
import {
  buildCard,
  buildChanges,
  buildErrorBody,
  buildHighlight,
  buildUser,
} from '@/testing/factories';
import { createTestStore } from '@/testing/testStore';

import { deleteHighlight } from './highlightThunks';
import { toggleInteraction } from './interactionThunks';
import { requestEnqueued, selectPendingCount } from './outboxSlice';
import { changesReceived, pullRequested } from './replicaSlice';
import { selectHighlights, selectIsActive } from './selectors';

const card = buildCard();
const echoRequest = ({ data }) => [200, JSON.parse(data)];
const isLiked = (store) => selectIsActive(store.getState(), card.id, 'like');
const getPendingCount = (store) => selectPendingCount(store.getState());
const waitForRequests = () => jest.advanceTimersByTimeAsync(0);

function enqueueReview(recordId, data = {}) {
  return requestEnqueued({
    recordType: 'review',
    recordId,
    request: { method: 'PUT', url: `/reviews/${recordId}`, data },
  });
}

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test('a write shows before and after its acknowledgement', async () => {
  const { store, server } = createTestStore();
  server.onPost('/interactions').reply(echoRequest);
  store.dispatch(toggleInteraction(card, 'like'));
  expect(isLiked(store)).toBe(true);

  await waitForRequests();
  expect([isLiked(store), getPendingCount(store)]).toEqual([true, 0]);
});

test("the server's winning record replaces the local one", async () => {
  const { store, server } = createTestStore();
  server.onPost('/interactions').reply(({ data }) => [200, { ...JSON.parse(data), active: false }]);
  store.dispatch(toggleInteraction(card, 'like'));
  await waitForRequests();
  expect(isLiked(store)).toBe(false);
});

test('writes to one record coalesce and keep their position', () => {
  const { store } = createTestStore({ isOnline: false });
  store.dispatch(enqueueReview('a', { count: 1 }));
  store.dispatch(enqueueReview('b', { count: 2 }));
  store.dispatch(enqueueReview('a', { count: 3 }));
  expect(store.getState().outbox.entries.map(({ request }) => request.data.count)).toEqual([3, 2]);
});

test('a write made while an earlier one is in flight is sent too', async () => {
  const { store, server } = createTestStore();
  server.onPost('/interactions').reply(echoRequest);
  store.dispatch(toggleInteraction(card, 'like'));
  store.dispatch(toggleInteraction(card, 'like'));
  await waitForRequests();
  expect(server.history.post.map(({ data }) => JSON.parse(data).active)).toEqual([true, false]);
});

test('a rejected write is rolled back and reported, and the next is sent', async () => {
  const { store, server } = createTestStore();
  server.onPost('/interactions').reply(404, buildErrorBody('not_found', 'No longer available.'));
  server.onPut('/reviews/a').reply(200, {});
  store.dispatch(toggleInteraction(card, 'like'));
  store.dispatch(enqueueReview('a'));
  await waitForRequests();

  expect([isLiked(store), getPendingCount(store)]).toEqual([false, 0]);
  expect(toast.error).toHaveBeenCalledWith("Couldn't update your like. No longer available.");
});

test('a write that fails with 500 stays queued without blocking the next', async () => {
  const { store, server } = createTestStore();
  server.onPut('/reviews/a').reply(500, buildErrorBody('internal_error'));
  server.onPut('/reviews/b').reply(200, {});
  store.dispatch(enqueueReview('a'));
  store.dispatch(enqueueReview('b'));
  await jest.advanceTimersByTimeAsync(1_000);
  expect(store.getState().outbox.entries).toMatchObject([{ recordId: 'a' }]);
});

test.each([
  ['a rate limit', 429, buildErrorBody('rate_limited')],
  ["a proxy's refusal", 403, '<html>Forbidden</html>'],
  ['a Wi-Fi sign-in page', 200, '<html>Sign in</html>'],
])('%s keeps the write queued', async (_name, status, body) => {
  const { store, server } = createTestStore();
  server.onAny().reply(status, body);
  store.dispatch(enqueueReview('a'));
  await waitForRequests();
  expect(getPendingCount(store)).toBe(1);
});

test('retries back off during an outage and succeed after it', async () => {
  const { store, server } = createTestStore();
  server.onAny().networkError();
  store.dispatch(enqueueReview('a'));
  await jest.advanceTimersByTimeAsync(120_000);
  expect(server.history.put.length).toBeLessThan(16);

  server.resetHandlers();
  server.onAny().reply(200, buildChanges());
  await jest.advanceTimersByTimeAsync(30_000);
  expect(getPendingCount(store)).toBe(0);
});

test('the app notices by itself that an unreachable server answers again', async () => {
  const { store, server } = createTestStore();
  server.onGet('/feed').networkError();
  server.onGet('/library/changes').reply(200, buildChanges());
  await store.dispatch(sendRequest({ url: '/feed' }));
  await jest.advanceTimersByTimeAsync(5_000);
  expect(selectIsOnline(store.getState())).toBe(true);
});

test('deleting a highlight that the server lacks succeeds', async () => {
  const { store, server } = createTestStore();
  const highlight = buildHighlight();
  store.dispatch(changesReceived(buildChanges({ highlights: [highlight] })));
  server.onDelete().reply(404, buildErrorBody('not_found'));
  store.dispatch(deleteHighlight(highlight.id));
  await waitForRequests();

  expect(selectHighlights(store.getState())).toEqual([]);
  expect(toast.error).not.toHaveBeenCalled();
});

test('a pull follows the cursor to the last page', async () => {
  const { store, server } = createTestStore();
  const pages = {
    null: buildChanges({
      highlights: [buildHighlight({ id: 'a' })],
      cursor: 'second',
      hasMore: true,
    }),
    second: buildChanges({ highlights: [buildHighlight({ id: 'b' })] }),
  };
  server.onGet('/library/changes').reply(({ params }) => [200, pages[params.cursor]]);
  store.dispatch(pullRequested());
  await waitForRequests();
  expect(selectHighlights(store.getState())).toHaveLength(2);
});

test('a pull that repeats known records leaves the replica unchanged', () => {
  const { store } = createTestStore();
  const receiveChanges = () =>
    store.dispatch(
      changesReceived(buildChanges({ items: [buildCard()], highlights: [buildHighlight()] })),
    );
  receiveChanges();
  const { replica } = store.getState();
  receiveChanges();
  expect(store.getState().replica).toBe(replica);
});

test('a pull that returns after a user switch is discarded', async () => {
  const { store, server } = createTestStore();
  server.onGet('/library/changes').replyOnce(async () => {
    await store.dispatch(startSession({ token: 'other', user: buildUser({ id: 'user-2' }) }));
    return [200, buildChanges({ highlights: [buildHighlight()] })];
  });
  store.dispatch(pullRequested());
  await waitForRequests();
  expect(selectHighlights(store.getState())).toEqual([]);
});
