import { OK, sharesApi } from '@twinpicks/core';
import { and, eq, inArray, isNull, lt } from 'drizzle-orm';
import { z } from 'zod';
import { HOUR } from '../clock';
import { notFound } from '../http/errors';
import { decodeCursor, keysetPage } from '../http/paging';
import type { RateLimit } from '../limits/rate-limiter';
import { fileReport } from '../reports/file-report';
import type { Feature } from '../services';
import { isInInbox, readInbox } from './inbox';
import { sendShare } from './send-share';
import { shares as table } from './tables';

const SENDS: RateLimit = { name: 'sends', max: 200, windowMs: HOUR };
const NEWEST_UNREAD = 5;

export const shares: Feature = {
  routes(router, services) {
    const { db, clock } = services;

    router.add(
      sharesApi.send,
      async ({ user, body }) => ({ id: await sendShare(services, user, body) }),
      { limit: SENDS },
    );

    router.add(sharesApi.inbox, async ({ user, query: { limit, cursor } }) => {
      const before = decodeCursor(z.int(), cursor);
      const rows = await readInbox(
        services,
        user.id,
        before ? lt(table.arrival, before) : undefined,
        limit + 1,
      );
      return keysetPage(rows, limit, row => row.arrival);
    });

    router.add(sharesApi.unread, async ({ user }) => {
      const count = await db.$count(table, and(isInInbox(user.id), isNull(table.readAt)));
      const newest = count
        ? await readInbox(services, user.id, isNull(table.readAt), NEWEST_UNREAD)
        : [];
      return { count, newest };
    });

    router.add(sharesApi.markRead, async ({ user, body }) => {
      await db
        .update(table)
        .set({ readAt: clock.now() })
        .where(and(eq(table.toUser, user.id), inArray(table.id, body.ids), isNull(table.readAt)));
      return OK;
    });

    router.add(sharesApi.remove, async ({ user, params }) => {
      const removed = await db
        .delete(table)
        .where(and(eq(table.toUser, user.id), eq(table.id, params.id)))
        .returning();
      if (!removed.length) throw notFound('That share');
      return OK;
    });

    router.add(sharesApi.report, async ({ user, params, body }) => {
      const [share] = await db
        .select()
        .from(table)
        .where(and(eq(table.toUser, user.id), eq(table.id, params.id)));
      if (!share) throw notFound('That share');
      await fileReport(services, {
        ...body,
        reporterId: user.id,
        reportedId: share.fromUser,
        note: share.note,
      });
      return OK;
    });
  },
};
