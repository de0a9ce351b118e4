import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

export const settingsSchema = v.object({
  appearance: v.picklist(['system', 'light', 'dark']),
  defaultPlaybackRate: v.picklist(PLAYBACK_RATES),
});

type Settings = v.InferOutput<typeof settingsSchema>;

const initialState: Settings = { appearance: 'system', defaultPlaybackRate: 1 };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
    selectDefaultPlaybackRate: (state) => state.defaultPlaybackRate,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectAppearance, selectDefaultPlaybackRate } = settingsSlice.selectors;

export function formatPlaybackRate(rate: number): string {
  return `${rate}×`;
}

export const PLAYBACK_RATE_OPTIONS = PLAYBACK_RATES.map((rate) => ({
  value: rate,
  label: formatPlaybackRate(rate),
}));
