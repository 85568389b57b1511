import type { QueryWord } from './query-words';
import { FLAG_BITS, IN_CREATOR, IS_SMALL_WORD, STARTS_FIELD, type WordIndex } from './word-index';

/** One point is worth about ten times the votes. */
export const POINTS = {
  fame: 5,
  wholeName: 1.4,
  coverage: 1,
  sameStart: 0.6,
  year: 2,
  nearYear: 1,
  prefix: -0.4,
  typo: -2.2,
  outOfOrder: -0.4,
  creator: -0.5,
  strayWord: -3,
  straySmallWord: -0.3,
  respelling: -0.5,
};

export const PERFECT_FIT = POINTS.wholeName + POINTS.coverage + POINTS.sameStart;

/** 0 for the word itself, and less for a prefix or a typing error. */
function closeness(word: QueryWord, token: number): number {
  const term = token >>> FLAG_BITS;
  const range = word.ranges.find(({ from, to }) => term >= from && term < to)!;
  return range.typos * POINTS.typo + (range.isPrefix ? POINTS.prefix : 0);
}

/** Scores how well documents answer one query, once its words are marked in `wordBits`. */
export class Fit {
  constructor(
    private readonly index: WordIndex,
    private readonly words: QueryWord[],
    private readonly straysAllowed: number,
  ) {}

  /** The points of the name that fits best, or -Infinity where none does. */
  of(doc: number): number {
    const { tokens, tokenStarts } = this.index;
    const end = tokenStarts[doc + 1]!;
    const start = tokenStarts[doc]!;
    let creators = start;
    while (creators < end && !(tokens[creators]! & IN_CREATOR)) creators++;
    let best = -Infinity;
    let from = start;
    do {
      let to = Math.min(from + 1, creators);
      while (to < creators && !(tokens[to]! & STARTS_FIELD)) to++;
      best = Math.max(best, this.ofName(doc, from, to, creators));
      from = to;
    } while (from < creators);
    return best;
  }

  private ofName(doc: number, from: number, to: number, creators: number): number {
    const { tokens, tokenStarts, years } = this.index;
    const used: number[] = [];
    let points = 0;
    let strays = 0;
    let isWhole = true;
    let usesCreator = false;
    for (let at = 0; at < this.words.length; at++) {
      const word = this.words[at]!;
      const inName = this.closestToken(at, from, to, used);
      const inCreator = this.closestToken(at, creators, tokenStarts[doc + 1]!, used);
      const namePoints = inName < 0 ? -Infinity : closeness(word, tokens[inName]!);
      const creatorPoints = inCreator < 0 ? -Infinity : closeness(word, tokens[inCreator]!);
      const yearsOff = word.year === null ? Infinity : Math.abs(word.year - years[doc]!);
      if (inName >= 0 && namePoints >= creatorPoints + POINTS.creator) {
        points += namePoints + (inName < (used.at(-1) ?? 0) ? POINTS.outOfOrder : 0);
        isWhole &&= namePoints !== POINTS.prefix;
        used.push(inName);
      } else if (word.isSmall) {
        points += POINTS.straySmallWord;
      } else if (inCreator >= 0) {
        points += creatorPoints;
        usesCreator = true;
      } else if (yearsOff <= 1) {
        points += yearsOff ? POINTS.nearYear : POINTS.year;
      } else if (++strays > this.straysAllowed) {
        return -Infinity;
      }
    }
    points += strays * POINTS.strayWord + (usesCreator ? POINTS.creator : 0);
    return used.length ? points + this.shapePoints(from, to, used, isWhole) : points;
  }

  /** For how much of the name was typed, and from its beginning. */
  private shapePoints(from: number, to: number, used: number[], isWhole: boolean): number {
    let [typed, all, first] = [0, 0, -1];
    for (let at = from; at < to; at++) {
      const isUsed = used.includes(at);
      if (!isUsed && this.index.tokens[at]! & IS_SMALL_WORD) continue;
      if (first < 0) first = at;
      all++;
      if (isUsed) typed++;
    }
    return (
      (POINTS.coverage * typed) / all +
      (used[0] === first ? POINTS.sameStart : 0) +
      (isWhole && typed === all ? POINTS.wholeName : 0)
    );
  }

  /** The place of the free token that is closest to a query word, or -1. */
  private closestToken(wordAt: number, from: number, to: number, used: number[]): number {
    const { tokens, wordBits } = this.index;
    let best = -1;
    let bestPoints = -Infinity;
    for (let at = from; at < to; at++) {
      if (!(wordBits[tokens[at]! >>> FLAG_BITS]! & (1 << wordAt)) || used.includes(at)) continue;
      const points = closeness(this.words[wordAt]!, tokens[at]!);
      if (points > bestPoints) [best, bestPoints] = [at, points];
    }
    return best;
  }
}
