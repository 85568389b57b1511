import { weeklyApi } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { Banner, ListRow, Panel, RetryBanner } from '@/components';
import { PickCard } from '@/components/picks/PickCard';
import { PickSkeletons } from '@/components/picks/PickList';
import { useApiQuery } from '@/hooks/api';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUser } from '@/hooks/useUser';
import { hasStatus } from '@/services/api';

export function WeeklyPick(): ReactElement {
  const navigation = useAppNavigation();
  const { isMember } = useUser();
  const { data, error, refetch } = useApiQuery(
    weeklyApi.read,
    {},
    { enabled: isMember, persist: true },
  );
  if (!isMember || hasStatus(error, 403)) {
    return (
      <Panel isFlush>
        <ListRow
          icon="calendar-outline"
          title="Weekly pick"
          subtitle="Members get one title chosen for them each Monday."
          hasChevron
          onPress={() => navigation.navigate('Membership')}
        />
      </Panel>
    );
  }
  if (data?.item) return <PickCard item={data.item} kicker="Your weekly pick" />;
  if (data) return <Banner message="No weekly pick: you have marked every title there is." />;
  return error ? <RetryBanner error={error} onRetry={refetch} /> : <PickSkeletons count={1} />;
}
