import type { UserDataExport } from '@/api/generated/schema';
import { sendRequest } from '@/api/sendRequest';
import { getLocalDate } from '@/features/activity/localDate';
import { selectCardsById, selectHighlights } from '@/features/sync/selectors';
import type { AppThunk } from '@/store/types';

import { buildHighlightsMarkdown } from './highlightsMarkdown';

/** Shares the replica's highlights, including unsent ones, so it works offline. */
export function exportHighlights(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { sharing }) => {
    await sharing.shareTextFile({
      fileName: `tangent-highlights-${getLocalDate()}.md`,
      mimeType: 'text/markdown',
      text: buildHighlightsMarkdown(selectHighlights(getState()), selectCardsById(getState())),
    });
  };
}

/** Rejects with an ApiFailure if the request fails. */
export function exportUserData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sharing }) => {
    const { data, error } = await dispatch(sendRequest<UserDataExport>({ url: '/me/export' }));
    if (error) throw error;
    await sharing.shareTextFile({
      fileName: `tangent-data-${getLocalDate()}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(data, null, 2),
    });
  };
}
