import { friendsApi, type FriendAction, type RelatedPerson } from '@twinpicks/core';
import type { UserRow } from '../../accounts/tables';
import { DAY } from '../../clock';
import type { Router } from '../../http/router';
import type { RateLimit } from '../../limits/rate-limiter';
import type { Services } from '../../services';
import { actOnFriendship } from './change-pair';
import { countIncomingRequests } from './contacts';
import { requireNamed, requireOther } from '../people';

export const FRIEND_REQUESTS: RateLimit = { name: 'friend requests', max: 100, windowMs: DAY };

export function requestRoutes(router: Router, services: Services): void {
  async function act(
    user: UserRow,
    action: FriendAction,
    { username }: { username: string },
  ): Promise<RelatedPerson> {
    const actor = requireNamed(user);
    const other = await requireOther(services.db, user.id, username);
    return actOnFriendship(services, actor, other, action);
  }

  router.add(friendsApi.request, ({ user, body }) => act(user, 'request', body), {
    limit: FRIEND_REQUESTS,
  });
  router.add(friendsApi.accept, ({ user, params }) => act(user, 'accept', params));
  router.add(friendsApi.decline, ({ user, params }) => act(user, 'decline', params));
  router.add(friendsApi.cancel, ({ user, params }) => act(user, 'cancel', params));
  router.add(friendsApi.unfriend, ({ user, params }) => act(user, 'end', params));
  router.add(friendsApi.requestCount, async ({ user }) => ({
    count: await countIncomingRequests(services.db, user.id),
  }));
}
