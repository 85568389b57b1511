import { importsApi } from '@twinpicks/core';
import { useApiMutation } from './api';
import { useAppNavigation } from './useAppNavigation';

/** Uploads, then opens the review, unless the user has gone elsewhere meanwhile. */
export function useStartImport(): ReturnType<typeof useApiMutation<typeof importsApi.create>> {
  const navigation = useAppNavigation();
  return useApiMutation(importsApi.create, {
    showsError: true,
    refreshes: [importsApi.all],
    onSuccess: ({ id }) => {
      if (navigation.isFocused()) navigation.navigate('ImportReview', { importId: id });
    },
  });
}
