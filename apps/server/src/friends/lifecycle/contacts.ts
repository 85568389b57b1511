import { relationSeenBy, type Person, type Relation } from '@twinpicks/core';
import { and, count, desc, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Database } from '../../db/database';
import { PERSON } from '../people';
import { friendships } from '../tables';

export interface Contact extends Person {
  id: string;
  libraryVersion: number;
  relation: Relation;
}

const isOpenPairOf = (userId: string): SQL =>
  and(
    or(eq(friendships.userA, userId), eq(friendships.userB, userId)),
    eq(friendships.isWithdrawn, false),
  )!;

/** Everyone with whom the user has a friendship or an open request, newest first. */
export async function readContacts(db: Database, userId: string): Promise<Contact[]> {
  const { userA, userB, requesterId, status, isWithdrawn } = friendships;
  const rows = await db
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
    .orderBy(desc(friendships.createdAt));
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
