import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './tokenStore';

// With the default, WHEN_UNLOCKED, the token is unreadable during locked-screen playback.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

const getKey = (userId: string) => `token.${userId}`;

export const secureTokenStore: TokenStore = {
  getToken: (userId) => SecureStore.getItemAsync(getKey(userId), OPTIONS),
  setToken: (userId, token) => SecureStore.setItemAsync(getKey(userId), token, OPTIONS),
  deleteToken: (userId) => SecureStore.deleteItemAsync(getKey(userId), OPTIONS),
};
