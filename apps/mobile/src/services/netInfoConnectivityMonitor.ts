import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityMonitor } from './connectivityMonitor';

// The default reachability test polls a third-party URL. API responses show reachability instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const netInfoConnectivityMonitor: ConnectivityMonitor = {
  // `isConnected` is null while the state is unknown.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
