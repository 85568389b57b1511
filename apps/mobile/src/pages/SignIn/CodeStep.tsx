import {
  accountsApi,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_MINUTES,
  signInCodeSchema,
} from '@twinpicks/core';
import type { ReactElement } from 'react';
import { AppText, Button, PinnedAction, RetryBanner, Screen, TextField, toast } from '@/components';
import { useApiMutation } from '@/hooks/api';
import { useCheckedText } from '@/hooks/useCheckedText';
import { hasStatus } from '@/services/api';
import { startSession } from '@/store/session';
import { tw } from '@/styles';

export interface SentMail {
  email: string;
  delivery: 'mail' | 'terminal';
}

interface Props {
  sent: SentMail;
  onBack: () => void;
}

const isWrongCode = (error: unknown): boolean => hasStatus(error, 400, 401);

export function CodeStep({ sent: { email, delivery }, onBack }: Props): ReactElement {
  const code = useCheckedText(signInCodeSchema);
  const verify = useApiMutation(accountsApi.verifyCode, {
    showsError: true,
    onSuccess: startSession,
  });
  const resend = useApiMutation(accountsApi.sendLink, {
    onSuccess: () => {
      code.field.onChangeText('');
      toast('A new link and code are on their way.');
    },
  });

  const submit = (text?: string): void => {
    const digits = code.check(text);
    if (!digits || verify.isPending) return;
    verify.mutate(
      { body: { email, code: digits } },
      { onError: error => isWrongCode(error) && code.setError(error.message) },
    );
  };
  const type = (text: string): void => {
    code.field.onChangeText(text);
    if (signInCodeSchema.safeParse(text).success) submit(text);
  };

  const isMailed = delivery === 'mail';
  return (
    <Screen
      onBack={onBack}
      footer={<PinnedAction label="Sign in" isBusy={verify.isPending} onPress={submit} />}
    >
      <AppText role="heading" variant="title">
        {isMailed ? 'Check your mail' : "Check the server's terminal"}
      </AppText>
      <AppText tone="soft">
        {isMailed
          ? 'A link and a code went to '
          : 'This server sends no mail, so it printed a link and a code for '}
        <AppText isBold>{email}</AppText>. Open the link, or type the code here.
      </AppText>
      <TextField
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        hint={`It works once, for ${SIGN_IN_MINUTES} minutes.`}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit()}
        {...code.field}
        onChangeText={type}
        style={[tw`text-center font-bold`, { fontSize: 28, letterSpacing: 8 }]}
      />
      <RetryBanner
        error={isWrongCode(verify.error) ? null : verify.error}
        onRetry={() => submit()}
      />
      <Button
        isSmall
        label="Send a new code"
        isBusy={resend.isPending}
        onPress={() => resend.mutate({ body: { email } })}
      />
    </Screen>
  );
}
