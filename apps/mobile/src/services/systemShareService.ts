import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareService } from './shareService';

export const systemShareService: ShareService = {
  async shareLink({ title, message, url }) {
    // Android ignores `url`; iOS needs it to show a link preview.
    const content =
      Platform.OS === 'ios' ? { message, url } : { title, message: `${message}\n${url}` };
    const { action } = await Share.share(content, { subject: title, dialogTitle: title });
    return action === Share.sharedAction;
  },

  async shareTextFile({ fileName, mimeType, text }) {
    // The receiving app may read the file after the sheet closes, so the system deletes it later.
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
