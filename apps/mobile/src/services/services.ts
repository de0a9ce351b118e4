import { createContext, use } from 'react';

import type { AudioPlayer } from './audioPlayer';
import type { BillingService } from './billingService';
import type { ConnectivityMonitor } from './connectivityMonitor';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { NotificationService } from './notificationService';
import type { ShareService } from './shareService';
import type { TokenStore } from './tokenStore';

/** Everything that differs between the production entry, the dev entry and tests. */
export interface Services {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  audioPlayer: AudioPlayer;
  billing: BillingService;
  connectivityMonitor: ConnectivityMonitor;
  filePicker: FilePicker;
  fileStore: FileStore;
  notifications: NotificationService;
  sharing: ShareService;
  tokenStore: TokenStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
