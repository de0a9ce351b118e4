export interface LocalNotification {
  /** A notification replaces the pending one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The route of the tab that a tap opens. */
  route: string;
  /** Epoch milliseconds on the device's clock. Without it the notification shows at once. */
  deliveryTime?: number;
}

/** Local notifications only. No push token is requested. */
export interface NotificationService {
  /** Prompts unless the user has already decided. Returns whether notifications are permitted. */
  requestPermission(): Promise<boolean>;
  /** Does nothing without permission, and never prompts. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes pending and delivered notifications. */
  clearAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (route: string) => void): () => void;
}
