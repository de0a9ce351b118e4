import { router } from 'expo-router';
import { toast } from 'sonner-native';

import { recordProgress } from '@/features/sync/interactionThunks';
import { selectInteraction } from '@/features/sync/selectors';
import {
  book,
  buildChapters,
  buildSegmentList,
  createPlayerApp,
  serveItem,
  waitForResponses,
} from '@/testing/playerFixtures';

import { pausePlayback, playItem, skipBy } from './playbackThunks';
import { sleepTimerChanged } from './playerSlice';
import { addToQueue } from './queueThunks';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

function createBookApp(chapters = buildChapters()) {
  const app = createPlayerApp();
  serveItem(app.server, book, buildSegmentList(chapters));
  return { ...app, dispatch: app.store.dispatch };
}

const getSavedView = ({ store }) => selectInteraction(store.getState(), book.id, 'view');
const listMediaRequests = ({ server }) =>
  server.history.get.map(({ url }) => url).filter((url) => url.startsWith('/media/'));

test('continues with the next chapter and names it on the lock screen', async () => {
  const app = createBookApp();
  await app.dispatch(playItem(book));
  await app.endTrack();
  expect(app.audioPlayer.source).toMatchObject({
    uri: 'chapter-1/1',
    startSec: 0,
    metadata: { title: 'Book', artist: 'Chapter 2' },
  });
});

test('requests the next link before the chapter ends, and only then', async () => {
  const app = createBookApp();
  await app.dispatch(playItem(book));
  app.playUntil(99);
  await waitForResponses();
  expect(listMediaRequests(app)).toEqual(['/media/chapter-0', '/media/chapter-1']);

  await app.endTrack();
  expect(listMediaRequests(app)).toHaveLength(2);
});

test('skips a chapter without narration', async () => {
  const chapters = buildChapters();
  chapters[1].durationSec = null;
  const app = createBookApp(chapters);
  await app.dispatch(playItem(book));
  await app.endTrack();
  expect(app.audioPlayer.source.uri).toBe('chapter-2/1');
});

test('stops before a locked chapter without opening the Paywall', async () => {
  const app = createBookApp(buildChapters({ lockedFromIndex: 1 }));
  await app.dispatch(playItem(book));
  app.playUntil(100);
  await app.endTrack();

  expect(app.audioPlayer.source).toBeNull();
  expect(listMediaRequests(app)).toEqual(['/media/chapter-0']);
  expect(toast).toHaveBeenCalledWith('The next chapters are in Premium.', expect.anything());
  expect(router.navigate).not.toHaveBeenCalled();
});

test('a tap on a locked chapter opens the Paywall', async () => {
  const app = createBookApp(buildChapters({ lockedFromIndex: 2 }));
  await app.dispatch(playItem(book, { chapterId: 'chapter-2' }));
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/paywall',
    params: { reason: 'chapter_locked' },
  });
});

test('saves the chapter with the progress of the whole book', async () => {
  const app = createBookApp();
  await app.dispatch(playItem(book, { chapterId: 'chapter-1' }));
  app.playUntil(50);
  app.dispatch(pausePlayback());
  expect(getSavedView(app)).toMatchObject({
    segmentId: 'chapter-1',
    positionSec: 50,
    progress: 0.5,
  });
});

test.each([
  ['inside a chapter', { segmentId: 'chapter-1', positionSec: 30 }, 'chapter-1/1', 30],
  ['of the reader', { segmentId: 'chapter-1' }, 'chapter-1/1', 0],
  ['at the end of a chapter', { segmentId: 'chapter-0', positionSec: 100 }, 'chapter-1/1', 0],
  ['before a locked chapter', { segmentId: 'chapter-1', positionSec: 100 }, 'chapter-0/1', 0],
  ['in a removed chapter', { segmentId: 'removed', positionSec: 30 }, 'chapter-0/1', 0],
])('resumes from a position %s', async (_name, position, uri, startSec) => {
  const app = createBookApp(buildChapters({ lockedFromIndex: 2 }));
  app.dispatch(recordProgress(book, { progress: 0.4, ...position }));
  await app.dispatch(playItem(book));
  expect(app.audioPlayer.source).toMatchObject({ uri, startSec });
});

test('paused narration resumes at the chapter that was read meanwhile', async () => {
  const app = createBookApp();
  await app.dispatch(playItem(book));
  app.playUntil(10);
  app.dispatch(pausePlayback());
  app.dispatch(recordProgress(book, { progress: 0.7, segmentId: 'chapter-2' }));
  await app.dispatch(playItem(book));
  expect(app.audioPlayer.source.uri).toBe('chapter-2/1');
});

test('a skip before the chapter is known keeps the saved position', () => {
  const app = createBookApp();
  app.dispatch(recordProgress(book, { progress: 0.5, segmentId: 'chapter-1', positionSec: 50 }));
  app.dispatch(addToQueue(book));
  app.dispatch(skipBy(15));
  expect(getSavedView(app)).toMatchObject({ segmentId: 'chapter-1', positionSec: 50 });
});

test('the sleep timer stops at the end of the chapter, and play starts the next', async () => {
  const app = createBookApp();
  await app.dispatch(playItem(book));
  app.dispatch(sleepTimerChanged({ kind: 'endOfTrack' }));
  await app.endTrack();
  expect(app.audioPlayer.source).toBeNull();

  await app.dispatch(playItem(book));
  expect(app.audioPlayer.source.uri).toBe('chapter-1/1');
});

test('the last chapter completes the book and closes the player', async () => {
  const app = createBookApp();
  await app.dispatch(playItem(book, { chapterId: 'chapter-2' }));
  await app.endTrack();
  expect(getSavedView(app).progress).toBe(1);
  expect(app.getPlayerState().track).toBeNull();
});
