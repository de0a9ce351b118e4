import { configureStore, createListenerMiddleware, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { userSwitched } from '@/features/session/sessionSlice';

import { addListeners } from './listeners';
import { PERSISTED_SLICES } from './persistedSlices';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkExtra } from './types';

const DEVICE_SLICE_NAMES = [
  baseApi.reducerPath,
  'connectivity',
  ...PERSISTED_SLICES.filter(({ scope }) => scope === 'device').map(({ slice }) => slice.name),
];

/** On `userSwitched`, replaces every slice outside DEVICE_SLICE_NAMES with the new user's state. */
function reduceWithUserScope(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state || !userSwitched.match(action)) return rootReducer(state, action);
  const deviceSlices = Object.entries(state).filter(([name]) => DEVICE_SLICE_NAMES.includes(name));
  return rootReducer(
    { ...Object.fromEntries(deviceSlices), ...action.payload.storedState },
    action,
  );
}

export function createStore(extra: ThunkExtra, preloadedState: Partial<RootState> = {}) {
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({
    extra,
  });
  addListeners(listenerMiddleware.startListening);

  const store = configureStore({
    reducer: reduceWithUserScope,
    preloadedState: rootReducer(preloadedState, { type: '@@redux/PRELOAD' }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks traverse the whole state, with its transcripts, on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
  });
  extra.persistor.observe(store);
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
