import type { MarkChange, MarkSource, MarkState } from '@twinpicks/core';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { instant } from '../db/columns';

/**
 * A cleared mark keeps its row, so that other devices learn of it. `titleId` has no foreign key:
 * public titles are never deleted, and a user's own go with the user.
 */
export const marks = pgTable(
  'marks',
  {
    userId: userReference(),
    titleId: text().notNull(),
    state: text().$type<MarkState>(),
    stateAt: instant(),
    source: text().$type<MarkSource>().notNull(),
    watchedOn: date(),
    position: doublePrecision(),
    rating: smallint(),
    ratedAt: instant(),
    isPrivate: boolean().notNull(),
    privateAt: instant(),
    rankScore: doublePrecision().notNull(),
    comparisons: integer().notNull(),
    updatedAt: instant().notNull(),
    /** The user's library version when this row last changed. */
    version: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.titleId] }),
    index('marks_changes').on(table.userId, table.version, table.titleId),
  ],
);

/** One row for each queued edit that took effect, committed together with that effect. */
export const appliedEdits = pgTable(
  'applied_edits',
  {
    userId: userReference(),
    opId: uuid().notNull(),
    /** What to take back, for the edit of a mark. */
    change: jsonb().$type<MarkChange>(),
    appliedAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.opId] })],
);
