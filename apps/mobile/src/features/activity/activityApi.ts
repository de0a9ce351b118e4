import { baseApi } from '@/api/baseApi';
import type { RecentActivity } from '@/api/generated/schema';

import type { LocalDate } from './localDate';

export const activityApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getRecentActivity: build.query<RecentActivity, LocalDate>({
      query: (since) => ({ url: '/activity', params: { since } }),
    }),
  }),
});

export const { useGetRecentActivityQuery } = activityApi;
