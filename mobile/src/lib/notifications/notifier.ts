import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { withTimeout } from '../withTimeout';
import type { LocalNotification, Notifier, Permission } from './types';

/** app.json names it too, as the channel for pushes. */
const CHANNEL = 'reminders';
/** iOS gives no answer at all while it cannot reach Apple. */
const TOKEN_WAIT_MS = 5000;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows no prompt and gives no token until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders and plans',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function permission(): Promise<Permission> {
  await ensureChannel();
  const { granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const notifier: Notifier = {
  permission,

  async askPermission() {
    if ((await permission()) === 'blocked') await Linking.openSettings();
    else await Notifications.requestPermissionsAsync();
  },

  async pushToken() {
    // A token from Expo Go would belong to Expo's own app, which no gateway of ours can reach.
    if (isRunningInExpoGo()) return null;
    const token = await withTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_WAIT_MS).catch(() => null);
    return token && String(token.data);
  },

  dropPushToken: () => withTimeout(Notifications.unregisterForNotificationsAsync(), TOKEN_WAIT_MS),

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      data: content.data as LocalNotification['data'],
    }));
  },

  async schedule({ id, title, body, data }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Date.parse(data.fireAt),
        channelId: CHANNEL,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    Notifications.clearLastNotificationResponse();
  },

  listen({ onArrival, onTap }) {
    const takeTap = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    };
    takeTap(Notifications.getLastNotificationResponse());
    const subscriptions = [
      Notifications.addNotificationReceivedListener(onArrival),
      Notifications.addNotificationResponseReceivedListener(takeTap),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
