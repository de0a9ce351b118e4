import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface FeedState {
  /** During a pull to refresh, the ids that the server moves behind the rest. Otherwise null. */
  refreshSeenIds: string[] | null;
}

const initialState: FeedState = { refreshSeenIds: null };

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    refreshStarted(state, action: PayloadAction<string[]>) {
      state.refreshSeenIds = action.payload;
    },
    refreshFinished(state) {
      state.refreshSeenIds = null;
    },
  },
  selectors: {
    selectRefreshSeenIds: (state) => state.refreshSeenIds,
  },
});

export const { refreshStarted, refreshFinished } = feedSlice.actions;
export const { selectRefreshSeenIds } = feedSlice.selectors;
