import { foldText } from '@twinpicks/core';
import { distance } from 'fastest-levenshtein';
import { NUMERALS } from '../numerals';

/** Words that catalogues put in or leave out at will. */
const FILLERS = new Set('the and part episode vol volume chapter'.split(' '));
const SUBTITLE_BREAK = /: | [-–—] |[;,]? or,? |[([]/;

const BEFORE_INSTALMENT = /^(part|episode|vol|volume|chapter|book|season)$/;

export interface NameForms {
  /** The whole name, free of spelling habits: "Rocky II" and "Rocky, Part 2" give "rocky2". */
  whole: string;
  /** Likewise what stands before and after a subtitle break, where there is one. */
  parts: string[];
  words: string[];
  /** The numbers that tell a sequel or a volume from the first. */
  instalment: string;
}

const toDigits = (word: string): string => NUMERALS.get(word)?.[0] ?? word;

function plainWords(name: string): string[] {
  return foldText(name)
    .replace(/^an? /, '')
    .split(' ')
    .filter(word => word && !FILLERS.has(word))
    .map(toDigits);
}

/** Unlike the number in "Three Daughters of China", an instalment's ends a piece or follows "Part". */
function instalmentsIn(piece: string): string[] {
  return foldText(piece)
    .split(' ')
    .map(toDigits)
    .filter(
      (word, at, words) =>
        /^\d+$/.test(word) &&
        word !== '1' &&
        (at === words.length - 1 || BEFORE_INSTALMENT.test(words[at - 1] ?? '')),
    );
}

export function nameForms(name: string): NameForms {
  const words = plainWords(name);
  const pieces = name.split(SUBTITLE_BREAK);
  const parts = pieces.length > 1 ? [pieces[0]!, pieces.at(-1)!].map(plainWords) : [];
  if (words.at(-1) === '1') parts.push(words.slice(0, -1));
  return {
    whole: words.join('') || name,
    parts: parts.map(part => part.join('')).filter(part => /\D/.test(part)),
    words,
    instalment: words.some(word => /^\d/.test(word)) ? pieces.flatMap(instalmentsIn).join(' ') : '',
  };
}

/** At most one letter in so many differs. */
export const areSpelledAlike = (a: string, b: string, lettersPerError: number): boolean =>
  distance(a, b) * lettersPerError <= Math.max(a.length, b.length);

export const personWords = (name: string): string[] =>
  foldText(name)
    .split(' ')
    .filter(word => word && word !== 'jr' && word !== 'sr');

/** Allows for name order, hyphens, middle names, initials, short forms and transliteration. */
export function areSamePerson(a: string[], b: string[]): boolean {
  if (!a.length || !b.length) return false;
  const turned = (words: string[]): string[] => [
    words.join(''),
    [...words.slice(1), words[0]].join(''),
  ];
  if (turned(a).some(name => turned(b).includes(name))) return true;
  const areAlike = (one: string, other: string): boolean => areSpelledAlike(one, other, 5);
  if (areAlike(a.at(-1)!, b.at(-1)!) && a[0]![0] === b[0]![0]) return true;
  const holds = (all: string[], some: string[]): boolean =>
    some.every(word => all.some(other => areAlike(word, other)));
  return holds(a, b) || holds(b, a);
}
