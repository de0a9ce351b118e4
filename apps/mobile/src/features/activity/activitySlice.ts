import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { DailyGoalRecord } from '@/api/generated/schema';
import { selectLatest } from '@/features/sync/selectLatest';

import { activityApi } from './activityApi';
import { mergeSpans, spanSchema, type Span } from './spans';

export const activitySchema = v.object({
  /** The recent spans of every device, without overlaps. */
  spans: v.array(spanSchema),
  /** The streak that ended before the date `since`. Null until the server has answered once. */
  history: v.nullable(v.object({ since: v.string(), earlierStreakDays: v.number() })),
  goal: v.nullable(v.object({ minutes: v.nullable(v.number()), updatedAt: v.string() })),
});

type ActivityState = v.InferOutput<typeof activitySchema> & {
  /** Spans that still grow, by item id. They change twice a second, so they are not stored. */
  openSpans: Record<string, Span>;
};

const initialState: ActivityState = { spans: [], history: null, goal: null, openSpans: {} };

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    spanExtended(state, { payload }: PayloadAction<Span>) {
      state.openSpans[payload.itemId] = payload;
    },
    spanClosed(state, { payload }: PayloadAction<Span>) {
      state.spans = mergeSpans([...state.spans, payload]);
      delete state.openSpans[payload.itemId];
    },
    goalChanged(state, { payload }: PayloadAction<DailyGoalRecord>) {
      state.goal = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(activityApi.endpoints.getRecentActivity.matchFulfilled, (state, action) => {
      const { since, spans, earlierStreakDays, goal } = action.payload;
      const serverSpans = spans.map(({ itemId, date, startedAt, endedAt }) => ({
        itemId,
        date,
        startMs: Date.parse(startedAt),
        endMs: Date.parse(endedAt),
      }));
      state.spans = mergeSpans([
        ...serverSpans,
        ...state.spans.filter(({ date }) => date >= since),
      ]);
      state.history = { since, earlierStreakDays };
      if (goal) state.goal = selectLatest(state.goal, goal, 'updatedAt');
    });
  },
});

export const { spanExtended, spanClosed, goalChanged } = activitySlice.actions;
