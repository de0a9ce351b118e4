import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MediaClock } from '@/features/player/mediaClock';

import { findLineIndex, type TranscriptLine } from './transcriptLines';

/** Where a line is placed in the viewport: 0 is the top and 1 the bottom. */
const LINE_VIEW_POSITION = 0.35;
/** Scroll events within this time of `scrollToLine` are its own. */
const AUTO_SCROLL_WINDOW_MS = 1_000;

/** The line at `positionSec`. Outside the readable lines it is the first or the last one. */
export function findNearestLineIndex(
  lines: readonly TranscriptLine[],
  positionSec: number,
): number {
  const index = findLineIndex(lines, positionSec);
  if (index >= 0) return index;
  return positionSec < (lines[0]?.startSec ?? 0) ? 0 : lines.length - 1;
}

/** Keeps the spoken line in view, without rendering, until the user scrolls. */
export function useFollowPlayback(lines: readonly TranscriptLine[], clock: MediaClock) {
  const listRef = useRef<FlashListRef<TranscriptLine>>(null);
  const autoScrollTimeRef = useRef(Infinity);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const isMotionReduced = useReducedMotion();

  const scrollToLine = useCallback(
    (index: number, viewPosition = LINE_VIEW_POSITION) => {
      autoScrollTimeRef.current = Date.now();
      void listRef.current?.scrollToIndex({ index, viewPosition, animated: !isMotionReduced });
    },
    [isMotionReduced],
  );

  useEffect(() => {
    if (!isLoaded || !isFollowing) return;
    let followedIndex: number | undefined;
    function followLine() {
      const positionSec = clock.getPositionSec();
      const index = findNearestLineIndex(lines, positionSec);
      // Past the last readable line, the lock prompt below it is what follows.
      const isPastLines = positionSec >= (lines[index]?.endSec ?? Infinity);
      const nextIndex = isPastLines ? lines.length : index;
      if (nextIndex !== followedIndex) scrollToLine(index, isPastLines ? 0 : undefined);
      followedIndex = nextIndex;
    }
    followLine();
    return clock.subscribe(followLine);
  }, [clock, isFollowing, isLoaded, lines, scrollToLine]);

  return {
    isFollowing,
    setIsFollowing,
    scrollToLine,
    listProps: {
      ref: listRef,
      onLoad: () => setIsLoaded(true),
      onScrollBeginDrag: () => setIsFollowing(false),
      // A screen reader, a mouse wheel and the status bar scroll without a drag.
      onScroll() {
        if (Date.now() - autoScrollTimeRef.current > AUTO_SCROLL_WINDOW_MS) setIsFollowing(false);
      },
    },
  };
}
