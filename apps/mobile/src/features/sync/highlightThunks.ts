import { randomUUID } from 'expo-crypto';

import type {
  Card,
  HighlightRecord,
  HighlightRequest,
  SavedHighlight,
} from '@/api/generated/schema';
import type { AppThunk } from '@/store/types';

import { getActionTime } from './clockSlice';
import { requestEnqueued, type OutboxEntry } from './outboxSlice';
import { cardReferenced, HIGHLIGHT_RECORD_TYPE } from './replicaSlice';
import { selectHighlight, selectHighlightRecord } from './selectors';

export const MAX_HIGHLIGHT_LENGTH = 1_000;
/** A note field must enforce this: the server refuses the whole highlight otherwise. */
export const MAX_NOTE_LENGTH = 2_000;

export type Passage = Pick<SavedHighlight, 'text'> &
  Partial<Pick<SavedHighlight, 'segmentId' | 'startSec' | 'chapterOrder' | 'note'>>;

function buildRequest(record: HighlightRecord): OutboxEntry['request'] {
  const { id, updatedAt } = record;
  if (record.deleted) return { method: 'DELETE', url: `/highlights/${id}`, params: { updatedAt } };
  const { itemId, segmentId, startSec, text, note, createdAt } = record;
  const data: HighlightRequest = {
    id,
    itemId,
    segmentId,
    startSec,
    text,
    note,
    createdAt,
    updatedAt,
  };
  return { method: 'POST', url: '/highlights', data };
}

/** Queues `record` as the next version of its highlight. */
function enqueueHighlight(record: HighlightRecord): AppThunk {
  return (dispatch, getState) => {
    const previousRecord = selectHighlightRecord(getState(), record.id);
    const nextRecord = {
      ...record,
      updatedAt: getActionTime(getState(), previousRecord?.updatedAt),
    };
    dispatch(
      requestEnqueued({
        recordType: HIGHLIGHT_RECORD_TYPE,
        recordId: record.id,
        request: buildRequest(nextRecord),
        optimisticRecord: nextRecord,
        rejectionMessage: `Couldn't ${record.deleted ? 'delete' : 'save'} your highlight`,
      }),
    );
  };
}

/** Creates and returns a highlight. Text beyond MAX_HIGHLIGHT_LENGTH code points is cut off. */
export function saveHighlight(card: Card, passage: Passage): AppThunk<SavedHighlight> {
  return (dispatch, getState) => {
    const createdAt = getActionTime(getState());
    const highlight: SavedHighlight = {
      id: randomUUID(),
      itemId: card.id,
      segmentId: passage.segmentId ?? null,
      startSec: passage.startSec ?? null,
      chapterOrder: passage.chapterOrder ?? null,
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

export function updateHighlightNote(id: string, note: string | null): AppThunk {
  return (dispatch, getState) => {
    const highlight = selectHighlight(getState(), id);
    if (highlight) dispatch(enqueueHighlight({ ...highlight, note }));
  };
}

export function deleteHighlight(id: string): AppThunk {
  return (dispatch, getState) => {
    const highlight = selectHighlight(getState(), id);
    if (highlight)
      dispatch(enqueueHighlight({ id, deleted: true, updatedAt: highlight.updatedAt }));
  };
}

/** Undoes a deletion. It takes the whole highlight because a tombstone has no content. */
export function restoreHighlight(highlight: SavedHighlight): AppThunk {
  return enqueueHighlight(highlight);
}
