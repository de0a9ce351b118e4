import { baseApi } from '@/api/baseApi';
import type { SearchResultList } from '@/api/generated/schema';
import { CURSOR_PAGINATION } from '@/api/pagination';
import { buildContentTags } from '@/api/tags';
import type { ContentType } from '@/components/contentTypes';

export const MAX_QUERY_LENGTH = 500;

interface SearchArguments {
  q: string;
  type: ContentType | undefined;
}

const searchApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchCatalog: build.infiniteQuery<SearchResultList, SearchArguments, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/search',
        params: { ...queryArg, cursor },
      }),
      providesTags: (result) => buildContentTags(result?.pages.flatMap(({ items }) => items)),
    }),
  }),
});

export const { useSearchCatalogInfiniteQuery } = searchApi;
