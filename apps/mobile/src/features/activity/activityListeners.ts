import { audioPlayed } from '@/features/player/playerSlice';
import type { AppStartListening } from '@/store/types';

import { spanExtended } from './activitySlice';
import { closeOpenSpans, recordActivity } from './recordActivity';

/** Longer than the interval between a player's reports. */
const CLOSE_DELAY_MS = 2_000;

export function addActivityListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: audioPlayed,
    effect: ({ payload: { card, elapsedSec } }, { dispatch }) => {
      dispatch(recordActivity(card.id, elapsedSec));
    },
  });

  startListening({
    actionCreator: spanExtended,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(CLOSE_DELAY_MS);
      dispatch(closeOpenSpans());
    },
  });
}
