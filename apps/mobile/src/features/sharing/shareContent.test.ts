import { waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { saveHighlight } from '@/features/sync/highlightThunks';
import { selectIsActive } from '@/features/sync/selectors';
import { buildCard, buildErrorBody, buildHighlight } from '@/testing/factories';
import { createTestStore } from '@/testing/testStore';

import { shareContent } from './shareContent';

const CARD = buildCard();
const LINK = { token: 'token', url: 'https://tangent.test/shared/token' };

function createApp() {
  const app = createTestStore();
  app.server.onPost('/share-links').reply(200, LINK);
  return { ...app, shareLink: app.services.sharing.shareLink };
}

test('an item is shared with its title and link', async () => {
  const { store, shareLink } = createApp();
  await store.dispatch(shareContent(CARD));
  expect(shareLink).toHaveBeenCalledWith({ title: CARD.title, message: CARD.title, url: LINK.url });
});

test('a highlight is shared with its passage and without its note', async () => {
  const { store, shareLink } = createApp();
  await store.dispatch(shareContent(CARD, buildHighlight({ text: 'A cue.', note: 'Private' })));
  expect(shareLink.mock.lastCall[0].message).toBe(`“A cue.”\n— ${CARD.title}`);
});

test.each([true, false])('the interaction is recorded only if shared (%p)', async (isShared) => {
  const { store, shareLink } = createApp();
  shareLink.mockResolvedValue(isShared);
  await store.dispatch(shareContent(CARD));
  expect(selectIsActive(store.getState(), CARD.id, 'share')).toBe(isShared);
});

test('a highlight still in the queue reaches the server before its link is requested', async () => {
  const { store, server } = createTestStore({
    state: { connectivity: { isConnected: false, isServerReachable: true } },
  });
  server.onPost().reply(200, LINK);
  const highlight = store.dispatch(saveHighlight(CARD, { text: 'A cue.' }));
  await store.dispatch(shareContent(CARD, highlight));
  expect(server.history.post.map(({ url }) => url)).toEqual(['/highlights', '/share-links']);
});

test('offline, sharing offers a retry that opens the share sheet', async () => {
  const { store, server, shareLink } = createApp();
  server.onPost('/share-links').networkError();
  await store.dispatch(shareContent(CARD));
  const [message, { action }] = toast.error.mock.lastCall;
  expect([message, action.label]).toEqual(["You're offline", 'Retry']);

  server.onPost('/share-links').reply(200, LINK);
  action.onClick();
  await waitFor(() => expect(shareLink).toHaveBeenCalledTimes(1));
});

test('a withdrawn item offers no retry', async () => {
  const { store, server } = createApp();
  server.onPost('/share-links').reply(404, buildErrorBody('item_unavailable', 'Gone'));
  await store.dispatch(shareContent(CARD));
  const [message, { action }] = toast.error.mock.lastCall;
  expect([message, action]).toEqual(['Gone', undefined]);
});
