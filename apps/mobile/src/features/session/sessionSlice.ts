import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { Profile } from '@/api/generated/schema';
import { defineShape } from '@/api/shapes';
import type { AppThunk } from '@/store/types';

export const MIN_INTEREST_COUNT = 3;

const userShape = defineShape<Profile>({
  id: v.string(),
  role: v.string(),
  interests: v.array(v.string()),
  entitlement: v.object({ tier: v.string() }),
});

/** The token is not part of it: only the TokenStore holds that. */
export const sessionSchema = v.object({ user: v.nullable(userShape) });

interface SessionState {
  /** The owner of the user-scoped slices. It remains after the session expires. */
  user: Profile | null;
  token: string | null;
}

const initialState: SessionState = { user: null, token: null };

/** The user signed out or deleted the account. Listeners stop playback and delete files. */
export const signedOut = createAction<{ userId: string }>('session/signedOut');

/** The server refused the token because the account no longer exists. */
export const accountDeleted = createAction('session/accountDeleted');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** The store also replaces the user-scoped slices with `storedState`. */
    userSwitched(_state, action: PayloadAction<{ user: Profile | null; storedState: object }>) {
      return { user: action.payload.user, token: null };
    },
    userReceived(state, action: PayloadAction<Profile>) {
      if (state.user?.id === action.payload.id) state.user = action.payload;
    },
    sessionStarted(state, action: PayloadAction<string>) {
      state.token = action.payload;
    },
    sessionExpired(state) {
      state.token = null;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.token !== null,
    selectHasInterests: (state) => (state.user?.interests.length ?? 0) >= MIN_INTEREST_COUNT,
    selectIsPremium: (state) => state.user !== null && state.user.entitlement.tier !== 'free',
  },
});

export const { userSwitched, userReceived, sessionStarted, sessionExpired } = sessionSlice.actions;
export const { selectToken, selectUser, selectIsSignedIn, selectHasInterests, selectIsPremium } =
  sessionSlice.selectors;

/** Ends the session after a 401 with `errorCode`, unless `rejectedToken` belongs to an earlier one. */
export function expireSession(rejectedToken: string, errorCode: string | null): AppThunk {
  return (dispatch, getState) => {
    if (selectToken(getState()) !== rejectedToken) return;
    dispatch(errorCode === 'account_deleted' ? accountDeleted() : sessionExpired());
  };
}
