import type {
  Card,
  InteractionKind,
  InteractionRecord,
  InteractionRequest,
} from '@/api/generated/schema';
import { clampProgress } from '@/components/progressValue';
import type { AppThunk } from '@/store/types';

import { getActionTime } from './clockSlice';
import { requestEnqueued } from './outboxSlice';
import { cardReferenced, getInteractionId, INTERACTION_RECORD_TYPE } from './replicaSlice';
import { COMPLETION_THRESHOLD, selectInteraction, selectIsActive } from './selectors';

export interface ItemPosition {
  /** From 0 to 1. */
  progress: number;
  positionSec?: number;
  segmentId?: string;
}

const REJECTION_MESSAGES: Partial<Record<InteractionKind, string>> = {
  like: "Couldn't update your like",
  save: "Couldn't update your saved items",
  hide: "Couldn't update your feed",
};

function enqueueInteraction(
  card: Card,
  kind: InteractionKind,
  fields: { active: boolean } & Partial<ItemPosition>,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const at = getActionTime(state, selectInteraction(state, card.id, kind)?.at);
    const interaction: InteractionRequest = { itemId: card.id, kind, at, ...fields };
    const optimisticRecord: InteractionRecord = {
      ...interaction,
      at,
      active: fields.active,
      progress: fields.progress ?? null,
      positionSec: fields.positionSec ?? null,
      segmentId: fields.segmentId ?? null,
      progressAt: fields.progress === undefined ? null : at,
    };
    dispatch(cardReferenced(card));
    dispatch(
      requestEnqueued({
        recordType: INTERACTION_RECORD_TYPE,
        recordId: getInteractionId(interaction),
        request: { method: 'POST', url: '/interactions', data: interaction },
        optimisticRecord,
        rejectionMessage: REJECTION_MESSAGES[kind],
      }),
    );
  };
}

export function setInteraction(
  card: Card,
  kind: Exclude<InteractionKind, 'view'>,
  active: boolean,
): AppThunk {
  return enqueueInteraction(card, kind, { active });
}

export function toggleInteraction(card: Card, kind: 'like' | 'save'): AppThunk {
  return (dispatch, getState) => {
    dispatch(setInteraction(card, kind, !selectIsActive(getState(), card.id, kind)));
  };
}

/** Records the first opening only: a later one would replace the pending position. */
export function recordView(card: Card): AppThunk {
  return (dispatch, getState) => {
    if (!selectInteraction(getState(), card.id, 'view')) {
      dispatch(enqueueInteraction(card, 'view', { active: true }));
    }
  };
}

export function recordProgress(card: Card, position: ItemPosition): AppThunk {
  return (dispatch, getState) => {
    // A player that does not know its duration yet yields NaN.
    const progress = clampProgress(position.progress);
    dispatch(enqueueInteraction(card, 'view', { ...position, progress, active: true }));
    // A separate record, so that starting again before the next sync does not lose the completion.
    if (progress >= COMPLETION_THRESHOLD && !selectIsActive(getState(), card.id, 'complete')) {
      dispatch(setInteraction(card, 'complete', true));
    }
  };
}
