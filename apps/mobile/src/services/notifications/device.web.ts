import type { NotificationDevice, NotificationPermission } from './types';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'unasked' } as const;

const shown = new Set<Notification>();
let onOpened: ((path: string) => void) | undefined;

const permission = async (): Promise<NotificationPermission> =>
  'Notification' in window ? PERMISSIONS[Notification.permission] : 'unsupported';

/** The browser's own notifications, which work while the page is open. */
export const notificationDevice: NotificationDevice = {
  howToEnable: "Open this site's settings from the address bar, and set Notifications to Allow.",
  permission,
  async ask() {
    if ('Notification' in window) await Notification.requestPermission();
    return permission();
  },
  pushToken: async () => null,
  async show({ title, body, path }) {
    const notification = new Notification(title, { body });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      onOpened?.(path);
    };
  },
  dismissAll: async () => shown.forEach(notification => notification.close()),
  onOpened(listener) {
    onOpened = listener;
    return () => (onOpened = undefined);
  },
};
