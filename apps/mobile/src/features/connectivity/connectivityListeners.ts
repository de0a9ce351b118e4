import { baseApi } from '@/api/baseApi';
import type { AppStartListening } from '@/store/types';

import { selectIsOnline } from './connectivitySlice';

export function addConnectivityListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnline(state) !== selectIsOnline(previousState),
    effect: (_action, { dispatch, getState }) => {
      // `onOnline` triggers `refetchOnReconnect`.
      const { onOnline, onOffline } = baseApi.internalActions;
      dispatch(selectIsOnline(getState()) ? onOnline() : onOffline());
    },
  });
}
