import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Scrolls the exchange with `latestKey` to the top of the viewport, once, so that a long answer is
 * read from its start. `minHeight` on that exchange makes the offset reachable.
 */
export function useLatestExchangeScroll(latestKey: string | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [minHeight, setMinHeight] = useState(0);
  const [target, setTarget] = useState<{ key?: string; y: number; isFirst: boolean }>();
  const isMeasured = minHeight > 0;

  useEffect(() => {
    if (!target || !isMeasured) return;
    scrollRef.current?.scrollTo({ y: target.y, animated: !target.isFirst && !isMotionReduced });
  }, [target, isMeasured, isMotionReduced]);

  // A screen that is covered by another can report an empty layout.
  function handleViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) setMinHeight(layout.height);
  }

  function handleLayout(key: string | undefined, { nativeEvent: { layout } }: LayoutChangeEvent) {
    if (key !== latestKey || key === target?.key || layout.height === 0) return;
    setTarget({ key, y: layout.y, isFirst: !target });
  }

  return { scrollRef, minHeight, handleViewportLayout, handleLayout };
}
