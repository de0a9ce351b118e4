import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { changesReceived } from '@/features/sync/replicaSlice';
import { buildChanges } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { ExportDataRow, ExportHighlightsRow } from './ExportRows';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a failed data export is shown and can be repeated', async () => {
  const app = renderWithProviders(<ExportDataRow />, createTestStore());
  app.server.onGet('/me/export').replyOnce(500).onGet('/me/export').reply(200, { tables: {} });
  pressButton(/Export your data/);
  pressButton('Export');
  await screen.findByText('Something went wrong. Please try again.');

  pressButton('Try again');

  await waitForElementToBeRemoved(() => screen.queryByText('Cancel'));
  expect(app.services.sharing.shareTextFile.mock.calls).toMatchObject([
    [{ mimeType: 'application/json', text: '{\n  "tables": {}\n}' }],
  ]);
});

test('there is nothing to export without highlights', () => {
  const app = createTestStore();
  app.store.dispatch(changesReceived(buildChanges()));
  renderWithProviders(<ExportHighlightsRow />, app);
  pressButton(/Export highlights/);
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});
