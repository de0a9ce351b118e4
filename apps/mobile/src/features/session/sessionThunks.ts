import { baseApi } from '@/api/baseApi';
import type { SignInResponse } from '@/api/generated/schema';
import { sendRequest } from '@/api/sendRequest';
import type { AppThunk } from '@/store/types';

import { selectUser, sessionStarted, signedOut, userReceived, userSwitched } from './sessionSlice';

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
export function clearUserData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistor, tokenStore }) => {
    const user = selectUser(getState());
    if (!user) return;
    dispatch(signedOut({ userId: user.id }));
    dispatch(userSwitched({ user: null, storedState: {} }));
    dispatch(baseApi.util.resetApiState());
    await Promise.all([tokenStore.deleteToken(user.id), persistor.removeUserState(user.id)]);
  };
}

/** Revokes the session and clears the device. It does not wait for the server, so it works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch) => {
    void dispatch(sendRequest({ method: 'POST', url: '/auth/logout' }));
    return dispatch(clearUserData());
  };
}
