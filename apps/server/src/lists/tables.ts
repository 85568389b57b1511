import { sql } from 'drizzle-orm';
import {
  bigint,
  doublePrecision,
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { instant } from '../db/columns';

/** Custom lists. The built-in ones are views of the marks' states. */
export const lists = pgTable(
  'lists',
  {
    userId: userReference(),
    /** Chosen by the app, so that a list can be made and filled offline. */
    id: uuid().notNull(),
    name: text().notNull(),
    namedAt: instant().notNull(),
    position: doublePrecision().notNull(),
    /** The user's library version when its items last changed. */
    revision: bigint({ mode: 'number' }).notNull(),
    updatedAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

/** A removed item keeps its row, so that a late edit from another device cannot bring it back. */
export const listItems = pgTable(
  'list_items',
  {
    userId: userReference(),
    listId: uuid().notNull(),
    titleId: text().notNull(),
    position: doublePrecision().notNull(),
    addedAt: instant().notNull(),
    removedAt: instant(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.listId, table.titleId] }),
    foreignKey({
      columns: [table.userId, table.listId],
      foreignColumns: [lists.userId, lists.id],
    }).onDelete('cascade'),
    index('list_items_order')
      .on(table.userId, table.listId, table.position, sql`${table.titleId} collate "C"`)
      .where(sql`${table.removedAt} is null`),
  ],
);
