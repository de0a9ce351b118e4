import { baseApi } from '@/api/baseApi';
import type { CardList } from '@/api/generated/schema';
import { enableOfflineCache } from '@/api/offlineCache';
import { cardListShape } from '@/api/shapes';

const wikiApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getRelatedItems: build.query<CardList, string>({
      query: (itemId) => `/items/${encodeURIComponent(itemId)}/related`,
      providesTags: (result) => result?.items.map(({ id }) => ({ type: 'Item', id })) ?? [],
    }),
  }),
});

enableOfflineCache(wikiApi.endpoints.getRelatedItems, cardListShape);

export const { useGetRelatedItemsQuery } = wikiApi;
