import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { AppThunk } from '@/store/types';

/** Smaller differences are noise: the Date header has one-second resolution and arrives late. */
const CLOCK_TOLERANCE_MS = 5_000;

/** `offsetMs` is the server's clock minus the device's. */
export const clockSchema = v.object({ offsetMs: v.number() });

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.offsetMs = action.payload;
    },
  },
});

export function measureClockOffset(dateHeader: unknown): AppThunk {
  return (dispatch, getState) => {
    const offsetMs = Date.parse(String(dateHeader)) - Date.now();
    if (Math.abs(offsetMs - getState().clock.offsetMs) > CLOCK_TOLERANCE_MS) {
      dispatch(clockSlice.actions.clockOffsetMeasured(offsetMs));
    }
  };
}

/**
 * Returns the ISO time of an action on the server's clock. The time is later than `previousTime`,
 * the time of the record that the action replaces, whatever the device's clock says.
 */
export function getActionTime(
  state: { clock: { offsetMs: number } },
  previousTime?: string,
): string {
  const earliestTime = previousTime ? Date.parse(previousTime) + 1 : 0;
  return new Date(Math.max(Date.now() + state.clock.offsetMs, earliestTime)).toISOString();
}

/** Converts an ISO time on the server's clock to epoch milliseconds on the device's clock. */
export function selectDeviceTime(
  state: { clock: { offsetMs: number } },
  serverTime: string,
): number {
  return Date.parse(serverTime) - state.clock.offsetMs;
}
