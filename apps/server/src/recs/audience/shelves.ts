import { buildPublicTaste, decadeOf, type MediaType, type TasteProfile } from '@twinpicks/core';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogTitle } from '../../catalog/catalog-title';
import { forEachPaced } from '../../catalog/pace';

/** One media type's titles, grouped. Every shelf has its most popular title first. */
export interface Shelves {
  all: readonly CatalogTitle[];
  byGenre: ReadonlyMap<string, readonly CatalogTitle[]>;
  byDecade: ReadonlyMap<number, readonly CatalogTitle[]>;
  byCreator: ReadonlyMap<string, readonly CatalogTitle[]>;
  publicTaste: TasteProfile;
}

const PUBLIC_TASTE_TITLES = 3000;

function shelve<Key>(shelves: Map<Key, CatalogTitle[]>, key: Key, title: CatalogTitle): void {
  const shelf = shelves.get(key);
  if (!shelf) shelves.set(key, [title]);
  else if (shelf.at(-1) !== title) shelf.push(title);
}

async function buildShelves(all: readonly CatalogTitle[]): Promise<Shelves> {
  const byGenre = new Map<string, CatalogTitle[]>();
  const byDecade = new Map<number, CatalogTitle[]>();
  const byCreator = new Map<string, CatalogTitle[]>();
  await forEachPaced(all, title => {
    for (const genre of title.genres) shelve(byGenre, genre, title);
    for (const creator of title.creators) shelve(byCreator, creator, title);
    if (title.year !== null) shelve(byDecade, decadeOf(title.year), title);
  });
  const publicTaste = buildPublicTaste(all.slice(0, PUBLIC_TASTE_TITLES));
  return { all, byGenre, byDecade, byCreator, publicTaste };
}

const built = new WeakMap<readonly CatalogTitle[], Promise<Shelves>>();

export function shelvesOf(catalog: Catalog, mediaType: MediaType): Promise<Shelves> {
  const all = catalog.ofType(mediaType);
  if (!built.has(all)) built.set(all, buildShelves(all));
  return built.get(all)!;
}
