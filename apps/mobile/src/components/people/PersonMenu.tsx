import { friendsApi, peopleApi } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '@/hooks/api';
import { FRIENDSHIP_READS } from '@/hooks/useFriends';
import { confirm, toast } from '@/store/overlays';
import { ListRow } from '../layout/ListRow';
import { ReportSheet } from '../overlays/ReportSheet';
import { Sheet } from '../overlays/Sheet';

interface Props {
  username: string;
  isFriend: boolean;
  onClose: () => void;
  /** After an unfriending or a block. */
  onParted?: () => void;
}

/** Unfriend, block and report. */
export function PersonMenu({ username, isFriend, onClose, onParted }: Props): ReactElement {
  const params = { username };
  const [isReporting, setIsReporting] = useState(false);
  const parted = (message: string) => (): void => {
    onClose();
    onParted?.();
    toast(message);
  };
  const unfriend = useApiMutation(friendsApi.unfriend, {
    refreshes: FRIENDSHIP_READS,
    onSuccess: parted(`You and ${username} are no longer friends.`),
  });
  const block = useApiMutation(peopleApi.block, {
    refreshes: FRIENDSHIP_READS,
    onSuccess: parted(`${username} is blocked.`),
  });
  const report = useApiMutation(peopleApi.report, {
    onSuccess: () => {
      onClose();
      toast('Your report was sent.');
    },
  });

  async function askToUnfriend(): Promise<void> {
    const isSure = await confirm({
      title: `Unfriend ${username}?`,
      message: "You will stop seeing each other's titles and your Twin score. They are not told.",
      confirmLabel: 'Unfriend',
    });
    if (isSure) unfriend.mutate({ params });
  }

  async function askToBlock(): Promise<void> {
    const isSure = await confirm({
      title: `Block ${username}?`,
      message: 'Any friendship ends, and neither of you can find the other. They are not told.',
      confirmLabel: 'Block',
    });
    if (isSure) block.mutate({ params });
  }

  if (isReporting) {
    return (
      <ReportSheet
        title={`Report ${username}`}
        isBusy={report.isPending}
        onSubmit={body => report.mutate({ params, body })}
        onClose={onClose}
      />
    );
  }
  const isBusy = unfriend.isPending || block.isPending;
  return (
    <Sheet isOpen isFlush title={username} onClose={onClose}>
      {isFriend && (
        <ListRow
          icon="person-remove-outline"
          title="Unfriend"
          isDisabled={isBusy}
          onPress={() => void askToUnfriend()}
        />
      )}
      <ListRow icon="flag-outline" title="Report" onPress={() => setIsReporting(true)} />
      <ListRow
        icon="ban-outline"
        title="Block"
        isDanger
        isDisabled={isBusy}
        onPress={() => void askToBlock()}
      />
    </Sheet>
  );
}
