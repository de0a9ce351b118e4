import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useReadingTime } from '@/features/activity/useReadingTime';
import { useIsForeground } from '@/features/connectivity/hooks';

import {
  computeReadingProgress,
  findResumeTarget,
  type ScrollTarget,
  type TextBlock,
} from './readingProgress';

const SAVE_INTERVAL_MS = 10_000;
/** Scroll events within this time of a programmatic scroll are its own. */
const PROGRAMMATIC_SCROLL_WINDOW_MS = 1_000;
const MIN_PROGRESS_CHANGE = 0.002;

interface ReadingSessionOptions {
  itemId: string;
  blocks: readonly TextBlock[];
  /** Where the text opens, from 0 to 1. A finished text opens at its start. */
  initialProgress: number;
  /** Receives the progress through `blocks`, from 0 to 1. */
  onSaveProgress: (progress: number) => void;
  /** The height of a header that covers the top of the list. */
  topInset?: number;
  onScroll?: (offset: number) => void;
}

export type ReadingSession = ReturnType<typeof useReadingSession>;

/**
 * Restores and saves the position in a chapter or an article. The position is saved periodically,
 * and after scrolling also at the end of the text and on leaving it. A jump to the last section
 * therefore completes nothing unless the user stays there.
 */
export function useReadingSession(options: ReadingSessionOptions) {
  const { itemId, blocks, initialProgress, onSaveProgress, topInset = 0, onScroll } = options;
  const listRef = useRef<FlashListRef<TextBlock>>(null);
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();
  const isReading = useIsForeground() && isFocused;
  const recordInteraction = useReadingTime(itemId);
  const [isLoaded, setIsLoaded] = useState(false);
  const [scrollTarget, setScrollTarget] = useState(() => findResumeTarget(blocks, initialProgress));
  const savedProgressRef = useRef(initialProgress < 1 ? initialProgress : 0);
  const scrolledProgressRef = useRef<number | null>(null);
  const programmaticScrollTimeRef = useRef(0);

  function measureProgress(): number | null {
    const list = listRef.current;
    if (!list) return null;
    const y = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    const viewport = { y, height: list.getWindowSize().height };
    return computeReadingProgress(blocks, list.getLayout, viewport);
  }

  function saveProgress(value: number | null) {
    if (value === null || value === savedProgressRef.current) return;
    if (value < 1 && Math.abs(value - savedProgressRef.current) < MIN_PROGRESS_CHANGE) return;
    savedProgressRef.current = value;
    scrolledProgressRef.current = null;
    onSaveProgress(value);
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    recordInteraction();
    const value = measureProgress();
    progress.set(value ?? 0);
    onScroll?.(event.nativeEvent.contentOffset.y);
    if (Date.now() - programmaticScrollTimeRef.current < PROGRAMMATIC_SCROLL_WINDOW_MS) return;
    scrolledProgressRef.current = value;
    if (value === 1) saveProgress(value);
  }

  const saveVisibleProgress = useEffectEvent(() => saveProgress(measureProgress()));
  const saveScrolledProgress = useEffectEvent(() => saveProgress(scrolledProgressRef.current));

  useEffect(() => {
    if (!isReading) return;
    const timer = setInterval(saveVisibleProgress, SAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      saveScrolledProgress();
    };
  }, [isReading]);

  useEffect(() => {
    if (!isLoaded || !scrollTarget || !listRef.current) return;
    programmaticScrollTimeRef.current = Date.now();
    void scrollToTarget(listRef.current, scrollTarget, topInset);
  }, [isLoaded, scrollTarget, topInset]);

  return {
    progress,
    scrollToBlock(index: number) {
      if (index >= 0) setScrollTarget({ index, blockFraction: 0, viewportFraction: 0 });
    },
    /** Saves the text as read to its end. */
    finish: () => saveProgress(1),
    listProps: { ref: listRef, onLoad: () => setIsLoaded(true), onScroll: handleScroll },
  };
}

async function scrollToTarget(
  list: FlashListRef<TextBlock>,
  target: ScrollTarget,
  topInset: number,
) {
  const { index, blockFraction, viewportFraction } = target;
  const viewportOffset = Math.max(topInset, viewportFraction * list.getWindowSize().height);
  await list.scrollToIndex({ index, viewOffset: -viewportOffset, animated: false });
  if (blockFraction === 0) return;
  // The block has a measured height only now that the list has scrolled to it.
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const offset = list.getFirstItemOffset() + y + blockFraction * height - viewportOffset;
  list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
}
