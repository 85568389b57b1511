import { friendsApi } from '@twinpicks/core';
import type { ApiClient } from '../testing/api-client';

type Named = ApiClient & { username: string };

/** Makes `first` a friend of each of the others, through the routes. */
export async function makeFriends(first: Named, ...others: Named[]): Promise<void> {
  for (const other of others) {
    await other.call(friendsApi.request, { body: { username: first.username } });
    await first.call(friendsApi.accept, { params: { username: other.username } });
  }
}
