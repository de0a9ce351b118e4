import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareService } from './shareService';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

export const systemShareService: ShareService = {
  async shareLink({ title, message, url }) {
    // Android ignores `url`; iOS needs it to show a link preview.
    const content =
      Platform.OS === 'ios' ? { message, url } : { title, message: `${message}\n${url}` };
    const { action } = await Share.share(content, { subject: title, dialogTitle: title });
    return action === Share.sharedAction;
  },

  async shareTextFile({ fileName, mimeType, text }) {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    // The receiving app may read the file after the sheet closes, so it is not deleted here.
    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
