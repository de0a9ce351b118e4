import { isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { endpointEvicted } from '@/api/offlineCacheSlice';
import { catalogApi } from '@/features/catalog/catalogApi';
import {
  connectionChanged,
  selectIsConnected,
  serverReachabilityChanged,
} from '@/features/connectivity/connectivitySlice';
import type { AppStartListening } from '@/store/types';

import { revocationQueued } from './revocationSlice';
import { revokeQueuedTokens } from './revokeTokens';
import { sessionApi } from './sessionApi';
import {
  accountDeleted,
  selectIsPremium,
  selectUser,
  sessionExpired,
  sessionStarted,
  userReceived,
} from './sessionSlice';
import { clearDeletedAccount } from './sessionThunks';

export function addSessionListeners(startListening: AppStartListening): void {
  const { getUser, updateUser } = sessionApi.endpoints;

  startListening({
    matcher: getUser.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(userReceived(payload)),
  });

  startListening({
    matcher: updateUser.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(userReceived(payload)),
  });

  startListening({
    actionCreator: userReceived,
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const isPremium = selectIsPremium(getState());
      if (isPremium === selectIsPremium(getOriginalState())) return;
      dispatch(baseApi.util.invalidateTags(['Tier']));
      // Stored segments include text that is locked again.
      if (!isPremium) dispatch(endpointEvicted(catalogApi.endpoints.getSegments.name));
    },
  });

  startListening({
    actionCreator: sessionExpired,
    effect: async (_action, { dispatch, getState, extra }) => {
      dispatch(baseApi.util.resetApiState());
      const user = selectUser(getState());
      if (user) await extra.tokenStore.deleteToken(user.id);
    },
  });

  startListening({
    actionCreator: accountDeleted,
    effect: (_action, { dispatch }) => dispatch(clearDeletedAccount()),
  });

  // The connectivity monitor also dispatches `connectionChanged` at launch.
  startListening({
    matcher: isAnyOf(
      revocationQueued,
      connectionChanged,
      serverReachabilityChanged,
      sessionStarted,
    ),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsConnected(getState())) await dispatch(revokeQueuedTokens());
    },
  });
}
