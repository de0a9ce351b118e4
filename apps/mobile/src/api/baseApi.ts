import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import { openPaywall } from '@/features/navigation/openPaywall';
import type { AppDispatch } from '@/store/types';

import type { ApiFailure } from './failure';
import { sendRequest } from './sendRequest';

interface EndpointOptions {
  /** Whether a 402 opens the Paywall. Defaults to true for mutations, which follow a user's tap. */
  opensPaywall?: boolean;
}

const axiosBaseQuery: BaseQueryFn<
  string | AxiosRequestConfig,
  unknown,
  ApiFailure,
  EndpointOptions
> = async (request, { dispatch, signal, type }, options) => {
  const config = typeof request === 'string' ? { url: request } : request;
  const result = await (dispatch as AppDispatch)(sendRequest({ ...config, signal }));
  // RTK Query passes undefined options for an endpoint without `extraOptions`.
  const opensPaywall = options?.opensPaywall ?? type === 'mutation';
  if (result.error?.kind === 'limit' && opensPaywall) openPaywall(result.error.code);
  return result;
};

/** Features add endpoints with `injectEndpoints` and tags with `enhanceEndpoints`. */
export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  refetchOnReconnect: true,
  // 'Tier' marks responses that differ between free and Premium; 'Item' takes an item id.
  tagTypes: ['User', 'Tier', 'Item'],
  endpoints: () => ({}),
});
