import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    // Keeps the bearer token from being sent to any other origin.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    // A Wi-Fi sign-in page served with status 200 must fail instead of acknowledging a write.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
}

export function buildAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}
