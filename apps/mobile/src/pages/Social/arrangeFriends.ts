import type { ListedFriend } from '@twinpicks/core';

export type FriendOrder = 'score' | 'name';

/** `friends` come from the server best score first, with the unscored last. */
export function arrangeFriends(
  friends: readonly ListedFriend[],
  search: string,
  order: FriendOrder,
): ListedFriend[] {
  const wanted = search.trim().toLowerCase();
  const found = friends.filter(({ username }) => username.toLowerCase().includes(wanted));
  if (order === 'score') return found;
  return found.sort((a, b) => a.username.toLowerCase().localeCompare(b.username.toLowerCase()));
}
