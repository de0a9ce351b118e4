import { File, Paths } from 'expo-file-system';

import { expoFileStore } from './expoFileStore';

const AUDIO_URL = 'https://media.test/episode.mp3';

/** Emits `events` the way a native download task does, then resolves. */
function mockDownloadTask(events) {
  return jest.spyOn(File, 'createDownloadTask').mockImplementation((_url, _file, options) => ({
    downloadAsync: async () => events.forEach(options.onProgress),
  }));
}

async function collectProgress(events) {
  mockDownloadTask(events);
  const onProgress = jest.fn();
  await expoFileStore.downloadFile(AUDIO_URL, 'downloads/a/audio.mp3', { onProgress });
  return onProgress.mock.calls.map(([progress]) => progress);
}

afterEach(() => expoFileStore.deleteDirectory('downloads'));

test('paths resolve inside the documents directory', async () => {
  expect(await expoFileStore.getFileUri('downloads/a/audio.mp3')).toBe(
    `${Paths.document.uri}downloads/a/audio.mp3`,
  );
});

test('writing creates missing directories', async () => {
  await expoFileStore.writeText('downloads/a/content.json', 'café');
  expect(await expoFileStore.readText('downloads/a/content.json')).toBe('café');
  expect(await expoFileStore.listDirectory('downloads')).toEqual(['a']);
});

test('reading the first bytes stops at the limit', async () => {
  await expoFileStore.writeText('downloads/a/audio.mp3', 'ID3 and more');
  const bytes = await expoFileStore.readFirstBytes('downloads/a/audio.mp3', 3);
  expect(Buffer.from(bytes).toString()).toBe('ID3');
});

test('deleting a directory deletes its files and leaves its siblings', async () => {
  await expoFileStore.writeText('downloads/a/content.json', 'first');
  await expoFileStore.writeText('downloads/b/content.json', 'second');
  await expoFileStore.deleteDirectory('downloads/a');
  expect(await expoFileStore.getFileSize('downloads/a/content.json')).toBe(0);
  expect(await expoFileStore.getFileSize('downloads/b/content.json')).toBe(6);
});

test('a missing directory is empty and can be deleted', async () => {
  await expoFileStore.deleteDirectory('missing');
  expect(await expoFileStore.listDirectory('missing')).toEqual([]);
});

test('a download task receives the destination and the abort signal', async () => {
  const createTask = mockDownloadTask([]);
  const { signal } = new AbortController();
  await expoFileStore.downloadFile(AUDIO_URL, 'downloads/a/audio.mp3', { signal });
  const [url, destination, options] = createTask.mock.lastCall;
  expect([url, destination.name, options.signal]).toEqual([AUDIO_URL, 'audio.mp3', signal]);
  expect(destination.parentDirectory.exists).toBe(true);
});

test("the task's final event does not replace the Content-Length", async () => {
  const progress = await collectProgress([
    { bytesWritten: 10, totalBytes: 100 },
    { bytesWritten: 40, totalBytes: 40 },
  ]);
  expect(progress.at(-1)).toEqual({ receivedBytes: 40, totalBytes: 100 });
});

test('a missing Content-Length is reported as null', async () => {
  expect(await collectProgress([{ bytesWritten: 10, totalBytes: -1 }])).toEqual([
    { receivedBytes: 10, totalBytes: null },
  ]);
});
