import { Fit } from './fit';
import type { QueryWord } from './query-words';
import { FLAG_BITS, type WordIndex } from './word-index';

/** Documents are read in ever wider windows, best known first, until one of these is reached. */
const ENOUGH_MATCHES = 200;
const MOST_POSTINGS_READ = 12_000;
const FIRST_WINDOW = 512;
const WINDOW_GROWTH = 2;

function markWords({ wordBits }: WordIndex, words: QueryWord[]): void {
  words.forEach(({ ranges }, at) => {
    for (const { from, to } of ranges) {
      for (let term = from; term < to; term++) wordBits[term]! |= 1 << at;
    }
  });
}

function clearWords({ wordBits }: WordIndex, words: QueryWord[]): void {
  for (const { from, to } of words.flatMap(word => word.ranges)) wordBits.fill(0, from, to);
}

const isRequired = (word: QueryWord): boolean => !word.isSmall && word.year === null;

/** Any match holds one of these terms: those of the rarest words, one more than may stray. */
function leadingTerms(words: QueryWord[], straysAllowed: number): number[] {
  const rarest = words.filter(isRequired).sort((a, b) => a.reach - b.reach);
  const terms: number[] = [];
  for (const { from, to } of rarest.slice(0, straysAllowed + 1).flatMap(word => word.ranges)) {
    for (let term = from; term < to; term++) terms.push(term);
  }
  return terms;
}

/** The documents that hold every word but `straysAllowed`, with the points of their fit. */
export function scan(
  index: WordIndex,
  words: QueryWord[],
  straysAllowed: number,
): Map<number, number> {
  const { postings, postingStarts, tokens, tokenStarts, wordBits } = index;
  const matches = new Map<number, number>();
  const terms = leadingTerms(words, straysAllowed);
  if (!terms.length) return matches;
  const cursors = terms.map(term => postingStarts[term]!);
  const required = words.reduce((bits, word, at) => bits | (isRequired(word) ? 1 << at : 0), 0);
  const fit = new Fit(index, words, straysAllowed);

  const visit = (doc: number): void => {
    let missing = required;
    for (let at = tokenStarts[doc]!, end = tokenStarts[doc + 1]!; at < end; at++) {
      missing &= ~wordBits[tokens[at]! >>> FLAG_BITS]!;
    }
    for (let stray = 0; stray < straysAllowed; stray++) missing &= missing - 1;
    if (missing || matches.has(doc)) return;
    const points = fit.of(doc);
    if (points > -Infinity) matches.set(doc, points);
  };

  markWords(index, words);
  for (let read = 0, end = FIRST_WINDOW; ; end *= WINDOW_GROWTH) {
    for (let at = 0; at < terms.length; at++) {
      const last = postingStarts[terms[at]! + 1]!;
      let cursor = cursors[at]!;
      for (; cursor < last && postings[cursor]! < end; cursor++, read++) visit(postings[cursor]!);
      cursors[at] = cursor;
    }
    const hasEnough = matches.size >= ENOUGH_MATCHES || read >= MOST_POSTINGS_READ;
    if (hasEnough || end >= index.titles.length) break;
  }
  clearWords(index, words);
  return matches;
}
