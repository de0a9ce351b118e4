import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { playItem } from '@/features/player/playbackThunks';
import { selectHighlights } from '@/features/sync/selectors';
import {
  getSavedPosition,
  listPaywallReasons,
  pressButton,
  renderScreen,
  scrollText,
} from '@/testing/contentScreens';
import { scrollToIndex } from '@/testing/flashListMock';
import {
  book,
  buildChapters,
  buildSegment,
  buildSegmentList,
  createPlayerApp,
  serveItem,
} from '@/testing/playerFixtures';

import { ChapterScreen } from './ChapterScreen';

jest.mock('@shopify/flash-list', () => require('@/testing/flashListMock'));
jest.mock('expo-router', () => require('@/testing/expoRouterMock'));

const BODY = 'Alpha one.\n\nBravo two.\n\nDelta six.\n\nGamma ten.';

let app;

const listHighlights = () => selectHighlights(app.store.getState());
const longPressText = (text) => fireEvent(screen.getAllByText(text)[0], 'longPress', {});

async function renderChapter(params, body = BODY) {
  app = createPlayerApp();
  const segments = [
    ...buildChapters({ lockedFromIndex: 2 }).map((chapter) => ({ ...chapter, body })),
    buildSegment('chapter_highlight', 0, { chapterOrder: 0, body: 'Delta six.' }),
  ];
  serveItem(app.server, book, buildSegmentList(segments, { lockedCounts: { chapter: 1 } }));
  useLocalSearchParams.mockReturnValue({ id: 'chapter-0', itemId: book.id, ...params });
  const view = await renderScreen(<ChapterScreen />, app);
  await screen.findByText(/^Chapter \d of 3/);
  return view;
}

test('a long press saves a highlight once and marks it', async () => {
  await renderChapter({ id: 'chapter-1' });
  longPressText('Bravo two.');
  longPressText('Bravo two.');
  expect(listHighlights()).toMatchObject([
    { text: 'Bravo two.', segmentId: 'chapter-1', chapterOrder: 1 },
  ]);
  expect(screen.getByTestId('highlighted-text')).toHaveTextContent('Bravo two.');
});

test('a long paragraph gives a highlight of whole words within 1,000 characters', async () => {
  await renderChapter({}, 'stoics '.repeat(200));
  longPressText(/^stoics/);
  expect(listHighlights()[0].text).toBe('stoics '.repeat(142).trim());
});

test('a saved chapter highlight is marked in the text', async () => {
  await renderChapter();
  await pressButton('Save to Highlights');
  expect(screen.getByTestId('highlighted-text')).toHaveTextContent('Delta six.');
});

test('the segmentId of a chapter highlight scrolls to its paragraph', async () => {
  await renderChapter({ segmentId: 'chapter_highlight-0' });
  expect(scrollToIndex.mock.lastCall[0].index).toBe(2);
});

test('the middle of the second of three chapters is half of the book', async () => {
  const { unmount } = await renderChapter({ id: 'chapter-1' });
  scrollText(100);
  unmount();
  expect(getSavedPosition(app, book.id)).toMatchObject({ progress: 0.5, segmentId: 'chapter-1' });
});

test('the narration continues where the reading stopped', async () => {
  const { unmount } = await renderChapter({ id: 'chapter-1' });
  scrollText(100);
  unmount();
  await app.store.dispatch(playItem(book));
  expect(app.audioPlayer.source.startSec).toBe(50);
});

test('reading does not overwrite the position of a running narration', async () => {
  await renderChapter();
  await pressButton('Listen to this chapter');
  act(() => app.playUntil(16));
  scrollText(200);
  expect(getSavedPosition(app, book.id).positionSec).toBe(15);
});

test('"Next chapter" finishes the chapter and replaces it', async () => {
  await renderChapter();
  await pressButton('Next chapter');
  expect(getSavedPosition(app, book.id).progress).toBeCloseTo(1 / 3);
  expect(router.replace.mock.lastCall[0].params.id).toBe('chapter-1');
});

test('a locked chapter shows a prompt that opens the Paywall when pressed', async () => {
  await renderChapter({ id: 'chapter-2' });
  expect(listPaywallReasons()).toEqual([]);
  await pressButton('Unlock all chapters');
  expect(listPaywallReasons()).toEqual(['chapter_locked']);
});

test('the text size stops at the smallest size', async () => {
  await renderChapter();
  await pressButton('Text size');
  await pressButton('Smaller text');
  expect(screen.getByRole('button', { name: 'Smaller text' })).toBeDisabled();
  expect(app.store.getState().reading.fontSize).toBe(15);
});
