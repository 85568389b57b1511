import { NumberList } from '../hash-index';
import { forEachPaced } from '../pace';

/** Longer words are cut, in titles and in queries alike. */
export const MAX_WORD_LENGTH = 30;
/** A second typing error counts only after this many letters, which keeps the walk short. */
const LETTERS_BEFORE_SECOND_TYPO = 4;
const ROW = MAX_WORD_LENGTH + 2;

/** The terms numbered `from` up to, but not including, `to`. */
export interface TermRange {
  from: number;
  to: number;
  typos: number;
  isPrefix: boolean;
}

/**
 * Every word of an index, as a trie laid out in depth-first order. A term's number is its place in
 * sorted order, so the terms with one prefix are one range.
 */
export class Vocabulary {
  /** Edit distances: one row for each letter of the path walked, one column for each letter typed. */
  private readonly distances = new Uint8Array(ROW * ROW);
  private readonly path = new Uint16Array(ROW);

  private constructor(
    private readonly letters: Uint16Array,
    private readonly depths: Uint8Array,
    /** The first node after each node's subtree. */
    private readonly ends: Uint32Array,
    /** How many terms end before each node. */
    private readonly termsBefore: Uint32Array,
  ) {}

  static async of(sortedWords: string[]): Promise<Vocabulary> {
    const [letters, depths] = [new NumberList(), new NumberList()];
    const [ends, termsBefore] = [new NumberList(), new NumberList()];
    const open: number[] = [];
    const closeBelow = (depth: number): void => {
      while (open.length > depth) ends.items[open.pop()!] = letters.length;
    };
    await forEachPaced(sortedWords, (word, term) => {
      const previous = sortedWords[term - 1] ?? '';
      let shared = 0;
      while (shared < previous.length && previous[shared] === word[shared]) shared++;
      closeBelow(shared);
      for (let at = shared; at < word.length; at++) {
        open.push(letters.length);
        letters.push(word.charCodeAt(at));
        depths.push(at + 1);
        ends.push(0);
        termsBefore.push(term);
      }
    });
    closeBelow(0);
    termsBefore.push(sortedWords.length);
    return new Vocabulary(
      new Uint16Array(letters.toArray()),
      new Uint8Array(depths.toArray()),
      ends.toArray(),
      termsBefore.toArray(),
    );
  }

  exactly(word: string): TermRange | undefined {
    const node = this.nodeOf(word);
    return node === undefined ? undefined : this.termAt(node, 0);
  }

  startingWith(word: string): TermRange | undefined {
    const node = this.nodeOf(word);
    return node === undefined ? undefined : this.termsUnder(node, 0);
  }

  /**
   * The terms 1 to `maxTypos` errors away; a swap of two letters is one error. With `asPrefix`,
   * also those whose beginning is one error away.
   */
  near(word: string, maxTypos: number, asPrefix: boolean): TermRange[] {
    const { distances, depths, ends, letters, path } = this;
    const found: TermRange[] = [];
    const typed = Uint16Array.from({ length: word.length }, (_, at) => word.charCodeAt(at));
    distances.fill(maxTypos + 1);
    for (let at = 0; at <= maxTypos; at++) distances[at] = distances[at * ROW] = at;
    let prefixEnd = 0;
    for (let node = 0; node < letters.length;) {
      const depth = depths[node]!;
      path[depth] = letters[node]!;
      const least = this.fillRow(depth, typed, maxTypos);
      if (least > (depth <= LETTERS_BEFORE_SECOND_TYPO ? 1 : maxTypos)) {
        node = ends[node]!;
        continue;
      }
      const typos = distances[depth * ROW + typed.length]!;
      const term = typos > 0 && typos <= maxTypos && this.termAt(node, typos);
      if (term) found.push(term);
      if (asPrefix && typos === 1 && depth >= typed.length && node >= prefixEnd) {
        found.push(this.termsUnder(node, 1));
        prefixEnd = ends[node]!;
      }
      node++;
    }
    return found;
  }

  /** Fills the band of a row that can stay within `maxTypos`, and returns its least distance. */
  private fillRow(depth: number, typed: Uint16Array, maxTypos: number): number {
    const { distances, path } = this;
    const letter = path[depth];
    const row = depth * ROW;
    const last = Math.min(typed.length, depth + maxTypos);
    let least = depth;
    for (let at = Math.max(1, depth - maxTypos); at <= last; at++) {
      let distance = Math.min(
        distances[row - ROW + at - 1]! + (typed[at - 1] === letter ? 0 : 1),
        distances[row - ROW + at]! + 1,
        distances[row + at - 1]! + 1,
      );
      if (at > 1 && depth > 1 && typed[at - 2] === letter && typed[at - 1] === path[depth - 1]) {
        distance = Math.min(distance, distances[row - 2 * ROW + at - 2]! + 1);
      }
      distances[row + at] = distance;
      if (distance < least) least = distance;
    }
    return least;
  }

  private nodeOf(word: string): number | undefined {
    let node = -1;
    let end = this.letters.length;
    for (let at = 0; at < word.length; at++) {
      const letter = word.charCodeAt(at);
      node++;
      while (node < end && this.letters[node]! < letter) node = this.ends[node]!;
      if (node >= end || this.letters[node] !== letter) return undefined;
      end = this.ends[node]!;
    }
    return node < 0 ? undefined : node;
  }

  private termAt(node: number, typos: number): TermRange | undefined {
    const from = this.termsBefore[node]!;
    const to = this.termsBefore[node + 1]!;
    return to > from ? { from, to, typos, isPrefix: false } : undefined;
  }

  private termsUnder(node: number, typos: number): TermRange {
    const to = this.termsBefore[this.ends[node]!]!;
    return { from: this.termsBefore[node]!, to, typos, isPrefix: true };
  }
}
