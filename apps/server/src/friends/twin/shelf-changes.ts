import type { Win } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import { queryRows, type Database } from '../../db/database';
import { marks } from '../../library/tables';
import { matchups } from '../../rank/tables';
import { IS_SHARED_MARK } from '../privacy';

/** What became of one person's marks and matchups after a version of their library. */
export interface ShelfChanges {
  /** The titles whose marks changed. Those that friends may see stand in the lists below. */
  outdated: ReadonlySet<string>;
  watched: string[];
  /** In the order of `watched`; 0 where there is none. */
  ratings: Uint8Array;
  watchlist: string[];
  /** The new matchups, oldest first. */
  wins: Win[];
}

/** Lists, joined by SEPARATOR, since rows cost far more than text to bring out of the database. */
interface Packed {
  outdated: string | null;
  watched: string | null;
  ratings: string | null;
  watchlist: string | null;
  wins: string | null;
}

const SEPARATOR = '\x1f';
/** A rating crosses as a letter, and this one stands for none. */
const UNRATED = 'A'.charCodeAt(0);

const unpackList = (packed: string | null): string[] => packed?.split(SEPARATOR) ?? [];

const unpack = (packed: Packed): ShelfChanges => ({
  outdated: new Set(unpackList(packed.outdated)),
  watched: unpackList(packed.watched),
  ratings: Buffer.from(packed.ratings ?? '').map(letter => letter - UNRATED),
  watchlist: unpackList(packed.watchlist),
  wins: chunk(unpackList(packed.wins), 2) as [string, string][],
});

/**
 * In the order of `owners`, in one query. `since` is -1 for all of a person's marks. A mark may be
 * read twice but a matchup must not be, so those stop at `until`.
 */
export async function readShelfChanges(
  db: Database,
  owners: { id: string; since: number; until: number }[],
): Promise<ShelfChanges[]> {
  const rows = await queryRows<Packed>(
    db,
    sql`select packed.*, played.*
        from unnest(
          ${sql.param(owners.map(({ id }) => id))}::uuid[],
          ${sql.param(owners.map(({ since }) => since))}::bigint[],
          ${sql.param(owners.map(({ until }) => until))}::bigint[]
        ) with ordinality as owner(id, since, until, place), lateral (
          select
            string_agg(title_id, ${SEPARATOR}) filter (where since >= 0) as outdated,
            string_agg(title_id, ${SEPARATOR}) filter (where shown = 'watched') as watched,
            string_agg(chr(${UNRATED}::int + coalesce(rating, 0)), '')
              filter (where shown = 'watched') as ratings,
            string_agg(title_id, ${SEPARATOR}) filter (where shown = 'watchlist') as watchlist
          from (
            select title_id, rating, owner.since,
              case when ${IS_SHARED_MARK} then state end as shown
            from ${marks} where user_id = owner.id and version > owner.since offset 0
          ) changed
        ) packed, lateral (
          select string_agg(winner_id || ${SEPARATOR} || loser_id, ${SEPARATOR} order by version)
            as wins
          from ${matchups}
          where user_id = owner.id and version > owner.since and version <= owner.until
        ) played order by place`,
  );
  return rows.map(unpack);
}
