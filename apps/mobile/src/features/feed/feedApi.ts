import * as v from 'valibot';

import { baseApi } from '@/api/baseApi';
import type { FeaturedList, FeedPage } from '@/api/generated/schema';
import { enableOfflineCache, enableOfflinePageCache } from '@/api/offlineCache';
import { CURSOR_PAGINATION } from '@/api/pagination';
import { cardListShape } from '@/api/shapes';
import { buildContentTags } from '@/api/tags';
import type { ContentType } from '@/components/contentTypes';
import type { RootState } from '@/store/types';

import { selectRefreshSeenIds } from './feedSlice';

const RETENTION_SEC = 60 * 60;

interface FeedArguments {
  type: ContentType | undefined;
  /** Not sent. As part of the cache key, a change of interests starts a new feed. */
  interests: string[];
}

interface ReceivedFeedPage extends FeedPage {
  /** Milliseconds since the epoch. */
  receivedAt: number;
}

export const feedApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getFeed: build.infiniteQuery<ReceivedFeedPage, FeedArguments, string | null>({
      // The unfiltered feed is the offline fallback while a filter is selected.
      keepUnusedDataFor: RETENTION_SEC,
      infiniteQueryOptions: {
        ...CURSOR_PAGINATION,
        refetchCachedPages: false,
      },
      async queryFn({ queryArg, pageParam: cursor }, { getState }, _options, baseQuery) {
        const seenIds = cursor ? null : selectRefreshSeenIds(getState() as RootState);
        const params = { type: queryArg.type, cursor, seen: seenIds?.join(',') };
        const result = await baseQuery({ url: '/feed', params });
        if (result.error) return { error: result.error };
        return { data: { ...(result.data as FeedPage), receivedAt: Date.now() } };
      },
    }),
    getFeatured: build.query<FeaturedList, void>({
      query: () => '/feed/featured',
      providesTags: (list) => buildContentTags(list?.items),
    }),
  }),
});

enableOfflinePageCache(
  feedApi.endpoints.getFeed,
  v.object({ ...cardListShape.entries, receivedAt: v.number() }),
);
enableOfflineCache(
  feedApi.endpoints.getFeatured,
  v.object({ ...cardListShape.entries, lockedCount: v.number() }),
);

export const { useGetFeedInfiniteQuery, useGetFeaturedQuery } = feedApi;
