import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

/** The TokenStore keys of signed-out tokens that the server has not revoked yet. */
export const revocationSchema = v.object({ tokenKeys: v.array(v.string()) });

const initialState: v.InferOutput<typeof revocationSchema> = { tokenKeys: [] };

export const revocationSlice = createSlice({
  name: 'revocation',
  initialState,
  reducers: {
    revocationQueued(state, { payload: tokenKey }: PayloadAction<string>) {
      state.tokenKeys.push(tokenKey);
    },
    revocationCompleted(state, { payload: tokenKey }: PayloadAction<string>) {
      state.tokenKeys = state.tokenKeys.filter((key) => key !== tokenKey);
    },
  },
});

export const { revocationQueued, revocationCompleted } = revocationSlice.actions;
