import { isCancel, type AxiosRequestConfig } from 'axios';

import {
  reportRouteAnswered,
  reportRouteUnanswered,
} from '@/features/connectivity/connectivitySlice';
import { expireSession, selectToken } from '@/features/session/sessionSlice';
import { measureClockOffset } from '@/features/sync/clockSlice';
import type { AppThunk } from '@/store/types';

import { mapFailure, type ApiFailure } from './failure';
import { buildAuthorizationHeader } from './httpClient';

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiFailure };

/** Sends an authenticated request, and updates the session, reachability and clock offset. */
export function sendRequest<Data = unknown>(
  request: AxiosRequestConfig,
): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { httpClient }) => {
    const token = selectToken(getState());
    const headers = { ...(token && buildAuthorizationHeader(token)), ...request.headers };
    const route = `${request.method ?? 'GET'} ${request.url}`;
    try {
      const response = await httpClient.request<Data>({ ...request, headers });
      dispatch(reportRouteAnswered(route));
      dispatch(measureClockOffset(response.headers.date));
      return { data: response.data };
    } catch (error) {
      const failure = mapFailure(error);
      if (failure.kind !== 'offline') dispatch(reportRouteAnswered(route));
      else if (!isCancel(error)) dispatch(reportRouteUnanswered(route));
      if (failure.kind === 'unauthorized' && token) dispatch(expireSession(token, failure.code));
      return { error: failure };
    }
  };
}
