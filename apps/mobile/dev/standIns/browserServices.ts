import type { Services } from '@/services/services';

import { browserConnectivityMonitor } from './browserConnectivityMonitor';
import { browserFilePicker } from './browserFilePicker';
import { browserFileStore } from './browserFileStore';
import { browserNotificationService } from './browserNotificationService';
import { browserShareService } from './browserShareService';
import { browserTokenStore } from './browserTokenStore';

/** Replaces the services whose native modules do not work in a browser. */
export const browserServices: Partial<Services> = {
  connectivityMonitor: browserConnectivityMonitor,
  filePicker: browserFilePicker,
  fileStore: browserFileStore,
  notifications: browserNotificationService,
  sharing: browserShareService,
  tokenStore: browserTokenStore,
};
