interface TransferProgress {
  receivedBytes: number;
  /** The response's Content-Length, or null if it has none. */
  totalBytes: number | null;
}

interface TransferOptions {
  signal: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

/**
 * Files in the app's documents directory. Every `path` is relative to it, because the directory
 * moves on iOS updates. Writes create missing directories.
 */
export interface FileStore {
  getFreeBytes(): Promise<number>;
  /** Rejects on a network error, a status other than 2xx, or an abort. A partial file may remain. */
  downloadFile(url: string, path: string, options: TransferOptions): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  readText(path: string): Promise<string>;
  readFirstBytes(path: string, maxByteCount: number): Promise<Uint8Array>;
  /** Resolves to 0 if the file does not exist. */
  getFileSize(path: string): Promise<number>;
  /** A URI for players and images. It is valid for this launch only. */
  getFileUri(path: string): Promise<string>;
  /** The names of the entries of a directory; none if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Recursive. Does nothing if the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
}
