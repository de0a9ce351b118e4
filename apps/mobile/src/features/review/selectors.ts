import { createSelector } from '@reduxjs/toolkit';

import type { ReviewRecord } from '@/api/generated/schema';
import type { LocalDate } from '@/features/activity/localDate';
import { selectIsPremium, selectUser } from '@/features/session/sessionSlice';
import {
  createPendingRecordsSelector,
  selectHighlights,
  selectIsLibraryLoaded,
} from '@/features/sync/selectors';
import type { RootState } from '@/store/types';

import { REVIEW_RECORD_TYPE } from './reviewSlice';
import { buildReviewSession } from './schedule';

const FEATURE_ID = 'daily_review';

/** 'withheld' applies to every tier while the operator's list omits the feature. */
export function selectReviewAccess(state: RootState): 'granted' | 'needsPremium' | 'withheld' {
  const user = selectUser(state);
  if (user?.earlyAccessFeatures.includes(FEATURE_ID)) return 'granted';
  const isOffered = user?.premiumEarlyAccessFeatures.includes(FEATURE_ID);
  return isOffered && !selectIsPremium(state) ? 'needsPremium' : 'withheld';
}

export function selectIsReviewLoaded(state: RootState): boolean {
  return state.review.isLoaded && selectIsLibraryLoaded(state);
}

export const selectReviews = createSelector(
  [
    (state: RootState) => state.review.reviews,
    createPendingRecordsSelector<ReviewRecord>(REVIEW_RECORD_TYPE),
  ],
  (confirmed, pending) => ({ ...confirmed, ...pending }),
);

export const selectReviewSession = createSelector(
  [selectHighlights, selectReviews, (_state: RootState, today: LocalDate) => today],
  buildReviewSession,
);
