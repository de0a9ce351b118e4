export function createTestServices(overrides = {}) {
  const tokensByUserId = new Map();
  return {
    apiUrl: 'http://api.test',
    connectivityMonitor: { subscribe: () => () => {} },
    tokenStore: {
      getToken: async (userId) => tokensByUserId.get(userId) ?? null,
      setToken: async (userId, token) => void tokensByUserId.set(userId, token),
      deleteToken: async (userId) => void tokensByUserId.delete(userId),
    },
    ...overrides,
  };
}
