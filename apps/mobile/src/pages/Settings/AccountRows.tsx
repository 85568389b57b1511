import { useState, type ReactElement } from 'react';
import { confirm, ListRow, Panel, toast } from '@/components';
import { useUnsentCount } from '@/hooks/useLibrary';
import { errorMessage } from '@/services/api';
import { deleteAccount, signOut, signOutEverywhere } from '@/store/account';
import type { Question } from '@/store/overlays';
import { countOf } from '@/utils/wording';

export function AccountRows(): ReactElement {
  const unsent = useUnsentCount();
  const [isBusy, setIsBusy] = useState(false);
  const warning = unsent
    ? `${countOf(unsent, 'edit has', 'edits have')} not reached the server. Unsent edits stay on this device, and sync when you next sign in here.`
    : '';

  const askThen = async (question: Question, act: () => Promise<void>): Promise<void> => {
    if (!(await confirm(question))) return;
    setIsBusy(true);
    await act().catch((error: unknown) => toast(errorMessage(error), { isError: true }));
    setIsBusy(false);
  };
  const row = (
    question: Question,
    act: () => Promise<void>,
  ): { title: string; isDisabled: boolean; onPress: () => void } => ({
    title: question.confirmLabel,
    isDisabled: isBusy,
    onPress: () => void askThen(question, act),
  });

  return (
    <Panel isFlush>
      <ListRow
        icon="log-out-outline"
        {...row({ title: 'Sign out?', message: warning, confirmLabel: 'Sign out' }, signOut)}
      />
      <ListRow
        icon="phone-portrait-outline"
        {...row(
          {
            title: 'Sign out everywhere?',
            message: `Every device, this one too, will need a new sign-in. ${warning}`.trim(),
            confirmLabel: 'Sign out everywhere',
          },
          signOutEverywhere,
        )}
      />
      <ListRow
        icon="trash-outline"
        isDanger
        {...row(
          {
            title: 'Delete your account?',
            message:
              'Your marks, rankings, lists, imports and friendships will be removed from the server and from this device. This cannot be undone.',
            confirmLabel: 'Delete account',
          },
          () => deleteAccount().then(() => toast('Your account has been deleted.')),
        )}
      />
    </Panel>
  );
}
