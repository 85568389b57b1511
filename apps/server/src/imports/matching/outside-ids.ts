import type { CatalogTitle } from '../../catalog/catalog-title';
import type { OutsideIds } from './match';

/** The nine digits that an ISBN-10 and its ISBN-13 share. Spreadsheets drop leading zeros. */
function isbnStem(isbn: string): string | null {
  const digits = isbn.replace(/[^\dx]/gi, '');
  if (digits.length === 13) return digits.slice(digits.startsWith('978') ? 3 : 0, 12);
  return digits.length >= 7 && digits.length <= 10 ? digits.padStart(10, '0').slice(0, 9) : null;
}

/** Ids in one spelling each, with their source in front: `imdb:111161`. */
export function idKeys({ imdb, tmdb, goodreads, isbn }: OutsideIds): string[] {
  const stem = isbn && isbnStem(isbn);
  return [
    imdb && `imdb:${imdb.trim().replace(/^(?:tt)?0*/i, '')}`,
    tmdb && `tmdb:${tmdb.trim()}`,
    goodreads && `goodreads:${goodreads.trim()}`,
    stem && `isbn:${stem}`,
  ].filter(key => typeof key === 'string' && key !== '') as string[];
}

export function idKeysOf({ externalIds }: CatalogTitle): string[] {
  return idKeys({ ...externalIds, isbn: externalIds.isbn13 ?? externalIds.isbn10 });
}

/** A film has one IMDb id and one TMDB id, whereas each edition of a book has its own ids. */
export function hasOtherId(ids: OutsideIds, title: CatalogTitle): boolean {
  const asked = idKeys({ imdb: ids.imdb, tmdb: ids.tmdb });
  if (!asked.length) return false;
  const held = idKeysOf(title);
  const sourceOf = (key: string): string => key.slice(0, key.indexOf(':'));
  return (
    !asked.some(key => held.includes(key)) &&
    asked.some(key => held.some(other => sourceOf(other) === sourceOf(key)))
  );
}
