import type { Feature } from '../services';
import { requestRoutes } from './request-routes';

export const friends: Feature = {
  routes(router, services) {
    requestRoutes(router, services);
  },
};
