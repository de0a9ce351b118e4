import { itemWithdrawn } from '@/features/events/serverEvents';
import type { AppStartListening } from '@/store/types';

import { feedApi } from './feedApi';

export function addFeedListeners(startListening: AppStartListening): void {
  // A refetch would reorder the list under a user who is scrolling it.
  startListening({
    actionCreator: itemWithdrawn,
    effect: ({ payload: { itemId } }, { dispatch, getState }) => {
      const { selectCachedArgsForQuery, updateQueryData } = feedApi.util;
      for (const feedArguments of selectCachedArgsForQuery(getState(), 'getFeed')) {
        dispatch(
          updateQueryData('getFeed', feedArguments, ({ pages }) => {
            for (const { items } of pages) {
              const index = items.findIndex(({ id }) => id === itemId);
              if (index >= 0) items.splice(index, 1);
            }
          }),
        );
      }
    },
  });
}
