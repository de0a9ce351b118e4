import { act, fireEvent, screen } from '@testing-library/react-native';
import { useIsFocused, useLocalSearchParams } from 'expo-router';

import { playItem } from '@/features/player/playbackThunks';
import { rateChanged } from '@/features/player/playerSlice';
import { recordProgress } from '@/features/sync/interactionThunks';
import { selectIsActive } from '@/features/sync/selectors';
import { subscribeToHeadphonesDisconnect } from '@/services/headphones';
import {
  getOpenActivityMs,
  getSavedPosition,
  listPaywallReasons,
  pressButton,
  renderScreen,
} from '@/testing/contentScreens';
import { buildCard } from '@/testing/factories';
import { enterFullscreen, videoPlayers } from '@/testing/fakeExpoVideo';
import {
  buildSegment,
  buildSegmentList,
  buildTranscript,
  createPlayerApp,
  episode,
  waitForResponses,
} from '@/testing/playerFixtures';

import { VideoScreen } from './VideoScreen';

jest.mock('expo-router', () => require('@/testing/expoRouterMock'));
jest.mock('@/services/headphones');

const video = buildCard({ id: 'video', type: 'video', durationSec: 200, hasMedia: true });
const segmentList = buildSegmentList(
  [buildSegment('breakdown', 0, { title: 'Two clocks', startSec: 48 }), buildSegment('insight', 0)],
  { lockedCounts: { breakdown: 3, transcript_line: 20 } },
);

let app;

const getPlayer = () => videoPlayers.at(-1);
const emitTime = (positionSec) => act(() => getPlayer().emitTime(positionSec));
const renderVideo = (item = video) =>
  renderScreen(<VideoScreen content={{ item, segmentList }} />, app);

async function emitStatus(status) {
  act(() => getPlayer().emitStatus(status));
  await act(waitForResponses);
}

async function startVideo() {
  const view = await renderVideo();
  await pressButton('Play');
  await emitStatus('readyToPlay');
  return view;
}

beforeEach(() => {
  videoPlayers.length = 0;
  app = createPlayerApp();
});

describe('playback', () => {
  test('pauses when the headphones disconnect', async () => {
    await startVideo();
    const [reportDisconnect] = subscribeToHeadphonesDisconnect.mock.lastCall;
    act(reportDisconnect);
    expect(getPlayer().playing).toBe(false);
  });

  test('opening the screen loads no video and leaves the audio playing', async () => {
    await app.store.dispatch(playItem(episode));
    await renderVideo();
    expect(videoPlayers).toEqual([]);
    expect(app.audioPlayer.isPlaying).toBe(true);
  });

  test('starting the video pauses the audio', async () => {
    await app.store.dispatch(playItem(episode));
    await startVideo();
    expect([getPlayer().playing, app.audioPlayer.isPlaying]).toEqual([true, false]);
  });

  test('starting audio pauses the video', async () => {
    await startVideo();
    await act(() => app.store.dispatch(playItem(episode)));
    expect(getPlayer().playing).toBe(false);
  });

  test('another screen on top pauses the video', async () => {
    await startVideo();
    useIsFocused.mockReturnValue(false);
    await pressButton(/^Insights/);
    expect(getPlayer().playing).toBe(false);
  });

  test('a pause while loading keeps the loaded video paused', async () => {
    await renderVideo();
    await pressButton('Play');
    await pressButton('Pause');
    await emitStatus('readyToPlay');
    expect(getPlayer().playing).toBe(false);
  });

  test('the play button is busy while buffering', async () => {
    await startVideo();
    await emitStatus('loading');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeBusy();
    await emitStatus('readyToPlay');
    expect(screen.getByRole('button', { name: 'Pause' })).not.toBeBusy();
  });

  test('full screen is offered after the first frame', async () => {
    await startVideo();
    fireEvent(screen.getByTestId('video-view'), 'firstFrameRender');
    await pressButton('Full screen');
    expect(enterFullscreen).toHaveBeenCalledTimes(1);
  });

  test('clock time counts towards the daily goal and a seek does not', async () => {
    await startVideo();
    getPlayer().playbackRate = 2;
    [100, 101].forEach(emitTime);
    expect(getOpenActivityMs(app, video.id)).toBe(500);
  });

  test('a new speed applies at once during playback', async () => {
    await startVideo();
    act(() => void app.store.dispatch(rateChanged({ itemId: video.id, rate: 2 })));
    expect(getPlayer().playbackRate).toBe(2);
  });

  test('a speed chosen during a pause applies at the next play', async () => {
    await startVideo();
    await pressButton('Pause');
    act(() => void app.store.dispatch(rateChanged({ itemId: video.id, rate: 2 })));
    expect(getPlayer().playbackRate).toBe(1);
    await pressButton('Play');
    expect(getPlayer().playbackRate).toBe(2);
  });

  test('captions show the line at the playback position', async () => {
    const lines = buildSegmentList(buildTranscript(4));
    await renderScreen(<VideoScreen content={{ item: video, segmentList: lines }} />, app);
    await pressButton('Show captions');
    await pressButton('Play');
    await emitStatus('readyToPlay');
    await pressButton('Hide controls');
    emitTime(lines.items[2].startSec);
    expect(screen.getByTestId('video-caption')).toHaveTextContent(lines.items[2].body);
  });

  test('captions of a locked transcript open the Paywall', async () => {
    await renderVideo();
    await pressButton('Show captions');
    expect(listPaywallReasons()).toEqual(['transcript_locked']);
  });

  test('an item without media requests none', async () => {
    await renderVideo({ ...video, hasMedia: false });
    await pressButton('Play from 0:48');
    expect(screen.getByRole('alert')).toHaveTextContent(/no video to play/);
    expect(videoPlayers).toEqual([]);
  });
});

describe('position', () => {
  test.each([
    [80, 80],
    [200, 0],
  ])('a saved position of %d s resumes at %d s', async (positionSec, expectedSec) => {
    app.store.dispatch(recordProgress(video, { progress: positionSec / 200, positionSec }));
    await startVideo();
    expect(getPlayer().currentTime).toBe(expectedSec);
  });

  test('is saved every 15 s and on unmount', async () => {
    const { unmount } = await startVideo();
    [10, 15, 20].forEach(emitTime);
    expect(getSavedPosition(app, video.id).positionSec).toBe(15);
    unmount();
    expect(getSavedPosition(app, video.id)).toMatchObject({ positionSec: 20, progress: 0.1 });
  });

  test('completes the video at 0.9', async () => {
    await startVideo();
    emitTime(180);
    expect(selectIsActive(app.store.getState(), video.id, 'complete')).toBe(true);
  });

  test('is not saved by opening at a second', async () => {
    useLocalSearchParams.mockReturnValue({ startSec: '190' });
    const { unmount } = await renderVideo();
    expect(screen.getByRole('slider').props['aria-valuenow']).toBe(190);
    unmount();
    expect(getSavedPosition(app, video.id)).toBeUndefined();
  });
});

describe('failure', () => {
  test('an error renews the URL at the same position', async () => {
    await startVideo();
    emitTime(42);
    await emitStatus('error');
    await emitStatus('readyToPlay');
    expect(getPlayer()).toMatchObject({ uri: 'video/2', currentTime: 42, playing: true });
  });

  test('a second error at that position waits for Retry', async () => {
    await startVideo();
    await emitStatus('error');
    await emitStatus('error');
    expect(getPlayer().uri).toBe('video/2');
    await pressButton('Retry');
    expect(getPlayer().uri).toBe('video/3');
  });

  test('a URL that expired during a pause is renewed on play', async () => {
    app.mediaResponses.video = [200, { url: 'expired', expiresAt: '2000-01-01T00:00:00Z' }];
    await startVideo();
    await pressButton('Pause');
    delete app.mediaResponses.video;
    await pressButton('Play');
    expect(getPlayer().uri).toBe('video/2');
  });

  test('an unreachable server shows "You\'re offline"', async () => {
    app.mediaResponses.video = [502];
    await renderVideo();
    await pressButton('Play');
    expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
  });
});

describe('details', () => {
  test('a breakdown timestamp plays from there', async () => {
    await renderVideo();
    await pressButton('Play from 0:48');
    await emitStatus('readyToPlay');
    expect(getPlayer()).toMatchObject({ currentTime: 48, playing: true });
  });

  test('a breakdown part expands', async () => {
    await renderVideo();
    expect(screen.queryByText('Text of breakdown 0.')).toBeNull();
    await pressButton('Two clocks');
    expect(screen.getByText('Text of breakdown 0.')).toBeOnTheScreen();
  });

  test.each(['breakdown', 'insight'])('a segmentId shows that %s', async (kind) => {
    useLocalSearchParams.mockReturnValue({ segmentId: `${kind}-0` });
    await renderVideo();
    expect(screen.getByText(`Text of ${kind} 0.`)).toBeOnTheScreen();
  });

  test.each([
    ['Unlock 3 more parts', 'breakdown_locked'],
    ['Transcript, Premium', 'transcript_locked'],
  ])('"%s" opens the Paywall', async (buttonName, expectedReason) => {
    await renderVideo();
    await pressButton(buttonName);
    expect(listPaywallReasons()).toEqual([expectedReason]);
  });
});
