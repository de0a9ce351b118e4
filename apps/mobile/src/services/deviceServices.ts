import { ExpoAudioPlayer } from './expoAudioPlayer';
import { expoNotificationService } from './expoNotificationService';
import { netInfoConnectivityMonitor } from './netInfoConnectivityMonitor';
import { secureTokenStore } from './secureTokenStore';
import type { Services } from './services';
import { unavailableBillingService } from './unavailableBillingService';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    audioPlayer: new ExpoAudioPlayer(),
    billing: unavailableBillingService,
    connectivityMonitor: netInfoConnectivityMonitor,
    notifications: expoNotificationService,
    tokenStore: secureTokenStore,
  };
}
