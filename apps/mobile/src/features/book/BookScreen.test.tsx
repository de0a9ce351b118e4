import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { recordProgress } from '@/features/sync/interactionThunks';
import { listPaywallReasons, pressButton, renderScreen } from '@/testing/contentScreens';
import {
  book,
  buildChapters,
  buildSegment,
  buildSegmentList,
  createPlayerApp,
  serveItem,
  waitForResponses,
} from '@/testing/playerFixtures';

import { BookScreen } from './BookScreen';

jest.mock('expo-router', () => require('@/testing/expoRouterMock'));

const segmentList = buildSegmentList(
  [
    buildSegment('takeaway', 0),
    ...buildChapters({ lockedFromIndex: 2 }),
    buildSegment('chapter_highlight', 0, { chapterOrder: 1 }),
  ],
  { lockedCounts: { takeaway: 3, chapter: 1 } },
);

let app;

const renderBook = (item = book) =>
  renderScreen(<BookScreen content={{ item, segmentList }} />, app);
const getChapterLabel = (number) =>
  screen.getByLabelText(new RegExp(`^Chapter ${number}:`)).props.accessibilityLabel;

async function selectMode(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await act(waitForResponses);
}

beforeEach(() => {
  app = createPlayerApp();
  serveItem(app.server, book, segmentList);
});

test.each([/^Chapter 3:/, 'Unlock all', 'Unlock 3 more takeaways'])(
  'the Paywall opens only when %s is pressed',
  async (buttonName) => {
    await renderBook();
    expect(listPaywallReasons()).toEqual([]);
    await pressButton(buttonName);
    expect(listPaywallReasons()).toEqual(['chapter_locked']);
  },
);

test('each chapter keeps its own progress', async () => {
  app.store.dispatch(recordProgress(book, { progress: 2 / 3, segmentId: 'chapter-1' }));
  app.store.dispatch(recordProgress(book, { progress: 0.4 / 3, segmentId: 'chapter-0' }));
  await renderBook();
  expect(getChapterLabel(1)).toMatch(/40% done$/);
  expect(getChapterLabel(2)).toMatch(/Finished$/);
});

test('Continue opens the chapter after a finished one', async () => {
  app.store.dispatch(recordProgress(book, { progress: 1 / 3, segmentId: 'chapter-0' }));
  await renderBook();
  await pressButton('Continue');
  expect(router.push.mock.lastCall[0].params).toEqual({ id: 'chapter-1', itemId: book.id });
});

test('Listen plays the narration and Read pauses it', async () => {
  await renderBook();
  await selectMode('Listen');
  expect(app.audioPlayer).toMatchObject({ source: { uri: 'chapter-0/1' }, isPlaying: true });

  act(() => app.playUntil(1));
  await selectMode('Read');
  expect(app.audioPlayer.isPlaying).toBe(false);
  expect(screen.queryByTestId('narration')).toBeNull();
});

test('a chapter plays while listening', async () => {
  await renderBook();
  await selectMode('Listen');
  await pressButton(/^Chapter 2:/);
  expect(app.audioPlayer.source.uri).toBe('chapter-1/1');
  expect(screen.getByText('Chapter 2 of 3')).toBeOnTheScreen();
});

test('a book without narration has no Listen toggle', async () => {
  await renderBook({ ...book, durationSec: null });
  expect(screen.queryByRole('tab', { name: 'Listen' })).toBeNull();
});

test('the segmentId of a chapter highlight opens its chapter', async () => {
  useLocalSearchParams.mockReturnValue({ segmentId: 'chapter_highlight-0' });
  await renderBook();
  expect(router.push.mock.lastCall[0].params).toMatchObject({
    id: 'chapter-1',
    segmentId: 'chapter_highlight-0',
  });
});

test('autoplay of a locked chapter neither plays nor opens the Paywall', async () => {
  useLocalSearchParams.mockReturnValue({ segmentId: 'chapter-2', autoplay: '1' });
  await renderBook();
  expect(app.audioPlayer.isPlaying).toBe(false);
  expect(listPaywallReasons()).toEqual([]);
});
