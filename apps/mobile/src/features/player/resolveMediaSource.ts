import { findDownloadedAudioUri } from '@/features/downloads/downloadedContent';
import type { AppThunk } from '@/store/types';

import { mediaApi } from './mediaApi';
import { getMediaId, type Track } from './tracks';

/** A link is reused for this long, which covers the prefetch of the next track's link. */
const MAX_LINK_AGE_SEC = 120;

interface MediaSource {
  uri: string;
  expiresAt: string | null;
}

/** Returns the track's downloaded file, or else a signed link. Rejects with an ApiFailure. */
export function resolveMediaSource(
  track: Track,
  { isRenewal = false } = {},
): AppThunk<Promise<MediaSource>> {
  return async (dispatch) => {
    const mediaId = getMediaId(track);
    const fileUri = await dispatch(findDownloadedAudioUri(track.card.id, mediaId));
    if (fileUri) return { uri: fileUri, expiresAt: null };

    const { url, expiresAt } = await dispatch(
      mediaApi.endpoints.getMediaLink.initiate(mediaId, {
        subscribe: false,
        forceRefetch: isRenewal || MAX_LINK_AGE_SEC,
      }),
    ).unwrap();
    return { uri: url, expiresAt };
  };
}
