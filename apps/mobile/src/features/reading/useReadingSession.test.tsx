import { act } from '@testing-library/react-native';
import { Text } from 'react-native';

import { getOpenActivityMs, scrollText } from '@/testing/contentScreens';
import { buildCard } from '@/testing/factories';
import { scrollToIndex, scrollToOffset } from '@/testing/flashListMock';
import { buildSegment } from '@/testing/playerFixtures';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { TextBlockList } from './TextBlockList';
import { useReadingSession } from './useReadingSession';

jest.mock('@shopify/flash-list', () => require('@/testing/flashListMock'));
jest.mock('expo-router', () => require('@/testing/expoRouterMock'));

/** Twelve rows of 100 points in a viewport of 200 scroll by 1,000 points. */
const blocks = Array.from({ length: 12 }, (_, index) => ({
  key: String(index),
  type: 'body',
  text: 'Ten chars.',
  segment: buildSegment('section', 0),
}));
const onSaveProgress = jest.fn();

function Reader({ initialProgress }) {
  const session = useReadingSession({ itemId: 'item-1', blocks, initialProgress, onSaveProgress });
  return (
    <TextBlockList
      card={buildCard()}
      blocks={blocks}
      BlockComponent={({ block }) => <Text>{block.text}</Text>}
      session={session}
    />
  );
}

const renderReader = (initialProgress = 0) =>
  renderWithProviders(<Reader initialProgress={initialProgress} />, createTestStore());
const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1_000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('saves a changed position once per interval', () => {
  renderReader();
  scrollText(200);
  scrollText(400);
  advanceSeconds(30);
  expect(onSaveProgress.mock.calls).toEqual([[0.4]]);
});

test('saves the end of the text immediately', () => {
  renderReader();
  scrollText(1_000);
  expect(onSaveProgress.mock.calls).toEqual([[1]]);
});

test('saves the position on unmount', () => {
  const { unmount } = renderReader();
  scrollText(300);
  unmount();
  expect(onSaveProgress.mock.calls).toEqual([[0.3]]);
});

test('opens at the offset where the progress was saved', async () => {
  renderReader(0.37);
  await act(() => Promise.resolve());
  expect(scrollToOffset.mock.lastCall[0].offset).toBeCloseTo(370);
});

test('a programmatic scroll is not saved on unmount', () => {
  const { unmount } = renderReader(0.5);
  scrollText(1_000);
  unmount();
  expect(onSaveProgress).not.toHaveBeenCalled();
});

test('the time until a scroll counts towards the daily goal', () => {
  const app = createTestStore();
  renderWithProviders(<Reader initialProgress={0} />, app);
  advanceSeconds(8);
  scrollText(100);
  expect(getOpenActivityMs(app, 'item-1')).toBe(8_000);
});

test('a finished text opens at its start and stays finished', () => {
  renderReader(1);
  advanceSeconds(30);
  expect(scrollToIndex).not.toHaveBeenCalled();
  expect(onSaveProgress).not.toHaveBeenCalled();
});
