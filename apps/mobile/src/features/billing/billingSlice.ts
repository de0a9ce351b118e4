import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

/** `dismissedTrialEnd` is the `expiresAt` of the trial whose in-app reminder was dismissed. */
export const billingSchema = v.object({ dismissedTrialEnd: v.nullable(v.string()) });

const initialState: v.InferOutput<typeof billingSchema> = { dismissedTrialEnd: null };

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    trialReminderDismissed(state, action: PayloadAction<string>) {
      state.dismissedTrialEnd = action.payload;
    },
  },
  selectors: { selectDismissedTrialEnd: (state) => state.dismissedTrialEnd },
});

export const { trialReminderDismissed } = billingSlice.actions;
export const { selectDismissedTrialEnd } = billingSlice.selectors;
