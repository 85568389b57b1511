import { friendsApi } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  RowList,
  RowSkeletons,
  Screen,
  SearchField,
  SectionHeading,
} from '@/components';
import { useApiQuery } from '@/hooks/api';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { tw } from '@/styles';
import { arrangeFriends, type FriendOrder } from './arrangeFriends';
import { Destinations } from './Destinations';
import { FriendRow } from './FriendRow';
import { Requests } from './Requests';

export function SocialPage(): ReactElement {
  const navigation = useAppNavigation();
  const list = useApiQuery(friendsApi.list, {}, { persist: true });
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<FriendOrder>('score');
  const { friends = [], incoming, outgoing } = list.data ?? {};
  const hasFriends = friends.length > 0;
  const name = hasFriends ? search.trim() : '';
  const addFriends = (): void => navigation.navigate('AddFriends', name ? { q: name } : undefined);

  const heading = hasFriends && (
    <View style={tw`flex-row items-center px-md pt-md`}>
      <SectionHeading title="Friends" style={tw`flex-1`} />
      <ChipRow wraps label="Sort by">
        <Chip label="Score" isSelected={order === 'score'} onPress={() => setOrder('score')} />
        <Chip label="Name" isSelected={order === 'name'} onPress={() => setOrder('name')} />
      </ChipRow>
    </View>
  );
  const empty = name ? (
    <EmptyState
      icon="search"
      title="No friend by that name"
      action={{ label: 'Search everyone', onPress: addFriends }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title="Find your taste twin"
      message="Add a friend to see how well your films, shows and books match, and what they would have you try next."
      action={{ kind: 'primary', label: 'Add a friend', onPress: addFriends }}
    />
  );

  return (
    <Screen
      title="Social"
      layout="fill"
      actions={<IconButton icon="person-add-outline" label="Add friends" onPress={addFriends} />}
      header={
        hasFriends && (
          <View style={tw`px-md pb-3`}>
            <SearchField label="Search friends" value={search} onChangeText={setSearch} />
          </View>
        )
      }
    >
      <RowList
        source={{ ...list, items: arrangeFriends(friends, search, order) }}
        keyOf={friend => friend.username}
        renderItem={friend => <FriendRow {...friend} />}
        header={
          name ? undefined : (
            <View>
              <Destinations />
              <Requests title="Requests" people={incoming} relation="incoming" />
              {heading}
            </View>
          )
        }
        footer={
          name ? undefined : (
            <Requests title="Sent requests" people={outgoing} relation="outgoing" />
          )
        }
        skeleton={<RowSkeletons isRound />}
        empty={empty}
      />
    </Screen>
  );
}
