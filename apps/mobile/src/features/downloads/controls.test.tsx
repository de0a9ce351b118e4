import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { toast } from 'sonner-native';

import { CoverImage } from '@/components/CoverArt';
import {
  createDownloadApp,
  downloadItem,
  EPISODE,
  stallNextTransfer,
} from '@/testing/downloadFixtures';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { DownloadButton } from './DownloadButton';
import { DownloadedCoversProvider } from './DownloadedCoversProvider';
import { DownloadedMark } from './DownloadedMark';
import { DownloadRow } from './DownloadRow';
import { DownloadAlertRow } from './DownloadSettingsRows';
import { requestDownload } from './downloadThunks';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('the button downloads, and deletes after a confirmation', async () => {
  const app = renderWithProviders(<DownloadButton card={EPISODE} />, createDownloadApp());
  await pressButton('Download');
  await pressButton('Downloaded');
  await pressButton('Delete');
  await waitFor(() => expect(app.fileStore.files.size).toBe(0));
  expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
});

test('the button retries a failed download', async () => {
  const app = renderWithProviders(<DownloadButton card={EPISODE} />, createDownloadApp());
  app.fileStore.getFreeBytes.mockResolvedValueOnce(0);
  await pressButton('Download');
  await pressButton('Retry download');
  expect(toast.error.mock.lastCall[0]).toContain('Not enough storage');
  expect(await screen.findByRole('button', { name: 'Downloaded' })).toBeOnTheScreen();
});

test('the row of a running download shows its progress', async () => {
  const app = createDownloadApp();
  const stalledTransfer = stallNextTransfer(app);
  const download = await downloadItem(app, 'downloading');
  await stalledTransfer;
  renderWithProviders(<DownloadRow download={download} isEditing={false} />, app);
  expect(screen.getByText('640 B of 1 KB · 64%')).toBeOnTheScreen();
});

test('the mark appears when the download completes', async () => {
  const app = renderWithProviders(<DownloadedMark itemId={EPISODE.id} />, createDownloadApp());
  expect(screen.queryByLabelText('Downloaded')).toBeNull();
  await act(async () => app.store.dispatch(requestDownload(EPISODE)));
  expect(await screen.findByLabelText('Downloaded')).toBeOnTheScreen();
});

test('a cover uses the downloaded image', async () => {
  const app = createDownloadApp();
  app.api.item = { ...EPISODE, coverUrl: 'https://media.test/cover.jpg' };
  app.fileStore.responses.set(app.api.item.coverUrl, { body: Buffer.from('image') });
  const { coverPath } = await downloadItem(app);
  renderWithProviders(
    <DownloadedCoversProvider>
      <CoverImage item={app.api.item} />
    </DownloadedCoversProvider>,
    app,
  );
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(`file:///documents/${coverPath}`),
  );
});

test.each([true, false])('the alert turns on only with permission (%p)', async (isPermitted) => {
  const app = renderWithProviders(<DownloadAlertRow />, createDownloadApp());
  app.services.notifications.requestPermission.mockResolvedValue(isPermitted);
  await act(async () => fireEvent(screen.getByRole('switch'), 'valueChange', true));
  expect(app.store.getState().downloads.isAlertEnabled).toBe(isPermitted);
});
