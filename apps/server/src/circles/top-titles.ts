import {
  COMMUNITY_SECTION_SIZE,
  HIGH_AVERAGE,
  MIN_PEOPLE_FOR_PUBLIC_FIGURE,
  type MediaType,
  type PublicRating,
} from '@twinpicks/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { titles } from '../catalog/tables';
import {
  DAMPED_AVERAGE,
  HAS_ENOUGH_PEOPLE,
  IS_PUBLIC_RATING,
  replaceFigures,
  withTitles,
} from '../community/public-ratings';
import type { Database } from '../db/database';
import { marks } from '../library/tables';
import type { Services } from '../services';
import { CIRCLES, type Circle } from './shipped';
import { circleMembers, circleTitles } from './tables';

function insertTopTitles({ id, seedGenres }: Circle): SQL {
  return sql`
    with liked as (
      select title_id, sum(rating)::float8 / count(*) as avg_rating, count(*)::int as rating_count,
             ${DAMPED_AVERAGE} as score
      from ${marks}
      where ${IS_PUBLIC_RATING}
        and user_id in (select user_id from ${circleMembers} where circle_id = ${id})
      group by title_id having ${HAS_ENOUGH_PEOPLE} and avg(rating) >= ${HIGH_AVERAGE}
    ), placed as (
      select media_type, title_id, avg_rating, rating_count,
             row_number() over (partition by media_type order by score desc, title_id) as position
      from liked join ${titles} on id = title_id and owner_id is null
      where genres ?| ${sql.param(seedGenres)}::text[]
    )
    insert into ${circleTitles} (circle_id, media_type, title_id, avg_rating, rating_count, position)
    select ${id}::text, * from placed where position <= ${COMMUNITY_SECTION_SIZE}`;
}

/** Nightly and not live, so that a figure's change does not show what one person just rated. */
export async function computeTopTitles(db: Database): Promise<void> {
  for (const circle of CIRCLES) {
    await replaceFigures(db, 'circles', async tx => {
      await tx.delete(circleTitles).where(eq(circleTitles.circleId, circle.id));
      await tx.execute(insertTopTitles(circle));
    });
  }
}

/** A circle that has shrunk below the minimum shows none, without waiting for the night. */
export async function readTopTitles(
  { db, catalog }: Services,
  { id, memberCount }: { id: string; memberCount: number },
  mediaType: MediaType,
): Promise<PublicRating[]> {
  if (memberCount < MIN_PEOPLE_FOR_PUBLIC_FIGURE) return [];
  const rows = await db
    .select()
    .from(circleTitles)
    .where(and(eq(circleTitles.circleId, id), eq(circleTitles.mediaType, mediaType)))
    .orderBy(circleTitles.position);
  return withTitles(catalog, rows);
}
