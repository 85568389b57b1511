import type { Membership } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, ListRow, Panel } from '@/components';
import { tw } from '@/styles';
import { formatDate } from '@/utils/wording';

function standing({ user, subscription }: Membership): string | undefined {
  if (!user.memberUntil) return undefined;
  const date = formatDate(user.memberUntil);
  if (!user.isMember) return `Your membership ended on ${date}.`;
  return subscription?.renews ? `Renews on ${date}.` : `Ends on ${date}.`;
}

export function Benefits({ membership }: { membership: Membership }): ReactElement {
  return (
    <>
      <View style={tw`gap-xs`}>
        <AppText role="heading" variant="title">
          {membership.user.isMember ? "You're a member" : 'Become a member'}
        </AppText>
        <AppText tone="soft">
          {standing(membership) ?? 'Two extras. Everything else stays free.'}
        </AppText>
      </View>
      <Panel isFlush style={tw`py-xs`}>
        <ListRow
          icon="sparkles-outline"
          title="Deep mode"
          subtitle="Ask for exactly what you want, 10 times a day."
        />
        <ListRow
          icon="calendar-outline"
          title="Weekly pick"
          subtitle="One title chosen for you every Monday."
        />
      </Panel>
    </>
  );
}
