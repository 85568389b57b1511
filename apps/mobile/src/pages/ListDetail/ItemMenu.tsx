import type { TitleSummary } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { ListRow, Sheet } from '@/components';
import { ListPicker } from '@/components/lists';
import { useListActions } from '@/hooks/useListActions';
import type { ListRef } from '@/store/library';
import { toast } from '@/store/overlays';

interface Props {
  list: ListRef;
  titles: TitleSummary[];
  title: TitleSummary;
  onClose: () => void;
}

export function ItemMenu({ list, titles, title, onClose }: Props): ReactElement {
  const { addTitle, removeTitle, reorderTitle } = useListActions();
  const [isMoving, setIsMoving] = useState(false);
  const lastId = titles.at(-1)?.id ?? null;

  const moveTo = async (other: ListRef): Promise<void> => {
    if (!(await addTitle(other, title, list.id))) return;
    onClose();
    toast(`Moved to ${other.name}`);
  };
  const placeAfter = (afterId: string | null): void => {
    onClose();
    void reorderTitle(list, title, afterId);
  };
  const remove = async (): Promise<void> => {
    const aboveId = titles[titles.findIndex(({ id }) => id === title.id) - 1]?.id ?? null;
    const putBack = async (): Promise<void> => {
      if (await addTitle(list, title)) await reorderTitle(list, title, aboveId);
    };
    onClose();
    if (!(await removeTitle(list, title))) return;
    toast(`Removed ${title.name}`, { action: { label: 'Undo', onPress: () => void putBack() } });
  };

  if (isMoving) {
    return (
      <ListPicker
        title={title}
        movingFromId={list.id}
        onPick={to => void moveTo(to)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet isOpen isFlush onClose={onClose} title={title.name}>
      <ListRow
        icon="arrow-redo-outline"
        title="Move to another list"
        onPress={() => setIsMoving(true)}
      />
      {titles[0]?.id !== title.id && (
        <ListRow icon="arrow-up" title="Move to top" onPress={() => placeAfter(null)} />
      )}
      {lastId !== title.id && (
        <ListRow icon="arrow-down" title="Move to bottom" onPress={() => placeAfter(lastId)} />
      )}
      <ListRow
        isDanger
        icon="remove-circle-outline"
        title="Remove from this list"
        onPress={() => void remove()}
      />
    </Sheet>
  );
}
