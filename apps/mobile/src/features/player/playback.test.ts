import { addListener } from '@reduxjs/toolkit';

import { sessionExpired } from '@/features/session/sessionSlice';
import { signOut } from '@/features/session/sessionThunks';
import { settingsChanged } from '@/features/settings/settingsSlice';
import { recordProgress } from '@/features/sync/interactionThunks';
import { selectInteraction, selectIsActive } from '@/features/sync/selectors';
import { buildErrorBody } from '@/testing/factories';
import { createPlayerApp, episode, otherEpisode, waitForResponses } from '@/testing/playerFixtures';

import { pausePlayback, playItem, seekTo, skipBy, togglePlayback } from './playbackThunks';
import { selectItemPositionSec } from './playerSelectors';
import { audioPlayed, rateChanged, sleepTimerChanged } from './playerSlice';

let app, audioPlayer, dispatch;

const getSavedView = () => selectInteraction(app.store.getState(), episode.id, 'view');
const saveEpisodePosition = (positionSec) =>
  dispatch(recordProgress(episode, { positionSec, progress: positionSec / episode.durationSec }));

async function playEpisodeUntil(positionSec) {
  await dispatch(playItem(episode));
  app.playUntil(positionSec);
}

async function failSource() {
  audioPlayer.emitStatus('failed');
  await waitForResponses();
}

beforeEach(() => {
  app = createPlayerApp();
  ({ audioPlayer } = app);
  ({ dispatch } = app.store);
});

describe('loading', () => {
  test('plays the signed link with lock screen metadata', async () => {
    await dispatch(playItem({ ...episode, coverUrl: 'cover.jpg' }));
    expect(audioPlayer.source).toEqual({
      uri: 'episode/1',
      startSec: 0,
      rate: 1,
      metadata: { title: 'Episode', artist: 'The Show', artworkUrl: 'cover.jpg' },
    });
  });

  test('the last request wins when an earlier link arrives late', async () => {
    let respond;
    app.mediaResponses.episode = new Promise((resolve) => (respond = resolve));
    const firstLoad = dispatch(playItem(episode));
    await dispatch(playItem(otherEpisode));
    respond([200, { url: 'late', expiresAt: '2099-01-01T00:00:00Z' }]);
    await firstLoad;
    expect(audioPlayer.source.uri).toBe('other/1');
  });

  test('a pause during loading cancels the load', async () => {
    const load = dispatch(playItem(episode));
    dispatch(pausePlayback());
    await load;
    expect(audioPlayer.source).toBeNull();
    expect(app.getPlayerState()).toMatchObject({ status: 'idle', track: { card: episode } });
  });

  test('shows a failed link request and retries it', async () => {
    app.mediaResponses.episode = [500, buildErrorBody('internal', 'Try later.')];
    await dispatch(playItem(episode));
    expect(app.getPlayerState()).toMatchObject({
      status: 'failed',
      failure: { message: 'Try later.' },
    });

    delete app.mediaResponses.episode;
    dispatch(togglePlayback(episode));
    await waitForResponses();
    expect(audioPlayer.isPlaying).toBe(true);
  });
});

describe('position', () => {
  test.each([
    [100, 100],
    [240, 0],
  ])('a saved position of %d s starts playback at %d s', async (savedSec, expectedSec) => {
    saveEpisodePosition(savedSec);
    await dispatch(playItem(episode));
    expect(audioPlayer.source.startSec).toBe(expectedSec);
  });

  test('is saved every 15 seconds', async () => {
    await playEpisodeUntil(40);
    expect(getSavedView()).toMatchObject({ positionSec: 30, progress: 0.125 });
  });

  test.each([
    ['a pause', () => dispatch(pausePlayback())],
    ['a call', () => audioPlayer.emitStatus('paused')],
    ['another item', () => dispatch(playItem(otherEpisode))],
  ])('is saved on %s', async (_name, interrupt) => {
    await playEpisodeUntil(7);
    await interrupt();
    expect(getSavedView().positionSec).toBe(7);
  });

  test('a paused player resumes at a newer position from another device', async () => {
    await playEpisodeUntil(7);
    dispatch(pausePlayback());
    saveEpisodePosition(120);
    dispatch(togglePlayback(episode));
    expect(audioPlayer).toMatchObject({ positionSec: 120, isPlaying: true });
  });

  test('a paused player does not overwrite a newer position', async () => {
    await playEpisodeUntil(7);
    dispatch(pausePlayback());
    saveEpisodePosition(120);
    audioPlayer.emitStatus('paused', 7.3);
    await dispatch(playItem(otherEpisode));
    expect(getSavedView().positionSec).toBe(120);
  });

  test('a pause in the last seconds resumes there', async () => {
    await playEpisodeUntil(239);
    dispatch(pausePlayback());
    dispatch(togglePlayback(episode));
    expect(audioPlayer.positionSec).toBe(239);
  });

  test.each([
    [5, -15, 0],
    [100, 15, 115],
    [230, 15, 240],
  ])('a skip from %d s by %d s reaches %d s', async (startSec, offsetSec, expectedSec) => {
    await dispatch(playItem(episode, { startSec }));
    dispatch(skipBy(offsetSec));
    expect(audioPlayer.positionSec).toBe(expectedSec);
  });

  test('completes the episode at 90%', async () => {
    await playEpisodeUntil(226);
    expect(selectIsActive(app.store.getState(), episode.id, 'complete')).toBe(true);
  });

  test('survives a restart with the track, paused', async () => {
    await playEpisodeUntil(20);
    const state = (await app.restart()).getState();
    expect(state.player).toMatchObject({ status: 'idle', track: { card: episode } });
    expect(selectItemPositionSec(state, episode)).toBe(15);
  });
});

describe('media URL renewal', () => {
  test('a failure gets a new URL at the same position', async () => {
    await playEpisodeUntil(22);
    await failSource();
    expect(audioPlayer.source).toMatchObject({ uri: 'episode/2', startSec: 22 });
  });

  test('a second failure at that position is shown and keeps the position', async () => {
    await playEpisodeUntil(22);
    await failSource();
    app.playUntil(23);
    await failSource();
    expect(app.getPlayerState().status).toBe('failed');
    expect(getSavedView().positionSec).toBe(23);
  });

  test('a later failure gets another URL', async () => {
    await playEpisodeUntil(22);
    await failSource();
    app.playUntil(60);
    await failSource();
    expect(audioPlayer.source).toMatchObject({ uri: 'episode/3', startSec: 60 });
  });

  test.each([
    ['a resume', 22, () => [pausePlayback(), togglePlayback(episode)].forEach(dispatch)],
    ['a seek', 90, () => dispatch(seekTo(90))],
    ['buffering', 22, () => audioPlayer.emitStatus('buffering')],
  ])('an expired URL is renewed on %s', async (_name, startSec, requestData) => {
    await playEpisodeUntil(22);
    jest.useFakeTimers({ now: Date.now() + 3 * 3_600_000, doNotFake: ['setImmediate'] });
    requestData();
    await waitForResponses();
    jest.useRealTimers();
    expect(audioPlayer.source).toMatchObject({ uri: 'episode/2', startSec });
  });
});

describe('speed', () => {
  test('follows the default from Settings', async () => {
    dispatch(settingsChanged({ defaultPlaybackRate: 1.25 }));
    await dispatch(playItem(episode));
    expect(audioPlayer.rate).toBe(1.25);
    dispatch(settingsChanged({ defaultPlaybackRate: 2 }));
    expect(audioPlayer.rate).toBe(2);
  });

  test('chosen for one item does not apply to the next', async () => {
    await dispatch(playItem(episode));
    dispatch(rateChanged({ itemId: episode.id, rate: 1.5 }));
    expect(audioPlayer.rate).toBe(1.5);
    await dispatch(playItem(otherEpisode));
    expect(audioPlayer.rate).toBe(1);
  });
});

test('played time is clock time and excludes seeks', async () => {
  let playedSec = 0;
  const effect = ({ payload }) => void (playedSec += payload.elapsedSec);
  dispatch(addListener({ actionCreator: audioPlayed, effect }));
  dispatch(rateChanged({ itemId: episode.id, rate: 2 }));

  await playEpisodeUntil(10);
  dispatch(seekTo(100));
  app.playUntil(110);
  audioPlayer.emitStatus('playing', 120);

  expect(playedSec).toBe(10);
});

test('the sleep timer pauses after its duration of playback', async () => {
  dispatch(sleepTimerChanged({ kind: 'duration', durationSec: 60, remainingSec: 60 }));
  await playEpisodeUntil(200);
  expect(audioPlayer).toMatchObject({ isPlaying: false, positionSec: 60 });
  expect(app.getPlayerState()).toMatchObject({ status: 'paused', sleepTimer: null });
});

test('an expired session stops the audio and keeps the position', async () => {
  await playEpisodeUntil(7);
  dispatch(sessionExpired());
  expect(audioPlayer).toMatchObject({ source: null, hasLockScreenControls: false });
  expect(getSavedView().positionSec).toBe(7);
});

test('signing out stops the audio and clears the player', async () => {
  await playEpisodeUntil(7);
  await dispatch(signOut());
  expect(audioPlayer).toMatchObject({ source: null, hasLockScreenControls: false });
  expect(app.getPlayerState().track).toBeNull();
});
