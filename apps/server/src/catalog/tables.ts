import type { MediaType } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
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
    /** The catalogue's revision when this public title last changed. */
    revision: integer().notNull().default(0),
  },
  table => [
    index('titles_owner')
      .on(table.ownerId)
      .where(sql`${table.ownerId} is not null`),
    index('titles_revision')
      .on(table.revision)
      .where(sql`${table.ownerId} is null`),
  ],
);

/** The ids of loaded titles that were merged into a stored one. */
export const titleAliases = pgTable(
  'title_aliases',
  { alias: text().primaryKey(), titleId: text().notNull(), revision: integer().notNull() },
  table => [index('title_aliases_revision').on(table.revision)],
);

/** One row. Writers lock it and count it up, so revisions are committed in order. */
export const catalogState = pgTable('catalog_state', {
  id: integer().primaryKey(),
  revision: integer().notNull(),
});

/** The JSON Lines sources that were read, or begun. */
export const catalogLoads = pgTable('catalog_loads', {
  fingerprint: text().primaryKey(),
  /** It began on an empty catalogue, so it merges nothing, also when it is run again. */
  isFirst: boolean().notNull(),
  isFinished: boolean().notNull(),
});
