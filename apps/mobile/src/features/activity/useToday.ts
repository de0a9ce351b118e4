import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, type LocalDate } from './localDate';

/** A timer set for midnight would miss a change of time zone, which has no event. */
const POLL_INTERVAL_MS = 30_000;

function subscribeToDate(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the device's date, and renders again when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToDate, getLocalDate);
}
