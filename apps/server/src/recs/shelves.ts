import type { MediaType } from '@twinpicks/core';
import type { Catalog } from '../catalog/catalog';
import type { CatalogTitle } from '../catalog/catalog-title';

/** One media type's titles, grouped. Every shelf has its most popular title first. */
export interface Shelves {
  all: readonly CatalogTitle[];
  byGenre: ReadonlyMap<string, readonly CatalogTitle[]>;
  byDecade: ReadonlyMap<number, readonly CatalogTitle[]>;
  byCreator: ReadonlyMap<string, readonly CatalogTitle[]>;
}

function shelve<Key>(
  titles: readonly CatalogTitle[],
  keysOf: (title: CatalogTitle) => Key[],
): Map<Key, CatalogTitle[]> {
  const shelves = new Map<Key, CatalogTitle[]>();
  for (const title of titles) {
    for (const key of keysOf(title)) {
      const shelf = shelves.get(key);
      if (!shelf) shelves.set(key, [title]);
      else if (shelf.at(-1) !== title) shelf.push(title);
    }
  }
  return shelves;
}

const built = new WeakMap<readonly CatalogTitle[], Shelves>();

export function shelvesOf(catalog: Catalog, mediaType: MediaType): Shelves {
  const all = catalog.ofType(mediaType);
  let shelves = built.get(all);
  if (!shelves) {
    shelves = {
      all,
      byGenre: shelve(all, title => title.genres),
      byDecade: shelve(all, ({ year }) => (year === null ? [] : [Math.floor(year / 10) * 10])),
      byCreator: shelve(all, title => title.creators),
    };
    built.set(all, shelves);
  }
  return shelves;
}
