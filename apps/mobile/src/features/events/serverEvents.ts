import { createAction } from '@reduxjs/toolkit';
import type { EventSourceMessage } from 'eventsource-parser';
import * as v from 'valibot';

import { baseApi } from '@/api/baseApi';
import { pullRequested } from '@/features/sync/replicaSlice';
import type { AppThunk } from '@/store/types';

/** For features that react to an event themselves. `data` is the event's JSON text. */
export const serverEventReceived = createAction<EventSourceMessage>('events/serverEventReceived');

const itemEventSchema = v.pipe(v.string(), v.parseJson(), v.object({ itemId: v.string() }));

/** Events only prompt a refetch, so a missed event delays a change and never loses it. */
export function handleServerEvent(message: EventSourceMessage): AppThunk {
  return (dispatch) => {
    dispatch(serverEventReceived(message));
    if (message.event === 'entitlement') dispatch(baseApi.util.invalidateTags(['User']));
    if (message.event === 'library' || message.event === 'item') dispatch(pullRequested());
    if (message.event === 'item') {
      const result = v.safeParse(itemEventSchema, message.data);
      if (result.success)
        dispatch(baseApi.util.invalidateTags([{ type: 'Item', id: result.output.itemId }]));
    }
  };
}

/** Fetches what may have changed while no stream was open. */
export function refreshAfterStreamOpened(): AppThunk {
  return (dispatch) => {
    dispatch(baseApi.util.invalidateTags(['User']));
    dispatch(pullRequested());
  };
}
