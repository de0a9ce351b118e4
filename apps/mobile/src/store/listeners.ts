import { addOfflineCacheListeners } from '@/api/offlineCache';
import { addActivityListeners } from '@/features/activity/activityListeners';
import { addAdminListeners } from '@/features/admin/api/adminListeners';
import { addAssistantListeners } from '@/features/assistant/assistantListeners';
import { addCollectionListeners } from '@/features/collections/collectionListeners';
import { addConnectivityListeners } from '@/features/connectivity/connectivityListeners';
import { addDownloadListeners } from '@/features/downloads/downloadListeners';
import { addExportListeners } from '@/features/export/exportListeners';
import { addFeedListeners } from '@/features/feed/feedListeners';
import { addNotificationListeners } from '@/features/notifications/notificationListeners';
import { addPlayerListeners } from '@/features/player/playerListeners';
import { addSessionListeners } from '@/features/session/sessionListeners';
import { addSyncListeners } from '@/features/sync/syncListeners';

import type { AppStartListening } from './types';

export function addListeners(startListening: AppStartListening): void {
  addActivityListeners(startListening);
  addAdminListeners(startListening);
  addAssistantListeners(startListening);
  addCollectionListeners(startListening);
  addConnectivityListeners(startListening);
  addDownloadListeners(startListening);
  addExportListeners(startListening);
  addFeedListeners(startListening);
  addNotificationListeners(startListening);
  addOfflineCacheListeners(startListening);
  addPlayerListeners(startListening);
  addSessionListeners(startListening);
  addSyncListeners(startListening);
}
