import { toast } from 'sonner-native';

import { mapFailure } from '@/api/failure';
import type { Card, SavedHighlight, ShareLink, ShareLinkRequest } from '@/api/generated/schema';
import { sendRequest, type ApiResult } from '@/api/sendRequest';
import { setInteraction } from '@/features/sync/interactionThunks';
import { selectOutboxEntries } from '@/features/sync/outboxSlice';
import { HIGHLIGHT_RECORD_TYPE } from '@/features/sync/replicaSlice';
import type { SharedLink } from '@/services/shareService';
import type { AppThunk } from '@/store/types';

const FAILURE_TOAST = { id: 'share-failed', duration: 8_000 };

function requestShareLink(data: ShareLinkRequest): AppThunk<Promise<ApiResult<ShareLink>>> {
  return async (dispatch, getState) => {
    // The server must have the highlight. Queued requests are idempotent, so sending twice is safe.
    const pendingEntry = selectOutboxEntries(getState()).find(
      ({ recordType, recordId }) =>
        recordType === HIGHLIGHT_RECORD_TYPE && recordId === data.highlightId,
    );
    const error = pendingEntry && (await dispatch(sendRequest(pendingEntry.request))).error;
    if (error) return { error };
    return dispatch(sendRequest<ShareLink>({ method: 'POST', url: '/share-links', data }));
  };
}

/** Opens the system share sheet with a link to `target`. A failure shows a toast with Retry. */
export function shareLink(
  target: ShareLinkRequest,
  text: Omit<SharedLink, 'url'>,
  onShared?: () => void,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sharing }) => {
    toast.dismiss(FAILURE_TOAST.id);
    try {
      const { data: link, error } = await dispatch(requestShareLink(target));
      if (error) throw error;
      if (await sharing.shareLink({ ...text, url: link.url })) onShared?.();
    } catch (error) {
      const { kind, message } = mapFailure(error);
      const action = {
        label: 'Retry',
        onClick: () => void dispatch(shareLink(target, text, onShared)),
      };
      toast.error(message, kind === 'notFound' ? FAILURE_TOAST : { ...FAILURE_TOAST, action });
    }
  };
}

/** Shares `card`, or one of its highlights. The note is never sent. */
export function shareContent(card: Card, highlight?: SavedHighlight): AppThunk<Promise<void>> {
  const { id: itemId, title } = card;
  const message = highlight?.text ? `“${highlight.text}”\n— ${title}` : title;
  return (dispatch) =>
    dispatch(
      shareLink({ itemId, highlightId: highlight?.id }, { title, message }, () =>
        dispatch(setInteraction(card, 'share', true)),
      ),
    );
}
