import { foldText } from '@twinpicks/core';
import { isSameWord } from './spelling';

export type CreatorFit = 'agrees' | 'differs' | 'unknown';

const MAX_CREATORS = 8;
const MAX_CREATOR_LENGTH = 120;
const NOT_NAMES = new Set('jr sr ii iii dr sir phd md the brothers bros sisters et al'.split(' '));

/** Each person as the words of their name. "Herbert, Frank" may be one person or two. */
export function readPeople(creators: readonly string[]): string[][] {
  return creators
    .slice(0, MAX_CREATORS)
    .flatMap(text => text.slice(0, MAX_CREATOR_LENGTH).split(/ and |[&;/]/))
    .flatMap(text => (/^\s*[^\s,]+,[^,]+$/.test(text) ? [surnameLast(text)] : text.split(',')))
    .map(text => foldText(text).split(' '))
    .map(words => words.filter(word => word && !NOT_NAMES.has(word)))
    .filter(words => words.length);
}

const surnameLast = (text: string): string => text.split(',').reverse().join(' ');

/** Short surnames differ by a letter and are other people: Mann and Munn. */
function isSameSurname(a: string, b: string): boolean {
  return a === b || (Math.max(a.length, b.length) > 5 && isSameWord(a, b));
}

/** Initials ("J", "JRR"), short forms ("Steve") and other spellings ("Fedor") all pass. */
function isSameForename(a: string, b: string): boolean {
  if (a[0] !== b[0]) return false;
  return Math.min(a.length, b.length) <= 3 || a.slice(0, 3) === b.slice(0, 3) || isSameWord(a, b);
}

function isSamePerson(asked: string[], held: string[]): boolean {
  if (asked.join('') === held.join('')) return true;
  // A surname alone, a double surname, or a name whose order differs: Liu Cixin, Cixin Liu.
  if (asked.every(word => held.includes(word))) return asked.some(word => word.length > 2);
  const isJoined = (a: string[], b: string[]): boolean => a.at(-1) === b.slice(-2).join('');
  // Le Guin and LeGuin.
  if (isJoined(asked, held) || isJoined(held, asked)) return true;
  if (!isSameSurname(asked.at(-1)!, held.at(-1)!)) return false;
  return asked.length === 1 || held.length === 1 || isSameForename(asked[0]!, held[0]!);
}

const isLatin = (person: string[]): boolean => /[a-z]/.test(person[0]!);

export function fitCreators(asked: string[][], creators: readonly string[]): CreatorFit {
  if (!asked.length) return 'unknown';
  const held = readPeople(creators);
  if (asked.some(person => held.some(other => isSamePerson(person, other)))) return 'agrees';
  // The first creator is the author; a name in another script cannot be compared.
  return held[0] && isLatin(held[0]) === isLatin(asked[0]!) ? 'differs' : 'unknown';
}
