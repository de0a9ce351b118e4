import { useEffect } from 'react';

import { useIsForeground, useIsOnline } from '@/features/connectivity/hooks';
import { invalidateUser } from '@/features/session/sessionApi';
import { selectToken } from '@/features/session/sessionSlice';
import { useServices } from '@/services/services';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { openEventStream } from './eventStream';
import { handleServerEvent, refreshAfterStreamOpened } from './serverEvents';

/** Listens to the server's events while the app is online and in the foreground. */
export function useServerEvents(): void {
  const dispatch = useAppDispatch();
  const { apiUrl } = useServices();
  const token = useAppSelector(selectToken);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;
    return openEventStream({
      url: `${apiUrl}/events`,
      token,
      onOpen: () => dispatch(refreshAfterStreamOpened()),
      // The profile request gets the same 401, which ends the session.
      onUnauthorized: () => dispatch(invalidateUser()),
      onEvent: (message) => dispatch(handleServerEvent(message)),
    });
  }, [apiUrl, dispatch, isForeground, isOnline, token]);
}
