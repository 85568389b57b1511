import { invitesApi } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  AppText,
  Button,
  ButtonRow,
  Panel,
  RetryBanner,
  SkeletonBlock,
  SkeletonGroup,
} from '@/components';
import { useApiMutation, useApiQuery } from '@/hooks/api';
import { useUser } from '@/hooks/useUser';
import { copyText, shareLink } from '@/services/shareLink';
import { confirm, toast } from '@/store/overlays';
import { tw } from '@/styles';
import { formatDate } from '@/utils/wording';

const QR_SIZE = 168;

async function copy(url: string): Promise<void> {
  if (await copyText(url)) toast('The link is copied.');
  else toast('That did not work. Select the link to copy it.', { isError: true });
}

async function share(url: string): Promise<void> {
  if (!(await shareLink('Compare taste with me on Twin Picks.', url))) await copy(url);
}

export function InviteCard(): ReactElement {
  const { username } = useUser();
  const mine = useApiQuery(invitesApi.mine, {}, { ignoresLibrary: true });
  const create = useApiMutation(invitesApi.create, {
    onSuccess: invite => mine.setData({ invite }),
  });
  const revoke = useApiMutation(invitesApi.revoke, {
    onSuccess: () => mine.setData({ invite: null }),
  });
  const invite = mine.data?.invite;

  async function askToRevoke(): Promise<void> {
    const isSure = await confirm({
      title: 'Revoke this invite?',
      message: 'The link and its QR code stop working. Friends who came through it stay.',
      confirmLabel: 'Revoke',
    });
    if (isSure) revoke.mutate({});
  }

  if (mine.isLoading) {
    return (
      <SkeletonGroup>
        <SkeletonBlock style={tw`h-44`} />
      </SkeletonGroup>
    );
  }
  if (!mine.data) return <RetryBanner error={mine.error} onRetry={mine.refetch} />;
  return (
    <Panel style={tw`gap-3`}>
      <AppText role="heading" variant="section" isCentred>
        Invite a friend
      </AppText>
      <AppText variant="small" tone="soft" isCentred>
        Whoever opens your link can become your friend at once, and see what you have watched. Or
        tell them to search for {username}.
      </AppText>
      {invite ? (
        <>
          <View
            accessible
            role="img"
            aria-label="QR code of your invite"
            style={tw`self-center rounded-panel bg-ink p-md`}
          >
            <QRCode value={invite.url} size={QR_SIZE} />
          </View>
          <AppText selectable variant="caption" tone="soft" isCentred>
            {invite.url}
          </AppText>
          <ButtonRow>
            <Button
              isSmall
              kind="primary"
              icon="share-outline"
              label="Share"
              onPress={() => void share(invite.url)}
            />
            <Button
              isSmall
              icon="copy-outline"
              label="Copy link"
              onPress={() => void copy(invite.url)}
            />
          </ButtonRow>
          <View style={tw`flex-row items-center gap-sm`}>
            <AppText variant="small" tone="soft" style={tw`flex-1`}>
              Works until {formatDate(invite.expiresAt)}
            </AppText>
            <Button
              isSmall
              label="Revoke"
              isBusy={revoke.isPending}
              onPress={() => void askToRevoke()}
            />
          </View>
        </>
      ) : (
        <Button
          kind="primary"
          icon="qr-code-outline"
          label="Make an invite link"
          isBusy={create.isPending}
          onPress={() => create.mutate({})}
        />
      )}
    </Panel>
  );
}
