import type { MediaType, RecMode, StoredAffinities } from '@twinpicks/core';
import {
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/tables';
import { instant } from '../db/columns';

export const recRequests = pgTable(
  'rec_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    mode: text().$type<RecMode>().notNull(),
    mediaType: text().$type<MediaType>().notNull(),
    /** The mood of a quick pick, or the progress and reading of a deep question. */
    answers: jsonb().$type<object>().notNull().default({}),
    question: text(),
    /** The Monday of a weekly pick. */
    week: date(),
    status: text().$type<'pending' | 'done' | 'failed'>().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index('rec_requests_user').on(table.userId, table.mode, table.createdAt),
    uniqueIndex('rec_requests_week').on(table.userId, table.week),
  ],
);
export type RecRequestRow = typeof recRequests.$inferSelect;

/** A request's `participantIds`, as rows, so that an id goes when its account does. */
export const recParticipants = pgTable(
  'rec_participants',
  {
    requestId: uuid()
      .notNull()
      .references(() => recRequests.id, { onDelete: 'cascade' }),
    userId: userReference(),
  },
  table => [
    primaryKey({ columns: [table.requestId, table.userId] }),
    index('rec_participants_user').on(table.userId),
  ],
);

export const recItems = pgTable(
  'rec_items',
  {
    requestId: uuid()
      .notNull()
      .references(() => recRequests.id, { onDelete: 'cascade' }),
    rank: smallint().notNull(),
    titleId: text().notNull(),
    reason: text().notNull(),
    /** The friend whose mark the reason quotes. The row goes with their account. */
    quotedUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.requestId, table.rank] }),
    index('rec_items_quoted').on(table.quotedUserId),
  ],
);

/** Made each night. It names titles only, and each tie in it rests on five people or more. */
export const titleAffinities = pgTable('title_affinities', {
  mediaType: text().$type<MediaType>().primaryKey(),
  edition: uuid().notNull(),
  affinities: jsonb().$type<StoredAffinities>().notNull(),
});
