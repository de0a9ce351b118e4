import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type {
  Card,
  HighlightRecord,
  InteractionKind,
  InteractionRecord,
  SavedHighlight,
} from '@/api/generated/schema';
import type { RootState } from '@/store/types';

import { selectOutboxEntries } from './outboxSlice';
import { getInteractionId, HIGHLIGHT_RECORD_TYPE, INTERACTION_RECORD_TYPE } from './replicaSlice';

export const COMPLETION_THRESHOLD = 0.9;

/** Keeps the previous result while its members are unchanged, so that subscribers do not render. */
const STABLE_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

/** Creates a selector for the `optimisticRecord` of each pending entry of a type, by record id. */
export function createPendingRecordsSelector<Value>(
  recordType: string,
): (state: RootState) => Record<string, Value> {
  return createSelector(
    [(state: RootState) => selectOutboxEntries(state)],
    (entries) =>
      Object.fromEntries(
        entries
          .filter((entry) => entry.recordType === recordType)
          .map((entry) => [entry.recordId, entry.optimisticRecord as Value]),
      ),
    STABLE_RESULT,
  );
}

const selectPendingInteractions =
  createPendingRecordsSelector<InteractionRecord>(INTERACTION_RECORD_TYPE);
const selectPendingHighlights =
  createPendingRecordsSelector<HighlightRecord>(HIGHLIGHT_RECORD_TYPE);

function sortNewestFirst<Value>(values: Value[], getTime: (value: Value) => string): Value[] {
  return values
    .map((value) => ({ value, time: Date.parse(getTime(value)) }))
    .sort((first, second) => second.time - first.time)
    .map(({ value }) => value);
}

export const selectCardsById = (state: RootState) => state.replica.cards;

export function selectInteraction(
  state: RootState,
  itemId: string,
  kind: InteractionKind,
): InteractionRecord | undefined {
  const id = getInteractionId({ itemId, kind });
  return selectPendingInteractions(state)[id] ?? state.replica.interactions[id];
}

export function selectIsActive(state: RootState, itemId: string, kind: InteractionKind): boolean {
  return selectInteraction(state, itemId, kind)?.active ?? false;
}

const selectAllInteractions = createSelector(
  [(state: RootState) => state.replica.interactions, selectPendingInteractions],
  (confirmed, pending) => Object.values({ ...confirmed, ...pending }),
);

function createActiveInteractionsSelector(kind: InteractionKind) {
  return createSelector(
    [selectAllInteractions],
    (interactions) =>
      interactions.filter((interaction) => interaction.kind === kind && interaction.active),
    STABLE_RESULT,
  );
}

function listCards(interactions: InteractionRecord[], cardsById: Record<string, Card>): Card[] {
  return sortNewestFirst(interactions, ({ at }) => at).flatMap(
    ({ itemId }) => cardsById[itemId] ?? [],
  );
}

export const selectHiddenItemIds = createSelector(
  [createActiveInteractionsSelector('hide')],
  (interactions) => new Set(interactions.map(({ itemId }) => itemId)),
);

export const selectCompletions = createActiveInteractionsSelector('complete');

/** Most recently saved first. Includes withdrawn items, which have `available: false`. */
export const selectSavedCards = createSelector(
  [createActiveInteractionsSelector('save'), selectCardsById],
  listCards,
  STABLE_RESULT,
);

/** Started, unfinished, available and not hidden; most recently used first. */
export const selectInProgressCards = createSelector(
  [createActiveInteractionsSelector('view'), selectCardsById, selectHiddenItemIds],
  (views, cardsById, hiddenItemIds) =>
    listCards(
      views.filter(({ progress }) => progress && progress < COMPLETION_THRESHOLD),
      cardsById,
    ).filter((card) => card.available && !hiddenItemIds.has(card.id)),
  STABLE_RESULT,
);

/** Returns the tombstone of a deleted highlight. */
export function selectHighlightRecord(state: RootState, id: string): HighlightRecord | undefined {
  return selectPendingHighlights(state)[id] ?? state.replica.highlights[id];
}

export function selectHighlight(state: RootState, id: string): SavedHighlight | undefined {
  const record = selectHighlightRecord(state, id);
  return record?.deleted ? undefined : record;
}

/** Newest first. */
export const selectHighlights = createSelector(
  [(state: RootState) => state.replica.highlights, selectPendingHighlights],
  (confirmed, pending) =>
    sortNewestFirst(
      Object.values({ ...confirmed, ...pending }).filter((record) => !record.deleted),
      ({ createdAt }) => createdAt,
    ),
);

/** False until the first pull on this device has returned. */
export const selectIsLibraryLoaded = (state: RootState) => state.replica.cursor !== null;

export const selectHasPullFailed = (state: RootState) => state.replica.hasPullFailed;
