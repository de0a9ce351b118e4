import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/services/filePicker';

/** A browser's FormData needs the File itself instead of its URI. */
export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, formPart: file } : null;
  },
};
