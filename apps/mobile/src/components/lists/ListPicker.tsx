import type { TitleSummary } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { useMark } from '@/hooks/useLibrary';
import { useListActions } from '@/hooks/useListActions';
import { builtInLists, useCustomLists } from '@/hooks/useLists';
import type { ListRef } from '@/store/library';
import { ListRow } from '../layout/ListRow';
import { STATE_ICONS } from '../marks/stateIcons';
import { Sheet } from '../overlays/Sheet';
import { ListNameSheet } from './ListNameSheet';

interface Props {
  title: TitleSummary;
  /** Makes it a choice of one other list, in place of a tick for each. */
  movingFromId?: string;
  onPick: (list: ListRef, isInList: boolean) => void;
  onClose: () => void;
}

export function ListPicker({ title, movingFromId, onPick, onClose }: Props): ReactElement {
  const state = useMark(title.id)?.state;
  const custom = useCustomLists();
  const { createList } = useListActions();
  const [isNaming, setIsNaming] = useState(false);

  if (isNaming) {
    return (
      <ListNameSheet
        heading="New list"
        submitLabel="Create list"
        onSubmit={async name => {
          const list = await createList(name);
          if (list) onPick(list, false);
          return list;
        }}
        onClose={() => setIsNaming(false)}
      />
    );
  }

  const choices = [
    ...builtInLists(title.mediaType).map(list => ({
      list,
      icon: STATE_ICONS[list.id],
      isInList: state === list.id,
    })),
    ...custom.map(list => ({ list, icon: 'list' as const, isInList: list.items.has(title.id) })),
  ].filter(({ list }) => list.id !== movingFromId);
  return (
    <Sheet isOpen isFlush onClose={onClose} title={movingFromId ? 'Move to' : 'Add to list'}>
      <ListRow icon="add" title="New list" onPress={() => setIsNaming(true)} />
      {choices.map(({ list, icon, isInList }) => (
        <ListRow
          key={list.id}
          icon={icon}
          title={list.name}
          isMultiple
          isSelected={movingFromId ? undefined : isInList}
          onPress={() => onPick(list, isInList)}
        />
      ))}
    </Sheet>
  );
}
