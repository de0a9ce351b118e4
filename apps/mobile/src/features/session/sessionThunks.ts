import { toast } from 'sonner-native';

import { baseApi } from '@/api/baseApi';
import type { SignInResponse } from '@/api/generated/schema';
import type { AppThunk } from '@/store/types';

import { queueRevocation } from './revokeTokens';
import {
  selectToken,
  selectUser,
  sessionStarted,
  signedOut,
  userReceived,
  userSwitched,
} from './sessionSlice';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    const user = selectUser(getState());
    // An unreadable token, as after Android loses its keystore key, leads to sign-in.
    const token = user && (await tokenStore.getToken(user.id).catch(() => null));
    if (token) dispatch(sessionStarted(token));
  };
}

/** Signs `user` in. The state of a previous user whose session expired stays in storage. */
export function startSession({ token, user }: SignInResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistor, tokenStore }) => {
    await tokenStore.setToken(user.id, token);
    if (selectUser(getState())?.id === user.id) {
      dispatch(userReceived(user));
    } else {
      await persistor.flush();
      dispatch(userSwitched({ user, storedState: await persistor.loadUserState(user.id) }));
    }
    dispatch(sessionStarted(token));
  };
}

/** Removes the current user's token and data from the device, without contacting the server. */
function clearUserData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistor, tokenStore }) => {
    const user = selectUser(getState());
    if (!user) return;
    dispatch(signedOut({ userId: user.id }));
    dispatch(userSwitched({ user: null, storedState: {} }));
    dispatch(baseApi.util.resetApiState());
    await Promise.all([tokenStore.deleteToken(user.id), persistor.removeUserState(user.id)]);
  };
}

/** Does nothing once the device is cleared. */
export function clearDeletedAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectUser(getState())) return;
    toast.success('Your account was deleted');
    await dispatch(clearUserData());
  };
}

/** Clears the device and queues the token's revocation, so it works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    await Promise.all([dispatch(clearUserData()), token && dispatch(queueRevocation(token))]);
  };
}
