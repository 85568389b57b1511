import { randomUUID } from 'node:crypto';
import { MAX_LIST_NAME_LENGTH, newItemPosition, POSITION_GAP } from '@twinpicks/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { LibraryWriter } from '../library/mark-rows';
import { addItems, readItems, removeItems } from './item-rows';
import { insertList, isList, readLists } from './list-rows';
import { lists } from './tables';

const KEPT_ENDING = 12;

/** Plain JSON, to be stored with the import for its undo. */
export interface ImportedList {
  listId: string;
  isNew: boolean;
  addedTitleIds: string[];
  at: string;
}

/** Cuts from the middle, since long names often differ only at the end ("part 2"). */
function fitName(name: string): string {
  const line = name.replace(/[\s\p{Cc}]+/gu, ' ').trim() || 'Imported list';
  if (line.length <= MAX_LIST_NAME_LENGTH) return line;
  const cut = `${line.slice(0, MAX_LIST_NAME_LENGTH - KEPT_ENDING - 1)}…${line.slice(-KEPT_ENDING)}`;
  return cut.replace(/\p{Surrogate}/gu, '');
}

/** Appends titles, in order, to the user's list of that name, which is made if there is none. */
export async function importList(
  writer: LibraryWriter,
  { name, titleIds }: { name: string; titleIds: string[] },
  at: string,
): Promise<ImportedList> {
  const { tx, userId } = writer;
  const listName = fitName(name);
  const [existing] = await tx
    .select({ id: lists.id })
    .from(lists)
    .where(and(eq(lists.userId, userId), sql`lower(${lists.name}) = lower(${listName})`))
    .orderBy(lists.position)
    .limit(1);
  const listId = existing?.id ?? randomUUID();
  if (!existing) await insertList(writer, { id: listId, name: listName }, at);

  const items = await readItems(tx, userId, listId);
  const present = new Set(items.map(item => item.id));
  const addedTitleIds = [...new Set(titleIds)].filter(id => !present.has(id));
  const last = items.at(-1)?.position ?? newItemPosition(at);
  const placements = addedTitleIds.map((id, i) => ({
    id,
    position: last + (i + 1) * POSITION_GAP,
  }));
  await addItems(writer, listId, placements, at);
  return { listId, isNew: !existing, addedTitleIds, at };
}

/** Takes out what the import added, and its list too unless the user has put more in. */
export async function undoImportedList(
  writer: LibraryWriter,
  { listId, isNew, addedTitleIds, at }: ImportedList,
): Promise<void> {
  const { tx, userId } = writer;
  await removeItems(writer, listId, addedTitleIds, at);
  if (isNew && !(await readItems(tx, userId, listId, { limit: 1 })).length) {
    await tx.delete(lists).where(isList(userId, listId));
  }
}

export async function readCustomLists(
  db: Database,
  userId: string,
): Promise<{ name: string; titleIds: string[] }[]> {
  const found = [];
  for (const { id, name } of await readLists(db, userId)) {
    found.push({ name, titleIds: (await readItems(db, userId, id)).map(item => item.id) });
  }
  return found;
}
