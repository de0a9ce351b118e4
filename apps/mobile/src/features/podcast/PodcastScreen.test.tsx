import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { playItem } from '@/features/player/playbackThunks';
import { selectHighlights } from '@/features/sync/selectors';
import { scrollToIndex } from '@/testing/flashListMock';
import {
  buildSegment,
  buildSegmentList,
  buildTranscript,
  createPlayerApp,
  episode,
  waitForResponses,
} from '@/testing/playerFixtures';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { PodcastScreen } from './PodcastScreen';

jest.mock('@shopify/flash-list', () => require('@/testing/flashListMock'));
jest.mock('expo-router', () => ({
  router: { navigate: jest.fn() },
  useLocalSearchParams: () => ({}),
  useNavigation: () => ({}),
}));

const segmentList = buildSegmentList(
  [
    buildSegment('key_moment', 0, { title: 'The two lists', startSec: 95 }),
    buildSegment('insight', 0),
    ...buildTranscript(12),
  ],
  {
    lockedCounts: { key_moment: 5, insight: 2, transcript_line: 48 },
    lockStartSeconds: { transcript_line: 48 },
  },
);

let app;

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const playUntil = (positionSec) => act(() => app.playUntil(positionSec));
const getScrolledIndex = () => scrollToIndex.mock.lastCall[0].index;
const listHighlights = () => selectHighlights(app.store.getState());

async function renderEpisode({ tab = 'Key moments', waveformPeaks = null } = {}) {
  app = createPlayerApp();
  await app.store.dispatch(playItem(episode));
  const item = { ...episode, summary: '', publishedAt: null, waveformPeaks };
  renderWithProviders(<PodcastScreen content={{ item, segmentList }} />, app);
  fireEvent.press(screen.getByRole('tab', { name: tab }));
  await act(waitForResponses);
}

test.each([
  [[0.2, 1], 1],
  [null, 0],
])('peaks of %j draw %d waveforms', async (waveformPeaks, expectedCount) => {
  await renderEpisode({ waveformPeaks });
  expect(screen.queryAllByTestId('waveform')).toHaveLength(expectedCount);
});

test('a key moment seeks', async () => {
  await renderEpisode();
  pressButton(/The two lists/);
  expect(app.audioPlayer.positionSec).toBe(95);
});

test('a screen reader moves the seek bar by 15 seconds', async () => {
  await renderEpisode();
  const nativeEvent = { actionName: 'increment' };
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent });
  expect(app.audioPlayer.positionSec).toBe(15);
});

test.each([
  ['Key moments', 'Unlock 5 more key moments', 'moments_locked'],
  ['Insights', 'Unlock 2 more insights', 'insights_locked'],
  ['Transcript', 'Unlock the transcript', 'transcript_locked'],
])('the lock in %s opens the Paywall', async (tab, buttonName, reason) => {
  await renderEpisode({ tab });
  pressButton(buttonName);
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/paywall', params: { reason } });
});

test('saving the same passage twice creates one highlight', async () => {
  await renderEpisode();
  playUntil(7);
  pressButton('Save passage just heard');
  pressButton('Save passage just heard');
  expect(listHighlights()).toMatchObject([{ text: 'Line 0. Line 1.', startSec: 0 }]);
});

describe('transcript', () => {
  beforeEach(() => renderEpisode({ tab: 'Transcript' }));

  test('follows playback', () => {
    playUntil(9);
    expect(screen.getByTestId('active-transcript-line')).toHaveTextContent(/Line 2\./);
    expect(getScrolledIndex()).toBe(2);
  });

  test('stops following after a drag, until the user returns', () => {
    fireEvent(screen.getByTestId('transcript'), 'scrollBeginDrag');
    playUntil(9);
    expect(getScrolledIndex()).toBe(0);
    pressButton('Back to current line');
    expect(getScrolledIndex()).toBe(2);
  });

  test('a tap on a line seeks', () => {
    fireEvent.press(screen.getByText('Line 5.'));
    expect(app.audioPlayer.positionSec).toBe(20);
  });

  test('a long press highlights a line once', () => {
    fireEvent(screen.getByText('Line 5.'), 'longPress');
    fireEvent(screen.getByText('Line 5.'), 'longPress');
    expect(listHighlights()).toMatchObject([{ segmentId: 'transcript_line-5', startSec: 20 }]);
    expect(screen.getByText('Saved to Highlights')).toBeOnTheScreen();
  });

  test('playback continues past the free lines without opening the Paywall', () => {
    playUntil(60);
    expect(app.audioPlayer.isPlaying).toBe(true);
    expect(screen.queryByTestId('active-transcript-line')).toBeNull();
    expect(router.navigate).not.toHaveBeenCalled();
  });

  test('search scrolls through the matches and wraps around', () => {
    pressButton('Search transcript');
    fireEvent.changeText(screen.getByLabelText('Find in transcript'), 'line 1');
    expect(getScrolledIndex()).toBe(1);
    pressButton('Previous match');
    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
    expect(getScrolledIndex()).toBe(11);
  });
});
