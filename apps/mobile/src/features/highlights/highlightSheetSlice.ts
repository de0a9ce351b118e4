import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { SavedHighlight } from '@/api/generated/schema';
import { highlightShape } from '@/api/shapes';

interface HighlightSheetState {
  /** A copy, so that the sheet and its note outlive a deletion on another device. */
  highlight: SavedHighlight | null;
  note: string;
  isNew: boolean;
}

/** Persisted, so that a note survives the app being terminated while the sheet is open. */
export const highlightSheetSchema = v.object({
  highlight: v.nullable(highlightShape),
  note: v.string(),
});

const initialState: HighlightSheetState = { highlight: null, note: '', isNew: false };

export const highlightSheetSlice = createSlice({
  name: 'highlightSheet',
  initialState,
  reducers: {
    sheetOpened: (
      _state,
      { payload }: PayloadAction<{ highlight: SavedHighlight; isNew: boolean }>,
    ) => ({ ...payload, note: payload.highlight.note ?? '' }),
    noteEdited(state, action: PayloadAction<string>) {
      state.note = action.payload;
    },
    sheetClosed: () => initialState,
  },
});

export const { sheetOpened, noteEdited, sheetClosed } = highlightSheetSlice.actions;
