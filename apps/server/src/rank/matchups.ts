import { playMatchup, rankApi, type Mark } from '@twinpicks/core';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../db/database';
import { HttpError, invalid } from '../http/errors';
import { decodeCursor, keysetPage } from '../http/paging';
import type { Router } from '../http/router';
import { applyOnce } from '../library/change-library';
import { readMarks, writeMarks } from '../library/mark-rows';
import type { Services } from '../services';
import { matchups } from './tables';

export async function lastMatchups(
  db: Database,
  userId: string,
  limit: number,
  beforeVersion = Number.MAX_SAFE_INTEGER,
): Promise<(typeof matchups.$inferSelect)[]> {
  return db
    .select()
    .from(matchups)
    .where(and(eq(matchups.userId, userId), lt(matchups.version, beforeVersion)))
    .orderBy(desc(matchups.version))
    .limit(limit);
}

export function matchupRoutes(router: Router, services: Services): void {
  const { db, catalog } = services;

  router.add(rankApi.record, async ({ user, body }) => {
    const won = await catalog.require(body.winnerId, user.id);
    const lost = await catalog.require(body.loserId, user.id);
    if (won.id === lost.id) throw invalid('loserId', 'Name two different titles.');
    if (won.mediaType !== lost.mediaType)
      throw invalid('loserId', 'Name titles of one media type.');

    const readBoth = async (tx: Database): Promise<{ winner: Mark; loser: Mark }> => {
      const [winner, loser] = await readMarks(tx, user.id, [won.id, lost.id]);
      return { winner: winner!, loser: loser! };
    };
    return applyOnce(services, user.id, body, {
      repeat: readBoth,
      apply: async (writer, at) => {
        const before = await readBoth(writer.tx);
        if (before.winner.state !== 'watched' || before.loser.state !== 'watched') {
          const { name } = before.winner.state === 'watched' ? lost : won;
          throw new HttpError(409, 'not_watched', `${name} is not marked as watched or read.`);
        }
        const outcome = playMatchup(before.winner, before.loser);
        const winner = { ...before.winner, ...outcome.winner };
        const loser = { ...before.loser, ...outcome.loser };
        await writeMarks(writer, [winner, loser]);
        await writer.tx.insert(matchups).values({
          userId: user.id,
          version: writer.version,
          id: body.opId,
          winnerId: won.id,
          loserId: lost.id,
          createdAt: new Date(at),
        });
        return { winner, loser };
      },
    });
  });

  router.add(rankApi.matchups, async ({ user, query: { limit, cursor } }) => {
    const rows = await lastMatchups(db, user.id, limit + 1, decodeCursor(z.int(), cursor));
    const { items, nextCursor } = keysetPage(rows, limit, row => row.version);
    return {
      items: items.map(row => ({ ...row, createdAt: row.createdAt.toISOString() })),
      nextCursor,
    };
  });
}
