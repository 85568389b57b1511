import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Endpoint, EndpointInput, EndpointReply } from '@twinpicks/core';
import { callApi } from '@/services/api';
import { waitUntilSent } from '@/store/library';

/** A call that depends on the user's marks, made once their queued edits have had their turn. */
export function useAsk<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<EndpointReply<E>, Error, EndpointInput<E>> {
  return useMutation({
    mutationFn: async (input: EndpointInput<E>) => {
      await waitUntilSent();
      return callApi(endpoint, input);
    },
  });
}
