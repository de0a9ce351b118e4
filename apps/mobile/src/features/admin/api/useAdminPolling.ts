import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useIsForeground } from '@/features/connectivity/hooks';
import { useAppDispatch } from '@/store/hooks';

import { refreshAdminData } from './adminApi';

export const ACTIVE_POLL_INTERVAL_MS = 2000;
const IDLE_POLL_INTERVAL_MS = 15_000;

export function isJobActive({ status }: { status: string }): boolean {
  return status === 'queued' || status === 'running';
}

/** Keeps the focused screen current when server events do not arrive. */
export function useAdminPolling(hasActiveJobs: boolean): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const intervalMs = hasActiveJobs ? ACTIVE_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return;
      const timer = setInterval(() => dispatch(refreshAdminData()), intervalMs);
      return () => clearInterval(timer);
    }, [dispatch, intervalMs, isForeground]),
  );
}
