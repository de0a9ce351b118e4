import type { Page } from '@playwright/test';

import { NOTIFICATION_PERMISSION_KEY, NOTIFICATIONS_KEY } from '../../apps/mobile/dev/storageKeys';
import type { LocalNotification } from '../../apps/mobile/src/services/notificationService';

/** The notifications that the app has scheduled or shown. */
export function listNotifications(page: Page): Promise<LocalNotification[]> {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '[]'), NOTIFICATIONS_KEY);
}

export function denyNotifications(page: Page): Promise<void> {
  return page.evaluate((key) => localStorage.setItem(key, 'denied'), NOTIFICATION_PERMISSION_KEY);
}
