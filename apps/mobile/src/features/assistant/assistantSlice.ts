import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { ApiFailure } from '@/api/failure';
import type { AskRequest, AskResponse } from '@/api/generated/schema';
import { defineShape } from '@/api/shapes';

/** A request that has no reply yet, because it is in flight or because it failed. */
export interface PendingQuestion {
  request: AskRequest;
  /** The text of the user's message bubble. */
  label: string;
}

/** Only the pending question is stored, so that a retry after a restart reuses its `requestId`. */
export const assistantSchema = v.object({
  pendingQuestion: v.nullable(
    defineShape<PendingQuestion>({
      request: v.object({ requestId: v.string() }),
      label: v.string(),
    }),
  ),
});

interface AssistantState {
  threadId: string | null;
  /** The item of "Ask about this", until the thread has an answer that follow-ups can build on. */
  itemId: string | null;
  pendingQuestion: PendingQuestion | null;
  isSending: boolean;
  failure: ApiFailure | null;
}

const NO_PENDING_QUESTION = { pendingQuestion: null, isSending: false, failure: null };

const initialState: AssistantState = { threadId: null, itemId: null, ...NO_PENDING_QUESTION };

function getThreadId(state: AssistantState): string | null {
  return state.threadId ?? state.pendingQuestion?.request.threadId ?? null;
}

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    conversationOpened(_state, action: PayloadAction<{ threadId?: string; itemId?: string }>) {
      return { ...initialState, ...action.payload };
    },
    itemCleared(state) {
      state.itemId = null;
    },
    questionSent(state, action: PayloadAction<PendingQuestion>) {
      return { ...state, pendingQuestion: action.payload, isSending: true, failure: null };
    },
    questionFailed(state, action: PayloadAction<ApiFailure>) {
      return { ...state, isSending: false, failure: action.payload };
    },
    questionDiscarded(state) {
      return { ...state, ...NO_PENDING_QUESTION, threadId: getThreadId(state) };
    },
    replyReceived(state, { payload: { threadId, message } }: PayloadAction<AskResponse>) {
      const itemId = message.claims.length > 0 ? null : state.itemId;
      return { threadId, itemId, ...NO_PENDING_QUESTION };
    },
  },
  selectors: {
    selectThreadId: getThreadId,
    selectItemId: (state) => state.itemId,
    selectPendingQuestion: (state) => state.pendingQuestion,
    selectIsSending: (state) => state.isSending,
    selectFailure: (state) => state.failure,
  },
});

export const {
  conversationOpened,
  itemCleared,
  questionSent,
  questionFailed,
  questionDiscarded,
  replyReceived,
} = assistantSlice.actions;
export const {
  selectThreadId,
  selectItemId,
  selectPendingQuestion,
  selectIsSending,
  selectFailure,
} = assistantSlice.selectors;
