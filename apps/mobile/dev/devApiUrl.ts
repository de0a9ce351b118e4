import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { parseApiUrl } from '@/api/apiUrl';

import { API_URL_KEY } from './storageKeys';

const DEV_API_PORT = 8000;

/** Defaults to the dev server on the computer that served the bundle. */
export function getDevApiUrl(): string {
  const isBrowser = Platform.OS === 'web';
  const testApiUrl = isBrowser ? localStorage.getItem(API_URL_KEY) : null;
  const bundleHost = isBrowser ? location.host : Constants.expoConfig?.hostUri;
  const defaultApiUrl = `http://${new URL(`http://${bundleHost}`).hostname}:${DEV_API_PORT}`;
  return parseApiUrl(testApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? defaultApiUrl);
}
