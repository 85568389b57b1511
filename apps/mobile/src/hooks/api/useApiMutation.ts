import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Endpoint, EndpointInput, EndpointReply } from '@twinpicks/core';
import { callApi, errorMessage, hasStatus } from '@/services/api';
import { toast } from '@/store/overlays';
import { refreshQueries } from '@/store/queryClient';

interface Options<E extends Endpoint> {
  /** Endpoints whose queries it makes stale. It stays pending until those in use have reloaded. */
  refreshes?: Endpoint[];
  onSuccess?: (reply: EndpointReply<E>, input: EndpointInput<E>) => unknown;
  /** The screen shows `error` itself. Otherwise a failure raises a toast, so that none goes unseen. */
  showsError?: boolean;
  timeoutMs?: number;
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], onSuccess, showsError, timeoutMs }: Options<E> = {},
): UseMutationResult<EndpointReply<E>, Error, EndpointInput<E>> {
  return useMutation({
    mutationFn: (input: EndpointInput<E>) => callApi(endpoint, input, { timeoutMs }),
    onSuccess: async (reply, input) => {
      await onSuccess?.(reply, input);
      await refreshQueries(...refreshes);
    },
    onError: error => {
      if (!showsError && !hasStatus(error, 401)) toast(errorMessage(error), { isError: true });
    },
  });
}
