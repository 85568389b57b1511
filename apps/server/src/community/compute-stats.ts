import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';
import utc from 'dayjs/plugin/utc.js';
import { desc, eq, lt, notInArray, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { titles } from '../catalog/tables';
import type { Database } from '../db/database';
import { marks } from '../library/tables';
import {
  DAMPED_AVERAGE,
  HAS_ENOUGH_PEOPLE,
  IS_PUBLIC_RATING,
  replaceFigures,
} from './public-ratings';
import { communityStats, communityWeeks } from './tables';

dayjs.extend(utc);
dayjs.extend(isoWeek);

/**
 * A title that had no rank the week before rises from just under that week's last place.
 * Both weeks meet in one sort, not a join: the planner has no statistics for a new week's rows.
 */
function insertStats(week: string, weekBefore: string | null): SQL {
  return sql`
    with rated as (
      select title_id, sum(rating)::float8 / count(*) as avg_rating, count(*)::int as rating_count,
             stddev_pop(rating)::float8 as rating_std_dev, ${DAMPED_AVERAGE} as score
      from ${marks} where ${IS_PUBLIC_RATING}
      group by title_id having ${HAS_ENOUGH_PEOPLE}
    ), both_weeks as (
      select true as is_now, title_id, media_type, avg_rating, rating_count, rating_std_dev,
             rank() over (partition by media_type order by score desc)::int as rank
      from rated join ${titles} on id = title_id and owner_id is null
      union all
      select false, title_id, media_type, null, null, null, rank
      from ${communityStats} where week = ${weekBefore}
    ), compared as (
      select *, coalesce(
        lag(rank) over (partition by media_type, title_id order by is_now),
        1 + nullif(count(*) filter (where not is_now) over (partition by media_type), 0),
        rank) as rank_before
      from both_weeks
    )
    insert into ${communityStats}
      (week, title_id, media_type, avg_rating, rating_count, rating_std_dev, rank, delta_rank)
    select ${week}::date, title_id, media_type, avg_rating, rating_count, rating_std_dev, rank,
           rank_before - rank
    from compared where is_now`;
}

/** Writes the figures of the week that holds `now`, in place of that week's earlier ones. */
export function computeCommunityStats(db: Database, now: Date): Promise<void> {
  const week = dayjs.utc(now).startOf('isoWeek').format('YYYY-MM-DD');
  return replaceFigures(db, 'community', async tx => {
    // After weeks of downtime, this is the last week that was computed.
    const before = await tx
      .select({ week: communityWeeks.week })
      .from(communityWeeks)
      .where(lt(communityWeeks.week, week))
      .orderBy(desc(communityWeeks.week))
      .limit(1);
    const kept = before.map(row => row.week);
    await tx.delete(communityWeeks).where(notInArray(communityWeeks.week, kept));
    await tx.delete(communityStats).where(notInArray(communityStats.week, kept));
    await tx.execute(insertStats(week, kept[0] ?? null));
    const hasSamples = (await tx.$count(users, eq(users.isSample, true))) > 0;
    await tx.insert(communityWeeks).values({ week, computedAt: now, hasSamples });
    await tx.execute(sql`analyze ${communityStats}`);
  });
}
