import * as v from 'valibot';

import { baseApi } from '@/api/baseApi';
import type { Item, SegmentList } from '@/api/generated/schema';
import { enableOfflineCache } from '@/api/offlineCache';
import { cardShape } from '@/api/shapes';

export const segmentListShape = v.object({
  items: v.array(v.object({ id: v.string(), kind: v.string() })),
});

const getItemUrl = (itemId: string) => `/items/${encodeURIComponent(itemId)}`;

export const catalogApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getItem: build.query<Item, string>({
      query: getItemUrl,
      providesTags: (_result, _error, id) => ['Tier', { type: 'Item', id }],
    }),
    getSegments: build.query<SegmentList, string>({
      query: (itemId) => `${getItemUrl(itemId)}/segments`,
      providesTags: (_result, _error, id) => ['Tier', { type: 'Item', id }],
    }),
  }),
});

enableOfflineCache(catalogApi.endpoints.getItem, cardShape);
enableOfflineCache(catalogApi.endpoints.getSegments, segmentListShape);

export const { useGetItemQuery, useGetSegmentsQuery } = catalogApi;
