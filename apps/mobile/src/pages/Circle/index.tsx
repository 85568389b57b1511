import type { TasteCircle } from '@twinpicks/core';
import type { ReactElement } from 'react';
import {
  AppText,
  Avatar,
  ErrorState,
  ListRow,
  PinnedAction,
  RowList,
  RowSkeletons,
  Screen,
} from '@/components';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useCircle, useCircleMembers, useCircleToggle } from '@/hooks/useCommunity';
import { useUser } from '@/hooks/useUser';
import { tw } from '@/styles';
import { CircleHeader } from './CircleHeader';

function JoinAction({ circle }: { circle: TasteCircle }): ReactElement {
  const { toggle, isBusy } = useCircleToggle(circle);
  return (
    <PinnedAction
      kind={circle.isJoined ? 'secondary' : 'primary'}
      label={circle.isJoined ? 'Leave circle' : 'Join circle'}
      onPress={toggle}
      isBusy={isBusy}
    >
      <AppText variant="caption" tone="soft" isCentred>
        Members are listed by username, without their marks.
      </AppText>
    </PinnedAction>
  );
}

export function CirclePage(): ReactElement {
  const { circleId } = useRouteParams<'Circle'>();
  const user = useUser();
  const { data: circle, error, refetch } = useCircle(circleId);
  const members = useCircleMembers(circleId);
  const reload = (): Promise<unknown> => Promise.all([refetch(), members.refetch()]);
  if (!circle) {
    return (
      <Screen layout="scroll">
        {error ? <ErrorState error={error} onRetry={reload} /> : <RowSkeletons isRound />}
      </Screen>
    );
  }
  return (
    <Screen layout="fill" footer={<JoinAction circle={circle} />}>
      <RowList
        source={{ ...members, refetch: reload }}
        keyOf={member => member.username}
        hasTallHeader
        header={<CircleHeader circle={circle} />}
        skeleton={<RowSkeletons count={3} isRound />}
        empty={
          <AppText variant="small" tone="soft" style={tw`px-md`}>
            Nobody has joined yet. Be the first.
          </AppText>
        }
        renderItem={({ username, isSample }) => (
          <ListRow
            title={username}
            subtitle={username === user.username ? 'You' : isSample ? 'Sample account' : undefined}
            leading={<Avatar name={username} />}
          />
        )}
      />
    </Screen>
  );
}
