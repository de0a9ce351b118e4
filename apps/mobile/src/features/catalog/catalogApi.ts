import * as v from 'valibot';

import { baseApi } from '@/api/baseApi';
import type { Item, SegmentList } from '@/api/generated/schema';
import { enableOfflineCache } from '@/api/offlineCache';
import { sendRequest, type ApiResult } from '@/api/sendRequest';
import { cardShape } from '@/api/shapes';
import { selectIsOnline } from '@/features/connectivity/connectivitySlice';
import {
  readDownloadedContent,
  type DownloadedContent,
} from '@/features/downloads/downloadedContent';
import type { AppDispatch, AppThunk } from '@/store/types';

const segmentListShape = v.object({
  items: v.array(v.object({ id: v.string(), kind: v.string() })),
  lockStartSeconds: v.record(v.string(), v.number()),
});

/** Requests `part` of an item. A download answers instead offline and when the request fails. */
function fetchItemPart<Part extends keyof DownloadedContent>(
  itemId: string,
  part: Part,
): AppThunk<Promise<ApiResult<DownloadedContent[Part]>>> {
  return async (dispatch, getState) => {
    const readDownloadedPart = async () => (await dispatch(readDownloadedContent(itemId)))?.[part];
    const offlineData = selectIsOnline(getState()) ? undefined : await readDownloadedPart();
    if (offlineData) return { data: offlineData };

    const url = `/items/${encodeURIComponent(itemId)}${part === 'segments' ? '/segments' : ''}`;
    const result = await dispatch(sendRequest<DownloadedContent[Part]>({ url }));
    if (!result.error || result.error.kind === 'notFound') return result;
    const data = await readDownloadedPart();
    return data ? { data } : result;
  };
}

export const catalogApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getItem: build.query<Item, string>({
      queryFn: (id, { dispatch }) => (dispatch as AppDispatch)(fetchItemPart(id, 'item')),
      providesTags: (_result, _error, id) => ['Tier', { type: 'Item', id }],
    }),
    getSegments: build.query<SegmentList, string>({
      queryFn: (id, { dispatch }) => (dispatch as AppDispatch)(fetchItemPart(id, 'segments')),
      providesTags: (_result, _error, id) => ['Tier', { type: 'Item', id }],
    }),
  }),
});

enableOfflineCache(catalogApi.endpoints.getItem, cardShape);
enableOfflineCache(catalogApi.endpoints.getSegments, segmentListShape);

export const { useGetItemQuery, useGetSegmentsQuery } = catalogApi;
