import { Platform } from 'react-native';

import { parseApiUrl } from '@/api/apiUrl';

import { API_URL_KEY } from './storageKeys';

const DEV_API_PORT = 8000;

/** Defaults to the dev server on the computer that served the bundle. */
export function getDevApiUrl(): string {
  const testApiUrl = Platform.OS === 'web' ? localStorage.getItem(API_URL_KEY) : null;
  // On a phone, @expo/metro-runtime sets `location` to the bundler's URL. `expoConfig.hostUri`
  // would be undefined in a development build.
  const defaultApiUrl = `http://${location.hostname}:${DEV_API_PORT}`;
  return parseApiUrl(testApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? defaultApiUrl);
}
