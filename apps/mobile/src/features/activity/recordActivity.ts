import type { ActivitySpanRequest } from '@/api/generated/schema';
import { requestEnqueued } from '@/features/sync/outboxSlice';
import type { AppThunk } from '@/store/types';

import { spanClosed, spanExtended } from './activitySlice';
import { buildSpans, type Span } from './spans';

/** A span is stored and queued at this length, which bounds the loss when the app is killed. */
const MAX_OPEN_SPAN_MS = 15_000;
/** Players report with jitter, so consecutive reports can leave a gap up to this long. */
const MAX_GAP_MS = 500;

const SPAN_RECORD_TYPE = 'activitySpan';

function isContinuation(openSpan: Span, span: Span): boolean {
  return (
    span.date === openSpan.date &&
    span.startMs <= openSpan.endMs + MAX_GAP_MS &&
    span.endMs >= openSpan.endMs
  );
}

/** Counts the last `elapsedSec` seconds as spent on the item. */
export function recordActivity(itemId: string, elapsedSec: number): AppThunk {
  return (dispatch, getState) => {
    for (const span of buildSpans(itemId, elapsedSec * 1000, getState().clock.offsetMs)) {
      const openSpan = getState().activity.openSpans[itemId];
      const isContinued = openSpan !== undefined && isContinuation(openSpan, span);
      if (openSpan && !isContinued) dispatch(closeSpan(openSpan));
      const extendedSpan = isContinued ? { ...openSpan, endMs: span.endMs } : span;
      if (extendedSpan.endMs - extendedSpan.startMs < MAX_OPEN_SPAN_MS) {
        dispatch(spanExtended(extendedSpan));
      } else {
        dispatch(closeSpan(extendedSpan));
        // An empty span at the end keeps the next report contiguous with this one.
        dispatch(spanExtended({ ...span, startMs: span.endMs }));
      }
    }
  };
}

export function closeOpenSpans(): AppThunk {
  return (dispatch, getState) => {
    for (const span of Object.values(getState().activity.openSpans)) dispatch(closeSpan(span));
  };
}

function closeSpan(span: Span): AppThunk {
  return (dispatch, getState) => {
    dispatch(spanClosed(span));
    if (span.endMs === span.startMs) return;
    // A merged span replaces its pending entry, so an hour of listening offline is one request.
    for (const mergedSpan of getState().activity.spans) {
      if (mergedSpan.startMs < span.endMs && span.startMs < mergedSpan.endMs) {
        dispatch(enqueueSpan(mergedSpan));
      }
    }
  };
}

function enqueueSpan({ itemId, date, startMs, endMs }: Span) {
  const data: ActivitySpanRequest = {
    itemId,
    date,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
  };
  return requestEnqueued({
    recordType: SPAN_RECORD_TYPE,
    recordId: `${itemId}:${startMs}`,
    request: { method: 'POST', url: '/activity/spans', data },
  });
}
