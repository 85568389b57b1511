import { ImportCalendar, importsApi } from '@twinpicks/core';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { lockImport, presentImport, readImport, requireReview, updateImport } from './import-store';
import { EXPORTS, LARGE_PASSES, MOST_SMALL_RECORDS, PASSES } from './limits';
import { rowCountOf } from './review/counts';
import { startMatching } from './review/matching-job';
import { exportLibrary } from './saving/export';
import type { MatchedRows } from './saving/matched-rows';
import { previewImport } from './saving/preview';
import { saveImport } from './saving/save';
import { undoImport } from './saving/undo';
import type { StoredImport } from './tables';

export function saveRoutes(router: Router, services: Services, matchedRows: MatchedRows): void {
  const { db, clock, limiter } = services;

  async function openForPass(userId: string, id: string): Promise<StoredImport> {
    const found = requireReview(await readImport(db, { userId, id }));
    await limiter.spend(found.records > MOST_SMALL_RECORDS ? LARGE_PASSES : PASSES, userId);
    return found;
  }

  router.add(importsApi.preview, async ({ user, params }) => {
    const found = requireReview(await readImport(db, { userId: user.id, id: params.id }));
    return (await previewImport(services, matchedRows, user, found)).totals;
  });

  router.add(importsApi.save, async ({ user, params }) => {
    const seen = await openForPass(user.id, params.id);
    const { found, saved } = await saveImport(services, matchedRows, user, seen);
    return { ...presentImport(found), saved };
  });

  router.add(importsApi.undo, async ({ user, params }) => {
    const seen = await openForPass(user.id, params.id);
    const { found, restored } = await undoImport(services, user, seen);
    return { ...presentImport(found), restored };
  });

  router.add(importsApi.matchAgain, async ({ user, params }) => {
    const seen = await openForPass(user.id, params.id);
    const { id, counts } = await db.transaction(async tx => {
      await lockImport(tx, seen);
      return updateImport(tx, seen.id, { status: 'parsing', progress: 0, workedAt: clock.now() });
    });
    await startMatching(services, id, rowCountOf(counts));
    return presentImport(await readImport(db, seen));
  });

  router.add(
    importsApi.export,
    async ({ user }) => {
      const calendar = new ImportCalendar(user.timeZone, clock.now());
      const fileName = `twin-picks-${calendar.dayOf(calendar.now)}.csv`;
      return { fileName, text: await exportLibrary(services, user) };
    },
    { limit: EXPORTS },
  );
}
