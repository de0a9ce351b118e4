import { createFakeAudioPlayer } from './fakeAudioPlayer';

import { unavailableBillingService } from '@/services/unavailableBillingService';
import { createMemoryFileStore } from './memoryFileStore';

export function createTestServices(overrides = {}) {
  const tokensByUserId = new Map();
  return {
    apiUrl: 'http://api.test',
    audioPlayer: createFakeAudioPlayer(),
    billing: unavailableBillingService,
    connectivityMonitor: { subscribe: () => () => {} },
    filePicker: { pickFile: jest.fn(async () => null) },
    fileStore: createMemoryFileStore(),
    notifications: {
      requestPermission: jest.fn(async () => true),
      schedule: jest.fn(async () => {}),
      cancel: jest.fn(async () => {}),
      clearAll: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    sharing: {
      shareLink: jest.fn(async () => true),
      shareTextFile: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(),
    },
    tokenStore: {
      getToken: async (userId) => tokensByUserId.get(userId) ?? null,
      setToken: async (userId, token) => void tokensByUserId.set(userId, token),
      deleteToken: async (userId) => void tokensByUserId.delete(userId),
    },
    ...overrides,
  };
}
