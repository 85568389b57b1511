import type { FriendshipStatus } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { instant } from '../db/columns';

/** One row a pair, the lower id first, so that crossed requests meet in the same row. */
export const friendships = pgTable(
  'friendships',
  {
    userA: userReference(),
    userB: userReference(),
    requesterId: uuid().notNull(),
    status: text().$type<FriendshipStatus>().notNull(),
    isWithdrawn: boolean().notNull(),
    /** When the present request was first made. */
    createdAt: instant().notNull(),
    /** When a request or friendship was last declined or ended. An invite from before it only sends a request. */
    partedAt: instant(),
  },
  table => [
    primaryKey({ columns: [table.userA, table.userB] }),
    index('friendships_user_b').on(table.userB),
    check('friendships_order', sql`${table.userA} < ${table.userB}`),
  ],
);
export type FriendshipRow = typeof friendships.$inferSelect;

export const blocks = pgTable(
  'blocks',
  { blockerId: userReference(), blockedId: userReference(), createdAt: instant().notNull() },
  table => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked').on(table.blockedId),
  ],
);

/** A user's one live invite. The token is kept as it is, since its owner can show it again. */
export const invites = pgTable('invites', {
  userId: userReference().primaryKey(),
  token: text().notNull().unique(),
  createdAt: instant().notNull(),
  expiresAt: instant().notNull(),
});
