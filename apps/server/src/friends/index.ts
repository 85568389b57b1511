import type { Feature } from '../services';
import { inviteRoutes } from './lifecycle/invite-routes';
import { peopleRoutes } from './lifecycle/people-routes';
import { requestRoutes } from './lifecycle/request-routes';
import { twinRoutes } from './twin/routes';

export const friends: Feature = {
  routes(router, services) {
    requestRoutes(router, services);
    peopleRoutes(router, services);
    inviteRoutes(router, services);
    twinRoutes(router, services);
  },
};
