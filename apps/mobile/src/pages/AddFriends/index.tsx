import { MIN_PEOPLE_QUERY, peopleApi } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  EmptyState,
  ListRow,
  Panel,
  PersonRow,
  RowList,
  RowSkeletons,
  Screen,
  SearchField,
} from '@/components';
import { useApiQuery } from '@/hooks/api';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useDebounced } from '@/hooks/useDebounced';
import { tw } from '@/styles';
import { InviteCard } from './InviteCard';

const LONGEST_SEARCH = 40;

function FoundPeople({ q }: { q: string }): ReactElement {
  const options = { ignoresLibrary: true, keepPrevious: true };
  const found = useApiQuery(peopleApi.search, { query: { q } }, options);
  return (
    <RowList
      source={{ ...found, items: found.data?.items ?? [] }}
      keyOf={person => person.username}
      renderItem={person => <PersonRow key={person.username} {...person} />}
      skeleton={<RowSkeletons isRound count={3} />}
      empty={
        <EmptyState
          icon="search"
          title="Nobody by that name"
          message="Check the spelling, or clear the search and send them an invite."
        />
      }
    />
  );
}

export function AddFriendsPage(): ReactElement {
  const navigation = useAppNavigation();
  const [search, setSearch] = useState(useRouteParams<'AddFriends'>()?.q ?? '');
  const q = useDebounced(search.trim().replace(/^@/, ''));
  const isSearching = q.length >= MIN_PEOPLE_QUERY;
  return (
    <Screen
      title="Add friends"
      layout={isSearching ? 'fill' : 'padded'}
      header={
        <View style={tw`px-md pb-sm`}>
          <SearchField
            label="Search by username"
            maxLength={LONGEST_SEARCH}
            value={search}
            onChangeText={setSearch}
          />
        </View>
      }
    >
      {isSearching ? (
        <FoundPeople q={q} />
      ) : (
        <>
          <InviteCard />
          <Panel isFlush>
            <ListRow
              icon="ban-outline"
              title="Blocked people"
              hasChevron
              onPress={() => navigation.navigate('Blocked')}
            />
          </Panel>
        </>
      )}
    </Screen>
  );
}
