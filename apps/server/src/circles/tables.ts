import type { MediaType } from '@twinpicks/core';
import { doublePrecision, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { instant } from '../db/columns';

export const circleMembers = pgTable(
  'circle_members',
  { userId: userReference(), circleId: text().notNull(), joinedAt: instant().notNull() },
  table => [
    primaryKey({ columns: [table.userId, table.circleId] }),
    index('circle_members_newest').on(table.circleId, table.joinedAt),
  ],
);

export const circleTitles = pgTable(
  'circle_titles',
  {
    circleId: text().notNull(),
    mediaType: text().$type<MediaType>().notNull(),
    position: integer().notNull(),
    titleId: text().notNull(),
    avgRating: doublePrecision().notNull(),
    ratingCount: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.circleId, table.mediaType, table.position] })],
);
