// The real notifier on expo-notifications' own JavaScript, with only its native modules doubled.
import emitter from 'expo-notifications/build/NotificationsEmitterModule';
import permissions from 'expo-notifications/build/NotificationPermissionsModule';
import scheduler from 'expo-notifications/build/NotificationScheduler';
import { Platform } from 'react-native';

import { notifier } from '../../../src/services/notifier';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const REMINDER = {
  id: 'session:2027-01-05',
  at: '2027-01-05T20:30:00.000Z',
  title: 'Your session is at 18:30',
  body: 'Easy run',
  opens: { screen: 'Session', params: { date: '2027-01-05', index: 0 } },
};

// Android hands `data` back as text.
function asNativeRequest([identifier, { data, ...content }, trigger]) {
  const payload = Platform.select({ ios: { data }, android: { dataString: JSON.stringify(data) } });
  return { identifier, content: { ...content, ...payload }, trigger };
}

async function requestFor(reminder) {
  await notifier.schedule(reminder);
  return asNativeRequest(scheduler.scheduleNotificationAsync.mock.lastCall);
}

test('a reminder waits for its instant, and reads back as it was given', async () => {
  const request = await requestFor(REMINDER);
  expect(request.trigger).toEqual({
    type: 'date',
    timestamp: Date.parse(REMINDER.at),
    channelId: 'reminders',
  });
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await notifier.scheduled()).toEqual([REMINDER]);
});

test('one with no time shows at once', async () => {
  const { trigger } = await requestFor({ ...REMINDER, at: undefined });
  expect(trigger).toEqual(
    Platform.OS === 'ios' ? null : { type: 'channel', channelId: 'reminders' },
  );
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'refused'],
])('permission %j is %s', async (answer, permission) => {
  permissions.getPermissionsAsync.mockResolvedValue(answer);
  expect(await notifier.permission()).toBe(permission);
});

test('the tap that launched the app is passed on, then forgotten', async () => {
  const request = await requestFor(REMINDER);
  emitter.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const listener = jest.fn();
  notifier.onTap(listener);
  expect(listener.mock.calls).toEqual([[REMINDER.opens]]);
  expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
});
