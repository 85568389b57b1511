import { friendsApi, MAX_GROUP_SIZE, recsApi } from '@twinpicks/core';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Avatar,
  EmptyState,
  ListRow,
  MediaTypeControl,
  OfflineState,
  PinnedAction,
  RowList,
  Screen,
} from '@/components';
import { PickResults } from '@/components/picks/PickResults';
import { useApiQuery } from '@/hooks/api';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useAsk } from '@/hooks/useAsk';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';

const MOST_FRIENDS = MAX_GROUP_SIZE - 1;

export function GroupPickPage(): ReactElement {
  const navigation = useAppNavigation();
  const mediaType = useMediaType();
  const isOnline = useIsOnline();
  const list = useApiQuery(friendsApi.list, {});
  const friends = list.data?.friends.map(friend => friend.username) ?? [];
  const preselected = useRouteParams<'GroupPick'>()?.friend;
  const [ticked, setTicked] = useState(preselected ? [preselected] : []);
  const usernames = ticked.filter(name => friends.includes(name));
  const picks = useAsk(recsApi.group);
  const ask = (): void => picks.mutate({ body: { mediaType, usernames } });

  if (!picks.isIdle) {
    return (
      <PickResults
        title={`Picks for ${usernames.length + 1}`}
        items={picks.data?.items}
        error={picks.error}
        onRetry={ask}
        onChange={picks.reset}
        changeLabel="Change group"
      />
    );
  }
  if (!isOnline) {
    return (
      <Screen title="Group pick">
        <OfflineState feature="Group pick" />
      </Screen>
    );
  }
  return (
    <Screen
      title="Group pick"
      layout="fill"
      header={
        <View style={tw`gap-md px-md py-sm`}>
          <MediaTypeControl />
          <AppText variant="small" tone="soft">
            Choose up to {MOST_FRIENDS} friends. You get five titles that are new to all of you.
          </AppText>
        </View>
      }
      footer={
        friends.length > 0 && (
          <PinnedAction label="Get five picks" onPress={ask} isDisabled={!usernames.length} />
        )
      }
    >
      <RowList
        source={{ ...list, items: friends.map(name => ({ name, isIn: usernames.includes(name) })) }}
        keyOf={friend => friend.name}
        renderItem={({ name, isIn }) => (
          <ListRow
            title={name}
            accessibilityLabel={name}
            leading={<Avatar name={name} />}
            isMultiple
            isSelected={isIn}
            isDisabled={!isIn && usernames.length >= MOST_FRIENDS}
            onPress={() => setTicked(xor(usernames, [name]))}
          />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="No friends yet"
            message="Add a friend, and you can pick something together."
            action={{
              label: 'Find friends',
              onPress: () => navigation.navigate('AddFriends'),
            }}
          />
        }
      />
    </Screen>
  );
}
