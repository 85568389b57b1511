import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationDevice, NotificationPermission } from './types';

function permissionOf(reply: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (reply.granted) return 'granted';
  return reply.status === 'undetermined' ? 'unasked' : 'denied';
}

export const notificationDevice: NotificationDevice = {
  howToEnable:
    Platform.OS === 'ios'
      ? 'Open Settings, choose Notifications, then Twin Picks, and turn on Allow Notifications.'
      : 'Open Settings, choose Apps, then Twin Picks, then Notifications, and turn them on.',
  openSettings: () => void Linking.openSettings(),
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async ask() {
    // Android 13 shows no prompt until the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync('default', {
        name: 'From friends',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  // A simulator, or an Android build without Firebase, has no token. Local notifications still work.
  pushToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    ),

  async show({ title, body, path }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: null,
    });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onOpened(listener) {
    // Without a handler, nothing is shown while the app is in front.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const subscription = Notifications.addNotificationResponseReceivedListener(
      ({ notification }) => {
        const path = notification.request.content.data?.path;
        if (typeof path === 'string') listener(path);
      },
    );
    return () => subscription.remove();
  },
};
