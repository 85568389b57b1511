import type { MediaType } from '@twinpicks/core';
import { DOUBT } from '../matching';
import type { Note } from './notes';
import { namesVersion, soundsLikeRemark } from './vocabulary';

/** Words after a name that no note explains. */
export interface Remark {
  text: string;
  /** What stands between the name and these words. */
  opening: string;
}

export interface RemarkDoubt {
  doubt: number;
  mayLackSubtitle?: boolean;
}

const MAX_CREATOR_WORDS = 8;
const EDGE_MARKS = /^[\s\-–—=~|/>,:;.!?"“”)\]]+|[\s\-–—=~|/>,:;"“”([]+$/g;
const BETWEEN_REMARKS = /[()[\]|;]| [-–—] |[–—]/;
const CREDIT =
  /^(?:(?:directed|written|created|a (?:film|novel|book)) by|by|dir(?:ector)?[.:]?(?: by)?|author:?|from) /i;
const SEQUEL_MARK =
  /^(?:(?:[Pp]art|[Pp]t|[Vv]ol(?:ume)?|[Cc]hapter|[Ee]pisode)\b|(?:\d+|[IVX]{2,4})\b(?! \p{L}))/u;

export const trimMarks = (text: string): string => text.replace(EDGE_MARKS, '');
export const hasWords = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);
export const hasStars = (text: string): boolean => /[★⭐🌟✭*]/u.test(text);

export function couldBePeople(text: string): boolean {
  const words = text.split(' ');
  return (
    /^\p{L}[\p{L}\p{M} .,'’&-]*$/u.test(text) &&
    words.length <= MAX_CREATOR_WORDS &&
    !words.includes('by')
  );
}

export function remarksAfter(text: string, end: number, notes: Note[]): Remark[] {
  const after = notes.filter(note => note.start >= end);
  const starts = [end, ...after.map(note => note.end)];
  return starts.flatMap((start, at) =>
    text
      .slice(start, after[at]?.start)
      .split(BETWEEN_REMARKS)
      .map(trimMarks)
      .filter(hasWords)
      .map(words => ({ text: words, opening: text.slice(end, text.indexOf(words, start)) })),
  );
}

/** The people that a remark may name, and whether it says outright that they wrote the title. */
export function creditIn({ text }: Remark): { creator: string; isAuthor: boolean } | null {
  const [creator = ''] = text.replace(CREDIT, '').split(/[,.] (?=\p{Ll})|, (?=[^,]* by )/u);
  return couldBePeople(creator) ? { creator, isAuthor: /^(?:written )?by /i.test(text) } : null;
}

function isTitleCase(text: string): boolean {
  return (text.match(/\b\p{Lu}\p{Ll}+/gu)?.length ?? 0) > 1 && !/\b\p{Ll}{4}/u.test(text);
}

/** What follows a name may be a subtitle or a sequel's number, and then the name is another's. */
export function doubtOf(name: string, { text, opening }: Remark, type: MediaType): RemarkDoubt {
  // A year or a rating has already closed the name.
  if (hasWords(opening) || hasStars(opening)) return { doubt: 0.5 };
  if (SEQUEL_MARK.test(text)) return { doubt: DOUBT.ask + 1 };
  if (/^(?:dir|directed|written|created)\b|^w\//i.test(text)) return { doubt: 1 };
  if (!/[-–—=~|([.!?,;:/"”]/.test(opening) || namesVersion(text)) return { doubt: DOUBT.ask + 0.5 };

  const isBracketed = /[([]/.test(opening);
  if (soundsLikeRemark(text) && (isBracketed || !isTitleCase(text))) return { doubt: 1 };
  if (isBracketed && type === 'book' && /#|\bbook \d/i.test(text)) return { doubt: 1 };
  const dropsCapitals = /^\p{Ll}/u.test(text) && /\p{Lu}/u.test(name) && !opening.includes(':');
  const isAside = (dropsCapitals && !CREDIT.test(text)) || (isBracketed && type !== 'book');
  return isAside ? { doubt: 1.5, mayLackSubtitle: /[a-z]/i.test(text) } : { doubt: DOUBT.ask };
}
