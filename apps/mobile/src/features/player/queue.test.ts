import { toast } from 'sonner-native';

import { buildCard, buildErrorBody } from '@/testing/factories';
import { createPlayerApp, episode, otherEpisode, waitForResponses } from '@/testing/playerFixtures';

import { playItem } from './playbackThunks';
import { MAX_QUEUE_LENGTH, queueChanged, sleepTimerChanged } from './playerSlice';
import { addToQueue, playAll } from './queueThunks';

const thirdEpisode = buildCard({ id: 'third', title: 'Third episode' });

let app, dispatch;

const listQueuedIds = (store = app.store) => store.getState().player.queue.map(({ id }) => id);

async function playWithQueue(queue) {
  await dispatch(playItem(episode));
  dispatch(queueChanged(queue));
}

beforeEach(() => {
  app = createPlayerApp();
  ({ dispatch } = app.store);
});

test('the next item plays when an episode ends', async () => {
  await playWithQueue([otherEpisode, thirdEpisode]);
  await app.endTrack();
  expect(app.audioPlayer.source.uri).toBe('other/1');
  expect(listQueuedIds()).toEqual(['third']);
});

test('the player closes at the end of the queue', async () => {
  await playWithQueue([]);
  await app.endTrack();
  expect(app.getPlayerState().track).toBeNull();
  expect(app.audioPlayer.hasLockScreenControls).toBe(false);
});

test('playing another item keeps a queued item that was never started', async () => {
  dispatch(addToQueue(otherEpisode));
  dispatch(addToQueue(thirdEpisode));
  await dispatch(playItem(episode));
  expect(listQueuedIds()).toEqual(['other', 'third']);
});

test('Play all goes ahead of a queued item that was never started', async () => {
  dispatch(addToQueue(thirdEpisode));
  dispatch(playAll([episode, otherEpisode]));
  await waitForResponses();
  expect(listQueuedIds()).toEqual(['other', 'third']);
});

test('a withdrawn item is skipped', async () => {
  app.mediaResponses.other = [404, buildErrorBody('item_unavailable')];
  await playWithQueue([otherEpisode, thirdEpisode]);
  await app.endTrack();
  expect(app.audioPlayer.source.uri).toBe('third/1');
  expect(toast).toHaveBeenCalledWith('Skipped “Other episode”');
});

test('an unreachable server does not drain the queue', async () => {
  app.mediaResponses.other = [502, ''];
  await playWithQueue([otherEpisode, thirdEpisode]);
  await app.endTrack();
  expect(app.getPlayerState()).toMatchObject({ status: 'failed', track: { card: otherEpisode } });
  expect(listQueuedIds()).toEqual(['third']);
});

test('the end-of-episode timer leaves the next item ready without playing it', async () => {
  await playWithQueue([otherEpisode]);
  dispatch(sleepTimerChanged({ kind: 'endOfTrack' }));
  await app.endTrack();
  expect(app.audioPlayer.source).toBeNull();
  expect(app.getPlayerState()).toMatchObject({ track: { card: otherEpisode }, sleepTimer: null });
});

test('an item added to an empty player becomes its track without playing', () => {
  dispatch(addToQueue(episode));
  expect(app.getPlayerState()).toMatchObject({
    status: 'idle',
    track: { card: episode },
    queue: [],
  });
});

test('a full queue refuses another item', async () => {
  await playWithQueue(Array.from({ length: MAX_QUEUE_LENGTH }, (_, id) => buildCard({ id })));
  dispatch(addToQueue(otherEpisode));
  expect(listQueuedIds()).not.toContain('other');
  expect(toast.error).toHaveBeenCalledWith('Your queue is full at 200 items');
});

test('the order survives a restart', async () => {
  await playWithQueue([thirdEpisode, otherEpisode]);
  expect(listQueuedIds(await app.restart())).toEqual(['third', 'other']);
});

test('playAll plays the playable cards ahead of the queue, each once', async () => {
  dispatch(queueChanged([thirdEpisode, otherEpisode]));
  const unplayableCards = [
    buildCard({ id: 'wiki', type: 'wiki' }),
    buildCard({ id: 'withdrawn', available: false }),
    buildCard({ id: 'unnarrated', type: 'book', durationSec: null }),
  ];

  const playedCount = dispatch(playAll([...unplayableCards, episode, otherEpisode]));
  await waitForResponses();

  expect(playedCount).toBe(2);
  expect(app.audioPlayer.source.uri).toBe('episode/1');
  expect(listQueuedIds()).toEqual(['other', 'third']);
});
