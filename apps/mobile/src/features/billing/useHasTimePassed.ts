import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Short enough to notice a changed device clock, and far below the 32-bit limit of a timer. */
const MAX_TIMER_DELAY_MS = 60_000;

function subscribeToTime(time: number, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkTime(): void {
    clearTimeout(timer);
    const delayMs = time - Date.now();
    if (delayMs > 0) timer = setTimeout(checkTime, Math.min(delayMs, MAX_TIMER_DELAY_MS));
    listener();
  }
  checkTime();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', checkTime);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Renders again when the device's clock reaches `time`, in epoch milliseconds. */
export function useHasTimePassed(time: number | null): boolean {
  const subscribe = useCallback(
    (listener: () => void) => (time === null ? () => {} : subscribeToTime(time, listener)),
    [time],
  );
  return useSyncExternalStore(subscribe, () => time !== null && Date.now() >= time);
}
