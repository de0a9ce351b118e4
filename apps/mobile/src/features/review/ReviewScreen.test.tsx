import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectOutboxEntries } from '@/features/sync/outboxSlice';
import { changesReceived } from '@/features/sync/replicaSlice';
import {
  buildCard,
  buildChanges,
  buildHighlight,
  buildPremiumUser,
  buildUser,
} from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { recordReview } from './recordReview';
import { ReviewScreen } from './ReviewScreen';

jest.mock('expo-router', () => ({ router: { push: jest.fn(), navigate: jest.fn() } }));

const ENTITLED_USER = buildPremiumUser({ earlyAccessFeatures: ['daily_review'] });
const OLD_REVIEW = {
  highlightId: 'highlight-1',
  recallCount: 2,
  reviewedOn: '2025-01-02',
  reviewedAt: '2025-01-02T00:00:00Z',
};

function createApp({ user = ENTITLED_USER, card = buildCard() } = {}) {
  const app = createTestStore({ user });
  app.store.dispatch(
    changesReceived(buildChanges({ items: [card], highlights: [buildHighlight()] })),
  );
  app.server.onGet('/reviews').reply(200, { items: [OLD_REVIEW] });
  return app;
}

const listQueuedRecallCounts = (app) =>
  selectOutboxEntries(app.store.getState()).map(({ request }) => request.data.recallCount);

test.each([
  ['Got it', 3],
  ['Show again', 0],
])('"%s" queues a recall count of %i', async (name, expected) => {
  const app = renderWithProviders(<ReviewScreen />, createApp());
  fireEvent.press(await screen.findByRole('button', { name }));
  await screen.findByText('Done for today');
  expect(listQueuedRecallCounts(app)).toEqual([expected]);
});

test('a second answer on the same day is ignored', () => {
  const app = createApp();
  app.store.dispatch(recordReview('highlight-1', true));
  app.store.dispatch(recordReview('highlight-1', true));
  expect(listQueuedRecallCounts(app)).toEqual([1]);
});

test('a withdrawn item’s highlight is reviewed without a link to it', async () => {
  renderWithProviders(<ReviewScreen />, createApp({ card: buildCard({ available: false }) }));
  await screen.findByText('No longer available');
  expect(screen.queryByRole('button', { name: 'Open passage' })).toBeNull();
});

test('a failed first load can be retried', async () => {
  const app = createApp();
  app.server.onGet('/reviews').reply(500);
  renderWithProviders(<ReviewScreen />, app);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  app.server.onGet('/reviews').reply(200, { items: [] });
  fireEvent.press(retryButton);
  expect(await screen.findByText('1 of 1')).toBeTruthy();
});

test('a free user is led to the Paywall', () => {
  renderWithProviders(<ReviewScreen />, createApp({ user: buildUser() }));
  fireEvent.press(screen.getByRole('button', { name: 'See Premium' }));
  expect(router.navigate).toHaveBeenCalledWith(
    expect.objectContaining({ params: { reason: 'early_access' } }),
  );
});

test.each([
  ['free', buildUser],
  ['Premium', buildPremiumUser],
])('a %s user is offered nothing while the operator does not list the feature', (_tier, build) => {
  const user = build({ premiumEarlyAccessFeatures: [] });
  renderWithProviders(<ReviewScreen />, createApp({ user }));
  expect(screen.getByText('Not available right now')).toBeTruthy();
});
