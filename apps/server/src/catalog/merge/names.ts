import { foldText } from '@twinpicks/core';
import { distance } from 'fastest-levenshtein';
import { NUMERALS } from '../numerals';

/** Words that catalogues put in or leave out at will. */
const FILLERS = new Set('the and part episode vol volume chapter'.split(' '));
const SUBTITLE_BREAK = /: | [-–—] |[;,]? or,? |[([]/;

export interface NameForms {
  /** The whole name, free of spelling habits: "Rocky II" and "Rocky, Part 2" give "rocky2". */
  whole: string;
  /** Likewise what stands before and after a subtitle break, where there is one. */
  parts: string[];
  words: string[];
}

function plainWords(name: string): string[] {
  return foldText(name)
    .replace(/^an? /, '')
    .split(' ')
    .filter(word => word && !FILLERS.has(word))
    .map(word => NUMERALS.get(word)?.[0] ?? word);
}

export function nameForms(name: string): NameForms {
  const words = plainWords(name);
  const pieces = name.split(SUBTITLE_BREAK);
  const parts = pieces.length > 1 ? [pieces[0]!, pieces.at(-1)!] : [];
  return {
    whole: words.join('') || name,
    parts: parts.map(part => plainWords(part).join('')).filter(part => /\D/.test(part)),
    words,
  };
}

/** The numbers that tell a sequel or a volume from the first. */
export const sequelNumbers = ({ words }: NameForms): string =>
  words.filter(word => /^\d+$/.test(word) && word !== '1').join(' ');

/** At most one letter in so many differs. */
export const areSpelledAlike = (a: string, b: string, lettersPerError: number): boolean =>
  distance(a, b) * lettersPerError <= Math.max(a.length, b.length);

/** A person's names in alphabetical order, since catalogues differ on which comes first. */
export const personWords = (name: string): string[] =>
  foldText(name)
    .split(' ')
    .filter(word => word && word !== 'jr' && word !== 'sr')
    .sort();

/** Allows for name order, hyphens, middle names, initials and transliteration. */
export function areSamePerson(a: string[], b: string[]): boolean {
  if (!a.length || !b.length) return false;
  const letters = (words: string[]): string => [...words.join('')].sort().join('');
  if (a.length !== b.length && letters(a) === letters(b)) return true;
  const [fewer, more] = a.length <= b.length ? [a, b] : [b, a];
  const isIn = (word: string): boolean => more.some(other => areSpelledAlike(word, other, 3));
  const isShortened = (word: string): boolean =>
    more.some(
      other => !fewer.includes(other) && (other.startsWith(word) || word.startsWith(other)),
    );
  return (
    fewer.some(word => word.length > 1 && isIn(word)) &&
    fewer.every(word => isIn(word) || isShortened(word))
  );
}
