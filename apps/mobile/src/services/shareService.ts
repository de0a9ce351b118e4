export interface SharedLink {
  title: string;
  /** Precedes `url`. */
  message: string;
  url: string;
}

interface SharedTextFile {
  /** A name without directories, such as "highlights.md". */
  fileName: string;
  mimeType: string;
  text: string;
}

/** The system share sheet. */
export interface ShareService {
  /** Resolves to false if the user dismissed the sheet. Android always reports true. */
  shareLink(link: SharedLink): Promise<boolean>;
  shareTextFile(file: SharedTextFile): Promise<void>;
  /** Deletes the copies that `shareTextFile` left on the device. */
  deleteSharedFiles(): void;
}
