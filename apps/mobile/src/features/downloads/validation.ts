import type { DownloadInventory, DownloadValidation } from '@/api/generated/schema';
import { sendRequest } from '@/api/sendRequest';
import { syncStoreEntitlement } from '@/features/billing/billingThunks';
import { selectIsPremium } from '@/features/session/sessionSlice';
import { getActionTime } from '@/features/sync/clockSlice';
import type { AppThunk } from '@/store/types';

import { downloadFailed, downloadsValidated, overdueDownloadsExpired } from './downloadsSlice';
import { deleteUnusedFiles, removeDownloads, requeueDownloads } from './downloadThunks';
import { selectStoredDownloads } from './selectors';

/** Expires overdue downloads, then reports the rest. Resolves to the server's answer, if any. */
export function validateDownloads(): AppThunk<Promise<DownloadValidation | undefined>> {
  return async (dispatch, getState) => {
    dispatch(overdueDownloadsExpired(getActionTime(getState())));
    const items = selectStoredDownloads(getState()).map(({ card, localPath, bytes, state }) => ({
      itemId: card.id,
      localPath,
      bytes,
      state,
    }));
    const data: DownloadInventory = { items };
    const { data: validation } = await dispatch(
      sendRequest<DownloadValidation>({ method: 'PUT', url: '/downloads', data }),
    );
    if (validation) {
      const localPaths = items.map(({ localPath }) => localPath);
      dispatch(downloadsValidated({ ...validation, localPaths }));
    }
    return validation;
  };
}

/** A phone restored from a backup can have the records without the files. */
function failDownloadsWithMissingAudio(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileStore }) => {
    for (const download of selectStoredDownloads(getState())) {
      const { state, audioPathsByMediaId, bytes, localPath } = download;
      if (state !== 'done') continue;
      const paths = Object.values(audioPathsByMediaId);
      const sizes = await Promise.all(paths.map((path) => fileStore.getFileSize(path)));
      if (sizes.reduce((sum, size) => sum + size, 0) < bytes) {
        dispatch(downloadFailed({ localPath, bytes, reason: 'incomplete' }));
      }
    }
  };
}

/**
 * A renewal reaches the server only with its receipt, so that is sent first. Offline, the files
 * of a subscription that was set to renew are kept, unplayable, until the server can be asked.
 */
function deleteDownloadsIfPremiumEnded(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(syncStoreEntitlement());
    const validation = await dispatch(validateDownloads());
    const state = getState();
    const hasPremiumEnded = validation
      ? Object.values(validation.expiryReasons).includes('premium_ended')
      : !selectIsPremium(state) && !state.downloads.isRenewalExpected;
    if (hasPremiumEnded) await dispatch(removeDownloads(Object.keys(state.downloads.byItemId)));
  };
}

/** Runs at launch: restarts interrupted transfers, re-validates, and deletes expired files. */
export function restoreDownloads(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(overdueDownloadsExpired(getActionTime(getState())));
    dispatch(
      requeueDownloads(({ state, reason }) => state === 'downloading' || reason === 'network'),
    );
    await dispatch(failDownloadsWithMissingAudio());
    if (selectStoredDownloads(getState()).length > 0) {
      await dispatch(deleteDownloadsIfPremiumEnded());
    }
    await dispatch(deleteUnusedFiles());
  };
}
