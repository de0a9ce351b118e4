import type { ConnectivityMonitor } from '@/services/connectivityMonitor';

export const browserConnectivityMonitor: ConnectivityMonitor = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const controller = new AbortController();
    addEventListener('online', reportState, { signal: controller.signal });
    addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
