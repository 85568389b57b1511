import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const rateWindows = pgTable('rate_windows', {
  /** A hash, so that the table holds no address or user id. */
  key: text().primaryKey(),
  count: integer().notNull(),
  endsAt: instant().notNull(),
});
