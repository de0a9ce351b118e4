import type { AxiosInstance } from 'axios';
import { randomUUID } from 'expo-crypto';

import { mapFailure } from '@/api/failure';
import { buildAuthorizationHeader } from '@/api/httpClient';
import type { AppThunk } from '@/store/types';

import { revocationCompleted, revocationQueued } from './revocationSlice';

/**
 * Resolves to whether `token` is invalid now. It does not use `sendRequest`, which would end the
 * current user's session on a 401.
 */
function requestRevocation(httpClient: AxiosInstance, token: string): Promise<boolean> {
  return httpClient
    .post('/auth/logout', undefined, { headers: buildAuthorizationHeader(token) })
    .then(
      () => true,
      (error: unknown) => mapFailure(error).kind === 'unauthorized',
    );
}

/** Stores `token` under a key that names no user, so that it can be revoked after a restart. */
export function queueRevocation(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    const tokenKey = randomUUID();
    await tokenStore.setToken(tokenKey, token);
    dispatch(revocationQueued(tokenKey));
  };
}

/** A token whose request fails stays queued. */
export function revokeQueuedTokens(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient, tokenStore }) => {
    for (const tokenKey of getState().revocation.tokenKeys) {
      const token = await tokenStore.getToken(tokenKey).catch(() => null);
      if (token && !(await requestRevocation(httpClient, token))) continue;
      await tokenStore.deleteToken(tokenKey);
      dispatch(revocationCompleted(tokenKey));
    }
  };
}
