import type { Title } from '../../catalog';
import { STARTING_RANK_SCORE } from '../../library';
import type { TasteEntry } from '../taste/liking';
import { decadeOf, type Link } from './links';

const RANKED_HIGH_FROM = STARTING_RANK_SCORE + 25;

/** "a, b and c". */
export function listInWords(words: readonly string[], last = 'and'): string {
  return words.length < 2
    ? words.join('')
    : `${words.slice(0, -1).join(', ')} ${last} ${words.at(-1)}`;
}

/** What a person did with a title, to follow "which": "you rated 9/10". No name means the reader. */
function deed({ mark, title }: TasteEntry, name?: string): string {
  const who = name ?? 'you';
  const are = name ? 'is' : 'are';
  switch (mark.state) {
    case 'watchlist':
      return `is on ${name ? `${name}'s` : 'your'} watchlist`;
    case 'watching':
    case 'reading':
      return `${who} ${are} ${mark.state}`;
    case 'skipped':
      return `${who} skipped`;
    default:
      if (mark.rating !== null) return `${who} rated ${mark.rating}/10`;
      if (mark.rankScore >= RANKED_HIGH_FROM) return `${who} ranked highly`;
      return `${who} ${title.mediaType === 'book' ? 'read' : 'watched'}`;
  }
}

/** `repeat` counts the earlier sentences of this kind in the same answer. */
export function sentenceFor(title: Title, link: Link, repeat: number, name?: string): string {
  const known = `${link.entry.title.name}, which ${deed(link.entry, name)}`;
  const shared = listInWords(link.shared);
  const genres = listInWords(title.genres.slice(0, 2));
  const inTurn = (...ways: string[]): string => ways[repeat % ways.length]!;
  switch (link.kind) {
    case 'wanted':
      return `It ${deed(link.entry, name)}.`;
    case 'creator':
      return inTurn(`By ${shared}, like ${known}.`, `${shared} is also behind ${known}.`);
    case 'audience':
      return inTurn(
        `People who liked ${known}, liked this too.`,
        `It has many of the same fans as ${known}.`,
      );
    case 'genre':
      return inTurn(
        `${shared}, like ${known}.`,
        `It shares ${shared} with ${known}.`,
        `More ${shared} after ${known}.`,
      );
    case 'era':
      return `From the ${decadeOf(title.year!)}s, like ${known}.`;
    case 'change':
      return inTurn(
        `${genres}, for a change from ${known}.`,
        `A turn to ${genres} after ${known}.`,
      );
    case 'unlike':
      return `${genres}, and so unlike ${known}.`;
  }
}
