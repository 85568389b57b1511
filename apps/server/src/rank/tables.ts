import { bigint, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { instant } from '../db/columns';

/** The scores that they led to stand on the marks. */
export const matchups = pgTable(
  'matchups',
  {
    userId: userReference(),
    /** The user's library version, which orders matchups as their scores were applied. */
    version: bigint({ mode: 'number' }).notNull(),
    id: uuid().notNull(),
    winnerId: text().notNull(),
    loserId: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.version] })],
);
