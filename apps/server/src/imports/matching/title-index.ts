import type { CatalogTitle } from '../../catalog/catalog-title';
import { hashText, NumberList } from '../../catalog/hash-index';
import { forEachPaced } from '../../catalog/pace';
import { type Name, readNames, type WholeName } from './name';
import { idKeysOf } from './outside-ids';
import { type Postings, PostingsBuilder } from './postings';

// Each look-up reads only the most popular titles under a key, so its cost has a ceiling.
const MAX_NAMESAKES = 12;
const MAX_UNDER_PIECE = 150;
const MAX_NEAR = 8;
const MAX_WORDS = 10;
const CACHED_TITLES = 5000;

const COMMON_WORD_USES = 4;
const EDGE_LENGTH = 3;
/** A name is worth comparing when about this share of its pieces is the query's. */
const MIN_OVERLAP = 0.3;
const UNINDEXED_WORDS = new Set('of in to on for de la with'.split(' '));

const inYear = (hash: number, year: number): number => Math.imul(hash ^ year, 0x9e3779b1) >>> 0;

export function indexedWords({ words }: Name): string[] {
  return words.filter(word => !UNINDEXED_WORDS.has(word)).slice(0, MAX_WORDS);
}

/** A typing error leaves at least one end of a word whole. */
function edgesOf(word: string): number[] {
  return [hashText(`<${word.slice(0, EDGE_LENGTH)}`), hashText(`>${word.slice(-EDGE_LENGTH)}`)];
}

function namesOf(title: CatalogTitle): WholeName[] {
  return readNames([title.name, ...title.altNames], title.mediaType === 'book');
}

/** One entry for each name of each title, most popular title first. */
interface Entries {
  places: Uint32Array;
  wordCounts: Uint32Array;
  keyLengths: Uint32Array;
}

/** The titles of one media type, by outside id, by name and by pieces of a name. */
export class TitleIndex {
  /** Of the best-known titles only. Names that came and went here would pile up as old garbage. */
  private readonly names = new Map<CatalogTitle, WholeName[]>();
  /** Scratch space of `near`, all zero between calls. */
  private readonly hits: Uint8Array;

  private constructor(
    private readonly titles: readonly CatalogTitle[],
    private readonly entries: Entries,
    private readonly postings: Postings,
  ) {
    this.hits = new Uint8Array(entries.places.length);
  }

  static async build(titles: readonly CatalogTitle[]): Promise<TitleIndex> {
    const postings = new PostingsBuilder();
    const [places, wordCounts, keyLengths] = [new NumberList(), new NumberList(), new NumberList()];
    await forEachPaced(titles, (title, place) => {
      const add = (hash: number): void => postings.add(hash, places.length);
      const addWithYear = (hash: number): void => {
        add(hash);
        if (title.year !== null) add(inYear(hash, title.year));
      };
      const names = namesOf(title);
      if (names.length) for (const key of idKeysOf(title)) add(hashText(key));
      for (const name of names) {
        addWithYear(hashText(`=${name.key}`));
        for (const part of name.parts) addWithYear(hashText(`:${part.name.key}`));
        const words = indexedWords(name);
        for (const word of words) {
          add(hashText(word));
          edgesOf(word).forEach(addWithYear);
        }
        places.push(place);
        wordCounts.push(words.length);
        keyLengths.push(name.key.length);
      }
    });
    const entries = {
      places: places.toArray(),
      wordCounts: wordCounts.toArray(),
      keyLengths: keyLengths.toArray(),
    };
    return new TitleIndex(titles, entries, await postings.build());
  }

  /** A title's votes as a share of the most popular title's, which compares across catalogues. */
  fameOf(title: CatalogTitle): number {
    return (title.popularity + 1) / (this.titles[0]!.popularity + 1);
  }

  namesOf(title: CatalogTitle): WholeName[] {
    const names = this.names.get(title) ?? namesOf(title);
    if (title.popularity > (this.titles[CACHED_TITLES]?.popularity ?? -1))
      this.names.set(title, names);
    return names;
  }

  /** Whether many titles use every word of the name, as with "Mother" but not "Nomadland". */
  isCommonplace(name: Name): boolean {
    return indexedWords(name).every(word => this.isCommon(word));
  }

  /** Whether several titles use the word, and at least this share of all. */
  isCommon(word: string, share = 0): boolean {
    const uses = Math.max(COMMON_WORD_USES, Math.ceil(share * this.titles.length));
    return this.postings.first(uses, hashText(word)).length === uses;
  }

  /** Whether other titles go on from this name, with a subtitle or a number. */
  startsSeries({ key }: Name): boolean {
    return [`:${key}`, `=${key}2`].some(text => this.postings.first(1, hashText(text)).length);
  }

  withId(key: string): CatalogTitle | undefined {
    return this.postings
      .first(MAX_NAMESAKES, hashText(key))
      .map(entry => this.titleOf(entry))
      .find(title => idKeysOf(title).includes(key));
  }

  /** Titles that share a whole name, a main name or a subtitle with this one. */
  named(name: WholeName, year: number | null): CatalogTitle[] {
    const keys = [name, ...name.parts.map(part => part.name)].flatMap(({ key }) => [
      `=${key}`,
      `:${key}`,
    ]);
    return keys.flatMap(key => {
      const hash = hashText(key);
      const found = this.postings.first(MAX_NAMESAKES, hash);
      if (year !== null && found.length === MAX_NAMESAKES) {
        for (const near of [year, year - 1, year + 1]) {
          found.push(...this.postings.first(MAX_NAMESAKES, inYear(hash, near)));
        }
      }
      return found.map(entry => this.titleOf(entry));
    });
  }

  /** The few titles whose names share the most pieces with this one. */
  near(name: Name, year: number | null): CatalogTitle[] {
    const words = indexedWords(name);
    const touched = this.countHits(words, year);
    const { wordCounts, keyLengths } = this.entries;
    const best: { entry: number; score: number }[] = [];
    for (const entry of touched) {
      const hits = Math.min(this.hits[entry]!, 3 * words.length, 3 * wordCounts[entry]!);
      this.hits[entry] = 0;
      // The query's side counts double, since people leave words out more often than they add them.
      const overlap = hits / (2 * words.length + wordCounts[entry]!);
      if (overlap < MIN_OVERLAP) continue;
      const lengthGap = Math.min(4, Math.abs(keyLengths[entry]! - name.key.length));
      const score = overlap - 0.04 * lengthGap - 0.03 * Math.log(entry + 100);
      if (best.length === MAX_NEAR && score <= best[MAX_NEAR - 1]!.score) continue;
      const place = best.findIndex(other => other.score < score);
      best.splice(place < 0 ? best.length : place, 0, { entry, score });
      if (best.length > MAX_NEAR) best.pop();
    }
    return best.map(({ entry }) => this.titleOf(entry));
  }

  /** A word gives an entry up to three hits: one for itself and one for each end. */
  private countHits(words: string[], year: number | null): number[] {
    const touched: number[] = [];
    const count = (hash: number): void => {
      let previous = -1;
      for (const entry of this.postings.first(MAX_UNDER_PIECE, hash)) {
        if (entry !== previous && !this.hits[entry]!++) touched.push(entry);
        previous = entry;
      }
    };
    for (const word of words) {
      count(hashText(word));
      for (const edge of edgesOf(word)) {
        if (year === null) count(edge);
        else for (const near of [year, year - 1, year + 1]) count(inYear(edge, near));
      }
    }
    return touched;
  }

  private titleOf(entry: number): CatalogTitle {
    return this.titles[this.entries.places[entry]!]!;
  }
}
