import { restoreSession } from '@/features/session/sessionThunks';

import { createStore, type AppStore } from './createStore';
import type { ThunkExtra } from './types';

/** Creates the store with the state and the session of the previous launch. */
export async function loadStore(extra: ThunkExtra): Promise<AppStore> {
  const deviceState = await extra.persistor.loadDeviceState();
  const userId = deviceState.session?.user?.id;
  const userState = userId ? await extra.persistor.loadUserState(userId) : {};
  const store = createStore(extra, { ...deviceState, ...userState });
  await store.dispatch(restoreSession());
  return store;
}
