import { libraryApi, revertMarkChange, stateFits } from '@twinpicks/core';
import { and, eq } from 'drizzle-orm';
import { invalid } from '../http/errors';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { applyOnce } from './change-library';
import { readMark, writeMarks } from './mark-rows';
import { putMark } from './put-mark';
import { appliedEdits } from './tables';

export function editRoutes(router: Router, services: Services): void {
  router.add(libraryApi.putMark, async ({ user, params, body }) => {
    const title = await services.catalog.require(params.titleId, user.id);
    if (body.state && !stateFits(body.state, title.mediaType)) {
      throw invalid('state', 'Use reading for a book, and watching for a film or a show.');
    }
    return putMark(services, { userId: user.id, titleId: title.id, edit: body });
  });

  router.add(libraryApi.undoMark, async ({ user, params, body }) => {
    const title = await services.catalog.require(params.titleId, user.id);
    return applyOnce(services, user.id, body, {
      repeat: tx => readMark(tx, user.id, title.id),
      apply: async writer => {
        const current = await readMark(writer.tx, user.id, title.id);
        const [undone] = await writer.tx
          .select({ change: appliedEdits.change })
          .from(appliedEdits)
          .where(and(eq(appliedEdits.userId, user.id), eq(appliedEdits.opId, body.undoneOpId)));
        // An edit that was rejected or ignored left nothing to take back.
        if (undone?.change?.after.titleId !== title.id) return current;
        const reverted = revertMarkChange(current, undone.change);
        if (reverted !== current) await writeMarks(writer, [reverted]);
        return reverted;
      },
    });
  });
}
