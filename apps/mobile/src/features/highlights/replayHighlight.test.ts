import { toast } from 'sonner-native';

import { playItem, skipBy } from '@/features/player/playbackThunks';
import { recordProgress } from '@/features/sync/interactionThunks';
import { selectInteraction } from '@/features/sync/selectors';
import { buildErrorBody, buildHighlight } from '@/testing/factories';
import {
  buildSegmentList,
  buildTranscript,
  createPlayerApp,
  episode,
  otherEpisode,
  serveItem,
  waitForResponses,
} from '@/testing/playerFixtures';

import { replayHighlight } from './replayHighlight';

const highlight = buildHighlight({
  itemId: episode.id,
  segmentId: 'transcript_line-3',
  startSec: 12,
  text: 'Line 3. Line 4.',
});

let app, dispatch;

const getSavedSec = () => selectInteraction(app.store.getState(), episode.id, 'view')?.positionSec;

beforeEach(() => {
  app = createPlayerApp();
  ({ dispatch } = app.store);
  serveItem(app.server, episode, buildSegmentList(buildTranscript(10)));
});

test.each([
  ['the quoted lines', highlight, 20],
  ['30 seconds of a timestamp', { ...highlight, segmentId: null, text: '' }, 42],
])('plays %s, then closes the player', async (_name, replayedHighlight, expectedEndSec) => {
  await dispatch(replayHighlight(episode, replayedHighlight));
  expect(app.audioPlayer.source.startSec).toBe(12);
  app.playUntil(100);
  expect(app.audioPlayer.positionSec).toBe(expectedEndSec);
  expect(app.getPlayerState().track).toBeNull();
});

test('leaves the saved position unchanged', async () => {
  dispatch(recordProgress(episode, { progress: 0.5, positionSec: 120 }));
  await dispatch(replayHighlight(episode, highlight));
  app.playUntil(100);
  expect(getSavedSec()).toBe(120);
});

test('resumes what it interrupted', async () => {
  await dispatch(playItem(otherEpisode));
  app.playUntil(7);
  await dispatch(replayHighlight(episode, highlight));
  app.playUntil(100);
  await waitForResponses();
  expect(app.audioPlayer.source).toMatchObject({ uri: 'other/1', startSec: 7 });
});

test('becomes ordinary playback after a skip', async () => {
  await dispatch(replayHighlight(episode, highlight));
  dispatch(skipBy(15));
  app.playUntil(45);
  expect(getSavedSec()).toBe(45);
});

test('shows a failure and restores the player', async () => {
  app.mediaResponses.episode = [404, buildErrorBody('item_unavailable', 'No longer available')];
  await dispatch(replayHighlight(episode, highlight));
  expect(toast.error).toHaveBeenCalledWith('No longer available');
  expect(app.getPlayerState().track).toBeNull();
});
