import { useClockValue, type MediaClock } from '@/features/player/mediaClock';

import { getSegments, type ItemContent, type SegmentKind } from './itemContent';

/** The index of the `kind` segment being played. -1 before the first and within locked ones. */
export function useActiveSegmentIndex(
  content: ItemContent,
  kind: SegmentKind,
  clock: MediaClock,
): number {
  const segments = getSegments(content, kind);
  const lockStartSec = content.segmentList.lockStartSeconds[kind] ?? Infinity;
  return useClockValue(clock, (positionSec) =>
    positionSec > 0 && positionSec < lockStartSec
      ? segments.findLastIndex(({ startSec }) => startSec !== null && startSec <= positionSec)
      : -1,
  );
}
