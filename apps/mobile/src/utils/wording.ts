import {
  formatCount,
  inProgressState,
  type MarkState,
  type MediaType,
  type Region,
  type TitleSummary,
} from '@twinpicks/core';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

interface MediaWords {
  hub: string;
  one: string;
  many: string;
  verb: string;
  /** As in "You have watched it". */
  done: string;
  creator: string;
}

export const MEDIA_WORDS: Record<MediaType, MediaWords> = {
  movie: {
    hub: 'Films',
    one: 'film',
    many: 'films',
    verb: 'watch',
    done: 'watched',
    creator: 'Director',
  },
  tv: { hub: 'TV', one: 'show', many: 'shows', verb: 'watch', done: 'watched', creator: 'Creator' },
  book: { hub: 'Books', one: 'book', many: 'books', verb: 'read', done: 'read', creator: 'Author' },
};

export const REGION_NAMES: Record<Region, string> = { UK: 'United Kingdom', US: 'United States' };

const STATE_LABELS: Record<MarkState, string> = {
  watched: 'Watched',
  watchlist: 'Watchlist',
  watching: 'Watching',
  reading: 'Reading',
  skipped: 'Skipped',
};

export function stateLabel(state: MarkState, mediaType: MediaType): string {
  return state === 'watched' && mediaType === 'book' ? 'Read' : STATE_LABELS[state];
}

/** The states that a user can choose for a title, in the order of its life. */
export function stateOptions(mediaType: MediaType): { value: MarkState; label: string }[] {
  const states = ['watchlist', inProgressState(mediaType), 'watched'] as const;
  return states.map(value => ({ value, label: stateLabel(value, mediaType) }));
}

/** "1 film", "2,000 films". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export function formatRating(rating: number): string {
  return Number.isInteger(rating) ? String(rating) : rating.toFixed(1);
}

export function formatDate(time: string): string {
  return dayjs(time).format('D MMM YYYY');
}

/** "3 hours ago". A clock that runs behind the server's never gives "in a minute". */
export function timeAgo(time: string): string {
  return dayjs().diff(time, 'second') < 45 ? 'just now' : dayjs(time).fromNow();
}

export function nameAndYear({ name, year }: Pick<TitleSummary, 'name' | 'year'>): string {
  return year ? `${name} (${year})` : name;
}

export function yearAndCreator({ year, creators }: TitleSummary): string {
  return [year, creators[0]].filter(Boolean).join(' · ');
}

/** The first letter or digit, past an opening article. */
export function initialOf(name: string): string {
  const letter = /[\p{L}\p{N}]/u.exec(name.replace(/^(the|an?)\s+/i, ''))?.[0];
  return (letter ?? [...name][0] ?? '').toUpperCase();
}
