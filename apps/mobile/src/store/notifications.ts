import { accountsApi } from '@twinpicks/core';
import { callApi } from '@/services/api';
import {
  notificationDevice,
  type LocalNotification,
  type NotificationPermission,
} from '@/services/notifications';
import { currentSession } from './session';

const isWanted = (): boolean => currentSession()?.user.notificationsEnabled ?? false;

export function notificationPermission(): Promise<NotificationPermission> {
  return notificationDevice.permission().catch(() => 'unsupported');
}

/** Tells the server this device's token, if the user allows notifications. Tried at every start. */
export async function registerDevice(): Promise<void> {
  const token = currentSession()?.token;
  if (!isWanted() || (await notificationPermission()) !== 'granted') return;
  const pushToken = await notificationDevice.pushToken();
  if (!pushToken || token !== currentSession()?.token) return;
  await callApi(accountsApi.editMe, { body: { pushToken } }, { token }).catch(() => undefined);
}

/** Shows the system's prompt, unless it was answered before or the toggle is off. Never rejects. */
export async function askForNotifications(): Promise<void> {
  if (!isWanted() || (await notificationPermission()) !== 'unasked') return;
  await notificationDevice.ask().catch(() => undefined);
  void registerDevice();
}

/** Resolves false where none could be shown: no permission, or the toggle is off. Never rejects. */
export async function showNotification(notification: LocalNotification): Promise<boolean> {
  if (!isWanted() || (await notificationPermission()) !== 'granted') return false;
  return notificationDevice.show(notification).then(
    () => true,
    () => false,
  );
}
