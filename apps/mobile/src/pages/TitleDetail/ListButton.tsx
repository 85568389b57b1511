import type { TitleSummary } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components';
import { ListPicker } from '@/components/lists';
import { useListActions } from '@/hooks/useListActions';

export function ListButton({ title }: { title: TitleSummary }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { addTitle, removeTitle } = useListActions();
  return (
    <>
      <Button isSmall icon="list" label="Add to list" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ListPicker
          title={title}
          onPick={(list, isInList) => void (isInList ? removeTitle : addTitle)(list, title)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
