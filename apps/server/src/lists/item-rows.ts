import { formatCount, MAX_LIST_ITEMS, type Placement } from '@twinpicks/core';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from '../db/database';
import { HttpError } from '../http/errors';
import type { LibraryWriter } from '../library/mark-rows';
import { noteItemsChanged } from './list-rows';
import { listItems } from './tables';

export interface ItemRow extends Placement {
  addedAt: string;
}

const inList = (userId: string, listId: string): SQL =>
  sql`user_id = ${userId} and list_id = ${listId}`;

/** A relation named `given`, with the columns `id` and `position`. */
export const givenPlacements = (placements: Placement[]): SQL =>
  sql`json_to_recordset(${JSON.stringify(placements)}::text::json) as given(id text, position float8)`;

/** In the order of `comparePlacements`. */
export async function readItems(
  db: Database,
  userId: string,
  listId: string,
  { after, limit = MAX_LIST_ITEMS }: { after?: Placement; limit?: number } = {},
): Promise<ItemRow[]> {
  const isAfter = after
    ? sql`(position, title_id collate "C") > (${after.position}, ${after.id})`
    : sql`true`;
  const [result] = await queryRows<{ rows: ItemRow[] | null }>(
    db,
    sql`select json_agg(found) as rows from (
          select title_id as id, position, added_at as "addedAt" from ${listItems}
          where ${inList(userId, listId)} and removed_at is null and ${isAfter}
          order by position, title_id collate "C" limit ${limit}) found`,
  );
  return result!.rows ?? [];
}

/** A title that is there already keeps its place, and one removed after `at` stays out. */
export async function addItems(
  writer: LibraryWriter,
  listId: string,
  placements: Placement[],
  at: string,
): Promise<void> {
  const { tx, userId } = writer;
  await tx.execute(
    sql`insert into ${listItems} as item (user_id, list_id, title_id, position, added_at)
        select ${userId}::uuid, ${listId}::uuid, id, position, ${at}::timestamptz
        from ${givenPlacements(placements)}
        on conflict (user_id, list_id, title_id) do update
        set position = case when item.removed_at is null then item.position else excluded.position end,
            added_at = excluded.added_at, removed_at = null
        where coalesce(item.removed_at, item.added_at) <= excluded.added_at`,
  );
  const beyondLimit = await queryRows(
    tx,
    sql`select 1 from ${listItems} where ${inList(userId, listId)} and removed_at is null
        offset ${MAX_LIST_ITEMS} limit 1`,
  );
  if (beyondLimit.length) {
    const message = `A list holds ${formatCount(MAX_LIST_ITEMS)} titles. Start another.`;
    throw new HttpError(409, 'list_full', message);
  }
  await noteItemsChanged(writer, listId, at);
}

/** A title that was added after `at` stays. */
export async function removeItems(
  writer: LibraryWriter,
  listId: string,
  titleIds: string[],
  at: string,
): Promise<void> {
  await writer.tx.execute(
    sql`update ${listItems} set removed_at = greatest(removed_at, ${at}::timestamptz)
        where ${inList(writer.userId, listId)} and added_at <= ${at}::timestamptz
          and title_id = any(${sql.param(titleIds)}::text[])`,
  );
  await noteItemsChanged(writer, listId, at);
}

export async function placeItems(
  writer: LibraryWriter,
  listId: string,
  placements: Placement[],
  at: string,
): Promise<void> {
  await writer.tx.execute(
    sql`update ${listItems} set position = given.position from ${givenPlacements(placements)}
        where ${inList(writer.userId, listId)} and title_id = given.id`,
  );
  await noteItemsChanged(writer, listId, at);
}
