import type { Feature } from '../services';
import { itemRoutes } from './item-routes';
import { listRoutes } from './list-routes';
import { readRoutes } from './read-routes';

export const lists: Feature = {
  routes(router, services) {
    readRoutes(router, services);
    listRoutes(router, services);
    itemRoutes(router, services);
  },
};
