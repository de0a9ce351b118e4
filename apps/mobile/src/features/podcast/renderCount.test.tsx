import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import {
  createLongEpisodeApp,
  FeedCards,
  LongEpisodeScreen,
  START_SEC,
} from '@/testing/playbackScenario';
import { renderWithProviders } from '@/testing/renderWithProviders';

const mockOnRowRender = jest.fn();

jest.mock('@shopify/flash-list', () => require('@/testing/flashListMock'));
jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({}), useNavigation: () => ({}) }));
// The wrapper is not memoized, so a render of the whole list would count every row.
jest.mock('@/features/transcript/TranscriptRow', () => {
  const { Profiler: RowProfiler } = require('react');
  const { TranscriptRow } = jest.requireActual('@/features/transcript/TranscriptRow');
  return {
    TranscriptRow: (props) => (
      <RowProfiler id={props.line.id} onRender={mockOnRowRender}>
        <TranscriptRow {...props} />
      </RowProfiler>
    ),
  };
});

/** Plays 60 ticks, and returns how often `onRender` was called during each. */
function countRendersPerTick({ audioPlayer }, onRender) {
  return Array.from({ length: 60 }, (_, tickIndex) => {
    onRender.mockClear();
    act(() => audioPlayer.emitStatus('playing', START_SEC + (tickIndex + 1) / 2));
    return onRender.mock.calls.length;
  });
}

test('a tick renders 2 of 2,500 transcript rows at a line change, and otherwise none', async () => {
  const app = renderWithProviders(<LongEpisodeScreen />, await createLongEpisodeApp());
  fireEvent.press(screen.getByRole('tab', { name: 'Transcript' }));

  const renderCounts = countRendersPerTick(app, mockOnRowRender);

  expect(renderCounts).toEqual(renderCounts.map((_, tickIndex) => (tickIndex % 8 === 7 ? 2 : 0)));
});

test('a tick renders no feed card', async () => {
  const onRender = jest.fn();
  const app = renderWithProviders(
    <Profiler id="feed" onRender={onRender}>
      <FeedCards />
    </Profiler>,
    await createLongEpisodeApp(),
  );
  expect(onRender).toHaveBeenCalled();

  expect(Math.max(...countRendersPerTick(app, onRender))).toBe(0);
});
