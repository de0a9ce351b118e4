import type { InfiniteData } from '@reduxjs/toolkit/query';
import * as v from 'valibot';

import type { AppDispatch, AppStartListening, RootState } from '@/store/types';

import { baseApi } from './baseApi';
import { mapFailure } from './failure';
import { responseCached, responseEvicted } from './offlineCacheSlice';

interface CachePolicy {
  schema: v.GenericSchema;
  selectStoredData: (data: unknown) => unknown;
}

const policiesByEndpointName = new Map<string, CachePolicy>();

/**
 * Stores a query endpoint's results on the device. While a request runs, and after it fails, the
 * endpoint's hook returns the stored result as `data` if it matches `schema`.
 */
export function enableOfflineCache(endpoint: { name: string }, schema: v.GenericSchema): void {
  policiesByEndpointName.set(endpoint.name, { schema, selectStoredData: (data) => data });
}

/** The same as `enableOfflineCache` for an infinite query, of which it stores the first page. */
export function enableOfflinePageCache(
  endpoint: { name: string },
  pageSchema: v.GenericSchema,
): void {
  policiesByEndpointName.set(endpoint.name, {
    schema: v.object({ pages: v.array(pageSchema), pageParams: v.array(v.unknown()) }),
    selectStoredData: (data) => {
      const { pages, pageParams } = data as InfiniteData<unknown, unknown>;
      return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
    },
  });
}

function mirrorQuery(
  cacheKey: string,
  state: RootState,
  previousState: RootState,
  dispatch: AppDispatch,
): void {
  const query = state.api.queries[cacheKey];
  const previousQuery = previousState.api.queries[cacheKey];
  if (!query?.endpointName || query === previousQuery) return;
  const { endpointName, originalArgs } = query;
  const policy = policiesByEndpointName.get(endpointName);
  if (!policy) return;

  const storedData = state.offlineCache[cacheKey]?.data;
  if (query.status === 'rejected' && mapFailure(query.error).kind === 'notFound') {
    dispatch(responseEvicted(cacheKey));
  } else if (query.data === undefined && v.is(policy.schema, storedData)) {
    const entry = { endpointName, arg: originalArgs, value: storedData };
    // `baseApi` has no static types for injected endpoints.
    dispatch(baseApi.util.upsertQueryEntries([entry as never], { keepRequestState: true }));
  } else if (query.data !== undefined && query.data !== previousQuery?.data) {
    dispatch(responseCached({ cacheKey, endpointName, data: policy.selectStoredData(query.data) }));
  }
}

export function addOfflineCacheListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const state = getState();
      const previousState = getOriginalState();
      for (const cacheKey of Object.keys(state.api.queries)) {
        mirrorQuery(cacheKey, state, previousState, dispatch);
      }
    },
  });
}
