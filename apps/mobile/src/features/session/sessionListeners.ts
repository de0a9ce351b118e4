import { baseApi } from '@/api/baseApi';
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
      if (selectIsPremium(getState()) !== selectIsPremium(getOriginalState())) {
        dispatch(baseApi.util.invalidateTags(['Tier']));
      }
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
