import type { AxiosRequestConfig } from 'axios';

import type { ApiFailure } from '@/api/failure';
import type { DownloadManifest, DownloadRequest, MediaLink } from '@/api/generated/schema';
import { sendRequest } from '@/api/sendRequest';
import type { AppThunk } from '@/store/types';

import {
  downloadProgressed,
  type Download,
  type DownloadedFiles,
  type DownloadProgress,
  type DownloadReason,
} from './downloadsSlice';
import { getAudioPath, getContentPath, getCoverPath } from './paths';
import { DownloadError, hasEnoughStorage, transferAudioFile } from './transferAudioFile';

const REASONS_BY_FAILURE_KIND: Partial<Record<ApiFailure['kind'], DownloadReason>> = {
  offline: 'network',
  unauthorized: 'network',
  limit: 'premium_ended',
};

function fetchData<Data>(request: AxiosRequestConfig): AppThunk<Promise<Data>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(sendRequest<Data>(request));
    if (!error) return data;
    if (error.code === 'item_unavailable') throw new DownloadError('withdrawn');
    throw new DownloadError(REASONS_BY_FAILURE_KIND[error.kind] ?? 'server');
  };
}

/** Resolves to the cover's path, or to null: without the image the generated artwork shows. */
function transferCover(
  url: string | null,
  localPath: string,
  signal: AbortSignal,
): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { fileStore }) => {
    if (!url) return null;
    const path = getCoverPath(localPath);
    return fileStore.downloadFile(url, path, { signal }).then(
      () => path,
      () => null,
    );
  };
}

/** Stores the audio, the text and the cover of `download` in its directory. */
export function transferDownload(
  { card, localPath }: Download,
  signal: AbortSignal,
): AppThunk<Promise<DownloadedFiles>> {
  return async (dispatch, _getState, { fileStore }) => {
    const data: DownloadRequest = { itemId: card.id, localPath };
    const { item, segments, files, validatedAt } = await dispatch(
      fetchData<DownloadManifest>({ method: 'POST', url: '/downloads', data, signal }),
    );
    let completedBytes = 0;
    let remainingBytes = files.reduce((sum, file) => sum + (file.sizeBytes ?? 0), 0);

    function reportProgress(file: DownloadProgress): void {
      if (signal.aborted) return;
      const receivedBytes = completedBytes + file.receivedBytes;
      const totalBytes = completedBytes + file.totalBytes + remainingBytes;
      dispatch(downloadProgressed({ receivedBytes, totalBytes }));
    }

    reportProgress({ receivedBytes: 0, totalBytes: 0 });
    if (!hasEnoughStorage(await fileStore.getFreeBytes(), remainingBytes)) {
      throw new DownloadError('storage');
    }

    const audioPathsByMediaId: Record<string, string> = {};
    for (const [fileIndex, { mediaId, sizeBytes }] of files.entries()) {
      // Media URLs expire, so each is requested just before its transfer.
      const { url } = await dispatch(
        fetchData<MediaLink>({ url: `/media/${encodeURIComponent(mediaId)}`, signal }),
      );
      const path = getAudioPath(localPath, fileIndex, url);
      remainingBytes -= sizeBytes ?? 0;
      const transfer = { url, path, sizeBytes, signal, onProgress: reportProgress };
      completedBytes += await transferAudioFile(fileStore, transfer);
      audioPathsByMediaId[mediaId] = path;
    }

    await fileStore.writeText(getContentPath(localPath), JSON.stringify({ item, segments }));
    const coverPath = await dispatch(transferCover(item.coverUrl, localPath, signal));
    return { bytes: completedBytes, audioPathsByMediaId, coverPath, validatedAt };
  };
}
