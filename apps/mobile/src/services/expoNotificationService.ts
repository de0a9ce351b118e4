import * as Notifications from 'expo-notifications';

import type { NotificationService } from './notificationService';

const CHANNEL_ID = 'alerts';

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it prompts or shows anything. Elsewhere this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders and alerts',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function buildTrigger(deliveryTime: number | undefined): Notifications.NotificationTriggerInput {
  if (deliveryTime === undefined) return { channelId: CHANNEL_ID };
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  return { type, date: deliveryTime, channelId: CHANNEL_ID };
}

export const expoNotificationService: NotificationService = {
  async requestPermission() {
    await createChannel();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async schedule({ id, title, body, route, deliveryTime }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { route } },
      trigger: buildTrigger(deliveryTime),
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse | null): void {
      const route = response?.notification.request.content.data?.route;
      if (typeof route !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(route);
    }
    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
