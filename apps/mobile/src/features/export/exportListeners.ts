import { signedOut } from '@/features/session/sessionSlice';
import type { AppStartListening } from '@/store/types';

export function addExportListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: signedOut,
    effect: (_action, { extra }) => extra.sharing.deleteSharedFiles(),
  });
}
