import { firstSorted, type TasteProfile } from '@twinpicks/core';
import type { CatalogTitle } from '../catalog/catalog-title';
import type { Shelves } from './audience/shelves';

const POPULAR = 2000;
const GENRES = 3;
const OF_A_GENRE = 200;
const CREATORS = 30;
const OF_A_CREATOR = 10;

export type TitleFilter = (title: CatalogTitle) => boolean;

export function firstOf(
  titles: readonly CatalogTitle[] = [],
  count: number,
  isAllowed: TitleFilter,
): CatalogTitle[] {
  const found: CatalogTitle[] = [];
  for (let at = 0; at < titles.length && found.length < count; at++) {
    if (isAllowed(titles[at]!)) found.push(titles[at]!);
  }
  return found;
}

function favourites(weights: ReadonlyMap<string, number>, count: number): string[] {
  return firstSorted(weights, Math.floor(count), (a, b) => b[1] - a[1])
    .filter(([, weight]) => weight > 0)
    .map(([name]) => name);
}

/** The titles worth scoring: as many in a catalogue of a million as in one of ten thousand. */
export function candidatesFor(
  { all, byGenre, byCreator }: Shelves,
  profiles: TasteProfile[],
  isAllowed: TitleFilter,
): Set<CatalogTitle> {
  // A group shares one allowance, since each of its members scores every candidate.
  const [ofGenre, creatorCount] = [OF_A_GENRE / profiles.length, CREATORS / profiles.length];
  const personal = profiles.flatMap(({ genres, creators }) => [
    ...favourites(genres, GENRES).map(name => firstOf(byGenre.get(name), ofGenre, isAllowed)),
    ...favourites(creators, creatorCount).map(name =>
      firstOf(byCreator.get(name), OF_A_CREATOR, isAllowed),
    ),
  ]);
  return new Set([firstOf(all, POPULAR, isAllowed), ...personal].flat());
}
