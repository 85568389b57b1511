import type { MediaType } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

export const titles = pgTable(
  'titles',
  {
    id: text().primaryKey(),
    mediaType: text().$type<MediaType>().notNull(),
    name: text().notNull(),
    altNames: jsonb().$type<string[]>().notNull(),
    year: integer(),
    creators: jsonb().$type<string[]>().notNull(),
    genres: jsonb().$type<string[]>().notNull(),
    posterUrl: text(),
    synopsis: text(),
    externalIds: jsonb().$type<Record<string, string>>().notNull(),
    runtimeMinutes: integer(),
    pages: integer(),
    popularity: doublePrecision().notNull(),
    averageRating: doublePrecision(),
    /** Set on a title that a user added, which is theirs alone. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  },
  table => [
    index('titles_owner')
      .on(table.ownerId)
      .where(sql`${table.ownerId} is not null`),
  ],
);
