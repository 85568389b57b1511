import { peopleApi } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { Avatar, Button, EmptyState, ListRow, RowList, RowSkeletons, Screen } from '@/components';
import { useApiMutation, useApiQuery } from '@/hooks/api';
import { FRIENDSHIP_READS } from '@/hooks/useFriends';
import { toast } from '@/store/overlays';

function BlockedRow({ username }: { username: string }): ReactElement {
  const unblock = useApiMutation(peopleApi.unblock, {
    refreshes: FRIENDSHIP_READS,
    onSuccess: () => toast(`${username} is unblocked.`),
  });
  return (
    <ListRow
      title={username}
      leading={<Avatar name={username} />}
      trailing={
        <Button
          isSmall
          label="Unblock"
          accessibilityLabel={`Unblock ${username}`}
          isBusy={unblock.isPending}
          onPress={() => unblock.mutate({ params: { username } })}
        />
      }
    />
  );
}

export function BlockedPage(): ReactElement {
  const blocked = useApiQuery(peopleApi.blocked, {}, { ignoresLibrary: true });
  return (
    <Screen title="Blocked people" layout="fill">
      <RowList
        source={{ ...blocked, items: blocked.data?.items ?? [] }}
        keyOf={person => person.username}
        renderItem={({ username }) => <BlockedRow key={username} username={username} />}
        skeleton={<RowSkeletons isRound count={3} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blocked"
            message="To block someone, tap their name in a search or a request, or open the menu on their profile."
          />
        }
      />
    </Screen>
  );
}
