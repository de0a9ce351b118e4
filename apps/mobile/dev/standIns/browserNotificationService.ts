import type { LocalNotification, NotificationService } from '@/services/notificationService';

import { NOTIFICATION_PERMISSION_KEY, NOTIFICATIONS_KEY } from '../storageKeys';

function readNotifications(): LocalNotification[] {
  return JSON.parse(localStorage.getItem(NOTIFICATIONS_KEY) ?? '[]') as LocalNotification[];
}

function replaceNotification(id: string, ...replacements: LocalNotification[]): void {
  const otherNotifications = readNotifications().filter((notification) => notification.id !== id);
  localStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify([...otherNotifications, ...replacements]));
}

const isPermitted = () => localStorage.getItem(NOTIFICATION_PERMISSION_KEY) === 'granted';

/** Records notifications in localStorage and shows none. A request grants undecided permission. */
export const browserNotificationService: NotificationService = {
  async requestPermission() {
    if (localStorage.getItem(NOTIFICATION_PERMISSION_KEY) === null) {
      localStorage.setItem(NOTIFICATION_PERMISSION_KEY, 'granted');
    }
    return isPermitted();
  },
  async schedule(notification) {
    if (isPermitted()) replaceNotification(notification.id, notification);
  },
  cancel: async (id) => replaceNotification(id),
  clearAll: async () => localStorage.removeItem(NOTIFICATIONS_KEY),
  subscribeToTaps: () => () => {},
};
