import type { Page, PageQuery, Person, TasteCircle } from '@twinpicks/core';
import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables';
import type { Database } from '../db/database';
import { isVisibleTo } from '../friends/privacy';
import { decodeCursor, keysetPage } from '../http/paging';
import type { Circle } from './shipped';
import { circleMembers } from './tables';

/** Counts leave out whoever the member list does, so that a gap never gives a block away. */
export async function describeCircles(
  db: Database,
  viewerId: string,
  circles: readonly Circle[],
): Promise<TasteCircle[]> {
  const ids = circles.map(circle => circle.id);
  const rows = await db
    .select({
      id: circleMembers.circleId,
      memberCount: count(),
      isJoined: sql<boolean>`bool_or(${circleMembers.userId} = ${viewerId})`,
    })
    .from(circleMembers)
    .where(and(inArray(circleMembers.circleId, ids), isVisibleTo(viewerId, circleMembers.userId)))
    .groupBy(circleMembers.circleId);
  return circles.map(circle => ({
    ...circle,
    memberCount: 0,
    isJoined: false,
    ...rows.find(row => row.id === circle.id),
  }));
}

export async function hasSampleMembers(db: Database, circleId: string): Promise<boolean> {
  const found = await db
    .select({ id: users.id })
    .from(circleMembers)
    .innerJoin(users, eq(users.id, circleMembers.userId))
    .where(and(eq(circleMembers.circleId, circleId), eq(users.isSample, true)))
    .limit(1);
  return found.length > 0;
}

const memberCursor = z.tuple([z.iso.datetime().startsWith('2'), z.string()]);

export async function listMembers(
  db: Database,
  viewerId: string,
  circleId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Person>> {
  const after = decodeCursor(memberCursor, cursor);
  const { joinedAt } = circleMembers;
  const rows = await db
    .select({ username: sql<string>`${users.username}`, isSample: users.isSample, joinedAt })
    .from(circleMembers)
    .innerJoin(users, eq(users.id, circleMembers.userId))
    .where(
      and(
        eq(circleMembers.circleId, circleId),
        isVisibleTo(viewerId, users.id),
        after && sql`(${joinedAt}, ${users.username}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(joinedAt), desc(users.username))
    .limit(limit + 1);
  return keysetPage(rows, limit, row => [row.joinedAt, row.username]);
}
