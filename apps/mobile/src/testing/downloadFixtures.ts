import { waitFor } from '@testing-library/react-native';

import { requestDownload } from '@/features/downloads/downloadThunks';
import { selectDownload } from '@/features/downloads/selectors';

import { buildCard, buildPremiumUser } from './factories';
import { createTestStore } from './testStore';

export const EPISODE = buildCard();
export const AUDIO = Buffer.concat([Buffer.from('ID3\x04\x00'), Buffer.alloc(995)]);
export const SEGMENTS = { items: [{ id: 'line-1', kind: 'transcript_line' }], lockedCounts: {} };

export const getAudioUrl = (mediaId) => `https://media.test/${mediaId}.m4a`;

/**
 * A Premium store whose server offers any item for download. Tests change `api` to alter the
 * manifest (`item`, `mediaIds`, `sizeBytes`) and the validation (`expiryReasons`).
 */
export function createDownloadApp(options = {}) {
  const app = createTestStore({ user: buildPremiumUser(), ...options });
  const api = { item: EPISODE, mediaIds: null, sizeBytes: AUDIO.length, expiryReasons: {} };
  const { responses } = app.services.fileStore;

  app.server.onPost('/downloads').reply(({ data }) => {
    const { itemId } = JSON.parse(data);
    const files = (api.mediaIds ?? [itemId]).map((mediaId) => ({
      mediaId,
      sizeBytes: api.sizeBytes,
    }));
    const item = { ...api.item, id: itemId };
    return [200, { item, segments: SEGMENTS, files, validatedAt: new Date().toISOString() }];
  });
  app.server.onGet(/^\/media\//).reply(({ url }) => {
    const audioUrl = getAudioUrl(url.split('/').at(-1));
    if (!responses.has(audioUrl)) responses.set(audioUrl, { body: AUDIO });
    return [200, { url: audioUrl }];
  });
  app.server
    .onPut('/downloads')
    .reply(() => [
      200,
      { validatedAt: new Date().toISOString(), expiryReasons: api.expiryReasons },
    ]);
  return { ...app, api, fileStore: app.services.fileStore };
}

export const getDownload = (store, card = EPISODE) => selectDownload(store.getState(), card.id);

export async function waitForState(store, state, card = EPISODE) {
  await waitFor(() => expect(getDownload(store, card)?.state).toBe(state), { interval: 5 });
  return getDownload(store, card);
}

export function downloadItem({ store }, expectedState = 'done', card = EPISODE) {
  store.dispatch(requestDownload(card));
  return waitForState(store, expectedState, card);
}

/** Makes the next transfer write part of its file and hang. Resolves to its signal once it has. */
export function stallNextTransfer({ fileStore }) {
  return new Promise((resolve) => {
    fileStore.downloadFile.mockImplementationOnce((_url, path, { signal, onProgress }) => {
      fileStore.files.set(path, AUDIO.subarray(0, 640));
      onProgress({ receivedBytes: 640, totalBytes: AUDIO.length });
      resolve(signal);
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    });
  });
}
