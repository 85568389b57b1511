// Who may see what of whom. Friends, sends, group picks and circles all ask here.
import { isSharedMark, SHARED_STATES } from '@twinpicks/core';
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users, type UserRow } from '../accounts/tables';
import type { Database } from '../db/database';
import { HttpError } from '../http/errors';
import type { LibraryEntry } from '../library/libraries';
import { marks } from '../library/tables';
import { blocks, friendships } from './tables';

/** Anyone whom others can find has chosen a username. */
export type NamedUser = UserRow & { username: string };

/** SQL condition: `personId` is an accepted friend of the viewer. */
export function isFriendOf(viewerId: string, personId: SQLWrapper): SQL {
  return sql`${personId} in (
    select user_b from ${friendships} where user_a = ${viewerId} and status = 'accepted'
    union all
    select user_a from ${friendships} where user_b = ${viewerId} and status = 'accepted')`;
}

/** SQL condition: neither the viewer nor `personId` has blocked the other. */
export function isVisibleTo(viewerId: string, personId: SQLWrapper): SQL {
  return sql`${personId} not in (
    select blocked_id from ${blocks} where blocker_id = ${viewerId}
    union all
    select blocker_id from ${blocks} where blocked_id = ${viewerId})`;
}

/**
 * `isSharedMark` as a SQL condition on the unaliased `marks` table. A title that a user added is
 * theirs alone, so also drop the ids that `catalog.get` does not know.
 */
export const IS_SHARED_MARK: SQL = and(
  eq(marks.isPrivate, false),
  inArray(marks.state, [...SHARED_STATES]),
)!;

/** Whether a library's entry may show to, or count in anything shown to, another person. */
export function isSharedEntry({ mark, title }: LibraryEntry): boolean {
  return title.ownerId === null && isSharedMark(mark);
}

export function hasUsername(...usernames: string[]): SQL {
  return inArray(
    sql`lower(${users.username})`,
    usernames.map(name => name.toLowerCase()),
  );
}

/** The same for a stranger, a block and a name that nobody has. */
const notFriends = (username: string): HttpError =>
  new HttpError(404, 'not_friends', `${username} is not among your friends.`);

/** The viewer's friends of these names, in the order given. Throws a 404 for any other name. */
export async function requireFriends(
  db: Database,
  viewerId: string,
  usernames: string[],
): Promise<NamedUser[]> {
  const found = (await db
    .select()
    .from(users)
    .where(and(hasUsername(...usernames), isFriendOf(viewerId, users.id)))) as NamedUser[];
  return usernames.map(name => {
    const friend = found.find(user => user.username.toLowerCase() === name.toLowerCase());
    if (!friend) throw notFriends(name);
    return friend;
  });
}

export async function requireFriend(
  db: Database,
  viewerId: string,
  username: string,
): Promise<NamedUser> {
  return (await requireFriends(db, viewerId, [username]))[0]!;
}
