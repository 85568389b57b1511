import { pgTable, text } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { instant } from '../db/columns';

/** The local billing's own ledger, in place of a store's. */
export const localSubscriptions = pgTable('local_subscriptions', {
  userId: userReference().primaryKey(),
  tierId: text().notNull(),
  startedAt: instant().notNull(),
  /** Null while it renews. */
  endsAt: instant(),
});
