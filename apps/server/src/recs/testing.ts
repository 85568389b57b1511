import type { MediaType, RecItem } from '@twinpicks/core';
import type { CatalogTitle } from '../catalog/catalog-title';
import { seededRandom } from '../random';
import { makeTitle } from '../testing/titles';

const GENRES = ['Drama', 'Comedy', 'Thriller', 'Science Fiction', 'Romance', 'Horror', 'Family'];

/** Titles whose genre, creator, year and length vary independently. Popularity falls gently. */
export function variedTitles(mediaType: MediaType, count: number): CatalogTitle[] {
  const random = seededRandom(count);
  const upTo = (limit: number): number => Math.floor(random() * limit);
  return Array.from({ length: count }, (_, at) =>
    makeTitle(`${mediaType}:${at + 1}`, {
      name: `${mediaType}${at + 1}`,
      genres: [GENRES[at % GENRES.length]!],
      creators: [`Maker ${upTo(count / 4)}`],
      year: 1960 + upTo(64),
      popularity: 10 * count - 8 * at,
      ...(mediaType === 'book' && { pages: 100 + upTo(600) }),
      ...(mediaType === 'movie' && { runtimeMinutes: 70 + upTo(110) }),
      ...(mediaType === 'tv' && { runtimeMinutes: 20 + upTo(50) }),
    }),
  );
}

export const pickedIds = ({ items }: { items: RecItem[] }): string[] =>
  items.map(item => item.title.id);
