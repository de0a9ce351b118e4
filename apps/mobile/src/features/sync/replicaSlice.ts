import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import * as v from 'valibot';

import type {
  Card,
  HighlightRecord,
  InteractionRecord,
  LibraryChanges,
} from '@/api/generated/schema';
import { cardShape, highlightShape, interactionShape } from '@/api/shapes';

import { requestAcknowledged } from './outboxSlice';

export const INTERACTION_RECORD_TYPE = 'interaction';
export const HIGHLIGHT_RECORD_TYPE = 'highlight';

/** The library as the server last reported it, tombstones included. Selectors add pending writes. */
export const replicaSchema = v.object({
  cards: v.record(v.string(), cardShape),
  interactions: v.record(v.string(), interactionShape),
  highlights: v.record(v.string(), highlightShape),
  // Last in the state, so that it is written after the rows that it covers.
  cursor: v.nullable(v.string()),
});

const initialState: v.InferOutput<typeof replicaSchema> & {
  isPullRequested: boolean;
  hasPullFailed: boolean;
} = {
  cards: {},
  interactions: {},
  highlights: {},
  cursor: null,
  isPullRequested: false,
  hasPullFailed: false,
};

export function getInteractionId({
  itemId,
  kind,
}: Pick<InteractionRecord, 'itemId' | 'kind'>): string {
  return `${kind}:${itemId}`;
}

/** A pull repeats this device's own writes. Skipping them avoids a render and a storage write. */
function storeRecord<Value>(records: Record<string, Value>, id: string, record: Value): void {
  records[id] = copyWithStructuralSharing(records[id], record);
}

export const replicaSlice = createSlice({
  name: 'replica',
  initialState,
  reducers: {
    pullRequested(state) {
      state.isPullRequested = true;
    },
    pullStarted(state) {
      state.isPullRequested = false;
    },
    pullFailed(state) {
      state.hasPullFailed = true;
    },
    changesReceived(state, { payload }: PayloadAction<LibraryChanges>) {
      for (const card of payload.items) storeRecord(state.cards, card.id, card);
      for (const highlight of payload.highlights)
        storeRecord(state.highlights, highlight.id, highlight);
      for (const interaction of payload.interactions) {
        storeRecord(state.interactions, getInteractionId(interaction), interaction);
      }
      state.cursor = payload.cursor;
      state.hasPullFailed = false;
    },
    /** Lets the library show an item before the server sends its card. */
    cardReferenced(state, { payload }: PayloadAction<Card>) {
      state.cards[payload.id] ??= payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(requestAcknowledged, (state, { payload: { entry, response } }) => {
      if (entry.recordType === INTERACTION_RECORD_TYPE) {
        state.interactions[entry.recordId] = response as InteractionRecord;
      }
      if (entry.recordType === HIGHLIGHT_RECORD_TYPE) {
        if (response) state.highlights[entry.recordId] = response as HighlightRecord;
        else delete state.highlights[entry.recordId];
      }
    });
  },
});

export const { pullRequested, pullStarted, pullFailed, changesReceived, cardReferenced } =
  replicaSlice.actions;
