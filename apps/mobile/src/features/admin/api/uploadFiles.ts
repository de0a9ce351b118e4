import { sendRequest, type ApiResult } from '@/api/sendRequest';
import type { AppThunk } from '@/store/types';

import { refreshAdminData } from './adminApi';

interface Upload {
  method: 'POST' | 'PUT';
  url: string;
  fields: Record<string, string | Blob | undefined>;
  onProgress: (progress: number) => void;
}

/** Not a mutation, because RTK Query delays every invalidation while one is pending. */
export function uploadFiles<Data>(upload: Upload): AppThunk<Promise<ApiResult<Data>>> {
  const { method, url, fields, onProgress } = upload;
  return async (dispatch) => {
    const data = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (value !== undefined) data.append(name, value);
    }
    const result = await dispatch(
      sendRequest<Data>({
        method,
        url,
        data,
        timeout: 0,
        headers: { 'Content-Type': 'multipart/form-data' },
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      }),
    );
    dispatch(refreshAdminData());
    return result;
  };
}
