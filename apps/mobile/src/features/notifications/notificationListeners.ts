import { selectUser, userSwitched } from '@/features/session/sessionSlice';
import type { AppStartListening } from '@/store/types';

export function addNotificationListeners(startListening: AppStartListening): void {
  // Covers sign-out, and a different user who signs in after a session expired.
  startListening({
    actionCreator: userSwitched,
    effect: async (_action, { extra, getOriginalState }) => {
      if (selectUser(getOriginalState())) await extra.notifications.clearAll();
    },
  });
}
