import { act, fireEvent, screen } from '@testing-library/react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';

import { pullRequested } from '@/features/sync/replicaSlice';
import { buildChanges, buildErrorBody } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { ReplicaEmptyState } from './ReplicaEmptyState';

test('a first pull that the server fails shows an error until Retry succeeds', async () => {
  const app = createTestStore();
  app.server.onGet('/library/changes').reply(500, buildErrorBody('internal_error'));
  renderWithProviders(<ReplicaEmptyState query="" icon={Bookmark} title="Nothing saved" />, app);
  act(() => void app.store.dispatch(pullRequested()));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  app.server.onGet('/library/changes').reply(200, buildChanges());
  fireEvent.press(retryButton);

  expect(await screen.findByText('Nothing saved')).toBeOnTheScreen();
});
