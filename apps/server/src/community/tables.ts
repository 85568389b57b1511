import type { MediaType } from '@twinpicks/core';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** The newest is served. The one before it is kept to measure rises against. */
export const communityWeeks = pgTable('community_weeks', {
  /** Its Monday, in UTC. */
  week: date().primaryKey(),
  computedAt: instant().notNull(),
  hasSamples: boolean().notNull(),
});

export const communityStats = pgTable(
  'community_stats',
  {
    week: date().notNull(),
    titleId: text().notNull(),
    mediaType: text().$type<MediaType>().notNull(),
    avgRating: doublePrecision().notNull(),
    ratingCount: integer().notNull(),
    ratingStdDev: doublePrecision().notNull(),
    rank: integer().notNull(),
    deltaRank: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.week, table.titleId] }),
    index('community_by_average').on(table.week, table.mediaType, table.avgRating),
    index('community_by_rise').on(table.week, table.mediaType, table.deltaRank),
    index('community_by_spread').on(table.week, table.mediaType, table.ratingStdDev),
  ],
);
