import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { connectionChanged, selectIsOnline } from './connectivitySlice';

/** False without a network connection, and while the server does not answer. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

export function useConnectivityMonitoring(): void {
  const dispatch = useAppDispatch();
  const { connectivityMonitor } = useServices();
  useEffect(
    () => connectivityMonitor.subscribe((isConnected) => dispatch(connectionChanged(isConnected))),
    [connectivityMonitor, dispatch],
  );
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

export function useRefetchInForeground({ refetch }: { refetch: () => unknown }): void {
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) void refetch();
  }, [isForeground, refetch]);
}
