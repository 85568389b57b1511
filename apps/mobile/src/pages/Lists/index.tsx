import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  EmptyState,
  IconButton,
  ListRow,
  MediaTypeControl,
  RowList,
  Screen,
  SectionHeading,
} from '@/components';
import { ListNameSheet, ReorderButtons } from '@/components/lists';
import { SyncButton } from '@/components/sync';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibrarySource, usePullFault } from '@/hooks/useLibrary';
import { useListActions } from '@/hooks/useListActions';
import { useCustomLists } from '@/hooks/useLists';
import { tw } from '@/styles';
import { countOf } from '@/utils/wording';
import { BuiltInRows } from './BuiltInRows';
import { ListCover } from './ListCover';

export function ListsPage(): ReactElement {
  const navigation = useAppNavigation();
  const lists = useCustomLists();
  const source = useLibrarySource(lists);
  const pullFault = usePullFault();
  const { createList, reorderList } = useListActions();
  const [isNaming, setIsNaming] = useState(false);
  const [wantsReorder, setWantsReorder] = useState(false);
  const canReorder = lists.length > 1;
  const isReordering = wantsReorder && canReorder;

  return (
    <Screen
      layout="fill"
      title="Lists"
      actions={
        <>
          <SyncButton />
          <IconButton icon="add" label="New list" onPress={() => setIsNaming(true)} />
        </>
      }
    >
      <RowList
        source={{ ...source, error: source.error ?? pullFault }}
        keyOf={list => list.id}
        hasTallHeader
        header={
          <View style={tw`gap-md px-md pt-sm`}>
            <MediaTypeControl />
            <BuiltInRows />
            <View style={tw`min-h-touch flex-row items-center`}>
              <SectionHeading title="Your lists" style={tw`flex-1`} />
              {canReorder && (
                <IconButton
                  icon={isReordering ? 'checkmark' : 'swap-vertical'}
                  label={isReordering ? 'Finish reordering' : 'Reorder lists'}
                  isFilled={isReordering}
                  onPress={() => setWantsReorder(!isReordering)}
                />
              )}
            </View>
          </View>
        }
        renderItem={(list, index) => (
          <ListRow
            title={list.name}
            subtitle={countOf(list.items.size, 'title')}
            leading={<ListCover list={list} />}
            hasChevron={!isReordering}
            onPress={() => navigation.navigate('List', { listId: list.id })}
            trailing={
              isReordering && (
                <ReorderButtons
                  rows={lists}
                  index={index}
                  onPlaceAfter={id => reorderList(list, id)}
                />
              )
            }
          />
        )}
        empty={
          <EmptyState
            title="No lists of your own yet"
            message="Gather films, shows and books for a mood, a trip or a club."
            action={{ label: 'Make a list', kind: 'primary', onPress: () => setIsNaming(true) }}
          />
        }
      />
      {isNaming && (
        <ListNameSheet
          heading="New list"
          submitLabel="Create list"
          onSubmit={createList}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
