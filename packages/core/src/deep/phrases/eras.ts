import { rangeWish, type Wish } from '../wish';
import { opening } from '../words';
import { NUMBER, numberOf } from './numbers';
import type { Phrase } from './phrase';

const RECENT_YEARS = 10;
export const LAST_OLD_YEAR = 1979;

export function yearsWish(from: number, to: number): Wish {
  const label =
    from === -Infinity
      ? `from before ${to + 1}`
      : to === Infinity
        ? `from ${from} on`
        : from === to
          ? `from ${from}`
          : `from ${from} to ${to}`;
  return rangeWish('era', label, title => title.year, [from, to]);
}

const DECADE_WORDS = [
  'twenties',
  'thirties',
  'forties',
  'fifties',
  'sixties',
  'seventies',
  'eighties',
  'nineties',
  'noughties',
];
const DECADE = `(?:1[5-9]|20)?\\d0s|${DECADE_WORDS.join('|')}`;
/** A year or a decade. */
const TIME = `(?:the )?(?:the year )?(${DECADE}|(?:1[5-9]|20)\\d\\d)`;

function spanOf(text = '', thisYear: number): [number, number] {
  const word = DECADE_WORDS.indexOf(text);
  let year = word >= 0 ? 1920 + word * 10 : parseInt(text, 10);
  if (year < 100) year += 2000 + year <= thisYear ? 2000 : 1900;
  return [year, text.endsWith('s') ? year + 9 : year];
}

const PARTS_OF_A_DECADE = { early: [0, 4], mid: [3, 6], late: [5, 9] } as const;

const AGE = `(${NUMBER}) (year|decade)s?`;

const yearsIn = (count = '1', unit = 'year'): number =>
  Math.round(numberOf(count) * (unit === 'year' ? 1 : 10));

export const ERA_PHRASES: Phrase[] = [
  [
    opening(`older than ${AGE}(?: old)?|(?:over|more than) ${AGE} (?:old|ago)`),
    (groups, { thisYear }) =>
      yearsWish(-Infinity, thisYear - yearsIn(...groups.filter(Boolean)) - 1),
  ],
  [
    opening(`at least ${AGE} (?:old|ago)`),
    (groups, { thisYear }) => yearsWish(-Infinity, thisYear - yearsIn(...groups)),
  ],
  [
    opening(`(?:under|less than|at most|up to) ${AGE} (?:old|ago)`),
    (groups, { thisYear }) => yearsWish(thisYear - yearsIn(...groups), Infinity),
  ],
  [
    opening(`between ${TIME} and ${TIME}|${TIME} (?:to|until|through) ${TIME}`),
    (groups, { thisYear }) => {
      const years = groups.filter(Boolean).flatMap(time => spanOf(time, thisYear));
      return yearsWish(Math.min(...years), Math.max(...years));
    },
  ],
  [
    opening(`(?:before|pre|older than|earlier than|prior to) ${TIME}`),
    ([time], { thisYear }) => yearsWish(-Infinity, spanOf(time, thisYear)[0] - 1),
  ],
  [
    opening(`(?:after|post|newer than|later than|more recent than) ${TIME}`),
    ([time], { thisYear }) => yearsWish(spanOf(time, thisYear)[1] + 1, Infinity),
  ],
  [
    opening(
      `since ${TIME}|${TIME} (?:onwards?|plus(?! (?:an?|some))|(?:or|and) (?:later|newer|after)|on(?= ,|$))`,
    ),
    ([a, b], { thisYear }) => yearsWish(spanOf(a ?? b, thisYear)[0], Infinity),
  ],
  [
    opening(`(?:until|up to) ${TIME}|${TIME} (?:or|and) (?:earlier|older|before)`),
    ([a, b], { thisYear }) => yearsWish(-Infinity, spanOf(a ?? b, thisYear)[1]),
  ],
  [
    opening(`(early|mid|late) (${DECADE})`),
    ([part, decade], { thisYear }) => {
      const [start] = spanOf(decade, thisYear);
      const [from, to] = PARTS_OF_A_DECADE[part as keyof typeof PARTS_OF_A_DECADE];
      return yearsWish(start + from, start + to);
    },
  ],
  [opening(TIME), ([time], { thisYear }) => yearsWish(...spanOf(time, thisYear))],
  [
    opening(`(?:last|past) (?:(${NUMBER}) )?(year|decade)s?`),
    (groups, { thisYear }) => yearsWish(thisYear - yearsIn(...groups), Infinity),
  ],
  [
    opening('this (year|decade|century)'),
    ([unit], { thisYear }) => {
      const size = unit === 'year' ? 1 : unit === 'decade' ? 10 : 100;
      return yearsWish(thisYear - (thisYear % size), Infinity);
    },
  ],
  [
    opening('(\\d\\d)(?:th|st) century'),
    ([nth]) => yearsWish(Number(nth) * 100 - 100, Number(nth) * 100 - 1),
  ],
  [
    opening('(newer|more recent)|recent(?:ly)?|modern|latest|new releases?'),
    ([compares], { model, thisYear }) =>
      yearsWish(compares && model?.year ? model.year + 1 : thisYear - RECENT_YEARS, Infinity),
  ],
  [
    opening('(older)|old(?: school)?|vintage|oldies?'),
    ([compares], { model }) =>
      yearsWish(-Infinity, compares && model?.year ? model.year - 1 : LAST_OLD_YEAR),
  ],
];
