import { MAX_CUSTOM_LISTS, newListPosition } from '@twinpicks/core';
import { and, asc, eq, sql, type SQL } from 'drizzle-orm';
import { oncePerDatabase, type Database } from '../db/database';
import { HttpError, notFound } from '../http/errors';
import type { LibraryWriter } from '../library/mark-rows';
import { lists } from './tables';

export type ListRow = typeof lists.$inferSelect;

export const isList = (userId: string, listId: string): SQL =>
  and(eq(lists.userId, userId), eq(lists.id, listId))!;

const findLists = oncePerDatabase(db =>
  db
    .select()
    .from(lists)
    .where(eq(lists.userId, sql.placeholder('userId')))
    .orderBy(asc(lists.position), asc(lists.id))
    .prepare('find_lists'),
);

export const readLists = (db: Database, userId: string): Promise<ListRow[]> =>
  findLists(db).execute({ userId });

/** Another user's list is not found either. */
export async function requireList(db: Database, userId: string, listId: string): Promise<ListRow> {
  const [list] = await db.select().from(lists).where(isList(userId, listId));
  if (!list) throw notFound('That list');
  return list;
}

export async function insertList(
  { tx, userId, version }: LibraryWriter,
  { id, name }: Pick<ListRow, 'id' | 'name'>,
  at: string,
): Promise<void> {
  const [held] = await tx
    .select({ count: sql<number>`count(*)::int`, last: sql<number | null>`max(${lists.position})` })
    .from(lists)
    .where(eq(lists.userId, userId));
  if (held!.count >= MAX_CUSTOM_LISTS) {
    const message = `You can keep ${MAX_CUSTOM_LISTS} lists. Delete one to make another.`;
    throw new HttpError(409, 'too_many_lists', message);
  }
  const position = Math.max(newListPosition(at), (held!.last ?? 0) + 1);
  const time = new Date(at);
  const made = await tx
    .insert(lists)
    .values({ userId, id, name, position, namedAt: time, updatedAt: time, revision: version })
    .onConflictDoNothing()
    .returning({ id: lists.id });
  if (!made.length) throw new HttpError(409, 'list_exists', 'id: You have a list with that id.');
}

export const updatedBy = (at: string): SQL => sql`greatest(${lists.updatedAt}, ${at}::timestamptz)`;

/** Tells other devices to read the list's items again. */
export async function noteItemsChanged(
  { tx, userId, version }: LibraryWriter,
  listId: string,
  at: string,
): Promise<void> {
  await tx
    .update(lists)
    .set({ revision: version, updatedAt: updatedBy(at) })
    .where(isList(userId, listId));
}
