import type { MediaType } from '@twinpicks/core';
import { Catalog } from '../catalog/catalog';
import { titleFrom, type CatalogTitle } from '../catalog/catalog-title';

export function makeTitle(id: string, fields: Partial<CatalogTitle> = {}): CatalogTitle {
  const mediaType = id.split(':')[0] as MediaType;
  return titleFrom({ id, mediaType, name: id, year: 2000, popularity: 1000, ...fields });
}

const GENRES = ['Drama', 'Comedy', 'Thriller', 'Science Fiction', 'Romance', 'Horror'];

function numbered(mediaType: MediaType, noun: string): CatalogTitle[] {
  return Array.from({ length: 60 }, (_, at) =>
    makeTitle(`${mediaType}:${at + 1}`, {
      name: `${noun} ${at + 1}`,
      year: 1964 + at,
      creators: [`${noun} Maker ${(at % 10) + 1}`],
      genres: [GENRES[at % GENRES.length]!],
      popularity: 60_000 - at * 1000,
      ...(mediaType === 'book' ? { pages: 150 + at * 10 } : { runtimeMinutes: 80 + at * 2 }),
    }),
  );
}

/** The catalogue's stand-in: `movie:1` to `movie:60`, and likewise `tv:` and `book:`. */
export const FIXED_TITLES = [
  ...numbered('movie', 'Film'),
  ...numbered('tv', 'Show'),
  ...numbered('book', 'Book'),
];

/** A catalogue that can be set to fail. */
export class FallibleCatalog extends Catalog {
  isFailing = false;

  override get(id: string): CatalogTitle | undefined {
    this.failIfSet();
    return super.get(id);
  }

  override ofType(mediaType: MediaType): readonly CatalogTitle[] {
    this.failIfSet();
    return super.ofType(mediaType);
  }

  private failIfSet(): void {
    if (this.isFailing) throw new Error('The catalogue is set to fail.');
  }
}
