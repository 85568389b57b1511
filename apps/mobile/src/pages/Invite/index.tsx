import { invitesApi } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Avatar,
  EmptyState,
  ErrorState,
  PinnedAction,
  Screen,
  SkeletonBlock,
  SkeletonGroup,
} from '@/components';
import { useApiMutation, useApiQuery } from '@/hooks/api';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { FRIENDSHIP_READS, welcomeFriend } from '@/hooks/useFriends';
import { hasStatus } from '@/services/api';
import { toast } from '@/store/overlays';
import { tw } from '@/styles';

const AVATAR_SIZE = 96;

export function InvitePage(): ReactElement {
  const navigation = useAppNavigation();
  const params = { code: useRouteParams<'Invite'>().code };
  const preview = useApiQuery(invitesApi.preview, { params }, { ignoresLibrary: true });
  const toSocial = (): void => navigation.popTo('Tabs', { screen: 'Social' });
  const accept = useApiMutation(invitesApi.accept, {
    refreshes: FRIENDSHIP_READS,
    onSuccess: person => {
      welcomeFriend(person);
      const { username } = person;
      if (person.relation === 'friend') return navigation.replace('Friend', { username });
      toast(`Your request was sent to ${username}.`);
      toSocial();
    },
  });

  if (!preview.data) {
    return (
      <Screen title="Invite">
        {preview.isLoading ? (
          <SkeletonGroup style={tw`grow items-center justify-center gap-md`}>
            <SkeletonBlock style={tw`h-24 w-24 rounded-full`} />
            <SkeletonBlock style={tw`h-8 w-2/3`} />
          </SkeletonGroup>
        ) : hasStatus(preview.error, 400, 404) ? (
          <EmptyState
            icon="unlink-outline"
            title="This invite no longer works"
            message="Ask for a new link, or search for their username."
            action={{
              label: 'Search by username',
              onPress: () => navigation.replace('AddFriends'),
            }}
          />
        ) : (
          <ErrorState error={preview.error} onRetry={preview.refetch} />
        )}
      </Screen>
    );
  }

  const { username, relation } = preview.data;
  const { title, message, action } =
    relation === 'self'
      ? {
          title: 'This is your own invite',
          message: 'Send it to a friend, or let them scan its QR code.',
          action: { label: 'Share your invite', onPress: () => navigation.replace('AddFriends') },
        }
      : relation === 'friend'
        ? {
            title: `You and ${username} are friends`,
            message: 'See how well your tastes match.',
            action: {
              label: 'See your Twin score',
              onPress: () => navigation.replace('Friend', { username }),
            },
          }
        : {
            title: `${username} wants to compare taste`,
            message:
              'Friends get a Twin score, and see what each other has watched, rated and listed. Skips and private marks stay hidden.',
            action: { label: 'Accept invite', onPress: () => accept.mutate({ params }) },
          };
  return (
    <Screen title="Invite" footer={<PinnedAction {...action} isBusy={accept.isPending} />}>
      <View style={tw`grow items-center justify-center gap-md px-md pb-xl`}>
        <Avatar name={username} size={AVATAR_SIZE} />
        <AppText role="heading" variant="heading" isCentred style={tw`max-w-full`}>
          {title}
        </AppText>
        <AppText tone="soft" isCentred>
          {message}
        </AppText>
      </View>
    </Screen>
  );
}
