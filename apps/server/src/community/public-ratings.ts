// What the community's and the circles' figures have in common.
import { MIN_PEOPLE_FOR_PUBLIC_FIGURE } from '@twinpicks/core';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Catalog } from '../catalog/catalog';
import type { CatalogTitle } from '../catalog/catalog-title';
import type { Database } from '../db/database';
import { IS_SHARED_MARK } from '../friends/privacy';
import { marks } from '../library/tables';

const PRIOR = { ratings: 5, average: 6 };

/** A condition on the unaliased `marks`. Users' own titles are left out by a join on `titles`. */
export const IS_PUBLIC_RATING: SQL = and(
  IS_SHARED_MARK,
  eq(marks.state, 'watched'),
  isNotNull(marks.rating),
)!;

export const HAS_ENOUGH_PEOPLE: SQL = sql`count(*) >= ${MIN_PEOPLE_FOR_PUBLIC_FIGURE}`;

/** A group's average, drawn towards the middle while few have rated: many nines beat five tens. */
export const DAMPED_AVERAGE: SQL = sql.raw(
  `(sum(rating) + ${PRIOR.ratings * PRIOR.average})::float8 / (count(*) + ${PRIOR.ratings})`,
);

/** Readers see the old figures until the new ones are whole, and two runs at once take turns. */
export function replaceFigures(
  db: Database,
  name: string,
  write: (tx: Database) => Promise<void>,
): Promise<void> {
  return db.transaction(async tx => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`twinpicks ${name}`}))`);
    await write(tx);
  });
}

export function withTitles<Row extends { titleId: string }>(
  catalog: Catalog,
  rows: Row[],
): (Row & { title: CatalogTitle })[] {
  return rows.flatMap(row => {
    const title = catalog.get(row.titleId);
    return title ? [{ ...row, title }] : [];
  });
}
