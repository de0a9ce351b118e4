import type { AxiosRequestConfig } from 'axios';

import type {
  AdminItem,
  AdminItemPage,
  AdminSegmentList,
  CardList,
  GenerationRequest,
  ItemChanges,
  ItemPreview,
  NewSegment,
  SegmentChanges,
  SegmentOrder,
} from '@/api/generated/schema';
import { CURSOR_PAGINATION } from '@/api/pagination';

import { adminApi } from './adminApi';

export type ConsoleTab = 'queue' | 'published' | 'withdrawn';
export type PreviewTier = 'free' | 'premium';
type ItemAction = 'draft' | 'review' | 'publish' | 'withdraw' | 'narrate';

interface SegmentReference {
  segmentId: string;
}

export const getItemUrl = (itemId: string) => `/admin/items/${encodeURIComponent(itemId)}`;

const itemQueriesApi = adminApi.injectEndpoints({
  endpoints: (build) => ({
    listAdminItems: build.infiniteQuery<
      AdminItemPage,
      { status: ConsoleTab; q: string },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/admin/items',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Admin'],
    }),
    getAdminItem: build.query<AdminItem, string>({ query: getItemUrl, providesTags: ['Admin'] }),
    getAdminTranscript: build.query<AdminSegmentList, string>({
      query: (itemId) => `${getItemUrl(itemId)}/transcript`,
      providesTags: ['Admin'],
    }),
    getAdminRelatedItems: build.query<CardList, string>({
      query: (itemId) => `${getItemUrl(itemId)}/related`,
      providesTags: ['Admin'],
    }),
    getItemPreview: build.query<ItemPreview, { itemId: string; tier: PreviewTier }>({
      query: ({ itemId, tier }) => ({ url: `${getItemUrl(itemId)}/preview`, params: { tier } }),
      providesTags: ['Admin'],
    }),
  }),
});

const itemChangesApi = adminApi.injectEndpoints({
  endpoints: (build) => {
    /** A change that returns the whole item. `buildRequest` gives a URL relative to the item's. */
    function defineItemChange<Change>(
      buildRequest: (change: Change) => AxiosRequestConfig,
      applyOptimistically?: (item: AdminItem, change: Change) => void,
    ) {
      return build.mutation<AdminItem, Change & { itemId: string }>({
        query: (change) => {
          const { url = '', ...request } = buildRequest(change);
          return { ...request, url: getItemUrl(change.itemId) + url };
        },
        invalidatesTags: ['Admin'],
        async onQueryStarted(change, { dispatch, queryFulfilled }) {
          const updateItem = (recipe: (item: AdminItem) => AdminItem | void) =>
            dispatch(itemQueriesApi.util.updateQueryData('getAdminItem', change.itemId, recipe));
          const patch = updateItem((item) => applyOptimistically?.(item, change));
          await queryFulfilled.then(({ data }) => updateItem(() => data), patch.undo);
        },
      });
    }

    return {
      updateAdminItem: defineItemChange<{ changes: ItemChanges }>(
        ({ changes }) => ({ method: 'PATCH', data: changes }),
        (item, { changes }) => {
          item.featured = changes.featured ?? item.featured;
        },
      ),
      runItemAction: defineItemChange<{ action: ItemAction }>(({ action }) => ({
        method: 'POST',
        url: `/${action}`,
      })),
      generateItem: defineItemChange<GenerationRequest>(({ parts, edits }) => ({
        method: 'POST',
        url: '/generate',
        data: { parts, edits },
      })),
      addSegment: defineItemChange<{ segment: NewSegment }>(({ segment }) => ({
        method: 'POST',
        url: '/segments',
        data: segment,
      })),
      updateSegment: defineItemChange<SegmentReference & { changes: SegmentChanges }>(
        ({ segmentId, changes }) => ({
          method: 'PATCH',
          url: `/segments/${segmentId}`,
          data: changes,
        }),
      ),
      deleteSegment: defineItemChange<SegmentReference>(({ segmentId }) => ({
        method: 'DELETE',
        url: `/segments/${segmentId}`,
      })),
      reorderSegments: defineItemChange<SegmentOrder>(
        ({ kind, segmentIds }) => ({
          method: 'PUT',
          url: '/segment-order',
          data: { kind, segmentIds },
        }),
        (item, { segmentIds }) => {
          item.segments.sort((a, b) => segmentIds.indexOf(a.id) - segmentIds.indexOf(b.id));
        },
      ),
      removeNarration: defineItemChange<SegmentReference>(({ segmentId }) => ({
        method: 'DELETE',
        url: `/segments/${segmentId}/narration`,
      })),
      deleteAdminItem: build.mutation<unknown, string>({
        query: (itemId) => ({ method: 'DELETE', url: getItemUrl(itemId) }),
        invalidatesTags: ['Admin'],
      }),
    };
  },
});

export const {
  useListAdminItemsInfiniteQuery,
  useGetAdminItemQuery,
  useGetAdminTranscriptQuery,
  useGetAdminRelatedItemsQuery,
  useGetItemPreviewQuery,
} = itemQueriesApi;

export const {
  useUpdateAdminItemMutation,
  useRunItemActionMutation,
  useGenerateItemMutation,
  useAddSegmentMutation,
  useUpdateSegmentMutation,
  useDeleteSegmentMutation,
  useReorderSegmentsMutation,
  useRemoveNarrationMutation,
  useDeleteAdminItemMutation,
} = itemChangesApi;
