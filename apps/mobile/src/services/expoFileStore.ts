import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from './fileStore';

const getFile = (path: string) => new File(Paths.document, path);
const getDirectory = (path: string) => new Directory(Paths.document, path);

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const expoFileStore: FileStore = {
  getFreeBytes: async () => Paths.availableDiskSpace,

  async downloadFile(url, path, { signal, onProgress }) {
    // The task ends with a synthetic event whose total is the size on disk. Only the first event's
    // total is the Content-Length, which reveals a truncated file.
    let contentLength: number | undefined;
    const task = File.createDownloadTask(url, prepareFile(path), {
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        contentLength ??= totalBytes;
        onProgress?.({
          receivedBytes: bytesWritten,
          totalBytes: contentLength > 0 ? contentLength : null,
        });
      },
    });
    await task.downloadAsync();
  },

  writeText: async (path, text) => prepareFile(path).write(text),

  readText: (path) => getFile(path).text(),

  async readFirstBytes(path, maxByteCount) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(maxByteCount);
    } finally {
      handle.close();
    }
  },

  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },

  getFileUri: async (path) => getFile(path).uri,

  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deleteDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },
};
