import { accountsApi, type ProfileEdit } from '@twinpicks/core';
import { hasStatus } from '@/services/api';
import { queryClient } from '@/store/queryClient';
import { updateSessionUser } from '@/store/session';
import { useApiMutation } from './api';

interface ProfileEditing {
  /** Resolves whether it was saved. */
  save: (edit: ProfileEdit) => Promise<boolean>;
  /** The edit that is on its way. */
  pending: ProfileEdit | undefined;
  /** Any failure but a taken username. */
  error: Error | null;
}

export function useProfileEdit(onUsernameTaken?: (message: string) => void): ProfileEditing {
  const { mutateAsync, isPending, variables, error } = useApiMutation(accountsApi.editMe, {
    showsError: true,
    onSuccess: user => {
      updateSessionUser(user);
      // Region and services shape offers and picks everywhere.
      void queryClient.invalidateQueries();
    },
  });
  return {
    save: body =>
      mutateAsync({ body }).then(
        () => true,
        (failure: unknown) => {
          if (hasStatus(failure, 409)) onUsernameTaken?.(failure.message);
          return false;
        },
      ),
    pending: isPending ? variables.body : undefined,
    error: hasStatus(error, 409) ? null : error,
  };
}
