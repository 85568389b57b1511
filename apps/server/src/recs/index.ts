import { MEDIA_TYPES } from '@twinpicks/core';
import { and, lt, ne } from 'drizzle-orm';
import { DAY, fromNow } from '../clock';
import type { Feature } from '../services';
import { audienceOf } from './audience/audience';
import { learnAffinities } from './audience/learn-affinities';
import { recRoutes } from './routes';
import { recRequests } from './tables';

const KEPT_MS = 30 * DAY;

export const recs: Feature = {
  routes: recRoutes,

  jobs(services) {
    const { nightly, db, clock } = services;
    nightly.define('affinities', () => learnAffinities(services));
    // Weekly picks stay, so that none comes round again.
    nightly.define('rec-expiry', async () => {
      const isOld = lt(recRequests.createdAt, fromNow(clock, -KEPT_MS));
      await db.delete(recRequests).where(and(isOld, ne(recRequests.mode, 'weekly')));
    });
  },

  async start(services) {
    for (const mediaType of MEDIA_TYPES) await audienceOf(services, mediaType);
  },
};
