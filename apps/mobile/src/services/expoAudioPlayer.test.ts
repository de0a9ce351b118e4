import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { ExpoAudioPlayer, STALL_TIMEOUT_MS } from './expoAudioPlayer';
import { subscribeToHeadphonesDisconnect } from './headphones';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  // An Android release build identifies a bundled image by its resource name.
  Asset: {
    fromModule: () => ({ uri: 'assets_icon', localUri: 'assets_icon' }),
    fromURI: (uri) => ({ downloadAsync: async () => ({ localUri: `file:///cache/${uri}` }) }),
  },
}));
jest.mock('./headphones');

const source = {
  uri: 'https://media.test/episode.m4a',
  startSec: 40,
  rate: 1.5,
  metadata: { title: 'Episode', artist: 'The Show', artworkUrl: 'https://media.test/cover.jpg' },
};

let nativePlayer, player, onStatus;

const waitForPromises = () => jest.advanceTimersByTimeAsync(0);
const listStates = () => onStatus.mock.calls.map(([{ state }]) => state);

async function emitStatus(status = {}) {
  const [, listener] = nativePlayer.addListener.mock.lastCall;
  listener({ currentTime: 41, duration: 240, playbackRate: 1.5, isLoaded: true, ...status });
  await waitForPromises();
}

async function startLoading(overrides = {}) {
  player.load({ ...source, ...overrides }, onStatus);
  await waitForPromises();
}

async function finishLoading() {
  nativePlayer.isLoaded = true;
  await emitStatus({ currentTime: 0 });
}

async function startPlaying() {
  await startLoading();
  await finishLoading();
}

beforeEach(() => {
  jest.useFakeTimers();
  nativePlayer = {
    isLoaded: false,
    paused: true,
    addListener: jest.fn(),
    replace: jest.fn(() => (nativePlayer.isLoaded = false)),
    play: jest.fn(() => (nativePlayer.paused = false)),
    pause: jest.fn(() => (nativePlayer.paused = true)),
    seekTo: jest.fn(async () => {}),
    setPlaybackRate: jest.fn(),
    setActiveForLockScreen: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  player = new ExpoAudioPlayer();
  onStatus = jest.fn();
});

afterEach(() => jest.useRealTimers());

test('requests background playback with exclusive audio focus', async () => {
  await startLoading();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('shows the title, artwork and skip buttons on the lock screen', async () => {
  await startLoading();
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(true, source.metadata, {
    showSeekBackward: true,
    showSeekForward: true,
  });
});

test('uses a file URL of the app icon for a source without artwork', async () => {
  await startLoading({ metadata: { title: 'Episode' } });
  const [, metadata] = nativePlayer.setActiveForLockScreen.mock.lastCall;
  expect(metadata.artworkUrl).toBe('file:///cache/assets_icon');
});

test('plays only after the source has loaded and an exact seek has finished', async () => {
  let finishSeek;
  nativePlayer.seekTo.mockReturnValue(new Promise((resolve) => (finishSeek = resolve)));
  await startPlaying();
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(40, 0, 0);
  expect(nativePlayer.play).not.toHaveBeenCalled();

  finishSeek();
  await waitForPromises();

  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(1.5, 'high');
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('reuses one native player with an audio session that outlasts a pause', async () => {
  await startPlaying();
  await startLoading({ uri: 'next.m4a' });
  expect(createAudioPlayer.mock.calls).toEqual([[null, { keepAudioSessionActive: true }]]);
  expect(nativePlayer.replace).toHaveBeenLastCalledWith({ uri: 'next.m4a' });
});

test('ignores a late status of the previous source', async () => {
  await startPlaying();
  await startLoading({ uri: 'next.m4a' });
  await emitStatus({ didJustFinish: true });
  expect(onStatus).not.toHaveBeenCalled();
  expect(nativePlayer.seekTo).toHaveBeenCalledTimes(1);
});

test('loads only the last of two sources requested together', async () => {
  player.load(source, onStatus);
  await startLoading({ uri: 'next.m4a' });
  expect(nativePlayer.replace.mock.calls).toEqual([[{ uri: 'next.m4a' }]]);
});

test('applies a pause and a seek made during loading', async () => {
  await startLoading();
  player.pause();
  player.seekTo(90);
  await finishLoading();
  expect(nativePlayer.seekTo.mock.calls).toEqual([[90, 0, 0]]);
  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test('reports no position from before a pending seek', async () => {
  await startPlaying();
  nativePlayer.seekTo.mockReturnValue(new Promise(() => {}));
  player.seekTo(90);
  await emitStatus({ playing: true });
  expect(onStatus).not.toHaveBeenCalled();
});

test('reports the target of a seek that landed just before it', async () => {
  await startPlaying();
  await emitStatus({ playing: true, currentTime: 39.999 });
  expect(onStatus).toHaveBeenCalledWith({ state: 'playing', positionSec: 40, durationSec: 240 });
});

test('reports a call as a pause and restores the speed after it', async () => {
  await startPlaying();
  nativePlayer.paused = true;
  await emitStatus({ playing: false });
  nativePlayer.setPlaybackRate.mockClear();
  nativePlayer.paused = false;
  await emitStatus({ playing: true, playbackRate: 1 });

  expect(listStates()).toEqual(['paused', 'playing']);
  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(1.5, 'high');
});

test('pauses when the headphones disconnect', async () => {
  await startPlaying();
  const [reportDisconnect] = subscribeToHeadphonesDisconnect.mock.lastCall;
  reportDisconnect();
  await emitStatus({ playing: false });
  expect(nativePlayer.paused).toBe(true);
  expect(listStates()).toEqual(['paused']);
});

test('reports buffering only while playback is requested', async () => {
  await startPlaying();
  await emitStatus({ isBuffering: true });
  player.pause();
  await emitStatus({ isBuffering: true });
  expect(listStates()).toEqual(['buffering', 'paused']);
});

test('reports the end once', async () => {
  await startPlaying();
  await emitStatus({ didJustFinish: true });
  await emitStatus({ didJustFinish: true });
  expect(listStates()).toEqual(['ended']);
});

test('reports an error with the last good position', async () => {
  await startPlaying();
  await emitStatus({ playing: true, currentTime: 55 });
  await emitStatus({ error: 'Source error', currentTime: 0 });
  expect(onStatus).toHaveBeenLastCalledWith({ state: 'failed', positionSec: 55, durationSec: 0 });
});

test('reports a refused audio session as a failure', async () => {
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  await startPlaying();
  expect(listStates()).toEqual(['failed']);
});

test('reports a stall as a failure', async () => {
  await startPlaying();
  await emitStatus({ isBuffering: true });
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  expect(listStates()).toEqual(['buffering', 'failed']);
});

test('does not report a long pause as a stall', async () => {
  await startPlaying();
  player.pause();
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  expect(onStatus).not.toHaveBeenCalled();
});

test('stop removes the lock screen controls and keeps the source silent', async () => {
  await startPlaying();
  player.stop();
  nativePlayer.paused = false;
  await emitStatus({ playing: true });
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenLastCalledWith(false);
  expect(nativePlayer.paused).toBe(true);
});
