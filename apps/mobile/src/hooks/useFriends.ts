import {
  friendsApi,
  invitesApi,
  peopleApi,
  sharesApi,
  type Endpoint,
  type RelatedPerson,
} from '@twinpicks/core';
import { useEffect, useRef } from 'react';
import { askForNotifications } from '@/store/notifications';
import { toast } from '@/store/overlays';
import { refreshQueries, useApiMutation, useApiQuery } from './api';

const POLL_MS = 30_000;

/** What a changed friendship makes stale. */
export const FRIENDSHIP_READS: Endpoint[] = [
  friendsApi.list,
  friendsApi.requestCount,
  friendsApi.marksOfTitle,
  peopleApi.search,
  peopleApi.blocked,
  invitesApi.preview,
  sharesApi.inbox,
  sharesApi.unread,
];

/** The requests that wait for an answer. A change reloads the friends list, to match the badge. */
export function useRequestCount(): number {
  const options = { ignoresLibrary: true, persist: true, pollMs: POLL_MS };
  const count = useApiQuery(friendsApi.requestCount, {}, options).data?.count;
  const known = useRef(count);
  useEffect(() => {
    if (known.current !== undefined && known.current !== count) {
      void refreshQueries(friendsApi.list);
    }
    known.current = count;
  }, [count]);
  return count ?? 0;
}

/** Having a friend is the moment at which notifications begin to be of use. */
export function welcomeFriend({ username, relation }: RelatedPerson): void {
  if (relation === 'friend') toast(`You and ${username} are now friends.`);
  void askForNotifications();
}

export type RequestAction = 'request' | 'accept' | 'decline' | 'cancel';

interface RequestActions {
  act: (action: RequestAction) => void;
  /** The action under way. */
  pending: RequestAction | undefined;
}

export function useRequestActions(username: string): RequestActions {
  const quiet = { refreshes: FRIENDSHIP_READS };
  const welcoming = { ...quiet, onSuccess: welcomeFriend };
  const mutations = {
    request: useApiMutation(friendsApi.request, welcoming),
    accept: useApiMutation(friendsApi.accept, welcoming),
    decline: useApiMutation(friendsApi.decline, quiet),
    cancel: useApiMutation(friendsApi.cancel, quiet),
  };
  return {
    act: action =>
      action === 'request'
        ? mutations.request.mutate({ body: { username } })
        : mutations[action].mutate({ params: { username } }),
    pending: (Object.keys(mutations) as RequestAction[]).find(name => mutations[name].isPending),
  };
}
