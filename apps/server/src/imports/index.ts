import type { Feature } from '../services';
import { importRoutes } from './import-routes';
import { openMatcher } from './matching';
import { defineMatchingJob } from './review/matching-job';
import { rowRoutes } from './row-routes';
import { saveRoutes } from './save-routes';
import { MatchedRows } from './saving/matched-rows';

export const imports: Feature = {
  routes(router, services) {
    const matchedRows = new MatchedRows();
    importRoutes(router, services);
    rowRoutes(router, services, matchedRows);
    saveRoutes(router, services, matchedRows);
  },

  jobs: defineMatchingJob,

  async start({ catalog, log }) {
    // Builds the matcher's index now, so that the first import need not wait for it.
    openMatcher(catalog).catch((err: unknown) => log.error({ err }, 'matcher not ready'));
  },
};
