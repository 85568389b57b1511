import {
  COMMUNITY_SECTION_SIZE,
  COMMUNITY_SECTIONS,
  HIGH_AVERAGE,
  MIN_RATINGS_FOR_BOARD,
  MIN_RATINGS_FOR_DEBATE,
  type CommunityFigures,
  type CommunitySection,
  type CommunityStat,
  type MediaType,
} from '@twinpicks/core';
import { desc, sql, type SQL } from 'drizzle-orm';
import { queryRows } from '../db/database';
import type { Services } from '../services';
import { withTitles } from './public-ratings';
import { communityStats, communityWeeks } from './tables';

/** Every stored row already rests on enough people. */
const SECTIONS: Record<CommunitySection, { holds: SQL; highestFirst: SQL }> = {
  board: {
    holds: sql`avg_rating >= ${HIGH_AVERAGE} and rating_count >= ${MIN_RATINGS_FOR_BOARD}`,
    highestFirst: sql`avg_rating`,
  },
  hiddenGems: {
    holds: sql`avg_rating >= ${HIGH_AVERAGE} and rating_count < ${MIN_RATINGS_FOR_BOARD}`,
    highestFirst: sql`avg_rating`,
  },
  heatingUp: { holds: sql`delta_rank > 0`, highestFirst: sql`delta_rank` },
  mostDebated: {
    holds: sql`rating_std_dev > 0 and rating_count >= ${MIN_RATINGS_FOR_DEBATE}`,
    highestFirst: sql`rating_std_dev`,
  },
};

type StatRow = Omit<CommunityStat, 'title'> & { titleId: string };

function selectSection(name: CommunitySection, week: string | null, mediaType: MediaType): SQL {
  const { holds, highestFirst } = SECTIONS[name];
  return sql`(select coalesce(json_agg(found), '[]') from (
      select title_id as "titleId", avg_rating as "avgRating", rating_count as "ratingCount",
             rating_std_dev as "ratingStdDev", delta_rank as "deltaRank"
      from ${communityStats} where week = ${week} and media_type = ${mediaType} and ${holds}
      order by ${highestFirst} desc, rating_count desc, title_id limit ${COMMUNITY_SECTION_SIZE}
    ) found) as ${sql.identifier(name)}`;
}

export async function readSections(
  { db, catalog }: Services,
  mediaType: MediaType,
): Promise<CommunityFigures> {
  const [run] = await db.select().from(communityWeeks).orderBy(desc(communityWeeks.week)).limit(1);
  const week = run?.week ?? null;
  const selected = COMMUNITY_SECTIONS.map(name => selectSection(name, week, mediaType));
  const [found] = await queryRows<Record<CommunitySection, StatRow[]>>(
    db,
    sql`select ${sql.join(selected, sql`, `)}`,
  );
  const sections = COMMUNITY_SECTIONS.map(name => [name, withTitles(catalog, found![name])]);
  return {
    week,
    computedAt: run?.computedAt.toISOString() ?? null,
    hasSamples: run?.hasSamples ?? false,
    sections: Object.fromEntries(sections) as CommunityFigures['sections'],
  };
}
