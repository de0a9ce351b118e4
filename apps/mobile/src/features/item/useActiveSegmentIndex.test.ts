import { renderHook } from '@testing-library/react-native';

import { buildSegment, buildSegmentList, episode } from '@/testing/playerFixtures';

import { useActiveSegmentIndex } from './useActiveSegmentIndex';

const segmentList = buildSegmentList(
  [10, 20].map((startSec, order) => buildSegment('key_moment', order, { startSec })),
  { lockStartSeconds: { key_moment: 30 } },
);

test.each([
  [9, -1],
  [10, 0],
  [29, 1],
  [30, -1],
])('at %d s, with locked segments from 30 s, the index is %d', (positionSec, expectedIndex) => {
  const clock = { getPositionSec: () => positionSec, subscribe: () => () => {} };
  const { result } = renderHook(() =>
    useActiveSegmentIndex({ item: episode, segmentList }, 'key_moment', clock),
  );
  expect(result.current).toBe(expectedIndex);
});
