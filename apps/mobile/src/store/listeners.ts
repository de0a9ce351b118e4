import { addOfflineCacheListeners } from '@/api/offlineCache';
import { addConnectivityListeners } from '@/features/connectivity/connectivityListeners';
import { addSessionListeners } from '@/features/session/sessionListeners';
import { addSyncListeners } from '@/features/sync/syncListeners';

import type { AppStartListening } from './types';

export function addListeners(startListening: AppStartListening): void {
  addConnectivityListeners(startListening);
  addOfflineCacheListeners(startListening);
  addSessionListeners(startListening);
  addSyncListeners(startListening);
}
