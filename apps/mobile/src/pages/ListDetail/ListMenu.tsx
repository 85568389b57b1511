import { useState, type ReactElement } from 'react';
import { IconButton, ListRow, Sheet } from '@/components';
import { ListNameSheet } from '@/components/lists';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useListActions } from '@/hooks/useListActions';
import type { ListRef } from '@/store/library';
import { confirm } from '@/store/overlays';

export function ListMenu({ list }: { list: ListRef }): ReactElement {
  const navigation = useAppNavigation();
  const { renameList, deleteList } = useListActions();
  const [sheet, setSheet] = useState<'menu' | 'rename' | null>(null);
  const close = (): void => setSheet(null);

  const remove = async (): Promise<void> => {
    const isSure = await confirm({
      title: `Delete ${list.name}?`,
      message: 'Its titles keep their marks and ratings.',
      confirmLabel: 'Delete list',
    });
    if (isSure && (await deleteList(list))) navigation.popTo('Tabs', { screen: 'Lists' });
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="List options"
        onPress={() => setSheet('menu')}
      />
      <Sheet isOpen={sheet === 'menu'} isFlush onClose={close} title={list.name}>
        <ListRow icon="pencil" title="Rename" onPress={() => setSheet('rename')} />
        <ListRow isDanger icon="trash-outline" title="Delete list" onPress={() => void remove()} />
      </Sheet>
      {sheet === 'rename' && (
        <ListNameSheet
          heading="Rename list"
          submitLabel="Save"
          initialName={list.name}
          onSubmit={name => renameList(list, name)}
          onClose={close}
        />
      )}
    </>
  );
}
