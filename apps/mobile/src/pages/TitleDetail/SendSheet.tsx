import {
  friendsApi,
  MAX_NOTE_LENGTH,
  noteLength,
  noteSchema,
  sharesApi,
  type TitleSummary,
} from '@twinpicks/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import {
  Avatar,
  Button,
  EmptyState,
  ErrorState,
  FieldError,
  ListRow,
  Panel,
  RowSkeletons,
  SearchField,
  Sheet,
  TextField,
} from '@/components';
import { useApiMutation, useApiQuery } from '@/hooks/api';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { errorMessage } from '@/services/api';
import { askForNotifications } from '@/store/notifications';
import { mayDiscard, toast } from '@/store/overlays';

const SHOWN_FRIENDS = 8;

export function SendSheet({
  title,
  onClose,
}: {
  title: TitleSummary;
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const { data, error, isLoading, refetch } = useApiQuery(friendsApi.list, {}, { persist: true });
  const [filter, setFilter] = useState('');
  const [username, setUsername] = useState<string>();
  const [note, setNote] = useState('');
  // One for the sheet, so that trying again after a lost reply sends no second share.
  const [opId] = useState(randomUUID);
  const send = useApiMutation(sharesApi.send, {
    showsError: true,
    onSuccess: () => {
      onClose();
      toast(`Sent to ${username}.`);
      void askForNotifications();
    },
  });
  const noteError = noteSchema.safeParse(note).error?.issues[0]?.message;
  const friends = data?.friends ?? [];
  const shown = username
    ? friends.filter(friend => friend.username === username)
    : friends.filter(friend => friend.username.toLowerCase().includes(filter.trim().toLowerCase()));

  const findFriends = (): void => {
    onClose();
    navigation.popTo('Tabs', { screen: 'Social' });
  };

  return (
    <Sheet
      isOpen
      title={`Send ${title.name}`}
      onClose={() => void mayDiscard(note).then(may => may && onClose())}
    >
      {isLoading && <RowSkeletons />}
      {!data && !isLoading && <ErrorState error={error} onRetry={refetch} />}
      {data && !friends.length && (
        <EmptyState
          icon="people-outline"
          title="No friends yet"
          message="Titles can be sent once a friend has accepted your request."
          action={{ label: 'Find friends', onPress: findFriends }}
        />
      )}
      {!username && friends.length > SHOWN_FRIENDS && (
        <SearchField label="Search your friends" value={filter} onChangeText={setFilter} />
      )}
      {shown.length > 0 && (
        <Panel isFlush>
          {shown.slice(0, SHOWN_FRIENDS).map(friend => (
            <ListRow
              key={friend.username}
              title={friend.username}
              subtitle={username && friends.length > 1 ? 'Tap to choose someone else' : undefined}
              leading={<Avatar name={friend.username} size={36} />}
              isSelected={friend.username === username}
              onPress={() => setUsername(username ? undefined : friend.username)}
            />
          ))}
        </Panel>
      )}
      {username && (
        <>
          <TextField
            label="Note (optional)"
            multiline
            value={note}
            onChangeText={setNote}
            error={noteError}
            hint={`${noteLength(note)} of ${MAX_NOTE_LENGTH}`}
          />
          {send.error && <FieldError message={errorMessage(send.error)} />}
          <Button
            kind="primary"
            label="Send"
            isBusy={send.isPending}
            isDisabled={Boolean(noteError)}
            onPress={() => send.mutate({ body: { username, titleId: title.id, note, opId } })}
          />
        </>
      )}
    </Sheet>
  );
}
