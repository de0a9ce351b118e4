import { serverEventReceived } from '@/features/events/serverEvents';
import type { AppStartListening } from '@/store/types';

import { invalidateCollections } from './collectionsApi';

export function addCollectionListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: serverEventReceived,
    effect: ({ payload: { event, data } }, { dispatch }) => {
      const isCollectionChange = event === 'library' && 'collections' in JSON.parse(data);
      if (isCollectionChange || event === 'item') dispatch(invalidateCollections());
    },
  });
}
