import type {
  EpisodeSelection,
  EpisodeSelectionResult,
  FeedEpisodeList,
  FollowedFeedList,
  FollowedFeedRecord,
  ImportList,
  ImportRecord,
  LinkImportRequest,
} from '@/api/generated/schema';
import { CURSOR_PAGINATION } from '@/api/pagination';

import { adminApi } from './adminApi';

const getImportUrl = (jobId: string) => `/admin/imports/${encodeURIComponent(jobId)}`;

export const {
  useListImportsInfiniteQuery,
  useGetImportQuery,
  useImportLinkMutation,
  useRetryImportMutation,
  useDismissImportMutation,
  useListEpisodesInfiniteQuery,
  useSelectEpisodesMutation,
  useListFollowedFeedsQuery,
  useRefreshFollowedFeedMutation,
  useUnfollowFeedMutation,
} = adminApi.injectEndpoints({
  endpoints: (build) => ({
    listImports: build.infiniteQuery<ImportList, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam: cursor }) => ({ url: '/admin/imports', params: { cursor } }),
      providesTags: ['Admin'],
    }),
    getImport: build.query<ImportRecord, string>({
      query: getImportUrl,
      providesTags: ['Admin'],
    }),
    importLink: build.mutation<ImportRecord, LinkImportRequest>({
      query: (data) => ({ method: 'POST', url: '/admin/imports', data }),
      invalidatesTags: ['Admin'],
    }),
    retryImport: build.mutation<ImportRecord, string>({
      query: (jobId) => ({ method: 'POST', url: `${getImportUrl(jobId)}/retry` }),
      invalidatesTags: ['Admin'],
    }),
    dismissImport: build.mutation<unknown, string>({
      query: (jobId) => ({ method: 'DELETE', url: getImportUrl(jobId) }),
      invalidatesTags: ['Admin'],
    }),
    listEpisodes: build.infiniteQuery<FeedEpisodeList, { jobId: string; q: string }, string | null>(
      {
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg: { jobId, q }, pageParam: cursor }) => ({
          url: `${getImportUrl(jobId)}/episodes`,
          params: { q, cursor },
        }),
      },
    ),
    selectEpisodes: build.mutation<EpisodeSelectionResult, EpisodeSelection & { jobId: string }>({
      query: ({ jobId, ...data }) => ({
        method: 'POST',
        url: `${getImportUrl(jobId)}/episodes`,
        data,
      }),
      invalidatesTags: ['Admin'],
    }),
    listFollowedFeeds: build.query<FollowedFeedList, void>({
      query: () => '/admin/feeds',
      providesTags: ['Admin'],
    }),
    refreshFollowedFeed: build.mutation<FollowedFeedRecord, string>({
      query: (feedId) => ({ method: 'POST', url: `/admin/feeds/${feedId}/refresh` }),
      invalidatesTags: ['Admin'],
    }),
    unfollowFeed: build.mutation<unknown, string>({
      query: (feedId) => ({ method: 'DELETE', url: `/admin/feeds/${feedId}` }),
      invalidatesTags: ['Admin'],
    }),
  }),
});
