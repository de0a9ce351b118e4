import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from '@/store/types';

/** Longer than the longest backoff delay plus the request timeout. */
export const REPEATED_FAILURE_WINDOW_MS = 60_000;

const initialState = {
  isConnected: true,
  isServerReachable: true,
  /** When each route last went unanswered. An answer removes the route. */
  failureTimesByRoute: {} as Record<string, number>,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
    serverReachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
    routeFailed(state, { payload }: PayloadAction<{ route: string; time: number }>) {
      state.failureTimesByRoute[payload.route] = payload.time;
    },
    routeRecovered(state, { payload: route }: PayloadAction<string>) {
      delete state.failureTimesByRoute[route];
    },
  },
  selectors: {
    selectIsConnected: (state) => state.isConnected,
    selectIsOnline: (state) => state.isConnected && state.isServerReachable,
  },
});

export const { connectionChanged, serverReachabilityChanged } = connectivitySlice.actions;
export const { selectIsConnected, selectIsOnline } = connectivitySlice.selectors;

const { routeFailed, routeRecovered } = connectivitySlice.actions;

/** `route` is a request's method and URL. */
export function reportRouteAnswered(route: string): AppThunk {
  return (dispatch, getState) => {
    const { isServerReachable, failureTimesByRoute } = getState().connectivity;
    if (route in failureTimesByRoute) dispatch(routeRecovered(route));
    if (!isServerReachable) dispatch(serverReachabilityChanged(true));
  };
}

/**
 * A route that fails again while others answer is not an outage. Treating it as one would loop:
 * the next answer counts as a reconnection, which requests the route again.
 */
export function reportRouteUnanswered(route: string): AppThunk {
  return (dispatch, getState) => {
    const { isServerReachable, failureTimesByRoute } = getState().connectivity;
    const time = Date.now();
    const isRepeated = time - (failureTimesByRoute[route] ?? 0) < REPEATED_FAILURE_WINDOW_MS;
    dispatch(routeFailed({ route, time }));
    if (isServerReachable && !isRepeated) dispatch(serverReachabilityChanged(false));
  };
}
