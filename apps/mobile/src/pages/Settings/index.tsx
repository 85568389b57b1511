import { useState, type ReactElement } from 'react';
import { Avatar, ListRow, Panel, Screen } from '@/components';
import { ExportRow } from '@/components/marks/ExportRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUser } from '@/hooks/useUser';
import { formatDate, REGION_NAMES } from '@/utils/wording';
import { AccountRows } from './AccountRows';
import { NotificationRows } from './NotificationRows';
import { RegionSheet, UsernameSheet } from './profileSheets';

export function SettingsPage(): ReactElement {
  const user = useUser();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<'username' | 'region' | null>(null);
  const close = (): void => setSheet(null);
  const username = user.username ?? '';
  const membership =
    user.isMember && user.memberUntil
      ? `Member until ${formatDate(user.memberUntil)}`
      : 'Deep mode and a weekly pick';

  return (
    <Screen title="Settings">
      <Panel isFlush>
        <ListRow
          leading={<Avatar name={username} size={56} />}
          title={username}
          subtitle={user.email ?? 'Signed in with Apple'}
        />
      </Panel>
      <Panel isFlush>
        <ListRow
          icon="at"
          title="Username"
          subtitle={username}
          hasChevron
          onPress={() => setSheet('username')}
        />
        <ListRow
          icon="globe-outline"
          title="Region"
          subtitle={user.region ? REGION_NAMES[user.region] : 'Not chosen'}
          hasChevron
          onPress={() => setSheet('region')}
        />
        <ListRow
          icon="tv-outline"
          title="Streaming services"
          subtitle={user.services.join(', ') || 'None chosen'}
          hasChevron
          onPress={() => setSheet('region')}
        />
      </Panel>
      <NotificationRows />
      <Panel isFlush>
        <ListRow
          icon="download-outline"
          title="Import"
          subtitle="From a film log's export or your notes"
          hasChevron
          onPress={() => navigation.navigate('Import')}
        />
        <ExportRow />
        <ListRow
          icon="star-outline"
          title="Membership"
          subtitle={membership}
          hasChevron
          onPress={() => navigation.navigate('Membership')}
        />
      </Panel>
      <AccountRows />
      {sheet === 'username' && <UsernameSheet onClose={close} />}
      {sheet === 'region' && <RegionSheet onClose={close} />}
    </Screen>
  );
}
