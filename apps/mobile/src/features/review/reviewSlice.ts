import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { ReviewRecord } from '@/api/generated/schema';
import { requestAcknowledged } from '@/features/sync/outboxSlice';
import { selectLatest } from '@/features/sync/selectLatest';

import { reviewApi } from './reviewApi';

export const REVIEW_RECORD_TYPE = 'review';

/** Reviews as the server last reported them, by highlight id. Selectors add pending writes. */
export const reviewSchema = v.object({
  reviews: v.record(
    v.string(),
    v.object({
      highlightId: v.string(),
      recallCount: v.number(),
      reviewedOn: v.string(),
      reviewedAt: v.string(),
    }),
  ),
  isLoaded: v.boolean(),
});

type ReviewState = v.InferOutput<typeof reviewSchema>;

const initialState: ReviewState = { reviews: {}, isLoaded: false };

/** A list request runs beside the queue, so its response can be older than an acknowledgement. */
function storeReview({ reviews }: ReviewState, review: ReviewRecord): void {
  reviews[review.highlightId] = selectLatest(reviews[review.highlightId], review, 'reviewedAt');
}

export const reviewSlice = createSlice({
  name: 'review',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(requestAcknowledged, (state, { payload: { entry, response } }) => {
        if (entry.recordType === REVIEW_RECORD_TYPE) storeReview(state, response as ReviewRecord);
      })
      .addMatcher(reviewApi.endpoints.listReviews.matchFulfilled, (state, { payload }) => {
        for (const review of payload.items) storeReview(state, review);
        state.isLoaded = true;
      });
  },
});
