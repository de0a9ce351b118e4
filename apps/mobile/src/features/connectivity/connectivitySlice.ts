import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from '@/store/types';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isConnected: true, isServerReachable: true },
  reducers: {
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
    serverReachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectIsConnected: (state) => state.isConnected,
    selectIsOnline: (state) => state.isConnected && state.isServerReachable,
  },
});

export const { connectionChanged, serverReachabilityChanged } = connectivitySlice.actions;
export const { selectIsConnected, selectIsOnline } = connectivitySlice.selectors;

export function reportServerReachability(isReachable: boolean): AppThunk {
  return (dispatch, getState) => {
    if (getState().connectivity.isServerReachable !== isReachable) {
      dispatch(serverReachabilityChanged(isReachable));
    }
  };
}
