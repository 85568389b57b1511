import type { PlainLine } from './markup';
import { isHeadingWording, MONTH } from './vocabulary';

/** No name with its notes is longer. The rest of such a line is read only as a list of titles. */
export const MAX_READ_LENGTH = 300;

const RULE = /^[\s|:+]*(?:[-=_*~–—\u2500-\u257f][\s|:+]*){3,}$/;
const FRONT_MATTER_FIELD = /^[\w-]+:(?: |$)|^\s+\S|^- /;
const MAX_FRONT_MATTER_LINES = 40;

export const isRule = (line: string): boolean => RULE.test(line.slice(0, MAX_READ_LENGTH));

/** The number of lines in the block of settings that Markdown notes start with. */
export function frontMatterLength(lines: string[]): number {
  if (lines[0]?.trim() !== '---' || !/^[a-z][\w-]*:/.test(lines[1] ?? '')) return 0;
  const block = lines.slice(1, MAX_FRONT_MATTER_LINES);
  const end = block.findIndex(line => !FRONT_MATTER_FIELD.test(line));
  return block[end]?.trim() === '---' ? end + 2 : 0;
}

export interface Neighbours {
  previous: string;
  next: string;
}

export interface HeadingSigns {
  text: string;
  level?: number;
  /** Written as a heading: after # signs, before a colon, or between rules. */
  isMarked: boolean;
  /** Made of the words that headings use. */
  isWorded: boolean;
  /** It opens the paste or follows a blank line. */
  opensBlock: boolean;
  /** It stands right above a list's first item. */
  isAboveList: boolean;
}

const DATE_ALONE = new RegExp(`^(?:(?:19|20)\\d\\d|${MONTH})$`, 'i');

/** "2012" and "May" are titles, unless the year before or after, or another month, stands alone too. */
export function dateHeadings(lines: string[]): Set<string> {
  const dates = new Set(lines.map(line => line.trim()).filter(line => DATE_ALONE.test(line)));
  const months = [...dates].filter(date => Number.isNaN(Number(date)));
  const years = [...dates].filter(date => dates.has(`${+date + 1}`) || dates.has(`${+date - 1}`));
  return new Set([...years, ...(months.length > 1 ? months : [])]);
}

/** Whether a line's first number counts on from that of the line above or below. */
export function isCounted(lines: string[], at: number): boolean {
  const [above, own, below] = [at - 1, at, at + 1].map(near =>
    Number.parseInt(lines[near] ?? '', 10),
  );
  return Math.abs(own! - above!) === 1 || Math.abs(own! - below!) === 1;
}

export function headingSigns(
  source: string,
  plain: PlainLine,
  { previous, next }: Neighbours,
): HeadingSigns {
  const hashes = /^\s*(#{1,6})(?:\s|(?=#*\p{Lu}))|^\s*<h([1-6])\b/u.exec(source);
  const isFenced =
    /^\s*([-=*~_])\1{1,20} .* \1{2,}\s*$|^\s*(={2,}|-{2,}).*\2\s*$|^\s*\[[^\]]+\]\s*$/.test(source);
  const isUnderlined = !plain.isItem && /^\s*={3,}\s*$/.test(next);
  const text = plain.text.replace(/^[#=\s]+|[-#=*~:\s]+$/g, '');
  const isItem = plain.isItem && !isFenced;
  return {
    text,
    level: hashes ? (hashes[1]?.length ?? Number(hashes[2])) : undefined,
    isMarked:
      /^\s*(?:#+\s|<h)/.test(source) || isFenced || isUnderlined || plain.text.endsWith(':'),
    isWorded: isHeadingWording(text),
    opensBlock: !previous.trim(),
    isAboveList: !isItem && /^\s*(?:[-*•◦☐☑]|\d+[.)]\s|\[.?\])/.test(next),
  };
}

/** Prose among the titles: a whole sentence, in a sentence's case. */
export function isSentence(text: string): boolean {
  const words = text.split(' ');
  const lowerCase = words.filter(word => /^\p{Ll}/u.test(word));
  return words.length >= 7 && /[.!?]$/.test(text) && lowerCase.length > words.length * 0.6;
}
