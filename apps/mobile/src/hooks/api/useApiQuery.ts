import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Endpoint, EndpointInput, EndpointReply } from '@twinpicks/core';
import { callApi } from '@/services/api';
import { queryClient } from '@/store/queryClient';
import { forgetIfWithdrawn, useQueryScope, type QueryOptions } from './shared';

export interface Loaded<Data> {
  /** It may stand beside an `error`, as the last good reply; never after a 403 or 404. */
  data: Data | undefined;
  error: Error | null;
  /** There is nothing to show yet. */
  isLoading: boolean;
  isFetching: boolean;
  /** When `data` came from the server, in milliseconds. */
  updatedAt: number;
  refetch: () => Promise<unknown>;
  /** Takes a newer reply, as from a mutation. */
  setData: (data: Data) => void;
}

interface Options<Data> extends QueryOptions {
  /** How often to ask again; false stops. */
  pollMs?: number | ((data: Data | undefined) => number | false);
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: Options<EndpointReply<E>> = {},
): Loaded<EndpointReply<E>> {
  type Data = EndpointReply<E>;
  const { enabled = true, pollMs } = options;
  const { queryKey, stored, keep } = useQueryScope<Data>(endpoint, input, 'one', options);
  const query = useQuery<Data>({
    queryKey,
    queryFn: ({ signal }) =>
      keep(callApi(endpoint, input, { signal })).catch(forgetIfWithdrawn(queryKey)),
    enabled,
    meta: { ignoresLibrary: options.ignoresLibrary },
    ...(options.isDisposable && { gcTime: 0 }),
    staleTime: options.staleMs ?? 0,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
    refetchInterval: typeof pollMs === 'function' ? ({ state }) => pollMs(state.data) : pollMs,
  });
  const data = query.data ?? stored?.data;
  return {
    data,
    error: query.error,
    isLoading: enabled && data === undefined && (query.isPending || stored === undefined),
    isFetching: query.isFetching,
    updatedAt: query.dataUpdatedAt || (stored?.at ?? 0),
    refetch: query.refetch,
    setData: next => {
      queryClient.setQueryData<unknown>(queryKey, next);
      void keep(Promise.resolve(next));
    },
  };
}
