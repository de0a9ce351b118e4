import { setStringAsync } from 'expo-clipboard';
import { toast } from 'sonner-native';

import type { ShareService } from '@/services/shareService';

/** Copies links to the clipboard and saves files through the browser's download. */
export const browserShareService: ShareService = {
  async shareLink({ message, url }) {
    await setStringAsync(`${message}\n${url}`);
    toast.success('Link copied');
    return true;
  },

  async shareTextFile({ fileName, mimeType, text }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    anchor.download = fileName;
    anchor.click();
  },

  // A browser download belongs to the user, so no copy remains.
  deleteSharedFiles() {},
};
