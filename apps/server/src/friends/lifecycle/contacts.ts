import { relationSeenBy, type Person, type Relation } from '@twinpicks/core';
import { and, count, desc, eq, ne, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { oncePerDatabase, type Database } from '../../db/database';
import { PERSON } from '../people';
import { friendships } from '../tables';

export interface Contact extends Person {
  id: string;
  libraryVersion: number;
  relation: Relation;
}

const isOpenPairOf = (userId: string | Placeholder): SQL =>
  and(
    or(eq(friendships.userA, userId), eq(friendships.userB, userId)),
    eq(friendships.isWithdrawn, false),
  )!;

const findContacts = oncePerDatabase(db => {
  const userId = sql.placeholder('userId');
  const { userA, userB, requesterId, status, isWithdrawn } = friendships;
  return db
    .select({
      ...PERSON,
      id: users.id,
      libraryVersion: users.libraryVersion,
      friendship: { requesterId, status, isWithdrawn },
    })
    .from(friendships)
    .innerJoin(
      users,
      eq(users.id, sql`case when ${userA} = ${userId} then ${userB} else ${userA} end`),
    )
    .where(isOpenPairOf(userId))
    .orderBy(desc(friendships.createdAt))
    .prepare('find_contacts');
});

/** Everyone with whom the user has a friendship or an open request, newest first. */
export async function readContacts(db: Database, userId: string): Promise<Contact[]> {
  const rows = await findContacts(db).execute({ userId });
  return rows.map(({ friendship, ...person }) => ({
    ...person,
    relation: relationSeenBy(userId, friendship),
  }));
}

export async function countIncomingRequests(db: Database, userId: string): Promise<number> {
  const [row] = await db
    .select({ count: count() })
    .from(friendships)
    .where(
      and(
        isOpenPairOf(userId),
        eq(friendships.status, 'pending'),
        ne(friendships.requesterId, userId),
      ),
    );
  return row!.count;
}
