import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const MAX_RECENT_QUERY_COUNT = 8;

/** `recentQueries` is ordered newest first. */
export const searchSchema = v.object({ recentQueries: v.array(v.string()) });

const initialState: v.InferOutput<typeof searchSchema> = { recentQueries: [] };

function excludeQuery(queries: string[], excludedQuery: string): string[] {
  return queries.filter((query) => query.toLowerCase() !== excludedQuery.toLowerCase());
}

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    queryUsed(state, { payload: query }: PayloadAction<string>) {
      if (!query) return;
      const queries = [query, ...excludeQuery(state.recentQueries, query)];
      state.recentQueries = queries.slice(0, MAX_RECENT_QUERY_COUNT);
    },
    recentQueryRemoved(state, action: PayloadAction<string>) {
      state.recentQueries = excludeQuery(state.recentQueries, action.payload);
    },
    recentQueriesCleared: () => initialState,
  },
  selectors: { selectRecentQueries: (state) => state.recentQueries },
});

export const { queryUsed, recentQueryRemoved, recentQueriesCleared } = searchSlice.actions;
export const { selectRecentQueries } = searchSlice.selectors;
