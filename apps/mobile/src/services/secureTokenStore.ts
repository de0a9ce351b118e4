import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './tokenStore';

// With the default, WHEN_UNLOCKED, the token is unreadable during locked-screen playback.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

const getStorageKey = (key: string) => `token.${key}`;

export const secureTokenStore: TokenStore = {
  getToken: (key) => SecureStore.getItemAsync(getStorageKey(key), OPTIONS),
  setToken: (key, token) => SecureStore.setItemAsync(getStorageKey(key), token, OPTIONS),
  deleteToken: (key) => SecureStore.deleteItemAsync(getStorageKey(key), OPTIONS),
};
