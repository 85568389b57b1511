import { NavigationContext } from '@react-navigation/native';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { endpointUrl, type Endpoint } from '@twinpicks/core';
import { useContext, useEffect } from 'react';
import { hasStatus } from '@/services/api';
import { readReply, storeReply, type StoredReply } from '@/services/replyCache';
import { queryClient } from '@/store/queryClient';
import { currentSession, useSessionStore } from '@/store/session';

export interface QueryOptions {
  enabled?: boolean;
  /** Keeps the reply on the phone (of a paged query, its first page), so that it opens offline. */
  persist?: boolean;
  /** How long a reply is reused. By default it reloads whenever its screen is shown again. */
  staleMs?: number;
  /** Shows the last input's reply while the next one loads. */
  keepPrevious?: boolean;
  /** The reply does not depend on the user's marks, so it need not reload after they change. */
  ignoresLibrary?: boolean;
  /** Dropped from memory as soon as nothing shows it. */
  isDisposable?: boolean;
}

/** The server has withdrawn it, so no earlier copy may be shown. */
const isWithdrawn = (error: unknown): boolean => hasStatus(error, 403, 404, 410);

interface Scope<Data> {
  queryKey: QueryKey;
  /** The copy on the phone: undefined while it is being read, null where there is none. */
  stored: StoredReply<Data> | null | undefined;
  /** Passes a call through, keeping the copy on the phone in step with its outcome. */
  keep: (call: Promise<Data>) => Promise<Data>;
}

/** What plain and paged queries share: a key for this account, the offline copy, reloading on return. */
export function useQueryScope<Data>(
  endpoint: Endpoint,
  input: object,
  kind: 'one' | 'paged',
  { enabled = true, persist = false }: QueryOptions,
): Scope<Data> {
  const userId = useSessionStore(state => state.session?.user.id ?? '');
  const url = endpointUrl(endpoint, input);
  const storedKey = ['stored', userId, url];
  const { data: stored } = useQuery({
    queryKey: storedKey,
    queryFn: () => readReply<Data>(userId, url),
    enabled: persist && enabled,
    staleTime: Infinity,
    gcTime: 0,
    meta: { ignoresLibrary: true },
  });

  const navigation = useContext(NavigationContext);
  useEffect(
    () =>
      navigation?.addListener('focus', () => {
        const shown = {
          queryKey: [endpoint.path, userId, url],
          stale: true,
          type: 'active',
        } as const;
        void queryClient.refetchQueries(shown, { cancelRefetch: false });
      }),
    [navigation, endpoint.path, userId, url],
  );

  const store = (data: Data | undefined): void => {
    if (!persist || currentSession()?.user.id !== userId) return;
    storeReply(userId, url, data);
    if (data === undefined) queryClient.setQueryData(storedKey, null);
  };
  const keep = async (call: Promise<Data>): Promise<Data> => {
    try {
      const data = await call;
      store(data);
      return data;
    } catch (error) {
      if (isWithdrawn(error)) store(undefined);
      throw error;
    }
  };
  return {
    queryKey: [endpoint.path, userId, url, kind, input],
    stored: persist ? stored : null,
    keep,
  };
}

/** Drops a withdrawn reply from memory too, or a later failure of another kind would show it again. */
export function forgetIfWithdrawn(queryKey: QueryKey): (error: unknown) => never {
  return error => {
    if (isWithdrawn(error))
      queryClient.getQueryCache().find({ queryKey })?.setState({ data: undefined });
    throw error;
  };
}
