export type NotificationPermission = 'granted' | 'denied' | 'unasked' | 'unsupported';

export interface LocalNotification {
  title: string;
  body: string;
  /** The page that a tap opens, like `/app/inbox`. */
  path: string;
}

export interface NotificationDevice {
  /** The steps that undo a denial. */
  howToEnable: string;
  openSettings?: () => void;
  permission(): Promise<NotificationPermission>;
  ask(): Promise<NotificationPermission>;
  /** Apple's or Google's own token for this device. */
  pushToken(): Promise<string | null>;
  show(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  onOpened(listener: (path: string) => void): () => void;
}
