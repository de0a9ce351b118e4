import type { FileStore } from '@/services/fileStore';

import { FILE_CACHE_NAME, FREE_BYTES_KEY } from '../storageKeys';

const openCache = () => caches.open(FILE_CACHE_NAME);

async function readBlob(path: string): Promise<Blob | undefined> {
  const response = await (await openCache()).match(`/${path}`);
  return response?.blob();
}

async function requireBlob(path: string): Promise<Blob> {
  const blob = await readBlob(path);
  if (!blob) throw new Error(`No file exists at ${path}.`);
  return blob;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(`/${path}`, new Response(blob));
}

/** The paths of all files under `directoryPath`, relative to it. */
async function listFilePaths(directoryPath: string): Promise<string[]> {
  const prefix = `/${directoryPath}/`;
  return (await (await openCache()).keys())
    .map((request) => new URL(request.url).pathname)
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length));
}

/** Keeps files in Cache Storage, which survives a reload. FREE_BYTES_KEY overrides free space. */
export const browserFileStore: FileStore = {
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return Number(localStorage.getItem(FREE_BYTES_KEY) ?? quota - usage);
  },

  async downloadFile(url, path, { signal, onProgress }) {
    const response = await fetch(url, { signal });
    if (!response.ok || !response.body) throw new Error(`${url} returned ${response.status}.`);
    const totalBytes = Number(response.headers.get('Content-Length')) || null;
    let receivedBytes = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress?.({ receivedBytes, totalBytes });
        controller.enqueue(chunk);
      },
    });
    await writeBlob(path, await new Response(response.body.pipeThrough(progressStream)).blob());
  },

  writeText: (path, text) => writeBlob(path, new Blob([text])),

  readText: async (path) => (await requireBlob(path)).text(),

  readFirstBytes: async (path, maxByteCount) =>
    new Uint8Array(await (await requireBlob(path)).slice(0, maxByteCount).arrayBuffer()),

  getFileSize: async (path) => (await readBlob(path))?.size ?? 0,

  getFileUri: async (path) => URL.createObjectURL(await requireBlob(path)),

  listDirectory: async (path) => [
    ...new Set((await listFilePaths(path)).map((filePath) => filePath.replace(/\/.*/, ''))),
  ],

  async deleteDirectory(path) {
    const cache = await openCache();
    for (const filePath of await listFilePaths(path)) await cache.delete(`/${path}/${filePath}`);
  },
};
