import { addOfflineCacheListeners } from '@/api/offlineCache';
import { addConnectivityListeners } from '@/features/connectivity/connectivityListeners';
import { addNotificationListeners } from '@/features/notifications/notificationListeners';
import { addPlayerListeners } from '@/features/player/playerListeners';
import { addSessionListeners } from '@/features/session/sessionListeners';
import { addSyncListeners } from '@/features/sync/syncListeners';

import type { AppStartListening } from './types';

export function addListeners(startListening: AppStartListening): void {
  addConnectivityListeners(startListening);
  addNotificationListeners(startListening);
  addOfflineCacheListeners(startListening);
  addPlayerListeners(startListening);
  addSessionListeners(startListening);
  addSyncListeners(startListening);
}
