import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { weeklyApi } from '@twinpicks/core';
import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { localMonday } from '../recs/local-time';
import { requireMember } from '../recs/members-only';
import { withOffers } from '../recs/picks';
import { recRequests } from '../recs/tables';
import type { Feature, Services } from '../services';
import { weeklyPickOf } from './weekly-pick';

/** Picks for each member whose Monday has come. It runs hourly, since Mondays start at all hours. */
export async function pickForNewWeeks(services: Services): Promise<void> {
  const { db, clock, log } = services;
  const members = await db
    .select({ user: users, latest: sql<string | null>`max(${recRequests.week})::text` })
    .from(users)
    .leftJoin(recRequests, and(eq(recRequests.userId, users.id), isNotNull(recRequests.week)))
    .where(gt(users.memberUntil, clock.now()))
    .groupBy(users.id);
  for (const { user, latest } of members) {
    if (latest && latest >= localMonday(clock.now(), user.timeZone)) continue;
    // An account that is deleted meanwhile must not hold up the others.
    await weeklyPickOf(services, user).catch((err: unknown) =>
      log.error({ err }, 'weekly pick failed'),
    );
    await yieldToRequests();
  }
}

export const weekly: Feature = {
  routes(router, services) {
    router.add(weeklyApi.read, async ({ user }) => {
      requireMember(user, services.clock);
      const { week, pick } = await weeklyPickOf(services, user);
      const [item = null] = await withOffers(services.db, user, pick ? [pick] : []);
      return { week, item };
    });
  },

  jobs(services) {
    services.jobs.define('weekly-picks', () => pickForNewWeeks(services), {
      isSingleton: true,
      expireInSeconds: 1800,
      cron: '5 * * * *',
    });
  },
};
