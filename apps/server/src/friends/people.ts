import type { Person } from '@twinpicks/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users, type UserRow } from '../accounts/tables';
import type { Database } from '../db/database';
import { HttpError, invalid } from '../http/errors';
import { hasUsername, type NamedUser } from './privacy';
import { friendships } from './tables';

/** The columns of a `Person`. */
export const PERSON = { username: sql<string>`${users.username}`, isSample: users.isSample };

/** Joins `friendships` on the pair of these two. */
export function isPairOf(viewerId: string, personId: SQLWrapper): SQL {
  return sql`${friendships.userA} = least(${viewerId}::uuid, ${personId})
    and ${friendships.userB} = greatest(${viewerId}::uuid, ${personId})`;
}

/** Also the answer across a block, so that a block cannot be told from a deleted account. */
export const nobodyNamed = (username: string): HttpError =>
  new HttpError(404, 'not_found', `Nobody is called ${username}.`);

/** Another user, whether or not a block stands between the two. */
export async function requireOther(
  db: Database,
  viewerId: string,
  username: string,
): Promise<NamedUser> {
  const [other] = await db.select().from(users).where(hasUsername(username));
  if (!other) throw nobodyNamed(username);
  if (other.id === viewerId) throw invalid('username', 'That is your own username.');
  return other as NamedUser;
}

export function requireNamed(user: UserRow): NamedUser {
  if (user.username) return user as NamedUser;
  throw new HttpError(409, 'username_needed', 'Choose a username first.');
}

export const toPerson = ({ username, isSample }: Person): Person => ({ username, isSample });
