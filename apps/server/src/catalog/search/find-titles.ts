import { foldText, type MediaType } from '@twinpicks/core';
import type { CatalogTitle } from '../catalog-title';
import { PERFECT_FIT, POINTS } from './fit';
import { MAX_QUERY_WORDS, readQueryWords, respellings } from './query-words';
import { scan } from './scan';
import { splitWords, wholeName, type WordIndex } from './word-index';

const MAX_SEARCH_RESULTS = 200;
/** However obscure, this many titles of exactly the name typed stand among the first five. */
const PLACES_FOR_EXACT_NAMES = 3;
const FIRST_PLACES = 5;
/** A user's own title has no votes, yet they know it well. */
const FAME_OF_OWN_TITLE = 0.8;

interface Hit {
  title: CatalogTitle;
  points: number;
  isExact: boolean;
}

/** The documents with just this name, spaces aside, or with this name and then this year. */
function exactNames(index: WordIndex, query: string): Map<number, number> {
  const found = new Map<number, number>();
  const lookUp = (name: string, year: number | null): void => {
    const letters = name.replaceAll(' ', '');
    const docs = index.byWholeName.get(name).filter(doc => !year || index.years[doc] === year);
    for (const doc of docs.slice(0, MAX_SEARCH_RESULTS)) {
      const title = index.titles[doc]!;
      const isNamed = [title.name, ...title.altNames].some(
        other => wholeName(other).replaceAll(' ', '') === letters,
      );
      if (isNamed) found.set(doc, PERFECT_FIT + POINTS.respelling + (year ? POINTS.year : 0));
    }
  };
  const name = wholeName(query);
  lookUp(name, null);
  const dated = /^(.+) (\d{4})$/.exec(name);
  if (dated) lookUp(dated[1]!, Number(dated[2]));
  return found;
}

function hitsIn(index: WordIndex, query: string, typed: string[], strays: number): Hit[] {
  const fits = scan(index, readQueryWords(index, typed, true), strays);
  const include = (more: Map<number, number>, extra: number): void =>
    more.forEach((points, doc) => {
      fits.set(doc, Math.max(points + extra, fits.get(doc) ?? -Infinity));
    });
  const exact = exactNames(index, query);
  const bestKnown = Math.min(...fits.keys());
  if (!strays && (fits.get(bestKnown) ?? 0) < PERFECT_FIT) {
    for (const words of respellings(index, typed)) {
      include(
        scan(index, readQueryWords(index, words, false), 0),
        POINTS.respelling + splitCost(words),
      );
    }
  }
  include(exact, 0);
  return Array.from(fits, ([doc, points]) => {
    const title = index.titles[doc]!;
    const fame = title.ownerId ? FAME_OF_OWN_TITLE : index.fame[doc]!;
    return { title, points: points + fame * POINTS.fame, isExact: exact.has(doc) };
  });
}

/** A split that leaves one letter on its own is more often chance than "x men". */
const splitCost = (words: string[]): number =>
  words.some(word => word.length === 1) ? POINTS.respelling * 2 : 0;

function rank(hits: Hit[]): Hit[] {
  hits.sort((a, b) => b.points - a.points || b.title.popularity - a.title.popularity);
  const exact = hits.filter(hit => hit.isExact).slice(0, PLACES_FOR_EXACT_NAMES);
  const others = hits.filter(hit => !exact.includes(hit));
  const first = [...exact, ...others.splice(0, FIRST_PLACES - exact.length)];
  return [...first.sort((a, b) => hits.indexOf(a) - hits.indexOf(b)), ...others];
}

/** The titles that answer a query, best first. Where none has every word, one word may stray. */
export function findTitles(
  indexes: WordIndex[],
  query: string,
  mediaType?: MediaType,
): CatalogTitle[] {
  const typed = splitWords(foldText(query)).slice(0, MAX_QUERY_WORDS);
  const hitsWith = (strays: number): Hit[] =>
    indexes
      .flatMap(index => hitsIn(index, query, typed, strays))
      .filter(hit => !mediaType || hit.title.mediaType === mediaType);
  const hits = hitsWith(0);
  return rank(hits.length || typed.length < 2 ? hits : hitsWith(1))
    .slice(0, MAX_SEARCH_RESULTS)
    .map(hit => hit.title);
}
