import { serverEventReceived } from '@/features/events/serverEvents';
import type { AppStartListening } from '@/store/types';

import { refreshAdminData } from './adminApi';

const EVENT_BATCH_MS = 400;

/** A long feed sends several `import` events a second, so each batch causes one refetch. */
export function addAdminListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action) => serverEventReceived.match(action) && action.payload.event === 'import',
    effect: async (_action, { delay, dispatch, subscribe, unsubscribe }) => {
      unsubscribe();
      await delay(EVENT_BATCH_MS);
      subscribe();
      dispatch(refreshAdminData());
    },
  });
}
