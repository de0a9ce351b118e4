import { expireEntitlement } from '@/features/billing/billingThunks';
import { catalogApi } from '@/features/catalog/catalogApi';
import { connectionChanged } from '@/features/connectivity/connectivitySlice';
import { userReceived } from '@/features/session/sessionSlice';
import {
  AUDIO,
  createDownloadApp,
  downloadItem,
  EPISODE,
  getDownload,
  SEGMENTS,
  stallNextTransfer,
  waitForState,
} from '@/testing/downloadFixtures';
import { buildErrorBody, buildPremiumUser } from '@/testing/factories';

import { findDownloadedAudioUri } from './downloadedContent';
import { requestDownload } from './downloadThunks';
import { restoreDownloads, validateDownloads } from './validation';

const DAY_MS = 86_400_000;

async function createAppWithDownload() {
  const app = createDownloadApp();
  await downloadItem(app);
  return app;
}

async function relaunch(app) {
  const store = await app.restart();
  await store.dispatch(restoreDownloads());
  return store;
}

function disconnectServer({ server }) {
  server.resetHandlers();
  server.onAny().networkError();
}

const advanceDays = (dayCount) => jest.setSystemTime(Date.now() + dayCount * DAY_MS);
const findAudioUri = (store) => store.dispatch(findDownloadedAudioUri(EPISODE.id, EPISODE.id));

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('the audio and the text are available after a cold start offline', async () => {
  const app = await createAppWithDownload();
  disconnectServer(app);
  const store = await relaunch(app);
  const { getItem, getSegments } = catalogApi.endpoints;
  expect(await findAudioUri(store)).toMatch(/^file:.*audio-0\.m4a$/);
  expect(await store.dispatch(getItem.initiate(EPISODE.id)).unwrap()).toEqual(EPISODE);
  expect(await store.dispatch(getSegments.initiate(EPISODE.id)).unwrap()).toEqual(SEGMENTS);
});

test('downloaded text does not hide that an item was withdrawn', async () => {
  const { store, server } = await createAppWithDownload();
  server.onGet(`/items/${EPISODE.id}`).reply(404, buildErrorBody('item_unavailable'));
  const { error } = await store.dispatch(catalogApi.endpoints.getItem.initiate(EPISODE.id));
  expect(error.kind).toBe('notFound');
});

test('a transfer interrupted by a restart starts again and its partial file is deleted', async () => {
  const app = createDownloadApp();
  const stalledTransfer = stallNextTransfer(app);
  app.store.dispatch(requestDownload(EPISODE));
  await stalledTransfer;
  const store = await app.restart();
  store.dispatch(connectionChanged(false));
  await store.dispatch(restoreDownloads());
  expect([getDownload(store).state, app.fileStore.files.size]).toEqual(['queued', 0]);

  store.dispatch(connectionChanged(true));
  expect((await waitForState(store, 'done')).bytes).toBe(AUDIO.length);
});

test('a download whose audio is missing at launch fails', async () => {
  const app = await createAppWithDownload();
  app.fileStore.files.clear();
  expect(getDownload(await relaunch(app))).toMatchObject({ state: 'failed', reason: 'incomplete' });
});

test('a download plays for 7 days without validation and then expires', async () => {
  const { store } = await createAppWithDownload();
  advanceDays(6.9);
  expect(await findAudioUri(store)).toBeDefined();
  advanceDays(0.2);
  expect(await findAudioUri(store)).toBeUndefined();
  expect(getDownload(store)).toMatchObject({ state: 'expired', reason: 'not_validated' });
});

test('validation renews a download', async () => {
  const { store } = await createAppWithDownload();
  advanceDays(6);
  await store.dispatch(validateDownloads());
  advanceDays(6);
  expect(await findAudioUri(store)).toBeDefined();
});

test('the files of an overdue download are deleted at launch, and it can be renewed', async () => {
  const app = await createAppWithDownload();
  advanceDays(8);
  const store = await relaunch(app);
  expect([getDownload(store).state, app.fileStore.files.size]).toEqual(['expired', 0]);
  await downloadItem({ store });
});

test('validation expires a withdrawn item', async () => {
  const { store, api } = await createAppWithDownload();
  api.expiryReasons = { [EPISODE.id]: 'withdrawn' };
  await store.dispatch(validateDownloads());
  expect(getDownload(store)).toMatchObject({ state: 'expired', reason: 'withdrawn' });
});

test('on return to free downloads expire, and the next launch deletes them', async () => {
  const app = await createAppWithDownload();
  app.api.expiryReasons = { [EPISODE.id]: 'premium_ended' };
  app.store.dispatch(expireEntitlement());
  expect(await findAudioUri(app.store)).toBeUndefined();
  expect([getDownload(app.store).state, app.fileStore.files.size]).toEqual(['expired', 2]);

  const store = await relaunch(app);
  expect([getDownload(store), app.fileStore.files.size]).toEqual([undefined, 0]);
});

test('a renewal that arrives after the period has ended brings downloads back', async () => {
  const { store, api } = await createAppWithDownload();
  api.expiryReasons = { [EPISODE.id]: 'premium_ended' };
  store.dispatch(expireEntitlement());
  await store.dispatch(validateDownloads());
  store.dispatch(userReceived(buildPremiumUser()));
  expect(await findAudioUri(store)).toBeDefined();
});

test.each([
  [false, 0],
  [true, 2],
])('an offline launch after expiry with willRenew %p leaves %i files', async (willRenew, count) => {
  const app = await createAppWithDownload();
  app.store.dispatch(userReceived(buildPremiumUser({ entitlement: { tier: 'trial', willRenew } })));
  app.store.dispatch(expireEntitlement());
  disconnectServer(app);
  await relaunch(app);
  expect(app.fileStore.files.size).toBe(count);
});
