import type { ReactElement } from 'react';
import { Banner, Panel, SwitchRow } from '@/components';
import { useProfileEdit } from '@/hooks/useProfileEdit';
import { useUser } from '@/hooks/useUser';
import { errorMessage } from '@/services/api';
import { notificationDevice } from '@/services/notifications';
import { registerDevice } from '@/store/notifications';
import { useNotificationPermission } from './useNotificationPermission';

const STILL_ARRIVES = 'Titles from friends still reach your Inbox.';

export function NotificationRows(): ReactElement {
  const user = useUser();
  const { save, pending, error } = useProfileEdit();
  const { permission, ask } = useNotificationPermission();
  const { howToEnable, openSettings } = notificationDevice;
  const isOn = pending?.notificationsEnabled ?? user.notificationsEnabled;

  const toggle = async (notificationsEnabled: boolean): Promise<void> => {
    if (pending || !(await save({ notificationsEnabled })) || !notificationsEnabled) return;
    await (permission === 'granted' ? registerDevice() : ask());
  };
  return (
    <Panel isFlush>
      <SwitchRow
        icon="notifications-outline"
        title="Notifications"
        subtitle="When a friend sends you something"
        value={isOn}
        onChange={next => void toggle(next)}
      />
      {error && <Banner isError message={`Not saved. ${errorMessage(error)}`} />}
      {isOn && permission === 'unasked' && (
        <Banner
          message="This device has not allowed them yet."
          action={{ label: 'Allow', onPress: () => void ask() }}
        />
      )}
      {permission === 'denied' && (
        <Banner
          icon="notifications-off-outline"
          message={`Notifications are blocked on this device. ${howToEnable} ${STILL_ARRIVES}`}
          action={
            openSettings && {
              label: 'Open',
              accessibilityLabel: 'Open system settings',
              onPress: openSettings,
            }
          }
        />
      )}
      {permission === 'unsupported' && (
        <Banner message={`This device can't show notifications. ${STILL_ARRIVES}`} />
      )}
    </Panel>
  );
}
