import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectInteraction } from '@/features/sync/selectors';

import { waitForResponses } from './playerFixtures';
import { renderWithProviders } from './renderWithProviders';

export async function renderScreen(element, app) {
  app.server.onGet('/topics').reply(200, { items: [] });
  const view = renderWithProviders(element, app);
  await act(waitForResponses);
  return view;
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(waitForResponses);
}

export function scrollText(offset) {
  fireEvent.scroll(screen.getByTestId('reading-text'), {
    nativeEvent: { contentOffset: { y: offset } },
  });
}

export function getSavedPosition(app, itemId) {
  return selectInteraction(app.store.getState(), itemId, 'view');
}

export function getOpenActivityMs(app, itemId) {
  const { startMs, endMs } = app.store.getState().activity.openSpans[itemId];
  return endMs - startMs;
}

export function listPaywallReasons() {
  return router.navigate.mock.calls
    .filter(([href]) => href.pathname === '/paywall')
    .map(([href]) => href.params.reason);
}
