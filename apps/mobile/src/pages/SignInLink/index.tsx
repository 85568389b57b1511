import { accountsApi } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button, EmptyState, Logo, PinnedAction, RetryBanner, Screen } from '@/components';
import { useApiMutation } from '@/hooks/api';
import { hasStatus } from '@/services/api';
import { clearSignInToken } from '@/store/links';
import { startSession, useSessionStore } from '@/store/session';
import { APP_SCHEME } from '@/utils/links';

/** Where the mail's link leads. Only a tap spends the token, since mail scanners open links too. */
export function SignInLinkPage({ token }: { token: string }): ReactElement {
  const user = useSessionStore(state => state.session?.user);
  const verify = useApiMutation(accountsApi.verifyLink, {
    showsError: true,
    onSuccess: signedIn => startSession(signedIn).then(clearSignInToken),
  });
  const signIn = (): void => verify.mutate({ body: { token } });

  if (hasStatus(verify.error, 400, 401)) {
    return (
      <Screen
        title={<Logo />}
        footer={
          <PinnedAction
            label={user ? 'Back to the app' : 'Get a new link'}
            onPress={clearSignInToken}
          />
        }
      >
        <EmptyState
          icon="time-outline"
          title="This link no longer works"
          message="It has been used, or it is too old. Ask for a new one."
        />
      </Screen>
    );
  }
  const switching =
    user &&
    !verify.isPending &&
    `You are signed in as ${user.username ?? user.email}. This link may lead to another account.`;
  return (
    <Screen
      title={<Logo />}
      footer={
        <PinnedAction label="Sign in" isBusy={verify.isPending} onPress={signIn}>
          {Platform.OS === 'web' && (
            <Button
              label="Open in the app"
              onPress={() => void Linking.openURL(`${APP_SCHEME}sign-in?token=${token}`)}
            />
          )}
          <Button kind="quiet" isSmall label="Cancel" onPress={clearSignInToken} />
        </PinnedAction>
      }
    >
      <EmptyState
        icon="mail-open-outline"
        title="One tap to go"
        message={switching || 'Go on only if you asked for this link.'}
      />
      <RetryBanner error={verify.error} onRetry={signIn} />
    </Screen>
  );
}
