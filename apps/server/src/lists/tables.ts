import { doublePrecision, foreignKey, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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
    position: doublePrecision().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

export const listItems = pgTable(
  'list_items',
  {
    userId: userReference(),
    listId: uuid().notNull(),
    titleId: text().notNull(),
    position: doublePrecision().notNull(),
    addedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.listId, table.titleId] }),
    foreignKey({
      columns: [table.userId, table.listId],
      foreignColumns: [lists.userId, lists.id],
    }).onDelete('cascade'),
  ],
);
