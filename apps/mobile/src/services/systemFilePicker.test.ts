import { getDocumentAsync } from 'expo-document-picker';

import { systemFilePicker } from './systemFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a file of unknown type gets a MIME type, which Android requires for an upload', async () => {
  const asset = { uri: 'file:///cache/talk.vtt', name: 'talk.vtt', size: 12 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await systemFilePicker.pickFile()).toEqual({
    name: 'talk.vtt',
    sizeBytes: 12,
    formPart: { uri: asset.uri, name: 'talk.vtt', type: 'application/octet-stream' },
  });
});

test('cancelling the picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await systemFilePicker.pickFile()).toBeNull();
});
