import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from '../db/database';
import type { CatalogTitle } from './catalog-title';
import { catalogState } from './tables';

// Rows cross as one JSON text a batch: the embedded database is many times slower row by row.

/** The most titles in one revision. Reading or writing that many holds up requests only briefly. */
export const BATCH_SIZE = 1000;

export interface Changes {
  titles: CatalogTitle[];
  aliases: { alias: string; titleId: string }[];
}

export async function readRevision(db: Database): Promise<number> {
  const [state] = await db.select().from(catalogState);
  return state?.revision ?? 0;
}

/** Makes other writers wait for the end of the transaction. Returns the current revision. */
export async function lockCatalog(tx: Database): Promise<number> {
  const [state] = await tx
    .insert(catalogState)
    .values({ id: 1, revision: 0 })
    .onConflictDoUpdate({ target: catalogState.id, set: { id: 1 } })
    .returning();
  return state!.revision;
}

export async function insertTitles(
  db: Database,
  titles: CatalogTitle[],
  revision: number,
  onConflict: SQL = sql`do nothing`,
): Promise<void> {
  await db.execute(sql`
    insert into titles (id, media_type, name, alt_names, year, creators, genres, poster_url, synopsis,
      external_ids, runtime_minutes, pages, popularity, average_rating, owner_id, revision)
    select *, ${revision}::int from json_to_recordset(${JSON.stringify(titles)}::text::json) as t(
      id text, "mediaType" text, name text, "altNames" jsonb, year int, creators jsonb, genres jsonb,
      "posterUrl" text, synopsis text, "externalIds" jsonb, "runtimeMinutes" int, pages int,
      popularity float8, "averageRating" float8, "ownerId" uuid)
    on conflict (id) ${onConflict}`);
}

const FACTS = sql.raw(
  'name, alt_names, year, creators, genres, poster_url, synopsis, external_ids, runtime_minutes, pages, popularity, average_rating, revision',
);
const REPLACE_FACTS = sql`do update set (${FACTS}) = (select ${FACTS} from (select excluded.*) loaded)
  where titles.owner_id is null`;

export async function setRevision(tx: Database, revision: number): Promise<void> {
  await tx.update(catalogState).set({ revision });
}

/** Call under `lockCatalog`, with the revision after the one that it gave. */
export async function writeChanges(
  tx: Database,
  changes: Changes,
  revision: number,
): Promise<void> {
  await insertTitles(tx, changes.titles, revision, REPLACE_FACTS);
  await tx.execute(sql`
    insert into title_aliases (alias, title_id, revision)
    select *, ${revision}::int
    from json_to_recordset(${JSON.stringify(changes.aliases)}::text::json) as t(alias text, "titleId" text)`);
  await setRevision(tx, revision);
}

/** The public titles that last changed in one revision, and the aliases that it made. */
export async function readChanges(db: Database, revision: number): Promise<Changes> {
  const [row] = await queryRows<Record<keyof Changes, string | null>>(
    db,
    sql`select
      (select json_agg(t)::text from (
        select id, media_type as "mediaType", name, alt_names as "altNames", year, creators, genres,
          poster_url as "posterUrl", synopsis, external_ids as "externalIds",
          runtime_minutes as "runtimeMinutes", pages, popularity, average_rating as "averageRating",
          owner_id as "ownerId"
        from titles where revision = ${revision} and owner_id is null) t) as titles,
      (select json_agg(a)::text from (
        select alias, title_id as "titleId" from title_aliases where revision = ${revision}) a) as aliases`,
  );
  return {
    titles: JSON.parse(row!.titles ?? '[]') as Changes['titles'],
    aliases: JSON.parse(row!.aliases ?? '[]') as Changes['aliases'],
  };
}
