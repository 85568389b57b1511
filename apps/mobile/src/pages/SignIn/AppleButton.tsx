import { accountsApi } from '@twinpicks/core';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, toast } from '@/components';
import { RADIUS } from '@/constants';
import { useApiMutation } from '@/hooks/api';
import { askApple, isAppleSignInAvailable } from '@/services/appleSignIn';
import { startSession } from '@/store/session';
import { tw } from '@/styles';

/** Apple's own button, on iOS only. */
export function AppleButton(): ReactElement | null {
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => void isAppleSignInAvailable().then(setIsAvailable), []);
  const exchange = useApiMutation(accountsApi.signInWithApple, { onSuccess: startSession });

  const signIn = (): void => {
    askApple().then(
      body => body && exchange.mutate({ body }),
      () =>
        toast("Apple's sign-in didn't finish. Try again, or use your e-mail.", { isError: true }),
    );
  };

  if (!isAvailable) return null;
  if (exchange.isPending) return <Button isBusy label="Signing in with Apple" onPress={signIn} />;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={RADIUS.card}
      onPress={signIn}
      style={tw`h-13`}
    />
  );
}
