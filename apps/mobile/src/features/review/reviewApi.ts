import { baseApi } from '@/api/baseApi';
import type { ReviewList } from '@/api/generated/schema';

export const reviewApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listReviews: build.query<ReviewList, void>({ query: () => '/reviews', providesTags: ['Tier'] }),
  }),
});

export const { useListReviewsQuery } = reviewApi;
