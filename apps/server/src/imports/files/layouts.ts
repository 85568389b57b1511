import type { MarkState, MediaType, RatingScale } from '@twinpicks/core';
import { PLAIN_GROUP } from '../draft';
import { findColumns, headerKey, type Columns } from './columns';

/** Records whose state is assumed, with the state that is suggested for them. */
export interface StateGroup {
  group: string;
  label: string;
  state: MarkState | null;
}

/** How to read the records below one header. */
export interface Layout {
  format: string;
  columns: Columns;
  width: number;
  mediaType: MediaType;
  /** Null where the source does not fix one. */
  scale: RatingScale | null;
  /** For a record that names no state: known from the source, or assumed. */
  unstated: MarkState | StateGroup | null;
  /** Nothing says whose its ratings are, so one proves no viewing. */
  mayHoldCrowdRatings?: boolean;
  /** A table about a Letterboxd list, the list's films, or anything else. */
  role?: 'listHead' | 'list';
}

export interface FileContext {
  path: string;
  mediaType: MediaType;
  /** The user's choice for records that name no state. */
  state?: MarkState;
}

export const OWN_FORMAT = 'Twin Picks';
export const GENERIC_FORMAT = 'CSV file';

const LISTED: StateGroup = {
  group: 'listed',
  label: 'Titles that are only in a list',
  state: null,
};
const LIKED: StateGroup = { group: 'liked', label: 'Liked films', state: 'watched' };

const fileNameOf = (path: string): string => headerKey(path.split('/').at(-1)!.slice(-100));

function plainGroup({ path, state }: FileContext, likely: MarkState = 'watched'): StateGroup {
  const isWishList = /watchlist|towatch|toread|tosee|wishlist/.test(fileNameOf(path));
  return { ...PLAIN_GROUP, state: state ?? (isWishList ? 'watchlist' : likely) };
}

/** Watched, watchlist and likes share one header, so only the path tells them apart. */
function letterboxdState(columns: Columns, file: FileContext): MarkState | StateGroup {
  const name = fileNameOf(file.path);
  if (columns.watchedOn !== undefined) return 'watched';
  if (name.includes('watchlist')) return 'watchlist';
  if (/(?<!un)watched|ratings/.test(name)) return 'watched';
  return /(^|\/)likes\//i.test(file.path) ? LIKED : plainGroup(file);
}

function scaleInHeader(key = ''): RatingScale | null {
  const scale = /(5|10|100)(?:stars)?$/.exec(key)?.[1];
  if (scale) return Number(scale) as RatingScale;
  return key.includes('star') ? 5 : null;
}

/** What the headers alone say that the file holds. */
function typeInHeader(keys: string[], nameKey = ''): MediaType | undefined {
  const hasAny = (pattern: RegExp): boolean => keys.some(key => pattern.test(key));
  if (/film|movie/.test(nameKey)) return 'movie';
  if (/book|novel/.test(nameKey) || hasAny(/^(primary)?author(s|name)?$|^isbn(1[03])?$/))
    return 'book';
  // "Series title" also heads lists of films.
  return /show|^tv|^series$/.test(nameKey) ? 'tv' : undefined;
}

export function recogniseLayout(header: string[], file: FileContext): Layout {
  const keys = header.map(headerKey);
  const has = (...wanted: string[]): boolean => wanted.every(key => keys.includes(key));
  const { link, list, titleId, isOwn, ...columns } = findColumns(header);
  const headerScale = scaleInHeader(keys[columns.rating ?? -1]);
  const generic: Layout = {
    format: GENERIC_FORMAT,
    columns,
    width: header.length,
    mediaType: typeInHeader(keys, keys[columns.name ?? -1]) ?? file.mediaType,
    scale: headerScale,
    unstated: plainGroup(file),
  };
  const films = { ...generic, mediaType: 'movie' } as const;
  const books = { ...generic, mediaType: 'book', scale: 5 } as const;
  const letterboxd = { ...films, format: 'Letterboxd', columns: { ...columns, link } };

  if (has('twinpicksid')) {
    const all = { ...columns, list, titleId, isOwn };
    return { ...generic, format: OWN_FORMAT, columns: all, scale: 10, unstated: null };
  }
  if (has('letterboxduri')) {
    // In a diary the link leads to the entry, so it says nothing of the film.
    if (columns.watchedOn !== undefined) letterboxd.columns.link = undefined;
    return { ...letterboxd, scale: headerScale ?? 5, unstated: letterboxdState(columns, file) };
  }
  if (has('date', 'name', 'tags', 'url', 'description') && !has('year')) {
    return { ...letterboxd, role: 'listHead' };
  }
  if (has('position', 'name', 'year', 'url', 'description')) {
    return { ...letterboxd, role: 'list', unstated: LISTED };
  }
  if (has('const')) {
    // The oldest ratings export has a list's columns, and `created` is its day of rating.
    const unstated = plainGroup(file, has('created') ? 'watchlist' : 'watched');
    return { ...films, format: 'IMDb', scale: 10, unstated };
  }
  if (has('score', 'filmname', 'daterated')) return { ...films, format: 'Criticker', scale: 100 };
  if (has('exclusiveshelf') || has('bookid', 'myrating')) return { ...books, format: 'Goodreads' };
  if (has('readstatus', 'starrating')) return { ...books, format: 'StoryGraph' };
  return {
    ...generic,
    mayHoldCrowdRatings: !/^(your|my|personal|our)/.test(keys[columns.rating ?? -1] ?? ''),
    columns: { ...columns, goodreads: has('goodreadsid') ? columns.goodreads : undefined },
  };
}
