import { isAnyOf } from '@reduxjs/toolkit';
import { toast } from 'sonner-native';

import { selectIsOnline } from '@/features/connectivity/connectivitySlice';
import { serverEventReceived } from '@/features/events/serverEvents';
import { signedOut } from '@/features/session/sessionSlice';
import type { AppStartListening, AppThunk, RootState } from '@/store/types';

import {
  downloadCompleted,
  downloadFailed,
  downloadsRemoved,
  downloadStarted,
  type Download,
} from './downloadsSlice';
import { REASON_LABELS } from './downloadText';
import { requeueDownloads } from './downloadThunks';
import { getUserDirectory } from './paths';
import {
  selectDownloadProgress,
  selectIsDownloadAlertEnabled,
  selectNextDownload,
  selectStoredDownloads,
} from './selectors';
import { DownloadError } from './transferAudioFile';
import { transferDownload } from './transferDownload';
import { validateDownloads } from './validation';

const DOWNLOADS_ROUTE = '/library?tab=downloads';

function selectIsRunning(state: RootState, { card, localPath }: Download): boolean {
  const download = state.downloads.byItemId[card.id];
  return download?.localPath === localPath && download.state === 'downloading';
}

function sendCompletionAlert({ card }: Download): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { notifications }) => {
    if (!selectIsDownloadAlertEnabled(getState())) return;
    await notifications.schedule({
      id: `download-${card.id}`,
      title: 'Ready offline',
      body: card.title,
      route: DOWNLOADS_ROUTE,
    });
  };
}

/** Only a download that completes keeps its directory. */
function runDownload(download: Download, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileStore }) => {
    const { localPath } = download;
    try {
      const files = await dispatch(transferDownload(download, signal));
      if (selectIsRunning(getState(), download)) {
        dispatch(downloadCompleted({ localPath, ...files }));
        return dispatch(sendCompletionAlert(download));
      }
    } catch (error) {
      if (selectIsRunning(getState(), download)) {
        // Anything but a DownloadError comes from the file system.
        const reason = error instanceof DownloadError ? error.reason : 'incomplete';
        const { totalBytes } = selectDownloadProgress(getState());
        dispatch(downloadFailed({ localPath, reason, bytes: totalBytes }));
        // Offline, the download restarts by itself on reconnection.
        if (selectIsOnline(getState())) {
          toast.error(`Couldn't download. ${REASON_LABELS[reason]}.`, { id: 'download-failed' });
        }
      }
    }
    await fileStore.deleteDirectory(localPath);
  };
}

export function addDownloadListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state) => selectNextDownload(state) !== undefined,
    effect: async (_action, { condition, dispatch, getState }) => {
      const download = selectNextDownload(getState());
      if (!download) return;
      dispatch(downloadStarted({ localPath: download.localPath }));
      const controller = new AbortController();
      void dispatch(runDownload(download, controller.signal));
      // Cancelling and signing out remove the record, which aborts its transfer.
      await condition((_nextAction, state) => !selectIsRunning(state, download));
      controller.abort();
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnline(state) && !selectIsOnline(previousState),
    effect: (_action, { dispatch }) =>
      dispatch(requeueDownloads(({ reason }) => reason === 'network')),
  });

  startListening({
    matcher: isAnyOf(downloadCompleted, downloadFailed, downloadsRemoved),
    effect: (_action, { dispatch }) => void dispatch(validateDownloads()),
  });

  startListening({
    actionCreator: serverEventReceived,
    effect: ({ payload }, { dispatch, getState }) => {
      const hasDownloads = selectStoredDownloads(getState()).length > 0;
      if (hasDownloads && payload.event === 'item') void dispatch(validateDownloads());
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: ({ payload }, { extra }) =>
      extra.fileStore.deleteDirectory(getUserDirectory(payload.userId)),
  });
}
