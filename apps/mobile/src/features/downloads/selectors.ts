import { createSelector } from '@reduxjs/toolkit';

import { selectIsOnline } from '@/features/connectivity/connectivitySlice';
import { selectIsPremium, selectIsSignedIn } from '@/features/session/sessionSlice';
import type { RootState } from '@/store/types';

import type { Download } from './downloadsSlice';

/** Oldest first, as stored: the tier is not applied. */
export const selectStoredDownloads = createSelector(
  [(state: RootState) => state.downloads.byItemId],
  (byItemId) =>
    Object.values(byItemId).sort(
      (first, second) => Date.parse(first.queuedAt) - Date.parse(second.queuedAt),
    ),
);

/** Oldest first. On the free tier every download is expired. */
export const selectDownloads = createSelector(
  [selectStoredDownloads, (state: RootState) => selectIsPremium(state)],
  (downloads, isPremium): Download[] =>
    isPremium
      ? downloads
      : downloads.map((download) => ({ ...download, state: 'expired', reason: 'premium_ended' })),
);

const selectDownloadsByItemId = createSelector(
  [selectDownloads],
  (downloads) => new Map(downloads.map((download) => [download.card.id, download])),
);

export function selectDownload(state: RootState, itemId: string): Download | undefined {
  return selectDownloadsByItemId(state).get(itemId);
}

export const selectCompletedDownloads = createSelector([selectDownloads], (downloads) =>
  downloads.filter((download) => download.state === 'done'),
);

export const selectIsDownloadAlertEnabled = (state: RootState) => state.downloads.isAlertEnabled;

export const selectDownloadProgress = (state: RootState) => state.downloads.progress;

export const selectStorageUse = createSelector([selectCompletedDownloads], (downloads) => {
  const sumBytes = (type: Download['card']['type']) =>
    downloads.reduce((sum, { card, bytes }) => (card.type === type ? sum + bytes : sum), 0);
  const bytesByType = { podcast: sumBytes('podcast'), book: sumBytes('book') };
  return { bytesByType, totalBytes: bytesByType.podcast + bytesByType.book };
});

const selectFirstQueuedIfIdle = createSelector([selectDownloads], (downloads) =>
  downloads.some((download) => download.state === 'downloading')
    ? undefined
    : downloads.find((download) => download.state === 'queued'),
);

/** The download that can start now. They run one at a time. */
export function selectNextDownload(state: RootState): Download | undefined {
  return selectIsSignedIn(state) && selectIsOnline(state)
    ? selectFirstQueuedIfIdle(state)
    : undefined;
}
