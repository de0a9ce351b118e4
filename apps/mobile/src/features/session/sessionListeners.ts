import { baseApi } from '@/api/baseApi';
import { endpointEvicted } from '@/api/offlineCacheSlice';
import { catalogApi } from '@/features/catalog/catalogApi';
import type { AppStartListening } from '@/store/types';

import { sessionApi } from './sessionApi';
import { selectIsPremium, selectUser, sessionExpired, userReceived } from './sessionSlice';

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
}
