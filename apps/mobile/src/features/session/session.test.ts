import { waitFor } from '@testing-library/react-native';

import { sendRequest } from '@/api/sendRequest';
import { catalogApi } from '@/features/catalog/catalogApi';
import { connectionChanged } from '@/features/connectivity/connectivitySlice';
import { saveHighlight } from '@/features/sync/highlightThunks';
import { selectPendingCount } from '@/features/sync/outboxSlice';
import { synchronize } from '@/features/sync/synchronize';
import { buildCard, buildErrorBody, buildPremiumUser, buildUser } from '@/testing/factories';
import { createTestStore } from '@/testing/testStore';

import { sessionApi } from './sessionApi';
import { selectIsSignedIn, selectUser, userReceived } from './sessionSlice';
import { signOut, startSession } from './sessionThunks';

const OTHER_SESSION = { token: 'other-token', user: buildUser({ id: 'user-2' }) };

async function createAppWithExpiredSession() {
  const app = createTestStore({ state: { connectivity: { isConnected: false } } });
  app.store.dispatch(saveHighlight(buildCard(), { text: 'Private' }));
  app.server.onPost('/highlights').replyOnce(401, buildErrorBody('unauthorized'));
  await app.store.dispatch(synchronize());
  return app;
}

function verifyCode(store) {
  return store.dispatch(
    sessionApi.endpoints.verifyCode.initiate({ email: 'a@example.com', code: '123456' }),
  );
}

test('a verified session survives a restart without the token in AsyncStorage', async () => {
  const { store, server, storage, restart } = createTestStore({ user: null });
  server.onPost('/auth/code/verify').reply(200, OTHER_SESSION);
  await verifyCode(store);

  expect((await restart()).getState().session).toEqual(OTHER_SESSION);
  expect([...storage.values.values()].join()).not.toContain(OTHER_SESSION.token);
});

test('a wrong code returns its message', async () => {
  const { store, server } = createTestStore({ user: null });
  server.onPost('/auth/code/verify').reply(401, buildErrorBody('invalid_code', 'Wrong code.'));
  expect((await verifyCode(store)).error.message).toBe('Wrong code.');
});

test('a 401 ends the session and keeps the outbox across a restart', async () => {
  const state = (await (await createAppWithExpiredSession()).restart()).getState();
  expect(selectIsSignedIn(state)).toBe(false);
  expect(selectPendingCount(state)).toBe(1);
});

test('a late 401 for an earlier token does not end the new session', async () => {
  const { store, server } = createTestStore();
  server.onGet('/me').reply(async () => {
    await store.dispatch(startSession(OTHER_SESSION));
    return [401, buildErrorBody('unauthorized')];
  });
  await store.dispatch(sendRequest({ url: '/me' }));
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test("a different user neither sees nor sends the previous user's data", async () => {
  const { store, server } = await createAppWithExpiredSession();
  server.resetHistory();
  await store.dispatch(startSession(OTHER_SESSION));
  await store.dispatch(synchronize());

  expect(JSON.stringify(store.getState())).not.toContain('Private');
  expect(server.history.post).toHaveLength(0);
});

test('the outbox returns when its user signs in after a different user', async () => {
  const { store } = await createAppWithExpiredSession();
  await store.dispatch(startSession(OTHER_SESSION));
  await store.dispatch(signOut());
  await store.dispatch(startSession({ token: 'new-token', user: buildUser() }));
  expect(selectPendingCount(store.getState())).toBe(1);
});

test('sign-out revokes the token', async () => {
  const { store, server } = createTestStore();
  await store.dispatch(signOut());
  expect(server.history.post).toMatchObject([
    { url: '/auth/logout', headers: { Authorization: 'Bearer test-token' } },
  ]);
});

test("sign-out removes the user's token and data, also offline", async () => {
  const { store, services, storage, persistor } = createTestStore({ isOnline: false });
  store.dispatch(saveHighlight(buildCard(), { text: 'Private' }));
  await persistor.flush();
  await store.dispatch(signOut());

  expect(await services.tokenStore.getToken('user-1')).toBeNull();
  expect(JSON.stringify([store.getState(), [...storage.values]])).not.toMatch(/Private|user-1/);
});

test('a token signed out offline is revoked on reconnection, also after a restart', async () => {
  const { store, server, services, restart } = createTestStore({ isOnline: false });
  await store.dispatch(signOut());
  const [tokenKey] = store.getState().revocation.tokenKeys;
  const nextStore = await restart();
  server.reset();
  server.onPost('/auth/logout').reply(204);

  nextStore.dispatch(connectionChanged(true));

  await waitFor(() => expect(nextStore.getState().revocation.tokenKeys).toEqual([]));
  expect(server.history.post).toMatchObject([{ headers: { Authorization: 'Bearer test-token' } }]);
  expect(await services.tokenStore.getToken(tokenKey)).toBeNull();
});

test("a 401 for a signed-out token does not end the next user's session", async () => {
  const { store, server } = createTestStore();
  server.onPost('/auth/logout').networkErrorOnce();
  server.onPost('/auth/logout').reply(401, buildErrorBody('invalid_token'));
  await store.dispatch(signOut());
  await store.dispatch(startSession(OTHER_SESSION));

  await waitFor(() => expect(store.getState().revocation.tokenKeys).toEqual([]));
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('sign-out deletes exported files', async () => {
  const { store, services } = createTestStore();
  await store.dispatch(signOut());
  expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
});

test('an account deleted on another device is removed from this one', async () => {
  const { store, server, storage, persistor } = createTestStore({
    state: { connectivity: { isConnected: false } },
  });
  store.dispatch(saveHighlight(buildCard(), { text: 'Private' }));
  await persistor.flush();
  server.onGet('/me').reply(401, buildErrorBody('account_deleted'));

  await store.dispatch(sendRequest({ url: '/me' }));

  await waitFor(() =>
    expect(JSON.stringify([store.getState(), [...storage.values]])).not.toMatch(/Private|user-1/),
  );
});

test("a different user does not get the previous user's notifications", async () => {
  const { store, services } = await createAppWithExpiredSession();
  await store.dispatch(startSession(OTHER_SESSION));
  expect(services.notifications.clearAll).toHaveBeenCalled();
});

test('an update replaces the current user', async () => {
  const { store, server } = createTestStore();
  server.onPatch('/me').reply(200, buildUser({ displayName: 'Renamed' }));
  await store.dispatch(sessionApi.endpoints.updateUser.initiate({ displayName: 'Renamed' }));
  expect(selectUser(store.getState()).displayName).toBe('Renamed');
});

test('an upgrade refetches tier-dependent responses', async () => {
  const { store, server } = createTestStore();
  server.onGet('/items/item-1/segments').reply(200, { items: [] });
  await store.dispatch(catalogApi.endpoints.getSegments.initiate('item-1'));

  store.dispatch(userReceived(buildPremiumUser()));
  await Promise.all(store.dispatch(catalogApi.util.getRunningQueriesThunk()));
  expect(server.history.get).toHaveLength(2);
});

test('the end of Premium removes stored segments', async () => {
  const { store, server, restart } = createTestStore({ user: buildPremiumUser() });
  server.onGet('/items/item-1/segments').replyOnce(200, { items: [] });
  await store.dispatch(catalogApi.endpoints.getSegments.initiate('item-1', { subscribe: false }));

  store.dispatch(userReceived(buildUser()));
  const { data } = await (
    await restart()
  ).dispatch(catalogApi.endpoints.getSegments.initiate('item-1'));
  expect(data).toBeUndefined();
});

test('an unreadable token leads to sign-in', async () => {
  const { store, services, restart } = createTestStore();
  store.dispatch(userReceived(buildUser()));
  jest.spyOn(services.tokenStore, 'getToken').mockRejectedValue(new Error('Could not decrypt'));
  expect((await restart()).getState().session).toEqual({ user: buildUser(), token: null });
});
