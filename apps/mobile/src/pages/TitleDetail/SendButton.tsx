import type { TitleSummary } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components';
import { SendSheet } from './SendSheet';

export function SendButton({ title }: { title: TitleSummary }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isSmall
        icon="paper-plane-outline"
        label="Send to a friend"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SendSheet title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}
