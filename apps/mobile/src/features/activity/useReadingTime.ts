import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/store/hooks';

import { recordActivity } from './recordActivity';

/** A screenful takes about a minute to read. A longer interval between interactions is idling. */
export const IDLE_TIMEOUT_MS = 90_000;
/** Scroll events arrive on every frame. */
const MIN_REPORT_INTERVAL_MS = 1_000;

/**
 * Counts the time between interactions as reading, while the screen is focused and in the
 * foreground. Opening and leaving the screen are interactions. Call the result on every other one.
 */
export function useReadingTime(itemId: string): () => void {
  const dispatch = useAppDispatch();
  const lastInteractionTime = useRef<number | null>(null);

  const recordInteraction = useCallback(() => {
    if (lastInteractionTime.current === null) return;
    const elapsedMs = Date.now() - lastInteractionTime.current;
    if (elapsedMs >= 0 && elapsedMs < MIN_REPORT_INTERVAL_MS) return;
    lastInteractionTime.current += elapsedMs;
    if (elapsedMs <= IDLE_TIMEOUT_MS) dispatch(recordActivity(itemId, elapsedMs / 1000));
  }, [dispatch, itemId]);

  useFocusEffect(
    useCallback(() => {
      lastInteractionTime.current = Date.now();
      // Moving to the background is not an interaction: it also happens when an idle phone locks.
      const subscription = AppState.addEventListener('change', (status) => {
        lastInteractionTime.current = status === 'active' ? Date.now() : null;
      });
      return () => {
        subscription.remove();
        recordInteraction();
        lastInteractionTime.current = null;
      };
    }, [recordInteraction]),
  );

  return recordInteraction;
}
