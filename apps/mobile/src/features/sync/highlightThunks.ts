import { randomUUID } from 'expo-crypto';

import type { Card, Highlight } from '@/api/generated/schema';
import type { AppThunk } from '@/store/types';

import { getActionTime } from './clockSlice';
import { requestEnqueued, type OutboxEntry } from './outboxSlice';
import { cardReferenced, HIGHLIGHT_RECORD_TYPE } from './replicaSlice';
import { selectHighlight } from './selectors';

export const MAX_HIGHLIGHT_LENGTH = 1_000;

export type Passage = Pick<Highlight, 'text'> &
  Partial<Pick<Highlight, 'segmentId' | 'startSec' | 'note'>>;

function buildRequest(highlight: Highlight): OutboxEntry['request'] {
  const { id, itemId, segmentId, startSec, text, note, updatedAt } = highlight;
  return highlight.deleted
    ? { method: 'DELETE', url: `/highlights/${id}`, params: { updatedAt } }
    : {
        method: 'POST',
        url: '/highlights',
        data: { id, itemId, segmentId, startSec, text, note, updatedAt },
      };
}

function enqueueHighlight(highlight: Highlight) {
  return requestEnqueued({
    recordType: HIGHLIGHT_RECORD_TYPE,
    recordId: highlight.id,
    request: buildRequest(highlight),
    optimisticRecord: highlight,
    rejectionMessage: highlight.deleted
      ? "Couldn't delete your highlight"
      : "Couldn't save your highlight",
  });
}

/** Creates and returns a highlight. Text beyond MAX_HIGHLIGHT_LENGTH code points is cut off. */
export function saveHighlight(card: Card, passage: Passage): AppThunk<Highlight> {
  return (dispatch, getState) => {
    const createdAt = getActionTime(getState());
    const highlight: Highlight = {
      id: randomUUID(),
      itemId: card.id,
      segmentId: passage.segmentId ?? null,
      startSec: passage.startSec ?? null,
      text: [...passage.text].slice(0, MAX_HIGHLIGHT_LENGTH).join(''),
      note: passage.note ?? null,
      deleted: false,
      createdAt,
      updatedAt: createdAt,
    };
    dispatch(cardReferenced(card));
    dispatch(enqueueHighlight(highlight));
    return highlight;
  };
}

function reviseHighlight(id: string, changes: Partial<Highlight>): AppThunk {
  return (dispatch, getState) => {
    const highlight = selectHighlight(getState(), id);
    if (!highlight) return;
    const updatedAt = getActionTime(getState(), highlight.updatedAt);
    dispatch(enqueueHighlight({ ...highlight, ...changes, updatedAt }));
  };
}

export function updateHighlightNote(id: string, note: string | null): AppThunk {
  return reviseHighlight(id, { note });
}

export function deleteHighlight(id: string): AppThunk {
  return reviseHighlight(id, { deleted: true });
}

/** Undoes a deletion. It takes the whole highlight because a tombstone may lack its text. */
export function restoreHighlight(highlight: Highlight): AppThunk {
  return (dispatch, getState) => {
    const previousTime = (selectHighlight(getState(), highlight.id) ?? highlight).updatedAt;
    const updatedAt = getActionTime(getState(), previousTime);
    dispatch(enqueueHighlight({ ...highlight, deleted: false, updatedAt }));
  };
}
