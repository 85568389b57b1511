import type { Region } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    appleSubject: text().unique(),
    appleRefreshToken: text(),
    username: text(),
    region: text().$type<Region>(),
    services: text().array().notNull().default([]),
    timeZone: text().notNull().default('UTC'),
    notificationsEnabled: boolean().notNull().default(true),
    pushToken: text(),
    memberUntil: instant(),
    isSample: boolean().notNull().default(false),
    /** Rises with each change to the library. Sync and every cache of a library go by it. */
    libraryVersion: bigint({ mode: 'number' }).notNull().default(0),
    /** Set by a restore: what a phone read before this version no longer holds. */
    libraryRestoredVersion: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: instant().notNull(),
  },
  table => [
    // The operator class also lets a search by prefix use it.
    uniqueIndex('users_username').on(sql`lower(${table.username}) text_pattern_ops`),
    index('users_push_token')
      .on(table.pushToken)
      .where(sql`${table.pushToken} is not null`),
  ],
);
export type UserRow = typeof users.$inferSelect;

/** The column that ties a row to its user, and deletes it with them. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder type is inferred.
export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: userReference(), expiresAt: instant().notNull() },
  table => [index('sessions_user').on(table.userId)],
);

export const signInLinks = pgTable(
  'sign_in_links',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    /** Null once a newer mail has been sent, so that only one code can be guessed at. */
    codeHash: text(),
    codeAttempts: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  table => [index('sign_in_links_email').on(table.email)],
);
