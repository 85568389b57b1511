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
  Button,
  EmptyState,
  ErrorState,
  FieldError,
  RowSkeletons,
  Sheet,
  TextField,
} from '@/components';
import { useApiMutation, useApiQuery } from '@/hooks/api';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { errorMessage } from '@/services/api';
import { askForNotifications } from '@/store/notifications';
import { toast } from '@/store/overlays';
import { FEW_FRIENDS, FriendChooser } from './FriendChooser';

export function SendSheet({
  title,
  onClose,
}: {
  title: TitleSummary;
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const { data, error, isLoading, refetch } = useApiQuery(friendsApi.list, {}, { persist: true });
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
  const friends = data?.friends.map(friend => friend.username) ?? [];

  const findFriends = (): void => {
    onClose();
    navigation.navigate('AddFriends');
  };

  return (
    <Sheet
      isOpen
      isTall={friends.length > FEW_FRIENDS}
      title={`Send ${title.name}`}
      unsaved={note.trim() && 'your note'}
      onClose={onClose}
    >
      {isLoading && <RowSkeletons count={3} isRound />}
      {!data && !isLoading && <ErrorState error={error} onRetry={refetch} />}
      {data && !friends.length && (
        <EmptyState
          icon="people-outline"
          title="No friends yet"
          message="Titles can be sent once a friend has accepted your request."
          action={{ label: 'Find friends', onPress: findFriends }}
        />
      )}
      {friends.length > 0 && (
        <FriendChooser usernames={friends} chosen={username} onChoose={setUsername} />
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
