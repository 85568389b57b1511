import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { NotificationPermission } from '@/services/notifications';
import { askForNotifications, notificationPermission, registerDevice } from '@/store/notifications';

/** Read again on each return to the app, as from the system's settings. */
export function useNotificationPermission(): {
  permission: NotificationPermission | null;
  ask: () => Promise<void>;
} {
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  const read = useCallback((): Promise<void> => notificationPermission().then(setPermission), []);
  useEffect(() => {
    void read();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') void read().then(registerDevice);
    });
    return () => subscription.remove();
  }, [read]);
  return { permission, ask: () => askForNotifications().then(read) };
}
