import type { MediaType } from '@twinpicks/core';
import type { OutsideIds } from '../matching';

/** What an address says of a title by its spelling alone. No link is ever followed. */
export interface LinkedTitle {
  ids?: OutsideIds;
  mediaType?: MediaType;
  name?: string;
}

function wordsOfSlug(slug: string): string {
  // URLSearchParams decodes percent escapes without throwing on a broken one.
  const decoded = new URLSearchParams(`slug=${slug.replaceAll('&', '%26')}`).get('slug')!;
  return decoded.replace(/[-_]/g, ' ').trim();
}

const SITES: [RegExp, (first: string, second: string) => LinkedTitle][] = [
  [/imdb\.com\/(?:[a-z-]+\/)?title\/(tt\d+)/i, imdb => ({ ids: { imdb } })],
  [
    /themoviedb\.org\/(movie|tv)\/(\d+)/,
    (type, tmdb) => ({ ids: { tmdb }, mediaType: type as MediaType }),
  ],
  [
    /goodreads\.com\/(?:[a-z]+\/)?book\/show\/(\d+)[-.]?([^/?#]*)/i,
    (goodreads, slug) => ({ ids: { goodreads }, mediaType: 'book', name: wordsOfSlug(slug) }),
  ],
  [
    /amazon\.[a-z.]+\/(?:[^/]+\/)?dp\/(\d{9}[\dx])/i,
    isbn => ({ ids: { isbn }, mediaType: 'book' }),
  ],
  [
    /(?:letterboxd\.com\/(?:\w+\/)?film|rottentomatoes\.com\/m|trakt\.tv\/movies)\/([^/?#]+)/i,
    slug => ({ mediaType: 'movie', name: wordsOfSlug(slug) }),
  ],
  [
    /(?:rottentomatoes\.com\/tv|trakt\.tv\/shows|tvmaze\.com\/shows\/\d+)\/([^/?#]+)/i,
    slug => ({ mediaType: 'tv', name: wordsOfSlug(slug) }),
  ],
  [/wikipedia\.org\/wiki\/([^?#]+)/i, slug => ({ name: wordsOfSlug(slug) })],
];

export function readLink(address: string): LinkedTitle {
  for (const [pattern, read] of SITES) {
    const found = pattern.exec(address);
    if (found) return read(found[1]!, found[2] ?? '');
  }
  return {};
}
