import { foldText } from '@twinpicks/core';
import uniqBy from 'lodash/uniqBy.js';
import type { CatalogTitle } from '../catalog-title';

export const MAX_ALT_NAMES = 30;

/**
 * The stored title with its gaps filled from the loaded one. With `loadedWins`, which is for a
 * source's new version of its own title, the loaded facts stand and the stored ones fill the gaps.
 */
export function combine(
  stored: CatalogTitle,
  loaded: CatalogTitle,
  loadedWins: boolean,
): CatalogTitle {
  const [first, second] = loadedWins ? [loaded, stored] : [stored, loaded];
  const isSameType = stored.mediaType === loaded.mediaType;
  const names = [first.name, ...first.altNames, second.name, ...second.altNames];
  return {
    ...stored,
    name: first.name,
    altNames: uniqBy(names, name => foldText(name) || name).slice(1, MAX_ALT_NAMES + 1),
    year: first.year ?? second.year,
    creators: first.creators.length ? first.creators : second.creators,
    genres: first.genres.length ? first.genres : second.genres,
    posterUrl: first.posterUrl ?? second.posterUrl,
    synopsis: first.synopsis ?? second.synopsis,
    externalIds: isSameType ? { ...second.externalIds, ...first.externalIds } : stored.externalIds,
    runtimeMinutes: first.runtimeMinutes ?? (isSameType ? second.runtimeMinutes : null),
    pages: first.pages ?? second.pages,
    popularity:
      loadedWins || !isSameType
        ? first.popularity || second.popularity
        : Math.max(stored.popularity, loaded.popularity),
    averageRating: first.averageRating ?? second.averageRating,
  };
}
