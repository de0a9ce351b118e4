import { netInfoConnectivityMonitor } from './netInfoConnectivityMonitor';
import { secureTokenStore } from './secureTokenStore';
import type { Services } from './services';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    connectivityMonitor: netInfoConnectivityMonitor,
    tokenStore: secureTokenStore,
  };
}
