import type { AxiosRequestConfig } from 'axios';

import type { ApiFailure } from '@/api/failure';
import type { LibraryChanges } from '@/api/generated/schema';
import { sendRequest, type ApiResult } from '@/api/sendRequest';
import { selectToken } from '@/features/session/sessionSlice';
import type { AppThunk } from '@/store/types';

import {
  requestAcknowledged,
  requestRejected,
  selectOutboxEntries,
  type OutboxEntry,
} from './outboxSlice';
import { changesReceived, pullFailed, pullRequested, pullStarted } from './replicaSlice';

/** 'failed' concerns one request; 'interrupted' means that further requests are pointless for now. */
type Outcome = 'completed' | 'failed' | 'interrupted';

const PERMANENT_FAILURE_KINDS: ApiFailure['kind'][] = ['limit', 'notFound', 'rejected'];

/** Resolves to null if the session changed meanwhile, since the result is then another user's. */
function sendInSession<Data>(
  request: AxiosRequestConfig,
): AppThunk<Promise<ApiResult<Data> | null>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    if (!token) return null;
    const result = await dispatch(sendRequest<Data>(request));
    return selectToken(getState()) === token ? result : null;
  };
}

function pushEntry(entry: OutboxEntry): AppThunk<Promise<Outcome>> {
  return async (dispatch) => {
    const result = await dispatch(sendInSession(entry.request));
    if (!result) return 'interrupted';
    const { data, error } = result;
    if (!error || (error.kind === 'notFound' && entry.request.method === 'DELETE')) {
      dispatch(requestAcknowledged({ entry, response: data ?? null }));
      return 'completed';
    }
    if (PERMANENT_FAILURE_KINDS.includes(error.kind)) {
      dispatch(requestRejected({ entry, failure: error }));
      return 'completed';
    }
    return error.kind === 'server' ? 'failed' : 'interrupted';
  };
}

function pushOutbox(): AppThunk<Promise<Outcome>> {
  return async (dispatch, getState) => {
    let outcome: Outcome = 'completed';
    for (const entry of selectOutboxEntries(getState())) {
      const isSuperseded = !selectOutboxEntries(getState()).includes(entry);
      if (isSuperseded) continue;
      const entryOutcome = await dispatch(pushEntry(entry));
      if (entryOutcome === 'interrupted') return entryOutcome;
      if (entryOutcome === 'failed') outcome = entryOutcome;
    }
    return outcome;
  };
}

function pullChanges(): AppThunk<Promise<Outcome>> {
  return async (dispatch, getState) => {
    dispatch(pullStarted());
    for (;;) {
      const params = { cursor: getState().replica.cursor };
      const result = await dispatch(
        sendInSession<LibraryChanges>({ url: '/library/changes', params }),
      );
      if (!result?.data) {
        if (result) dispatch(pullFailed());
        dispatch(pullRequested());
        return 'interrupted';
      }
      dispatch(changesReceived(result.data));
      if (!result.data.hasMore) return 'completed';
    }
  };
}

/**
 * Sends the outbox, then pulls if a pull was requested. Resolves to whether everything succeeded.
 * Requests run one at a time, so each response is at least as new as the replica that it updates.
 */
export function synchronize(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const pushOutcome = await dispatch(pushOutbox());
    if (pushOutcome === 'interrupted') return false;
    const pullOutcome = getState().replica.isPullRequested
      ? await dispatch(pullChanges())
      : 'completed';
    return pushOutcome === 'completed' && pullOutcome === 'completed';
  };
}
