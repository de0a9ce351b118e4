import * as v from 'valibot';

import { baseApi } from '@/api/baseApi';
import type {
  AskRequest,
  AskResponse,
  Roadmap,
  RoadmapList,
  SuggestionList,
  Thread,
  ThreadList,
} from '@/api/generated/schema';
import { enableOfflineCache, enableOfflinePageCache } from '@/api/offlineCache';
import { CURSOR_PAGINATION } from '@/api/pagination';
import { cardShape } from '@/api/shapes';
import { buildContentTags } from '@/api/tags';

export const MAX_QUESTION_LENGTH = 2000;

interface SuggestionArguments {
  itemId: string | null;
  /** Not sent. As part of the cache key, a change of interests requests new suggestions. */
  interests: string[] | undefined;
}

export const assistantApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Thread', 'History'] })
  .injectEndpoints({
    endpoints: (build) => ({
      askAssistant: build.mutation<AskResponse, AskRequest>({
        query: (data) => ({ method: 'POST', url: '/ai/ask', data }),
        // Also after a failure: the server may have answered a request that timed out.
        invalidatesTags: ['User', 'History'],
      }),
      getSuggestions: build.query<SuggestionList, SuggestionArguments>({
        query: ({ itemId }) => ({ url: '/ai/suggestions', params: { itemId } }),
        providesTags: (list) => buildContentTags(list?.items.map(({ card }) => card)),
      }),
      getThread: build.query<Pick<Thread, 'messages' | 'cards'>, string>({
        query: (id) => `/ai/threads/${encodeURIComponent(id)}`,
        providesTags: (thread, _error, id) => [
          { type: 'Thread', id },
          ...buildContentTags(thread?.cards),
        ],
      }),
      listThreads: build.infiniteQuery<ThreadList, void, string | null>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam: cursor }) => ({ url: '/ai/threads', params: { cursor } }),
        providesTags: ['History'],
      }),
      getRoadmap: build.query<Roadmap, string>({
        query: (id) => `/ai/roadmaps/${encodeURIComponent(id)}`,
        providesTags: (roadmap) => buildContentTags(roadmap?.cards),
      }),
      listRoadmaps: build.infiniteQuery<RoadmapList, void, string | null>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam: cursor }) => ({ url: '/ai/roadmaps', params: { cursor } }),
        providesTags: ['History'],
      }),
    }),
  });

const roadmapShape = v.object({
  id: v.string(),
  title: v.string(),
  steps: v.array(v.object({ title: v.string(), itemIds: v.array(v.string()) })),
  cards: v.array(cardShape),
});

enableOfflineCache(assistantApi.endpoints.getRoadmap, roadmapShape);
enableOfflinePageCache(
  assistantApi.endpoints.listRoadmaps,
  v.object({ items: v.array(roadmapShape) }),
);

export const {
  useGetSuggestionsQuery,
  useGetThreadQuery,
  useListThreadsInfiniteQuery,
  useGetRoadmapQuery,
  useListRoadmapsInfiniteQuery,
} = assistantApi;
