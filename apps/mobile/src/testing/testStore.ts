import { clearAllListeners } from '@reduxjs/toolkit';
import { cleanup } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';

import { baseApi } from '@/api/baseApi';
import { connectivitySlice } from '@/features/connectivity/connectivitySlice';
import { createStore } from '@/store/createStore';
import { loadStore } from '@/store/loadStore';
import { createThunkExtra } from '@/store/thunkExtra';

import { buildUser } from './factories';
import { createMemoryStorage } from './memoryStorage';
import { createTestServices } from './testServices';

const stores = [];

/** Stops the store's retry loops and cache timers. */
function disposeStore(store) {
  store.dispatch(clearAllListeners());
  store.dispatch(baseApi.util.resetApiState());
}

afterEach(() => {
  cleanup();
  stores.splice(0).forEach(disposeStore);
});

/**
 * Creates the real store over in-memory services. `server` is an axios-mock-adapter; a queued write
 * without a handler stays pending. Pass `user: null` for a signed-out store.
 */
export function createTestStore({
  user = buildUser(),
  isOnline = true,
  state = {},
  services: serviceOverrides = {},
} = {}) {
  const services = createTestServices(serviceOverrides);
  const storage = createMemoryStorage();
  const extra = createThunkExtra(services, storage);
  const server = new MockAdapter(extra.httpClient);
  if (!isOnline) server.onAny().networkError();
  if (user) void services.tokenStore.setToken(user.id, 'test-token');

  const store = createStore(extra, {
    session: { user, token: user && 'test-token' },
    ...state,
    connectivity: {
      ...connectivitySlice.getInitialState(),
      isConnected: isOnline,
      ...state.connectivity,
    },
  });
  stores.push(store);

  let current = { store, persistor: extra.persistor };

  /** Returns the store of the next launch, which shares this one's storage, services and server. */
  async function restart() {
    disposeStore(current.store);
    await current.persistor.flush();
    const { persistor } = createThunkExtra(services, storage);
    current = { store: await loadStore({ ...extra, persistor }), persistor };
    stores.push(current.store);
    return current.store;
  }

  return { store, server, services, storage, persistor: extra.persistor, restart };
}
