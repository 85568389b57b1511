import { LENGTH_LIMITS, lengthOf } from '../../recs';
import { rangeWish, type Wish } from '../wish';
import { opening } from '../words';
import { NUMBER, numberOf } from './numbers';
import type { Phrase, PhraseContext } from './phrase';

const HOURS = '(?:hours?|hrs?|h)';
const MINUTES = '(?:minutes?|mins?|m)';
const AMOUNT = [
  'half (?:an )?hour',
  `(?:${NUMBER})(?: and a half)? ?${HOURS}(?: and a half|(?: and)? ?[0-5]?\\d(?: ?${MINUTES})?)?`,
  `(?:${NUMBER}) ?(?:${MINUTES}|pages?)`,
].join('|');
const LENGTH = `(${AMOUNT})(?: long)?`;
const ROUGHLY = 0.15;

/** In minutes or pages. */
function amountOf(text: string): number {
  if (text.startsWith('half')) return 30;
  const [, count = '', hours, minutes] = new RegExp(
    `^(${NUMBER})(?: and a half)? ?(?:(${HOURS})\\D*(\\d+)?|${MINUTES}|page)`,
  ).exec(text)!;
  if (!hours) return numberOf(count);
  return Math.round(numberOf(count) * 60) + (text.includes('half') ? 30 : Number(minutes ?? 0));
}

function lengthWish(isPages: boolean, from: number, to: number): Wish {
  const span = !from ? `up to ${to}` : to === Infinity ? `at least ${from}` : `${from} to ${to}`;
  const opposite = !from ? `over ${to}` : to === Infinity ? `up to ${from - 1}` : `not ${span}`;
  const unit = isPages ? 'pages' : 'minutes';
  return {
    ...rangeWish(
      'length',
      `${span} ${unit}`,
      title => (isPages ? title.pages : title.runtimeMinutes),
      [from, to],
    ),
    negatedLabel: `${opposite} ${unit}`,
  };
}

const bounded = (pattern: string, bounds: (amount: number) => [number, number]): Phrase => [
  opening(pattern),
  groups => {
    const text = groups.find(Boolean)!;
    return lengthWish(text.includes('page'), ...bounds(amountOf(text)));
  },
];

const modelLength = ({ model, mediaType }: PhraseContext): number | null =>
  model?.mediaType === mediaType ? lengthOf(model) : null;

export const LENGTH_PHRASES: Phrase[] = [
  [
    // "And" makes a range only after "between": "2 hours and 10 minutes" is one length.
    opening(`(?:between |(?=\\S+(?: \\S+)? to ))(?:(${AMOUNT})|(${NUMBER})) (?:and|to) ${LENGTH}`),
    ([amount, count, last = '']) => {
      const inHours = new RegExp(`${HOURS}$`).test(last);
      const first = amount ? amountOf(amount) : numberOf(count!) * (inHours ? 60 : 1);
      const ends = [first, amountOf(last)];
      return lengthWish(last.includes('page'), Math.min(...ends), Math.max(...ends));
    },
  ],
  bounded(`(?:under|below|sub|(?:less|shorter|fewer) than) ${LENGTH}`, n => [0, n - 1]),
  bounded(`(?:no|not|nothing) (?:over|(?:more|longer) than) ${LENGTH}`, n => [0, n]),
  bounded(`(?:over|above|beyond|exceed(?:s|ing)?|(?:more|longer) than) ${LENGTH}`, n => [
    n + 1,
    Infinity,
  ]),
  bounded(
    `(?:at least|minimum(?: of)?) ${LENGTH}|${LENGTH} (?:or (?:more|longer)|plus|minimum)`,
    n => [n, Infinity],
  ),
  [
    opening(`(${NUMBER}) plus (${HOURS}|${MINUTES}|pages?)(?: long)?`),
    ([count, unit = '']) =>
      lengthWish(unit.includes('page'), amountOf(`${count} ${unit}`), Infinity),
  ],
  bounded(`(?:about|around|roughly|approximately) ${LENGTH}|${LENGTH} (?:or so|ish)`, n => [
    Math.round(n * (1 - ROUGHLY)),
    Math.round(n * (1 + ROUGHLY)),
  ]),
  bounded(
    `(?:(?:at most|within|up to|max(?:imum)?(?: of)?) )?${LENGTH}(?: or (?:less|under|fewer|shorter)| max| tops| at most)?`,
    n => [0, n],
  ),
  [
    opening('(shorter)|short(?:ish)?|quick|brief|slim'),
    ([compares], context) => {
      const limit =
        (compares && modelLength(context)) || LENGTH_LIMITS[context.mediaType].shortUpTo + 1;
      return lengthWish(context.mediaType === 'book', 0, limit - 1);
    },
  ],
  [
    opening('(longer)|long|lengthy'),
    ([compares], context) => {
      const limit =
        (compares && modelLength(context)) || LENGTH_LIMITS[context.mediaType].longFrom - 1;
      return lengthWish(context.mediaType === 'book', limit + 1, Infinity);
    },
  ],
];
