import { signedOut } from '@/features/session/sessionSlice';
import type { AppStartListening } from '@/store/types';

export function addNotificationListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: signedOut,
    effect: (_action, { extra }) => extra.notifications.clearAll(),
  });
}
