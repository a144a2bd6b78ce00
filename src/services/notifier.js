// Local notifications, through expo-notifications. One is `{ id, at, title, body, opens }`.
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { currentText } from '../lib/text';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that is due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android asks for permission only once a channel exists.
const createChannel = () =>
  Platform.OS === 'android' &&
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: currentText().t('reminders.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });

function permissionOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'refused';
}

export const notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  // Each platform gives triggers back in a shape of its own, so the time travels in `data`.
  async scheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content: { title, body, data } }) => ({
      id: identifier,
      title,
      body,
      ...data,
    }));
  },

  /** Replaces any with the same id. With no `at`, it shows at once. */
  async schedule({ id, title, body, ...data }) {
    await createChannel();
    const when = data.at && {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(data.at),
    };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { ...when, channelId: CHANNEL_ID },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Calls `listener(opens)` for each tap, the one that launched the app included. */
  onTap(listener) {
    function answer({ notification }) {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data.opens);
    }
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) answer(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    return () => subscription.remove();
  },
};
