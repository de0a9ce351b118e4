export interface PickedFile {
  name: string;
  sizeBytes?: number;
  /** The value that `FormData.append` takes to upload the file. */
  formPart: Blob;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
