import { NUMERALS } from '../numerals';
import type { TermRange } from './vocabulary';
import { SMALL_WORDS, type WordIndex } from './word-index';

/** One bit of `WordIndex.wordBits` each. Further words count only toward the whole name. */
export const MAX_QUERY_WORDS = 16;
const MOST_RESPELLINGS = 4;

export interface QueryWord {
  /** The terms that it may stand for, closest first. */
  ranges: TermRange[];
  /** How many postings those terms have. */
  reach: number;
  /** "The" and its like, which a title need not hold. */
  isSmall: boolean;
  /** The year that it may name instead. */
  year: number | null;
}

function reachOf({ postingStarts }: WordIndex, range: TermRange | undefined): number {
  return range ? postingStarts[range.to]! - postingStarts[range.from]! : 0;
}

function typosAllowed(word: string, wordCount: number): number {
  if (/^\d+$/.test(word) || word.length < (wordCount > 1 ? 3 : 4)) return 0;
  return word.length < 7 ? 1 : 2;
}

export function readQueryWords(
  index: WordIndex,
  words: string[],
  forgivesTypos: boolean,
): QueryWord[] {
  const { vocabulary } = index;
  const isYear = (word: string): boolean => /^(1\d|20)\d\d$/.test(word);
  const hasOthers = words.some(word => !SMALL_WORDS.has(word) && !isYear(word));
  return words.map((word, at) => {
    const isLast = at === words.length - 1;
    const isSmall = hasOthers && SMALL_WORDS.has(word);
    const typos = forgivesTypos && !isSmall ? typosAllowed(word, words.length) : 0;
    const ranges = [
      ...(NUMERALS.get(word) ?? [word]).map(form => vocabulary.exactly(form)),
      isLast || (word.length > 2 && !isSmall) ? vocabulary.startingWith(word) : undefined,
      ...(typos ? vocabulary.near(word, typos, isLast && word.length > 4) : []).sort(
        (a, b) => a.typos - b.typos || Number(a.isPrefix) - Number(b.isPrefix),
      ),
    ].filter(range => range !== undefined);
    return {
      ranges,
      reach: ranges.reduce((sum, range) => sum + reachOf(index, range), 0),
      isSmall,
      year: hasOthers && isYear(word) ? Number(word) : null,
    };
  });
}

/** The query with one space added or taken out: "spiderman" and "god father". Likeliest first. */
export function respellings(index: WordIndex, words: string[]): string[][] {
  const count = (word: string): number => reachOf(index, index.vocabulary.exactly(word));
  const found: { words: string[]; odds: number }[] = [];
  words.forEach((word, at) => {
    const next = words[at + 1];
    if (next && count(word + next)) {
      const odds = count(word + next) / (1 + Math.min(count(word), count(next)));
      found.push({ words: words.toSpliced(at, 2, word + next), odds });
    }
    for (let cut = 1; cut < word.length; cut++) {
      const halves = [word.slice(0, cut), word.slice(cut)];
      const odds = Math.min(...halves.map(count)) / (1 + count(word));
      if (odds) found.push({ words: words.toSpliced(at, 1, ...halves), odds });
    }
  });
  return found
    .filter(respelling => respelling.words.length <= MAX_QUERY_WORDS)
    .sort((a, b) => b.odds - a.odds)
    .slice(0, MOST_RESPELLINGS)
    .map(respelling => respelling.words);
}
