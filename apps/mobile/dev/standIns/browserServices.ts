import type { Services } from '@/services/services';

import { browserConnectivityMonitor } from './browserConnectivityMonitor';
import { browserNotificationService } from './browserNotificationService';
import { browserTokenStore } from './browserTokenStore';

/** Replaces the services whose native modules do not work in a browser. */
export const browserServices: Partial<Services> = {
  connectivityMonitor: browserConnectivityMonitor,
  notifications: browserNotificationService,
  tokenStore: browserTokenStore,
};
