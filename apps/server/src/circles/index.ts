import {
  buildTasteProfile,
  circlesApi,
  orderCirclesByFit,
  type TasteCircle,
} from '@twinpicks/core';
import { and, eq } from 'drizzle-orm';
import { MINUTE } from '../clock';
import { requireNamed } from '../friends/people';
import type { Feature } from '../services';
import { describeCircles, hasSampleMembers, listMembers } from './members';
import { CIRCLES, requireCircle } from './shipped';
import { circleMembers } from './tables';
import { computeTopTitles, readTopTitles } from './top-titles';

const limit = { name: 'changes of circle', max: 120, windowMs: MINUTE };

export const circles: Feature = {
  routes(router, services) {
    const { db, clock, libraries } = services;
    const describe = async (viewerId: string, circleId: string): Promise<TasteCircle> =>
      (await describeCircles(db, viewerId, [requireCircle(circleId)]))[0]!;

    router.add(circlesApi.list, async ({ user, query }) => {
      const taste = buildTasteProfile((await libraries.of(user)).entries.values(), query.type);
      return { circles: await describeCircles(db, user.id, orderCirclesByFit(CIRCLES, taste)) };
    });

    router.add(circlesApi.one, async ({ user, params, query }) => {
      const circle = await describe(user.id, params.circleId);
      return {
        ...circle,
        topTitles: await readTopTitles(services, circle, query.type),
        hasSamples: await hasSampleMembers(db, circle.id),
      };
    });

    router.add(circlesApi.members, ({ user, params, query }) =>
      listMembers(db, user.id, requireCircle(params.circleId).id, query),
    );

    router.add(
      circlesApi.join,
      async ({ user, params }) => {
        const { id: circleId } = requireCircle(params.circleId);
        await db
          .insert(circleMembers)
          .values({ circleId, userId: requireNamed(user).id, joinedAt: clock.now() })
          .onConflictDoNothing();
        return describe(user.id, circleId);
      },
      { limit },
    );

    router.add(
      circlesApi.leave,
      async ({ user, params: { circleId } }) => {
        await db
          .delete(circleMembers)
          .where(and(eq(circleMembers.userId, user.id), eq(circleMembers.circleId, circleId)));
        return describe(user.id, circleId);
      },
      { limit },
    );
  },

  jobs({ nightly, db }) {
    nightly.define('circles', () => computeTopTitles(db));
  },
};
