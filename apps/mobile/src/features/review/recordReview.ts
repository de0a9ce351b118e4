import type { ReviewRecord } from '@/api/generated/schema';
import { getLocalDate } from '@/features/activity/localDate';
import { getActionTime } from '@/features/sync/clockSlice';
import { requestEnqueued } from '@/features/sync/outboxSlice';
import type { AppThunk } from '@/store/types';

import { REVIEW_RECORD_TYPE } from './reviewSlice';
import { selectReviews } from './selectors';

/** `isRecalled` is true for "Got it" and false for "Show again". */
export function recordReview(highlightId: string, isRecalled: boolean): AppThunk {
  return (dispatch, getState) => {
    const previous = selectReviews(getState())[highlightId];
    const today = getLocalDate();
    // A double tap must not advance the schedule twice.
    if (previous?.reviewedOn === today) return;
    const review: ReviewRecord = {
      highlightId,
      recallCount: isRecalled ? (previous?.recallCount ?? 0) + 1 : 0,
      reviewedOn: today,
      reviewedAt: getActionTime(getState(), previous?.reviewedAt),
    };
    dispatch(
      requestEnqueued({
        recordType: REVIEW_RECORD_TYPE,
        recordId: highlightId,
        request: { method: 'PUT', url: '/reviews', data: review },
        optimisticRecord: review,
        rejectionMessage: "Couldn't save your review",
      }),
    );
  };
}
