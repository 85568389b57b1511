import {
  hubTasteOf,
  MEDIA_TYPES,
  type HubTaste,
  type MediaType,
  type TwinEntry,
} from '@twinpicks/core';
import type { CatalogTitle } from '../../catalog/catalog-title';
import type { ShelfChanges } from './shelf-changes';

export interface HubShelf {
  taste: HubTaste;
  /** By title id, for the titles that have been in a matchup. */
  rankScores: ReadonlyMap<string, number>;
  watchlist: readonly string[];
}

/**
 * What friends may see of one library. Private marks never get in, so nothing worked out from a
 * shelf can depend on one. It is never changed once made.
 */
export type Shelf = Record<MediaType, HubShelf>;

export type TitleFacts = Pick<CatalogTitle, 'id' | 'mediaType' | 'popularity'>;
export type FindTitle = (id: string) => TitleFacts | undefined;

const perHub = <Value>(make: (mediaType: MediaType) => Value): Record<MediaType, Value> =>
  Object.fromEntries(MEDIA_TYPES.map(type => [type, make(type)])) as Record<MediaType, Value>;

function hubShelfOf(watched: TwinEntry[], watchlist: string[]): HubShelf {
  const rankScores = new Map<string, number>();
  for (const { titleId, rankScore } of watched) {
    if (rankScore != null) rankScores.set(titleId, rankScore);
  }
  return { taste: hubTasteOf(watched), rankScores, watchlist };
}

export const EMPTY_SHELF: Shelf = perHub(() => hubShelfOf([], []));

/** The catalogue knows no title that a user added, so those drop out here. */
export function changeShelf(before: Shelf, changes: ShelfChanges, findTitle: FindTitle): Shelf {
  const watched = perHub((): TwinEntry[] => []);
  const wanted = perHub((): string[] => []);
  const watch = (id: string, rating: number, ranks: HubShelf['rankScores']): void => {
    const title = findTitle(id);
    if (!title) return;
    const { id: titleId, popularity, mediaType } = title;
    const rankScore = ranks.size ? ranks.get(id) : undefined;
    watched[mediaType].push({ titleId, rating: rating || null, popularity, rankScore });
  };
  const want = (id: string): void => {
    const title = findTitle(id);
    if (title) wanted[title.mediaType].push(title.id);
  };
  for (const { taste, rankScores, watchlist } of Object.values(before)) {
    taste.titleIds.forEach((id, at) => {
      if (!changes.outdated.has(id)) watch(id, taste.ratings[at]!, rankScores);
    });
    watchlist.filter(id => !changes.outdated.has(id)).forEach(want);
  }
  changes.watched.forEach((id, at) => watch(id, changes.ratings[at]!, changes.rankScores));
  changes.watchlist.forEach(want);
  return perHub(type => hubShelfOf(watched[type], wanted[type]));
}
