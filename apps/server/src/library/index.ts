import { and, isNotNull, lt } from 'drizzle-orm';
import { DAY, fromNow } from '../clock';
import type { Feature } from '../services';
import { editRoutes } from './edit-routes';
import { readRoutes } from './read-routes';
import { appliedEdits } from './tables';

const UNDO_KEPT_MS = 90 * DAY;

export const library: Feature = {
  routes(router, services) {
    editRoutes(router, services);
    readRoutes(router, services);
  },

  jobs({ nightly, db, clock }) {
    // The ids stay, so that a replay is harmless however late it comes.
    nightly.define('undo-expiry', async () => {
      await db
        .update(appliedEdits)
        .set({ change: null })
        .where(
          and(
            isNotNull(appliedEdits.change),
            lt(appliedEdits.appliedAt, fromNow(clock, -UNDO_KEPT_MS)),
          ),
        );
    });
  },
};
