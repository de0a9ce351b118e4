import { waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { connectionChanged } from '@/features/connectivity/connectivitySlice';
import { signOut } from '@/features/session/sessionThunks';
import {
  AUDIO,
  createDownloadApp,
  downloadItem,
  EPISODE,
  getAudioUrl,
  getDownload,
  stallNextTransfer,
  waitForState,
} from '@/testing/downloadFixtures';
import { buildCard, buildErrorBody, buildUser } from '@/testing/factories';

import { downloadAlertChanged } from './downloadsSlice';
import { removeDownloads, requestDownload } from './downloadThunks';
import { RESERVED_BYTES } from './transferAudioFile';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const OTHER_EPISODE = buildCard({ id: 'item-2' });

test('a download stores its audio, text and cover under relative paths', async () => {
  const app = createDownloadApp();
  app.api.item = { ...EPISODE, coverUrl: 'https://media.test/cover.jpg' };
  app.fileStore.responses.set(app.api.item.coverUrl, { body: Buffer.from('image') });
  const { localPath, bytes } = await downloadItem(app);
  expect(localPath).toMatch(/^downloads\/user-1\/[\w-]+$/);
  expect(bytes).toBe(AUDIO.length);
  expect([...app.fileStore.files.keys()]).toEqual(
    ['audio-0.m4a', 'content.json', 'cover'].map((name) => `${localPath}/${name}`),
  );
});

test('an unreachable cover does not fail the download', async () => {
  const app = createDownloadApp();
  app.api.item = { ...EPISODE, coverUrl: 'https://media.test/missing.jpg' };
  expect((await downloadItem(app)).coverPath).toBeNull();
});

test('a book stores one file per chapter', async () => {
  const app = createDownloadApp();
  app.api.mediaIds = ['chapter-1', 'chapter-2'];
  const { audioPathsByMediaId, bytes } = await downloadItem(app);
  expect(Object.keys(audioPathsByMediaId)).toEqual(app.api.mediaIds);
  expect(bytes).toBe(2 * AUDIO.length);
});

test('a free user gets the Paywall and no download', () => {
  const { store } = createDownloadApp({ user: buildUser() });
  store.dispatch(requestDownload(EPISODE));
  expect(router.navigate.mock.lastCall[0].params).toEqual({ reason: 'download_locked' });
  expect(getDownload(store)).toBeUndefined();
});

describe.each([
  ['the server', AUDIO.length],
  ['Content-Length', null],
])('with the size from %s', (_source, sizeBytes) => {
  function createApp(freeBytes) {
    const app = createDownloadApp();
    app.api.sizeBytes = sizeBytes;
    if (freeBytes) app.fileStore.getFreeBytes.mockResolvedValue(freeBytes);
    return app;
  }

  test('one byte less than size + 50 MB fails with the size', async () => {
    const app = createApp(AUDIO.length + RESERVED_BYTES - 1);
    expect(await downloadItem(app, 'failed')).toMatchObject({
      reason: 'storage',
      bytes: AUDIO.length,
    });
  });

  test('exactly size + 50 MB is enough', async () => {
    const app = createApp(AUDIO.length + RESERVED_BYTES);
    expect((await downloadItem(app)).reason).toBeNull();
  });

  test.each([
    ['a truncated file', { body: AUDIO.subarray(0, 500), contentLength: 1000 }, 'incomplete'],
    ['a Wi-Fi sign-in page', { body: Buffer.from('<html>\r\n\tSign in'.repeat(99)) }, 'not_audio'],
    ['an empty response', { body: Buffer.alloc(0) }, 'not_audio'],
  ])('%s fails and leaves no file', async (_name, response, expectedReason) => {
    const app = createApp();
    app.fileStore.responses.set(getAudioUrl(EPISODE.id), response);
    expect((await downloadItem(app, 'failed')).reason).toBe(expectedReason);
    expect(app.fileStore.files.size).toBe(0);
  });
});

test('without a Content-Length the received bytes count against free space', async () => {
  const app = createDownloadApp();
  app.api.sizeBytes = null;
  app.fileStore.responses.set(getAudioUrl(EPISODE.id), { body: AUDIO, contentLength: null });
  app.fileStore.getFreeBytes.mockResolvedValue(RESERVED_BYTES + 10);
  expect((await downloadItem(app, 'failed')).reason).toBe('storage');
});

test.each([
  [402, 'download_locked', 'premium_ended'],
  [404, 'item_unavailable', 'withdrawn'],
  [500, 'internal_error', 'server'],
])('status %i fails the download without opening the Paywall', async (status, code, reason) => {
  const app = createDownloadApp();
  app.server.onPost('/downloads').reply(status, buildErrorBody(code));
  expect((await downloadItem(app, 'failed')).reason).toBe(reason);
  expect(router.navigate).not.toHaveBeenCalled();
});

test('downloads run one at a time, and cancelling starts the next', async () => {
  const app = createDownloadApp();
  const stalledTransfer = stallNextTransfer(app);
  app.store.dispatch(requestDownload(EPISODE));
  app.store.dispatch(requestDownload(OTHER_EPISODE));
  const signal = await stalledTransfer;
  expect(getDownload(app.store, OTHER_EPISODE).state).toBe('queued');

  await app.store.dispatch(removeDownloads([EPISODE.id]));

  await waitForState(app.store, 'done', OTHER_EPISODE);
  expect(signal.aborted).toBe(true);
  expect(await app.fileStore.listDirectory('downloads/user-1')).toHaveLength(1);
});

test('a download requested offline starts on reconnection', async () => {
  const app = createDownloadApp();
  app.store.dispatch(connectionChanged(false));
  await downloadItem(app, 'queued');
  app.store.dispatch(connectionChanged(true));
  expect((await waitForState(app.store, 'done')).bytes).toBe(AUDIO.length);
});

test('a download that lost its connection restarts on reconnection', async () => {
  const app = createDownloadApp();
  app.fileStore.downloadFile.mockRejectedValueOnce(new Error('Connection reset.'));
  expect((await downloadItem(app, 'failed')).reason).toBe('network');
  app.store.dispatch(connectionChanged(false));
  app.store.dispatch(connectionChanged(true));
  await waitForState(app.store, 'done');
});

test.each([true, false])('the completion alert follows its setting (%p)', async (isEnabled) => {
  const app = createDownloadApp();
  app.store.dispatch(downloadAlertChanged(isEnabled));
  await downloadItem(app);
  expect(app.services.notifications.schedule).toHaveBeenCalledTimes(isEnabled ? 1 : 0);
});

test('signing out aborts the transfer and deletes all files', async () => {
  const app = createDownloadApp();
  await downloadItem(app, 'done', OTHER_EPISODE);
  const stalledTransfer = stallNextTransfer(app);
  app.store.dispatch(requestDownload(EPISODE));
  const signal = await stalledTransfer;
  await app.store.dispatch(signOut());
  await waitFor(() => expect(signal.aborted).toBe(true));
  expect(app.fileStore.files.size).toBe(0);
});
