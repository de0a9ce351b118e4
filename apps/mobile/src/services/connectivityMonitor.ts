export interface ConnectivityMonitor {
  /** Reports the current state, then every change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
