import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import type { Card } from '@/api/generated/schema';
import type { RootState } from '@/store/types';

import { selectItemPositionSec } from './playerSelectors';

/** A playback position that components observe without their parents rendering on each tick. */
export interface MediaClock {
  getPositionSec: () => number;
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

/** Renders only when the result of `selectValue` changes. */
export function useClockValue<Value extends number | boolean>(
  clock: MediaClock,
  selectValue: (positionSec: number) => Value,
): Value {
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.getPositionSec()));
}

/** The audio position of `card`, or `overrideSec` while that is set. */
export function useAudioClock(card: Card, overrideSec?: number): MediaClock {
  const store = useStore<RootState>();
  return useMemo(
    () => ({
      getPositionSec: () => overrideSec ?? selectItemPositionSec(store.getState(), card),
      subscribe: store.subscribe,
    }),
    [card, overrideSec, store],
  );
}
