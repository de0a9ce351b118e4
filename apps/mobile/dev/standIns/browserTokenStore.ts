import type { TokenStore } from '@/services/tokenStore';

import { getTokenKey } from '../storageKeys';

export const browserTokenStore: TokenStore = {
  getToken: async (userId) => localStorage.getItem(getTokenKey(userId)),
  setToken: async (userId, token) => localStorage.setItem(getTokenKey(userId), token),
  deleteToken: async (userId) => localStorage.removeItem(getTokenKey(userId)),
};
