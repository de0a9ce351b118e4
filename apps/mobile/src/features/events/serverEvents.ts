import { createAction } from '@reduxjs/toolkit';
import type { EventSourceMessage } from 'eventsource-parser';
import * as v from 'valibot';

import { baseApi } from '@/api/baseApi';
import { invalidateUser } from '@/features/session/sessionApi';
import { pullRequested } from '@/features/sync/replicaSlice';
import type { AppThunk } from '@/store/types';

/** For features that react to an event themselves. `data` is the event's JSON text. */
export const serverEventReceived = createAction<EventSourceMessage>('events/serverEventReceived');

export const itemWithdrawn = createAction<{ itemId: string }>('events/itemWithdrawn');

const itemEventSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ itemId: v.string(), available: v.optional(v.boolean(), true) }),
);

/** Events only prompt a refetch, so a missed event delays a change and never loses it. */
export function handleServerEvent(message: EventSourceMessage): AppThunk {
  return (dispatch) => {
    dispatch(serverEventReceived(message));
    if (message.event === 'entitlement') dispatch(invalidateUser());
    if (message.event === 'library' || message.event === 'item') dispatch(pullRequested());
    if (message.event === 'item') {
      const result = v.safeParse(itemEventSchema, message.data);
      if (!result.success) return;
      const { itemId, available } = result.output;
      dispatch(baseApi.util.invalidateTags([{ type: 'Item', id: itemId }]));
      if (!available) dispatch(itemWithdrawn({ itemId }));
    }
  };
}

/** Fetches what may have changed while no stream was open. */
export function refreshAfterStreamOpened(): AppThunk {
  return (dispatch) => {
    dispatch(invalidateUser());
    dispatch(pullRequested());
  };
}
