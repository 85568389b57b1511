import type { TitleSummary } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components';
import { ListPicker } from '@/components/lists';
import { useListActions } from '@/hooks/useListActions';
import { tw } from '@/styles';

export function ListButton({ title }: { title: TitleSummary }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { addTitle, removeTitle } = useListActions();
  return (
    <>
      <Button
        isSmall
        icon="list"
        label="Add to list"
        onPress={() => setIsOpen(true)}
        style={tw`flex-1`}
      />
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
