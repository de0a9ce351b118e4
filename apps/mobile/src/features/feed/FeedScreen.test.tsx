import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { toast } from 'sonner-native';

import { ContentTypeBadge } from '@/components/ContentTypeBadge';
import { ToggleIconButton } from '@/components/ToggleIconButton';
import { connectionChanged } from '@/features/connectivity/connectivitySlice';
import { handleServerEvent } from '@/features/events/serverEvents';
import { recordProgress } from '@/features/sync/interactionThunks';
import { buildCard, buildErrorBody } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { FeedScreen } from './FeedScreen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), navigate: jest.fn() },
  useScrollToTop: jest.fn(),
}));
// FlashList measures native views. This stand-in renders every row.
jest.mock('@shopify/flash-list', () => ({
  FlashList: class extends require('react-native').FlatList {
    prepareForLayoutAnimationRender() {}
  },
}));
jest.mock('@/components/ContentTypeBadge', () => ({
  ContentTypeBadge: jest.fn(jest.requireActual('@/components/ContentTypeBadge').ContentTypeBadge),
}));
jest.mock('@/components/ToggleIconButton', () => ({
  ToggleIconButton: jest.fn(jest.requireActual('@/components/ToggleIconButton').ToggleIconButton),
}));

const [walden, sleep, habits] = [
  buildCard({ id: 'walden', title: 'Walden', type: 'book', reason: 'Because you picked History' }),
  buildCard({ id: 'sleep', title: 'Sleep', type: 'video' }),
  buildCard({ id: 'habits', title: 'Habits' }),
];

function renderFeed({
  items = [walden, sleep, habits],
  nextCursor = null,
  featured = [],
  lockedCount = 0,
} = {}) {
  const app = createTestStore();
  app.server.onGet('/feed').reply(200, { items, nextCursor });
  app.server.onGet('/feed/featured').reply(200, { items: featured, lockedCount });
  app.server.onPost('/interactions').reply(({ data }) => [200, JSON.parse(data)]);
  return renderWithProviders(<FeedScreen />, app);
}

const listTitles = () =>
  screen
    .queryAllByRole('button', { name: /^Hide / })
    .map(({ props }) => props.accessibilityLabel.slice('Hide '.length));
const waitForTitles = (titles) => waitFor(() => expect(listTitles()).toEqual(titles));
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const listFeedParams = (server) =>
  server.history.get.filter(({ url }) => url === '/feed').map(({ params }) => params);
const getListProps = () => screen.getByTestId('feed-list').props;

test('a card shows its reason and opens its item', async () => {
  renderFeed();
  await pressButton(/^Walden, Book lens/);
  expect(screen.getByText('Because you picked History')).toBeOnTheScreen();
  expect(router.push).toHaveBeenCalledWith({ pathname: '/item/[id]', params: { id: 'walden' } });
});

test('a like re-renders only the actions of the liked card', async () => {
  const { server } = renderFeed();
  await waitForTitles(['Walden', 'Sleep', 'Habits']);
  jest.clearAllMocks();

  await pressButton('Like Sleep');
  await waitFor(() => expect(server.history.post).toHaveLength(1));
  await screen.findByRole('button', { name: 'Unlike Sleep' });

  expect(ToggleIconButton.mock.calls.map(([props]) => props.itemTitle)).toEqual(['Sleep', 'Sleep']);
  expect(ContentTypeBadge).not.toHaveBeenCalled();
});

test('Undo restores a hidden card', async () => {
  renderFeed();
  await pressButton('Hide Sleep');
  await waitForTitles(['Walden', 'Habits']);
  act(() => toast.mock.lastCall[1].action.onClick());
  await waitForTitles(['Walden', 'Sleep', 'Habits']);
});

test('a featured item appears in its rail only, followed by the upgrade card', async () => {
  renderFeed({ featured: [sleep], lockedCount: 2 });
  await waitForTitles(['Walden', 'Habits']);
  expect(screen.getByRole('button', { name: 'Watch now: Sleep' })).toBeOnTheScreen();
  expect(screen.getByText('2 more featured picks')).toBeOnTheScreen();
});

test('an item in progress appears in the Continue rail only', async () => {
  const { store } = renderFeed({ featured: [habits] });
  act(() => store.dispatch(recordProgress(habits, { progress: 0.5 })));
  await waitForTitles(['Walden', 'Sleep']);
  expect(
    screen.getByRole('button', { name: 'Continue Habits, Podcast, 2 min left' }),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('featured-card')).toBeNull();
});

test('pull to refresh sends the ids that were on screen', async () => {
  const { server } = renderFeed();
  await waitForTitles(['Walden', 'Sleep', 'Habits']);
  const viewableItems = [{ item: 'filter' }, { item: { card: walden } }, { item: { card: sleep } }];
  screen.UNSAFE_getByProps({ testID: 'feed-list' }).props.onViewableItemsChanged({ viewableItems });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(listFeedParams(server).map(({ seen }) => seen)).toEqual([undefined, 'walden,sleep']);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('a page that failed offline is appended after reconnection', async () => {
  const { server, store } = renderFeed({ items: [walden], nextCursor: 'page-2' });
  await waitForTitles(['Walden']);
  server.onGet('/feed').networkError();
  act(() => void store.dispatch(connectionChanged(false)));
  act(() => getListProps().onEndReached());
  await screen.findByRole('heading', { name: "You're offline" });

  server.onGet('/feed').reply(200, { items: [sleep], nextCursor: null });
  act(() => void store.dispatch(connectionChanged(true)));
  await pressButton('Like Walden');

  await waitForTitles(['Walden', 'Sleep']);
  expect(listFeedParams(server).at(-1).cursor).toBe('page-2');
});

test('offline, a filter shows the matching cached cards', async () => {
  const { server } = renderFeed();
  await waitForTitles(['Walden', 'Sleep', 'Habits']);
  server.onGet('/feed').networkError();
  fireEvent.press(screen.getByRole('radio', { name: 'Watch' }));
  await waitForTitles(['Sleep']);
  expect(screen.getByText(/^Showing your feed from/)).toBeOnTheScreen();
});

test('after a restart, the cached feed renders before any response arrives', async () => {
  const app = renderFeed({ featured: [sleep] });
  await waitForTitles(['Walden', 'Habits']);
  screen.unmount();
  app.server.reset();
  app.server.onAny().reply(() => new Promise(() => {}));

  renderWithProviders(<FeedScreen />, { ...app, store: await app.restart() });

  await waitForTitles(['Walden', 'Habits']);
  expect(screen.getByRole('button', { name: 'Watch now: Sleep' })).toBeOnTheScreen();
});

test('a withdrawn item leaves the feed without a refetch', async () => {
  const { server, store } = renderFeed();
  await waitForTitles(['Walden', 'Sleep', 'Habits']);
  const data = JSON.stringify({ itemId: 'sleep', available: false });
  act(() => store.dispatch(handleServerEvent({ event: 'item', data })));
  await waitForTitles(['Walden', 'Habits']);
  expect(listFeedParams(server)).toHaveLength(1);
});

test('Retry loads the feed after a server error', async () => {
  const app = createTestStore();
  app.server.onGet('/feed').replyOnce(500, buildErrorBody('internal_error'));
  app.server.onGet('/feed').reply(200, { items: [walden], nextCursor: null });
  renderWithProviders(<FeedScreen />, app);
  await pressButton('Retry');
  await waitForTitles(['Walden']);
});

test('an empty feed offers more topics', async () => {
  renderFeed({ items: [] });
  await pressButton('Pick more topics');
  expect(router.push).toHaveBeenCalledWith('/interests');
});
