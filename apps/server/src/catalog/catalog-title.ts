import type { Title } from '@twinpicks/core';

export interface CatalogTitle extends Title {
  altNames: string[];
  /** Set on a title that a user added, which nobody else may see. */
  ownerId: string | null;
}

/** A public title of which nothing more is known than these facts. */
export function titleFrom(
  facts: Pick<CatalogTitle, 'id' | 'mediaType' | 'name'> & Partial<CatalogTitle>,
): CatalogTitle {
  return {
    altNames: [],
    year: null,
    creators: [],
    genres: [],
    posterUrl: null,
    synopsis: null,
    externalIds: {},
    runtimeMinutes: null,
    pages: null,
    popularity: 0,
    averageRating: null,
    ownerId: null,
    ...facts,
  };
}
