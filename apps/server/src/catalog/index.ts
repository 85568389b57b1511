import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { catalogApi } from '@twinpicks/core';
import { slicePage } from '../http/paging';
import { starterCatalogFolder } from '../paths';
import type { Feature, Services } from '../services';
import type { CatalogTitle } from './catalog-title';
import { TitleSearch } from './search/title-search';
import { storeTitles } from './store-titles';
import { titles } from './tables';

/** Fills an empty database from `CATALOG`, or else from the starter catalogue. */
export async function loadConfiguredCatalog({ config, db }: Services): Promise<void> {
  if (await db.$count(titles)) return;
  const source = config.CATALOG ?? starterCatalogFolder;
  const files = statSync(source).isDirectory()
    ? readdirSync(source).map(name => join(source, name))
    : [source];
  for (const file of files.filter(name => /\.jsonl(\.gz)?$/.test(name))) {
    const bytes = readFileSync(file);
    const lines = (file.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString().trim().split('\n');
    const defaults = { altNames: [], externalIds: {}, popularity: 0 };
    await storeTitles(
      db,
      lines.map(line => ({ ...defaults, ...JSON.parse(line) }) as CatalogTitle),
    );
  }
}

export const catalog: Feature = {
  routes(router, services) {
    const search = new TitleSearch(services.catalog);
    router.add(catalogApi.search, async ({ query, user }) =>
      slicePage(await search.find(query.q, query.type, await services.libraries.of(user)), query),
    );
    router.add(catalogApi.title, ({ params, user }) =>
      services.catalog.require(params.titleId, user.id),
    );
  },
};
