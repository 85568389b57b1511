import { bigint, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { instant } from '../db/columns';

export const shares = pgTable(
  'shares',
  {
    id: uuid().primaryKey().defaultRandom(),
    arrival: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    fromUser: userReference(),
    toUser: userReference(),
    opId: uuid().notNull(),
    titleId: text().notNull(),
    note: text().notNull(),
    readAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    unique('shares_once').on(table.fromUser, table.toUser, table.opId),
    index('shares_inbox').on(table.toUser, table.arrival),
  ],
);
