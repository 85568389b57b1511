import { catalogApi } from '@twinpicks/core';
import { slicePage } from '../http/paging';
import type { Feature } from '../services';
import { watchCatalog } from './watch';

export { loadConfiguredCatalog } from './load/configured-catalog';
export { LOAD_FORMATS, loadCatalog, type LoadRequest } from './load/load-catalog';
export { showProgress } from './load/progress-bar';
export type { LoadCounts, LoadProgress } from './load/reading';

export const catalog: Feature = {
  routes(router, services) {
    router.add(catalogApi.search, async ({ query, user }) => {
      const hasOwn = await services.catalog.hasOwnTitles(user.id);
      const library = hasOwn ? await services.libraries.of(user) : undefined;
      return slicePage(await services.catalog.search.find(query.q, query.type, library), query);
    });
    router.add(catalogApi.title, ({ params, user }) =>
      services.catalog.require(params.titleId, user.id),
    );
  },
  async start(services) {
    await services.catalog.search.prepare();
    return watchCatalog(services);
  },
};
