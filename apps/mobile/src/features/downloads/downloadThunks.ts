import { toast } from 'sonner-native';

import type { Card } from '@/api/generated/schema';
import { openPaywall } from '@/features/navigation/openPaywall';
import { selectIsPremium, selectUser } from '@/features/session/sessionSlice';
import { getActionTime } from '@/features/sync/clockSlice';
import type { AppThunk } from '@/store/types';

import { downloadQueued, downloadsRemoved, type Download } from './downloadsSlice';
import { generateLocalPath, getUserDirectory } from './paths';
import { selectDownload, selectStoredDownloads } from './selectors';

/** The most that `PUT /downloads` accepts. */
const MAX_DOWNLOAD_COUNT = 1_000;

function enqueueDownload(card: Card, queuedAt: string): AppThunk {
  return (dispatch, getState) => {
    const user = selectUser(getState());
    if (user) dispatch(downloadQueued({ card, queuedAt, localPath: generateLocalPath(user.id) }));
  };
}

/** Starts or retries a download in response to a tap. Offline, it waits in the queue. */
export function requestDownload(card: Card): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectIsPremium(state)) return openPaywall('download_locked');
    const downloads = selectStoredDownloads(state);
    const previous = selectDownload(state, card.id);
    if (previous && previous.state !== 'failed' && previous.state !== 'expired') return;
    if (!previous && downloads.length >= MAX_DOWNLOAD_COUNT) {
      toast.error('Your downloads are full. Delete one to add another.');
      return;
    }
    dispatch(enqueueDownload(card, getActionTime(state, downloads.at(-1)?.queuedAt)));
    if (previous) void dispatch(deleteUnusedFiles());
  };
}

/** Queues the matching downloads again, from their first byte and in their original order. */
export function requeueDownloads(predicate: (download: Download) => boolean): AppThunk {
  return (dispatch, getState) => {
    for (const { card, queuedAt } of selectStoredDownloads(getState()).filter(predicate)) {
      dispatch(enqueueDownload(card, queuedAt));
    }
  };
}

/** Cancels or deletes downloads, whatever their state. */
export function removeDownloads(itemIds: string[]): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(downloadsRemoved(itemIds));
    return dispatch(deleteUnusedFiles());
  };
}

/** Deletes every directory that belongs to no running or completed download. */
export function deleteUnusedFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { fileStore }) => {
    const user = selectUser(getState());
    if (!user) return;
    const userDirectory = getUserDirectory(user.id);
    const names = await fileStore.listDirectory(userDirectory);
    // After an account switch the state describes another user's directories.
    if (selectUser(getState())?.id !== user.id) return;
    const usedPaths = new Set(
      selectStoredDownloads(getState())
        .filter(({ state }) => state === 'downloading' || state === 'done')
        .map(({ localPath }) => localPath),
    );
    const unusedPaths = names
      .map((name) => `${userDirectory}/${name}`)
      .filter((path) => !usedPaths.has(path));
    await Promise.all(unusedPaths.map((path) => fileStore.deleteDirectory(path)));
  };
}
