import { ExpoAudioPlayer } from './expoAudioPlayer';
import { expoFileStore } from './expoFileStore';
import { expoNotificationService } from './expoNotificationService';
import { netInfoConnectivityMonitor } from './netInfoConnectivityMonitor';
import { secureTokenStore } from './secureTokenStore';
import type { Services } from './services';
import { systemShareService } from './systemShareService';
import { unavailableBillingService } from './unavailableBillingService';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    audioPlayer: new ExpoAudioPlayer(),
    billing: unavailableBillingService,
    connectivityMonitor: netInfoConnectivityMonitor,
    fileStore: expoFileStore,
    notifications: expoNotificationService,
    sharing: systemShareService,
    tokenStore: secureTokenStore,
  };
}
