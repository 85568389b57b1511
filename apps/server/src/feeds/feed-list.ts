import type { Feed } from '@twinpicks/core';
import type { CatalogTitle } from '../catalog/catalog-title';
import type { Shelves } from '../recs/audience/shelves';

const FEWEST_TITLES = 5;
const MOST_GENRES = 40;
const EARLIEST_DECADE = 1900;

export function listFeeds({ byGenre, byDecade }: Shelves): Feed[] {
  const genres = [...byGenre]
    .filter(([, titles]) => titles.length >= FEWEST_TITLES)
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MOST_GENRES);
  const decades = [...byDecade]
    .filter(([decade, titles]) => decade >= EARLIEST_DECADE && titles.length >= FEWEST_TITLES)
    .sort(([a], [b]) => b - a);
  return [
    { key: 'for-you', kind: 'for-you', label: 'For you' },
    { key: 'popular', kind: 'popular', label: 'Popular' },
    ...genres.map(([genre]): Feed => ({ key: `genre:${genre}`, kind: 'genre', label: genre })),
    ...decades.map(([at]): Feed => ({ key: `decade:${at}`, kind: 'decade', label: `${at}s` })),
  ];
}

export interface FeedSource {
  titles: readonly CatalogTitle[];
  genre?: string;
}

export function findFeed(shelves: Shelves, key: string): FeedSource | undefined {
  if (key === 'for-you' || key === 'popular') return { titles: shelves.all };
  const [, genre, decade] = /^(?:genre:(.+)|decade:(\d{4}))$/.exec(key) ?? [];
  const titles = genre ? shelves.byGenre.get(genre) : shelves.byDecade.get(Number(decade));
  return titles && { titles, genre };
}
