import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';

import { netInfoConnectivityMonitor } from './netInfoConnectivityMonitor';
import { secureTokenStore } from './secureTokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

test('the token stays readable while the screen is locked', async () => {
  await secureTokenStore.setToken('user-1', 'secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token.user-1', 'secret', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("NetInfo's isConnected %p is reported as %p", (isConnected, expected) => {
  const listener = jest.fn();
  netInfoConnectivityMonitor.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});
