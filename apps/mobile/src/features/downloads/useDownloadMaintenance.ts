import { useEffect } from 'react';

import { useIsForeground, useIsOnline } from '@/features/connectivity/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { selectStoredDownloads } from './selectors';
import { restoreDownloads, validateDownloads } from './validation';

const VALIDATION_INTERVAL_MS = 60 * 60 * 1000;

/** Restores downloads at launch. Re-validates on reconnection, on return to the app, and hourly. */
export function useDownloadMaintenance(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const hasDownloads = useAppSelector((state) => selectStoredDownloads(state).length > 0);

  useEffect(() => {
    void dispatch(restoreDownloads());
  }, [dispatch]);

  useEffect(() => {
    if (!hasDownloads || !isForeground) return;
    const runValidation = () => void dispatch(validateDownloads());
    runValidation();
    const interval = setInterval(runValidation, VALIDATION_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatch, hasDownloads, isForeground, isOnline]);
}
