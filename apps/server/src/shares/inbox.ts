import type { Share } from '@twinpicks/core';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { isVisibleTo } from '../friends/privacy';
import type { Services } from '../services';
import { shares } from './tables';

/** SQL condition: the share is in this user's Inbox. A block hides its sender's shares. */
export const isInInbox = (userId: string): SQL =>
  and(eq(shares.toUser, userId), isVisibleTo(userId, shares.fromUser))!;

/** Newest first. */
export async function readInbox(
  { db, catalog }: Services,
  userId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<(Share & { arrival: number })[]> {
  const rows = await db
    .select({ share: shares, username: users.username, isSample: users.isSample })
    .from(shares)
    .innerJoin(users, eq(users.id, shares.fromUser))
    .where(and(isInInbox(userId), condition))
    .orderBy(desc(shares.arrival))
    .limit(limit);
  const titles = await catalog.find(
    rows.map(row => row.share.titleId),
    userId,
  );
  return rows.map(
    ({ share: { id, arrival, titleId, note, readAt, createdAt }, username, isSample }) => ({
      id,
      arrival,
      note,
      from: { username: username!, isSample },
      title: titles.get(titleId)!,
      readAt: readAt?.toISOString() ?? null,
      createdAt: createdAt.toISOString(),
    }),
  );
}
