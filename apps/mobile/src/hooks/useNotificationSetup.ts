import { useEffect } from 'react';
import { notificationDevice } from '@/services/notifications';
import { openPath } from '@/store/links';
import { registerDevice } from '@/store/notifications';

/** For as long as one account is signed in. Its notifications do not outlast it on the screen. */
export function useNotificationSetup(): void {
  useEffect(() => {
    void registerDevice();
    const unsubscribe = notificationDevice.onOpened(openPath);
    return () => {
      unsubscribe();
      notificationDevice.dismissAll().catch(() => undefined);
    };
  }, []);
}
