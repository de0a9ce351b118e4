import type { TokenStore } from '@/services/tokenStore';

import { getTokenKey } from '../storageKeys';

export const browserTokenStore: TokenStore = {
  getToken: async (key) => localStorage.getItem(getTokenKey(key)),
  setToken: async (key, token) => localStorage.setItem(getTokenKey(key), token),
  deleteToken: async (key) => localStorage.removeItem(getTokenKey(key)),
};
