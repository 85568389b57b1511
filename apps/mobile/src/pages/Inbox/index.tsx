import { sharesApi, type Share } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { EmptyState, ReportSheet, RowList, Screen } from '@/components';
import { useApiMutation } from '@/hooks/api';
import { confirm, toast } from '@/store/overlays';
import { ShareCard } from './ShareCard';
import { useInbox } from './useInbox';

export function InboxPage(): ReactElement {
  const { source, isNew } = useInbox();
  const [reported, setReported] = useState<Share | null>(null);
  const remove = useApiMutation(sharesApi.remove, {
    refreshes: [sharesApi.inbox, sharesApi.unread],
  });
  const report = useApiMutation(sharesApi.report, {
    onSuccess: () => {
      setReported(null);
      toast('Thank you. The note was reported.');
    },
  });

  const askToRemove = async ({ id, title }: Share): Promise<void> => {
    const question = { title: `Remove ${title.name} from your Inbox?`, confirmLabel: 'Remove' };
    if (await confirm(question)) remove.mutate({ params: { id } });
  };

  return (
    <Screen title="Inbox" layout="fill">
      <RowList
        source={source}
        keyOf={share => share.id}
        renderItem={share => (
          <ShareCard
            share={share}
            isNew={isNew(share)}
            onReport={() => setReported(share)}
            onRemove={() => void askToRemove(share)}
          />
        )}
        empty={
          <EmptyState
            icon="mail-open-outline"
            title="Nothing here yet"
            message="Titles that friends send you arrive here. To send one, open any title and choose Send to a friend."
          />
        }
      />
      {reported && (
        <ReportSheet
          title={`Report ${reported.from.username}'s note`}
          isBusy={report.isPending}
          onSubmit={body => report.mutate({ params: { id: reported.id }, body })}
          onClose={() => setReported(null)}
        />
      )}
    </Screen>
  );
}
