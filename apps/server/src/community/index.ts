import { communityApi } from '@twinpicks/core';
import type { Feature } from '../services';
import { computeCommunityStats } from './compute-stats';
import { readSections } from './read-sections';

export const community: Feature = {
  routes(router, services) {
    router.add(communityApi.page, ({ params }) => readSections(services, params.mediaType));
  },

  jobs({ nightly, db, clock }) {
    nightly.define('community', () => computeCommunityStats(db, clock.now()));
  },
};
