import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const MAX_RESPONSES_PER_ENDPOINT = 30;
export const MAX_CHARACTERS_PER_ENDPOINT = 1_500_000;

const cachedResponseSchema = v.object({
  endpointName: v.string(),
  data: v.unknown(),
  characterCount: v.number(),
  /** Increases with each use; the lowest is evicted first. */
  sequence: v.number(),
});

/** Responses by RTK Query cache key. */
export const offlineCacheSchema = v.record(v.string(), cachedResponseSchema);

type OfflineCacheState = v.InferOutput<typeof offlineCacheSchema>;

function evictLeastRecentlyUsed(state: OfflineCacheState, endpointName: string): void {
  const newestFirst = Object.entries(state)
    .filter(([, response]) => response.endpointName === endpointName)
    .sort(([, first], [, second]) => second.sequence - first.sequence);
  let characterCount = 0;
  newestFirst.forEach(([cacheKey, response], index) => {
    const hasRoom = characterCount + response.characterCount <= MAX_CHARACTERS_PER_ENDPOINT;
    if (hasRoom && index < MAX_RESPONSES_PER_ENDPOINT) characterCount += response.characterCount;
    else delete state[cacheKey];
  });
}

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: {} as OfflineCacheState,
  reducers: {
    responseCached(
      state,
      action: PayloadAction<{ cacheKey: string; endpointName: string; data: unknown }>,
    ) {
      const { cacheKey, endpointName, data } = action.payload;
      const sequence = Math.max(0, ...Object.values(state).map((entry) => entry.sequence)) + 1;
      const characterCount = JSON.stringify(data).length;
      state[cacheKey] = { endpointName, data, characterCount, sequence };
      evictLeastRecentlyUsed(state, endpointName);
    },
    endpointEvicted(state, action: PayloadAction<string>) {
      for (const [cacheKey, { endpointName }] of Object.entries(state)) {
        if (endpointName === action.payload) delete state[cacheKey];
      }
    },
    responseEvicted(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { endpointEvicted, responseCached, responseEvicted } = offlineCacheSlice.actions;
