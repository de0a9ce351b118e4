import * as Notifications from 'expo-notifications';

import { expoNotificationService as service } from './expoNotificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { id: 'reminder', title: 'Title', body: 'Body', route: '/settings' };

const setPermission = (permission) =>
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

test('the Android channel exists before the permission prompt', async () => {
  setPermission({ granted: false, canAskAgain: true });
  expect(await service.requestPermission()).toBe(true);
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test.each([true, false])('a decided permission (%s) is not requested again', async (granted) => {
  setPermission({ granted, canAskAgain: granted });
  expect(await service.requestPermission()).toBe(granted);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('scheduling without permission neither prompts nor schedules', async () => {
  setPermission({ granted: false, canAskAgain: true });
  await service.schedule(NOTIFICATION);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  [undefined, { channelId: 'alerts' }],
  [5_000, { type: 'date', date: 5_000, channelId: 'alerts' }],
])('deliveryTime %s uses the trigger %j', async (deliveryTime, trigger) => {
  setPermission({ granted: true });
  await service.schedule({ ...NOTIFICATION, deliveryTime });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: { title: 'Title', body: 'Body', data: { route: '/settings' } },
    trigger,
  });
});

test('clearAll removes pending and delivered notifications', async () => {
  await service.clearAll();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the tap that launched the app is reported and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ route: '/a' }));
  const listener = jest.fn();
  service.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['/a']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('later taps are reported when they have a route', () => {
  const listener = jest.fn();
  service.subscribeToTaps(listener);
  const [reportTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  reportTap(buildResponse({}));
  reportTap(buildResponse({ route: '/b' }));
  expect(listener.mock.calls).toEqual([['/b']]);
});
