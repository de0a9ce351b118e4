import { mapFailure } from '@/api/failure';
import type { SegmentList } from '@/api/generated/schema';
import type { AppThunk } from '@/store/types';

import { catalogApi } from './catalogApi';

/** The result of `useGetSegmentsQuery`, or its offline copy, for thunks. Rejects with an ApiFailure. */
export function loadSegments(itemId: string): AppThunk<Promise<SegmentList>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      catalogApi.endpoints.getSegments.initiate(itemId, { subscribe: false }),
    );
    const failure = mapFailure(error);
    if (!data || failure.kind === 'notFound') throw failure;
    return data;
  };
}
