import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { baseApi } from '@/api/baseApi';
import { playItem } from '@/features/player/playbackThunks';
import { selectInteraction, selectIsActive } from '@/features/sync/selectors';
import { buildErrorBody } from '@/testing/factories';
import {
  buildSegmentList,
  buildTranscript,
  createPlayerApp,
  episode,
  otherEpisode,
  serveItem,
  waitForResponses,
} from '@/testing/playerFixtures';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { ItemScreen } from './ItemScreen';

jest.mock('@shopify/flash-list', () => require('@/testing/flashListMock'));
jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), dismissTo: jest.fn() },
  useLocalSearchParams: jest.fn(),
  useNavigation: () => ({ setParams: jest.fn() }),
}));

let app;

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getPositionSec = () => screen.getByRole('slider').props['aria-valuenow'];

function renderItem(params = {}) {
  useLocalSearchParams.mockReturnValue({ id: episode.id, ...params });
  return renderWithProviders(<ItemScreen />, app);
}

async function openItem(params) {
  const view = renderItem(params);
  await screen.findByRole('heading', { name: 'Episode' });
  await act(waitForResponses);
  return view;
}

beforeEach(() => {
  app = createPlayerApp();
  serveItem(app.server, episode, buildSegmentList(buildTranscript(10)));
});

test('shows a skeleton, then the item, and records the view', async () => {
  renderItem();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await screen.findByRole('heading', { name: 'Episode' });
  expect(selectInteraction(app.store.getState(), episode.id, 'view')).toBeDefined();
});

test.each([
  [[502, ''], "You're offline"],
  [[500, buildErrorBody('internal')], 'That didn’t load'],
])('a response of %j shows "%s" with a working Retry', async (response, expectedTitle) => {
  app.server.onGet('/items/episode/segments').reply(...response);
  renderItem();
  await screen.findByText(expectedTitle);

  serveItem(app.server, episode);
  pressButton('Retry');
  expect(await screen.findByRole('heading', { name: 'Episode' })).toBeOnTheScreen();
});

test('an item that is withdrawn while open shows "No longer available"', async () => {
  await openItem();
  app.server.onGet('/items/episode').reply(404, buildErrorBody('item_unavailable'));
  act(() => app.store.dispatch(baseApi.util.invalidateTags([{ type: 'Item', id: episode.id }])));
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test.each([
  ['Like', 'like'],
  ['Save', 'save'],
])('%s records the interaction', async (buttonName, kind) => {
  await openItem();
  pressButton(buttonName);
  expect(selectIsActive(app.store.getState(), episode.id, kind)).toBe(true);
});

test('"Ask about this" opens Ask with the item', async () => {
  await openItem();
  pressButton('More');
  pressButton('Ask about this');
  expect(router.dismissTo).toHaveBeenCalledWith({
    pathname: '/ask',
    params: { itemId: 'episode' },
  });
});

test('a segmentId opens the transcript at that line', async () => {
  await openItem({ segmentId: 'transcript_line-5' });
  expect(screen.getByTestId('active-transcript-line')).toHaveTextContent(/Line 5\./);
});

test('a startSec does not interrupt other audio, and Play starts there', async () => {
  await app.store.dispatch(playItem(otherEpisode));
  await openItem({ startSec: '90' });
  expect(app.audioPlayer.source.uri).toBe('other/1');

  pressButton('Play');
  await act(waitForResponses);
  expect(app.audioPlayer.source).toMatchObject({ uri: 'episode/1', startSec: 90 });
});

test('autoplay starts at startSec', async () => {
  await openItem({ startSec: '90', autoplay: '1' });
  expect(app.audioPlayer.source.startSec).toBe(90);
});

test.each([
  ['abc', 0],
  ['-5', 0],
  ['Infinity', 0],
  ['99999', 240],
])('a startSec of %s opens at %d s', async (startSec, expectedSec) => {
  await openItem({ startSec });
  expect(getPositionSec()).toBe(expectedSec);
});
