import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { likingOf, MEDIA_TYPES } from '@twinpicks/core';
import { gt, sql } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import { users } from '../../accounts/tables';
import { queryRows, type Database } from '../../db/database';
import { IS_SHARED_MARK } from '../../friends/privacy';
import { marks } from '../../library/tables';
import type { Services } from '../../services';
import { titleAffinities } from '../tables';
import { relateTitles, type Likes } from './relate-titles';

// These bound the night's work, however large the service grows.
const MOST_TITLES = 4000;
const MOST_PEOPLE = 10_000;
const MOST_MARKS_EACH = 1000;
const PEOPLE_A_QUERY = 10;

type WatchedRow = [titleId: string, rating: number | null, rankScore: number];

async function readWatched(db: Database, userIds: string[]): Promise<WatchedRow[][]> {
  const rows = await queryRows<{ watched: WatchedRow[] | null }>(
    db,
    sql`select (
          select json_agg(json_build_array(title_id, rating, rank_score)) from (
            select title_id, rating, rank_score from ${marks}
            where user_id = person.id and state = 'watched' and ${IS_SHARED_MARK}
            order by updated_at desc limit ${MOST_MARKS_EACH}) latest) as watched
        from unnest(${sql.param(userIds)}::uuid[]) as person(id)`,
  );
  return rows.map(row => row.watched ?? []);
}

function likesAmong(watched: WatchedRow[], positions: Map<string, number>): Likes {
  const liked = watched
    .map(([titleId, rating, rankScore]) => ({
      position: positions.get(titleId) ?? -1,
      liking: likingOf({ state: 'watched', rating, rankScore }),
    }))
    .filter(({ position, liking }) => position >= 0 && liking > 0);
  return {
    positions: Uint16Array.from(liked, like => like.position),
    likings: Float32Array.from(liked, like => like.liking),
  };
}

/** Learns which titles the same people like, from marks that are not private. */
export async function learnAffinities({ db, catalog }: Services): Promise<void> {
  const pools = MEDIA_TYPES.map(mediaType => {
    const titles = catalog.ofType(mediaType).slice(0, MOST_TITLES);
    const positions = new Map(titles.map((title, at) => [title.id, at]));
    return { mediaType, positions, people: [] as Likes[] };
  });
  // Ids are random, so the first of them are a fair sample.
  const sample = await db
    .select({ id: users.id })
    .from(users)
    .where(gt(users.libraryVersion, 0))
    .orderBy(users.id)
    .limit(MOST_PEOPLE);
  for (const part of chunk(sample, PEOPLE_A_QUERY)) {
    const userIds = part.map(user => user.id);
    for (const watched of await readWatched(db, userIds)) {
      for (const pool of pools) pool.people.push(likesAmong(watched, pool.positions));
    }
    await yieldToRequests();
  }
  for (const { mediaType, positions, people } of pools) {
    const affinities = await relateTitles([...positions.keys()], people);
    const set = { edition: randomUUID(), affinities };
    await db
      .insert(titleAffinities)
      .values({ mediaType, ...set })
      .onConflictDoUpdate({ target: titleAffinities.mediaType, set });
  }
}
