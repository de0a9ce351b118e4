import type { FileStore } from '@/services/fileStore';

import type { DownloadProgress, DownloadReason } from './downloadsSlice';

export const RESERVED_BYTES = 50_000_000;
const SNIFFED_BYTE_COUNT = 1024;
/** Tab, line feed, form feed, carriage return and escape. */
const TEXT_CONTROL_BYTES = [0x09, 0x0a, 0x0c, 0x0d, 0x1b];

export class DownloadError extends Error {
  constructor(
    readonly reason: DownloadReason,
    options?: ErrorOptions,
  ) {
    super(`The download failed with reason "${reason}".`, options);
  }
}

export function hasEnoughStorage(freeBytes: number, sizeBytes: number): boolean {
  return freeBytes >= sizeBytes + RESERVED_BYTES;
}

/** The "binary data byte" test of the WHATWG MIME Sniffing Standard. A web page has none. */
function hasBinaryData(bytes: Uint8Array): boolean {
  return bytes.some((byte) => byte < 0x20 && !TEXT_CONTROL_BYTES.includes(byte));
}

interface AudioTransfer {
  url: string;
  path: string;
  /** Null when the publisher hosts the file; the response's Content-Length then gives the size. */
  sizeBytes: number | null;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

/** Downloads and verifies one file. Resolves to its size, or rejects with a DownloadError. */
export async function transferAudioFile(
  fileStore: FileStore,
  { url, path, sizeBytes, signal, onProgress }: AudioTransfer,
): Promise<number> {
  const freeBytes = await fileStore.getFreeBytes();
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());
  if (signal.aborted) controller.abort();
  let expectedBytes = sizeBytes ?? 0;
  let isStorageSufficient = true;

  try {
    await fileStore.downloadFile(url, path, {
      signal: controller.signal,
      onProgress: ({ receivedBytes, totalBytes }) => {
        expectedBytes = sizeBytes ?? totalBytes ?? 0;
        onProgress({ receivedBytes, totalBytes: expectedBytes });
        isStorageSufficient = hasEnoughStorage(freeBytes, Math.max(expectedBytes, receivedBytes));
        if (!isStorageSufficient) controller.abort();
      },
    });
  } catch (cause) {
    if (isStorageSufficient) throw new DownloadError('network', { cause });
  }
  if (!isStorageSufficient) throw new DownloadError('storage');

  if (!hasBinaryData(await fileStore.readFirstBytes(path, SNIFFED_BYTE_COUNT))) {
    throw new DownloadError('not_audio');
  }
  const fileSize = await fileStore.getFileSize(path);
  if (fileSize < expectedBytes) throw new DownloadError('incomplete');
  return fileSize;
}
