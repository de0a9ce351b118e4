import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { requestEnqueued } from '@/features/sync/outboxSlice';

export const FONT_SIZES = [15, 17, 19, 22, 26];

export const readingSchema = v.object({
  fontSize: v.picklist(FONT_SIZES),
  /** The highest item progress that this device recorded in each chapter. */
  progressByChapterId: v.record(v.string(), v.number()),
});

const chapterPositionSchema = v.object({
  kind: v.literal('view'),
  segmentId: v.string(),
  progress: v.number(),
});

const initialState: v.InferOutput<typeof readingSchema> = { fontSize: 17, progressByChapterId: {} };

export const readingSlice = createSlice({
  name: 'reading',
  initialState,
  reducers: {
    fontSizeChanged(state, action: PayloadAction<number>) {
      state.fontSize = action.payload;
    },
  },
  // The reader and the narration both record positions, of which the server keeps only the last.
  extraReducers: (builder) =>
    builder.addCase(requestEnqueued, ({ progressByChapterId }, { payload }) => {
      if (!v.is(chapterPositionSchema, payload.optimisticRecord)) return;
      const { segmentId, progress } = payload.optimisticRecord;
      progressByChapterId[segmentId] = Math.max(progress, progressByChapterId[segmentId] ?? 0);
    }),
  selectors: {
    selectFontSize: (state) => state.fontSize,
    selectProgressByChapterId: (state) => state.progressByChapterId,
  },
});

export const { fontSizeChanged } = readingSlice.actions;
export const { selectFontSize, selectProgressByChapterId } = readingSlice.selectors;
