import type { ApiFailure } from '@/api/failure';
import { sendRequest } from '@/api/sendRequest';
import { clearDeletedAccount } from '@/features/session/sessionThunks';
import type { AppThunk } from '@/store/types';

/** Deletes the account, then its data on the device. A failure is returned and removes nothing. */
export function deleteAccount(): AppThunk<Promise<ApiFailure | undefined>> {
  return async (dispatch) => {
    const { error } = await dispatch(sendRequest({ method: 'DELETE', url: '/me' }));
    if (!error) await dispatch(clearDeletedAccount());
    return error;
  };
}
