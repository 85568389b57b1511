import type { Feature } from '../services';
import { matchupRoutes } from './matchups';
import { rankingRoutes } from './rankings';

export const rank: Feature = {
  routes(router, services) {
    matchupRoutes(router, services);
    rankingRoutes(router, services);
  },
};
