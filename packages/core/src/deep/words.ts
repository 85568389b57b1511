import { foldText } from '../catalog';

export interface Word {
  /** Folded, or "," for any mark that ends a clause. */
  text: string;
  typed: string;
  /** It has a capital that no sentence's start explains. */
  isProper: boolean;
}

export const BREAK = ',';

export function splitWords(question: string): Word[] {
  const spelt = question
    .replace(/(\d)\.(\d)/g, '$1point$2')
    .replace(/\b(\d),(\d{3})\b/g, '$1$2')
    .replace(/(\ds?)\+/g, '$1 plus ')
    .replace(/(\d['’]?s?)\s*[-–]\s*['’]?(\d)/g, '$1 to $2')
    .replace(/(\p{L}+)-free\b/gu, 'no $1')
    .replace(/<=?/g, ' under ')
    .replace(/>=?/g, ' over ')
    .replace(/(\p{L})\/(\p{L})/gu, '$1 or $2');
  const words: Word[] = [];
  for (const [typed] of spelt.matchAll(/[,;.!?()]|[^\s,;.!?()]+/g)) {
    const parts = foldText(typed).split(' ').filter(Boolean);
    const isProper = words.length > 0 && /^\P{L}*\p{Lu}/u.test(typed) && !/^I\b/.test(typed);
    if (/^[,;.!?()—–-]$/.test(typed)) words.push({ text: BREAK, typed, isProper: false });
    for (const text of parts) words.push({ text, typed: parts[1] ? text : typed, isProper });
  }
  return words;
}

export const textOf = (words: readonly Word[]): string => words.map(word => word.text).join(' ');

/** Matches whole words at the start of a text. */
export const opening = (pattern: string): RegExp => new RegExp(`^(?:${pattern})(?= |$)`);

export const wordCount = (text: string): number => text.split(' ').length;

const FILLER = new Set(
  `a about after again all already also am amazing an and any anything are as at available be been
  best better bit brilliant brothers but by can could day decent directed do does else enjoy even
  evening excellent favourite favorite feel find for from fun get give go good got great had has
  have havent help how i id ideas if ill im in interesting into is it its ive just kind kinda know
  let like likes little look looking lot made make maybe me might mood more most much my need new next
  nice night now of on one ones only or our out please plus preferably ideally pretty published put
  quite rather really recommend recommendation recommendations released see seen set should so some
  something sort still stuff such suggest suggestion suggestions tell than thanks that thats the them
  then there these thing things think this those though to today tonight too top try type up us
  very want wanna was way we weekend well were what whats when where which while who will with worth
  would written yet you your`.split(/\s+/),
);

/** A word that asks for nothing by itself. */
export const isFiller = (text: string): boolean => text === BREAK || FILLER.has(text);
