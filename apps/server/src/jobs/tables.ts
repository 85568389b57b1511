import { date, pgTable, text } from 'drizzle-orm/pg-core';

export const nightlyRuns = pgTable('nightly_runs', {
  name: text().primaryKey(),
  /** The last night whose run finished. */
  night: date().notNull(),
});
