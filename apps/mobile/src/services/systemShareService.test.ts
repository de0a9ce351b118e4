import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { systemShareService } from './systemShareService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LINK = { title: 'Walden', message: 'Simplify.', url: 'https://tangent.test/shared/token' };

const mockShareSheet = (action) => jest.spyOn(Share, 'share').mockResolvedValue({ action });

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { message: 'Simplify.', url: LINK.url }],
  ['android', { title: 'Walden', message: `Simplify.\n${LINK.url}` }],
])('on %s the share sheet receives the link once', async (platform, expectedContent) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const share = mockShareSheet(Share.sharedAction);
  expect(await systemShareService.shareLink(LINK)).toBe(true);
  expect(share.mock.lastCall[0]).toEqual(expectedContent);
});

test('a dismissed share sheet resolves to false', async () => {
  mockShareSheet(Share.dismissedAction);
  expect(await systemShareService.shareLink(LINK)).toBe(false);
});

test('a text file replaces the previous one and is shared with its type', async () => {
  const file = { fileName: 'highlights.md', mimeType: 'text/markdown' };
  await systemShareService.shareTextFile({ ...file, text: 'An earlier, longer export' });
  await systemShareService.shareTextFile({ ...file, text: '# Highlights' });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('# Highlights');
  expect(options.mimeType).toBe('text/markdown');
});

test('deleteSharedFiles deletes a shared file', async () => {
  await systemShareService.shareTextFile({
    fileName: 'data.json',
    mimeType: 'application/json',
    text: '{}',
  });
  systemShareService.deleteSharedFiles();
  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});
