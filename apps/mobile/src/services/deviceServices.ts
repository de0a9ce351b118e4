import { ExpoAudioPlayer } from './expoAudioPlayer';
import { expoFileStore } from './expoFileStore';
import { expoNotificationService } from './expoNotificationService';
import { netInfoConnectivityMonitor } from './netInfoConnectivityMonitor';
import { secureTokenStore } from './secureTokenStore';
import type { Services } from './services';
import { systemFilePicker } from './systemFilePicker';
import { systemShareService } from './systemShareService';
import { unavailableBillingService } from './unavailableBillingService';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    audioPlayer: new ExpoAudioPlayer(),
    billing: unavailableBillingService,
    connectivityMonitor: netInfoConnectivityMonitor,
    filePicker: systemFilePicker,
    fileStore: expoFileStore,
    notifications: expoNotificationService,
    sharing: systemShareService,
    tokenStore: secureTokenStore,
  };
}
