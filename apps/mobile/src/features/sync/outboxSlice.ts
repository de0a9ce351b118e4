import { createAction, createSlice, isAnyOf, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { ApiFailure } from '@/api/failure';

const outboxEntrySchema = v.object({
  id: v.string(),
  /** An entry replaces the pending one with the same `recordType` and `recordId`. */
  recordType: v.string(),
  recordId: v.string(),
  /** Must be idempotent: it is sent again when its response is lost. */
  request: v.object({
    method: v.picklist(['POST', 'PUT', 'PATCH', 'DELETE']),
    url: v.string(),
    params: v.optional(v.record(v.string(), v.string())),
    data: v.optional(v.unknown()),
  }),
  /** What selectors show until the server answers. */
  optimisticRecord: v.optional(v.unknown()),
  /** The toast shown if the server refuses the request. Omit it for writes the user did not ask for. */
  rejectionMessage: v.optional(v.string()),
});

export type OutboxEntry = v.InferOutput<typeof outboxEntrySchema>;

/** An invalid entry is dropped alone. */
export const outboxSchema = v.object({
  entries: v.pipe(
    v.array(v.unknown()),
    v.transform((entries) => entries.filter((entry) => v.is(outboxEntrySchema, entry))),
  ),
});

/** `response` is the response body, or null if a DELETE found no record. */
export const requestAcknowledged = createAction<{ entry: OutboxEntry; response: unknown }>(
  'outbox/requestAcknowledged',
);
export const requestRejected = createAction<{ entry: OutboxEntry; failure: ApiFailure }>(
  'outbox/requestRejected',
);

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [] as OutboxEntry[] },
  reducers: {
    requestEnqueued: {
      prepare: (entry: Omit<OutboxEntry, 'id'>) => ({ payload: { ...entry, id: nanoid() } }),
      reducer({ entries }, { payload }: PayloadAction<OutboxEntry>) {
        const index = entries.findIndex(
          (entry) => entry.recordType === payload.recordType && entry.recordId === payload.recordId,
        );
        entries[index === -1 ? entries.length : index] = payload;
      },
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(requestAcknowledged, requestRejected), (state, action) => {
      // An entry that replaced this one while it was in flight has another id and stays.
      state.entries = state.entries.filter((entry) => entry.id !== action.payload.entry.id);
    });
  },
  selectors: {
    selectOutboxEntries: (state) => state.entries,
    selectPendingCount: (state) => state.entries.length,
  },
});

export const { requestEnqueued } = outboxSlice.actions;
export const { selectOutboxEntries, selectPendingCount } = outboxSlice.selectors;
