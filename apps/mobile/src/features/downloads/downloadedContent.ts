import * as v from 'valibot';

import type { Item, SegmentList } from '@/api/generated/schema';
import { cardShape, defineShape } from '@/api/shapes';
import { getActionTime } from '@/features/sync/clockSlice';
import type { AppThunk } from '@/store/types';

import { overdueDownloadsExpired, type Download } from './downloadsSlice';
import { getContentPath } from './paths';
import { selectDownload } from './selectors';

export interface DownloadedContent {
  item: Item;
  segments: SegmentList;
}

const contentFileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  defineShape<DownloadedContent>({
    item: cardShape,
    segments: v.object({ items: v.array(v.unknown()) }),
  }),
);

function findUsableDownload(itemId: string): AppThunk<Download | undefined> {
  return (dispatch, getState) => {
    if (!selectDownload(getState(), itemId)) return undefined;
    dispatch(overdueDownloadsExpired(getActionTime(getState())));
    const download = selectDownload(getState(), itemId);
    return download?.state === 'done' ? download : undefined;
  };
}

/** `mediaId` is the item's id for an episode, and a chapter's id for narration. */
export function findDownloadedAudioUri(
  itemId: string,
  mediaId: string,
): AppThunk<Promise<string | undefined>> {
  return async (dispatch, _getState, { fileStore }) => {
    const path = dispatch(findUsableDownload(itemId))?.audioPathsByMediaId[mediaId];
    return path ? fileStore.getFileUri(path) : undefined;
  };
}

/** Resolves to undefined if the item is not downloaded or its text file is unreadable. */
export function readDownloadedContent(
  itemId: string,
): AppThunk<Promise<DownloadedContent | undefined>> {
  return async (dispatch, _getState, { fileStore }) => {
    const download = dispatch(findUsableDownload(itemId));
    if (!download) return undefined;
    const text = await fileStore.readText(getContentPath(download.localPath)).catch(() => null);
    const result = v.safeParse(contentFileSchema, text);
    return result.success ? result.output : undefined;
  };
}
