import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from './filePicker';

export const systemFilePicker: FilePicker = {
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const { uri, name, size, mimeType = 'application/octet-stream' } = asset;
    // React Native's FormData reads a part of this shape from disk; the DOM types omit it.
    return { name, sizeBytes: size, formPart: { uri, name, type: mimeType } as unknown as Blob };
  },
};
