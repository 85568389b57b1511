import { accountsApi } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { AppText, Banner, Logo, PinnedAction, RetryBanner, Screen, TextField } from '@/components';
import { useApiMutation } from '@/hooks/api';
import type { CheckedText } from '@/hooks/useCheckedText';
import { useSessionStore } from '@/store/session';
import { AppleButton } from './AppleButton';
import type { SentMail } from './CodeStep';
import { PosterWall } from './PosterWall';

interface Props {
  email: CheckedText;
  onSent: (sent: SentMail) => void;
}

export function EmailStep({ email, onSent }: Props): ReactElement {
  const hasExpired = useSessionStore(state => state.hasExpired);
  const sendLink = useApiMutation(accountsApi.sendLink, {
    showsError: true,
    onSuccess: ({ delivery }, { body }) => onSent({ email: body.email, delivery }),
  });
  const send = (): void => {
    const address = email.check();
    if (address && !sendLink.isPending) sendLink.mutate({ body: { email: address } });
  };
  return (
    <Screen
      footer={
        <PinnedAction label="Send the link" isBusy={sendLink.isPending} onPress={send}>
          <AppleButton />
        </PinnedAction>
      }
    >
      <PosterWall />
      <Logo isLarge />
      <AppText tone="soft">Find your next film, show or book, alone or with friends.</AppText>
      {hasExpired && (
        <Banner message="Your session has ended. Sign in again, and any unsent edits will sync." />
      )}
      <TextField
        label="E-mail"
        placeholder="name@example.com"
        hint="No password. A first sign-in makes your account."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
        {...email.field}
      />
      <RetryBanner error={sendLink.error} onRetry={send} />
    </Screen>
  );
}
