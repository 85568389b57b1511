import uniqBy from 'lodash/uniqBy.js';
import type { ReadingMatch } from '../matching';
import type { LineReading } from './readings';

export interface Piece extends ReadingMatch<LineReading> {
  /** What to go by where the catalogue knows no reading. */
  fallback: LineReading;
}

/** Stronger separators first. One inside brackets separates nothing. */
const SEPARATORS = [/; ?/, / [•·+] /, / \/ /, / \| /, /, (?:and |& )?|,(?=\p{L})/u].map(
  ({ source }) => new RegExp(`(?:${source})(?![^()]{0,60}\\))`, 'u'),
);
/** A name may hold the separator itself: "The Good, the Bad and the Ugly". */
const MAX_PARTS_IN_NAME = 4;
const PIECES_TO_JUDGE = 8;
const MAX_PIECES = 200;

/** Whether a title accounts for all the parts that went into a piece, with its name or its notes. */
export function isOneTitle({ match, reading, isNamed }: Piece, parts = Infinity): boolean {
  if (!reading || !(isNamed || match.title)) return false;
  return !reading.hasRemark || reading.query.names[0]!.split(',').length >= parts;
}

function* piecesOf(parts: string[], read: (text: string) => Piece | null): Generator<Piece> {
  for (let at = 0; at < parts.length;) {
    let taken = 1;
    let piece: Piece | null = null;
    for (let count = Math.min(MAX_PARTS_IN_NAME, parts.length - at); count > 1 && !piece; count--) {
      const joined = read(parts.slice(at, at + count).join(', '));
      if (joined && isOneTitle(joined, count)) [piece, taken] = [joined, count];
    }
    piece ??= read(parts[at]!);
    if (piece) yield piece;
    at += taken;
  }
}

/**
 * The titles of a line such as "Heat, Fargo, Alien", or null if it is no such list. Most words are
 * the name of some title, so it takes well-known ones to show that "Love, Simon" is two.
 */
export function severalTitles(
  text: string,
  read: (text: string) => Piece | null,
): Iterable<Piece> | null {
  const separator = SEPARATORS.find(pattern => pattern.test(text));
  if (!separator) return null;
  const parts = text.split(separator).filter(part => part.trim());
  if (parts.length > MAX_PIECES) parts.push(parts.splice(MAX_PIECES).join(', '));
  // The last two of a list are often joined by "and".
  const last = parts.at(-1)?.split(/ (?:and|&) /) ?? [];
  if (
    last.length === 2 &&
    read(parts.at(-1)!)?.match.status !== 'matched' &&
    last.every(part => read(part)?.isWellKnown)
  ) {
    parts.splice(-1, 1, ...last);
  }

  const pieces = piecesOf(parts, read);
  const first: Piece[] = [];
  for (let next = pieces.next(); !next.done; next = pieces.next()) {
    if (first.push(next.value) === PIECES_TO_JUDGE) break;
  }
  const known = first.filter(
    ({ isWellKnown, match, reading }) => isWellKnown || (match.title && reading?.query.year),
  ).length;
  if (known < 2 || known * 2 < first.length) return null;
  // A title may stand twice, under two of its names.
  return chain(
    uniqBy(first, piece => piece.match.title ?? piece),
    pieces,
  );
}

function* chain(first: Piece[], rest: Iterable<Piece>): Generator<Piece> {
  yield* first;
  yield* rest;
}
