import { OK, peopleApi, relationSeenBy } from '@twinpicks/core';
import { and, eq, ne, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { DAY, MINUTE } from '../../clock';
import type { Router } from '../../http/router';
import type { RateLimit } from '../../limits/rate-limiter';
import { fileReport } from '../../reports/file-report';
import type { Services } from '../../services';
import { isPairOf, PERSON, requireOther } from '../people';
import { isVisibleTo } from '../privacy';
import { blocks, friendships } from '../tables';
import { Pair } from './pair';

const SEARCHES: RateLimit = { name: 'searches for people', max: 120, windowMs: MINUTE };
const BLOCKS: RateLimit = { name: 'blocks', max: 200, windowMs: DAY };
const MOST_FOUND = 20;

const LOWER_NAME = sql`lower(${users.username})`;
const startsWith = (text: string): string => `${text.toLowerCase().replace(/[\\%_]/g, '\\$&')}%`;

export function peopleRoutes(router: Router, services: Services): void {
  const { db, clock } = services;

  router.add(
    peopleApi.search,
    async ({ user, query }) => {
      const found = await db
        .select({ ...PERSON, friendship: friendships })
        .from(users)
        .leftJoin(friendships, isPairOf(user.id, users.id))
        .where(
          and(
            sql`${LOWER_NAME} like ${startsWith(query.q)}`,
            ne(users.id, user.id),
            isVisibleTo(user.id, users.id),
          ),
        )
        .orderBy(sql`length(${users.username})`, LOWER_NAME)
        .limit(MOST_FOUND);
      return {
        items: found.map(({ friendship, ...person }) => ({
          ...person,
          relation: relationSeenBy(user.id, friendship),
        })),
      };
    },
    { limit: SEARCHES },
  );

  // Reports and blocks work across the other's block, or blocking first would be a way to escape them.
  router.add(peopleApi.report, async ({ user, params, body }) => {
    const other = await requireOther(db, user.id, params.username);
    await fileReport(services, { ...body, reporterId: user.id, reportedId: other.id });
    return OK;
  });

  router.add(
    peopleApi.block,
    async ({ user, params }) => {
      const other = await requireOther(db, user.id, params.username);
      await Pair.hold(services, [user.id, other.id], async pair => {
        await pair.act(user.id, 'end');
        await pair.tx
          .insert(blocks)
          .values({ blockerId: user.id, blockedId: other.id, createdAt: clock.now() })
          .onConflictDoNothing();
      });
      return OK;
    },
    { limit: BLOCKS },
  );

  router.add(peopleApi.unblock, async ({ user, params }) => {
    const other = await requireOther(db, user.id, params.username);
    await db
      .delete(blocks)
      .where(and(eq(blocks.blockerId, user.id), eq(blocks.blockedId, other.id)));
    return OK;
  });

  router.add(peopleApi.blocked, async ({ user }) => ({
    items: await db
      .select(PERSON)
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(and(eq(blocks.blockerId, user.id), sql`${users.username} is not null`))
      .orderBy(LOWER_NAME),
  }));
}
