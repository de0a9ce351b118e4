/** `responses` maps a URL to `{body, contentLength?}`. `files` maps a path to a Buffer. */
export function createMemoryFileStore() {
  const files = new Map();
  const responses = new Map();
  const listPaths = (directory) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    files,
    responses,
    getFreeBytes: jest.fn(async () => 10e9),
    downloadFile: jest.fn(async (url, path, { signal, onProgress }) => {
      if (!responses.has(url)) throw new Error(`No response is set up for ${url}.`);
      const { body, contentLength = body.length } = responses.get(url);
      onProgress?.({ receivedBytes: body.length, totalBytes: contentLength });
      if (signal.aborted) throw new Error('The transfer was aborted.');
      files.set(path, body);
    }),
    writeText: async (path, text) => void files.set(path, Buffer.from(text)),
    readText: async (path) => files.get(path).toString(),
    readFirstBytes: async (path, maxByteCount) => files.get(path).subarray(0, maxByteCount),
    getFileSize: async (path) => files.get(path)?.length ?? 0,
    getFileUri: async (path) => `file:///documents/${path}`,
    listDirectory: async (directory) => [
      ...new Set(listPaths(directory).map((path) => path.slice(directory.length).split('/')[1])),
    ],
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => files.delete(path)),
  };
}
