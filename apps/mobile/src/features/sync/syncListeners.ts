import { isAnyOf } from '@reduxjs/toolkit';
import { toast } from 'sonner-native';

import { getBackoffDelay } from '@/features/connectivity/backoff';
import {
  selectIsConnected,
  serverReachabilityChanged,
} from '@/features/connectivity/connectivitySlice';
import { selectIsSignedIn } from '@/features/session/sessionSlice';
import type { AppStartListening, RootState } from '@/store/types';

import { requestEnqueued, requestRejected, selectPendingCount } from './outboxSlice';
import { pullRequested } from './replicaSlice';
import { synchronize } from './synchronize';

const PROBE_DELAY_MS = 3_000;

const isSyncTrigger = isAnyOf(requestEnqueued, pullRequested);

function selectShouldSynchronize(state: RootState): boolean {
  const hasWork = selectPendingCount(state) > 0 || state.replica.isPullRequested;
  return hasWork && selectIsSignedIn(state) && selectIsConnected(state);
}

export function addSyncListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isSyncTrigger,
    effect: async (
      _action,
      { dispatch, getState, subscribe, take, unsubscribe, throwIfCancelled },
    ) => {
      // One loop at a time: it picks up the work that arrives while it runs.
      unsubscribe();
      try {
        let failureCount = 0;
        while (selectShouldSynchronize(getState())) {
          const hasSucceeded = await dispatch(synchronize());
          throwIfCancelled();
          failureCount = hasSucceeded ? 0 : failureCount + 1;
          if (!hasSucceeded) await take(isSyncTrigger, getBackoffDelay(failureCount));
        }
      } finally {
        subscribe();
      }
    },
  });

  // The pull doubles as the probe that notices when an unreachable server answers again.
  startListening({
    actionCreator: serverReachabilityChanged,
    effect: async ({ payload: isReachable }, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      if (!isReachable) await delay(PROBE_DELAY_MS);
      dispatch(pullRequested());
    },
  });

  startListening({
    actionCreator: requestRejected,
    effect: ({ payload: { entry, failure } }) => {
      if (entry.rejectionMessage) toast.error(`${entry.rejectionMessage}. ${failure.message}`);
    },
  });
}
