import { selectIsPremium, userReceived } from '@/features/session/sessionSlice';
import type { AppStartListening } from '@/store/types';

import { selectFailure } from './assistantSlice';
import { retryQuestion } from './assistantThunks';

/** After an upgrade, sends the question that the free limit refused. */
export function addAssistantListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: userReceived,
    effect: async (_action, { dispatch, getState, getOriginalState }) => {
      const hasUpgraded = selectIsPremium(getState()) && !selectIsPremium(getOriginalState());
      if (hasUpgraded && selectFailure(getState())?.kind === 'limit') {
        await dispatch(retryQuestion());
      }
    },
  });
}
