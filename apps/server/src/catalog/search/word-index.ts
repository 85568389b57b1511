import { foldText } from '@twinpicks/core';
import type { CatalogTitle } from '../catalog-title';
import { HashIndex, NumberList } from '../hash-index';
import { forEachPaced, sortPaced } from '../pace';
import { MAX_WORD_LENGTH, Vocabulary } from './vocabulary';

/** A token is a term's number, shifted left, with these flags in its low bits. */
export const STARTS_FIELD = 1;
export const IN_CREATOR = 2;
export const IS_SMALL_WORD = 4;
export const FLAG_BITS = 3;

export const SMALL_WORDS = new Set(['the', 'a', 'an', 'and', 'of', 'by']);

/** Titles by their words. A document's number is its title's place in the list, best known first. */
export interface WordIndex {
  titles: readonly CatalogTitle[];
  vocabulary: Vocabulary;
  /** Document d's tokens are `tokens[tokenStarts[d]]` up to `tokens[tokenStarts[d + 1]]`. */
  tokens: Uint32Array;
  tokenStarts: Uint32Array;
  /** Likewise each term's documents, in rising order. */
  postings: Uint32Array;
  postingStarts: Uint32Array;
  /** 0 where the year is unknown. */
  years: Int16Array;
  /** Popularity on a log scale from 0 to 1. */
  fame: Float32Array;
  byWholeName: HashIndex;
  /** Scratch space of one search: for each term, a bit for each query word that it matches. */
  wordBits: Uint16Array;
}

export const splitWords = (folded: string): string[] =>
  folded ? folded.split(' ').map(word => word.slice(0, MAX_WORD_LENGTH)) : [];

/** A name as it is looked up whole. One with no letters, such as "$", stands for itself. */
export const wholeName = (name: string, folded = foldText(name)): string =>
  folded.replace(/^(the|an?) /, '') || name;

async function invert(
  { tokens, tokenStarts }: Pick<WordIndex, 'tokens' | 'tokenStarts'>,
  termCount: number,
): Promise<Pick<WordIndex, 'postings' | 'postingStarts'>> {
  const postingStarts = new Uint32Array(termCount + 1);
  for (let at = 0; at < tokens.length; at++) postingStarts[(tokens[at]! >>> FLAG_BITS) + 1]!++;
  for (let term = 0; term < termCount; term++) postingStarts[term + 1]! += postingStarts[term]!;
  const postings = new Uint32Array(tokens.length);
  const free = postingStarts.slice();
  await forEachPaced(tokenStarts.subarray(1), (end, doc) => {
    for (let at = tokenStarts[doc]!; at < end; at++) {
      postings[free[tokens[at]! >>> FLAG_BITS]!++] = doc;
    }
  });
  return { postings, postingStarts };
}

export async function buildWordIndex(titles: readonly CatalogTitle[]): Promise<WordIndex> {
  const firstSeen = new Map<string, number>();
  const draft = new NumberList();
  const tokenStarts = new Uint32Array(titles.length + 1);
  const years = new Int16Array(titles.length);
  const fame = new Float32Array(titles.length);
  const byWholeName = new HashIndex();
  const topFame = Math.log1p(Math.max(titles[0]?.popularity ?? 0, 1000));

  const addField = (folded: string, flags: number): void =>
    splitWords(folded).forEach((word, at) => {
      let term = firstSeen.get(word);
      if (term === undefined) firstSeen.set(word, (term = firstSeen.size));
      const ownFlags = (at ? 0 : STARTS_FIELD) | (SMALL_WORDS.has(word) ? IS_SMALL_WORD : 0);
      draft.push((term << FLAG_BITS) | flags | ownFlags);
    });

  await forEachPaced(titles, (title, doc) => {
    for (const name of [title.name, ...title.altNames]) {
      const folded = foldText(name);
      addField(folded, 0);
      byWholeName.add(wholeName(name, folded), doc);
    }
    for (const creator of title.creators) addField(foldText(creator), IN_CREATOR);
    tokenStarts[doc + 1] = draft.length;
    years[doc] = title.year ?? 0;
    fame[doc] = Math.log1p(title.popularity) / topFame;
  });

  const words = await sortPaced([...firstSeen.keys()], (a, b) => (a < b ? -1 : 1));
  const sortedNumber = new Uint32Array(words.length);
  await forEachPaced(words, (word, term) => (sortedNumber[firstSeen.get(word)!] = term));
  const tokens = draft.toArray();
  for (let at = 0; at < tokens.length; at++) {
    const flags = tokens[at]! % (1 << FLAG_BITS);
    tokens[at] = (sortedNumber[tokens[at]! >>> FLAG_BITS]! << FLAG_BITS) | flags;
  }
  return {
    titles,
    vocabulary: await Vocabulary.of(words),
    tokens,
    tokenStarts,
    ...(await invert({ tokens, tokenStarts }, words.length)),
    years,
    fame,
    byWholeName,
    wordBits: new Uint16Array(words.length),
  };
}
