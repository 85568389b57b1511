import { formatCount } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { reportingFailure } from '@/hooks/useMarkActions';
import { recheckConnectivity } from '@/services/connectivity';
import { describeEdit, dismissRejections, useLibraryStore, waitUntilSent } from '@/store/library';
import { tw } from '@/styles';
import { timeAgo } from '@/utils/wording';
import { AppText } from '../basics/AppText';
import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/states';
import { ListRow } from '../layout/ListRow';
import { Panel } from '../layout/Panel';
import { SectionHeading } from '../layout/SectionHeading';
import { Sheet } from '../overlays/Sheet';

const MOST_ROWS = 50;

export function SyncSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { pending, rejected, stall } = useLibraryStore();
  const isOnline = useIsOnline();
  const [isSending, setIsSending] = useState(false);
  const sendNow = async (): Promise<void> => {
    setIsSending(true);
    recheckConnectivity();
    await waitUntilSent();
    setIsSending(false);
  };

  return (
    <Sheet isOpen onClose={onClose} title="Your edits">
      {rejected.length > 0 && (
        <View style={tw`gap-sm`}>
          <SectionHeading
            title="Not saved"
            detail="The server refused these, so they were undone."
          />
          <Button
            isSmall
            label="Dismiss"
            onPress={() => void reportingFailure(dismissRejections())}
          />
          <EditRows
            rows={rejected.map(({ edit, message }) => [edit.opId, describeEdit(edit), message])}
          />
        </View>
      )}
      {pending.length > 0 && (
        <View style={tw`gap-sm`}>
          <SectionHeading
            title="Waiting"
            detail={`Kept on this device. ${isOnline ? (stall ?? 'Sending now.') : "They go once you're back online."}`}
          />
          <Button isSmall label="Send now" isBusy={isSending} onPress={() => void sendNow()} />
          <EditRows rows={pending.map(edit => [edit.opId, describeEdit(edit), timeAgo(edit.at)])} />
        </View>
      )}
      {!pending.length && !rejected.length && (
        <EmptyState icon="cloud-done-outline" title="Everything is saved" />
      )}
    </Sheet>
  );
}

function EditRows({
  rows,
}: {
  rows: [key: string, title: string, detail: string][];
}): ReactElement {
  return (
    <Panel isFlush>
      {rows.slice(0, MOST_ROWS).map(([key, title, detail]) => (
        <ListRow key={key} title={title} subtitle={detail} />
      ))}
      {rows.length > MOST_ROWS && (
        <AppText variant="small" tone="soft" style={tw`p-md`}>
          {`and ${formatCount(rows.length - MOST_ROWS)} more`}
        </AppText>
      )}
    </Panel>
  );
}
