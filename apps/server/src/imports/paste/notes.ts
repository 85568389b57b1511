import type { MediaType } from '@twinpicks/core';
import {
  BARE_RATING,
  GRADE,
  RATING_LABEL,
  type RatingHabits,
  readRating,
  SCALED_RATING,
  SIGNED_GRADE,
  WORDED_RATING,
} from './ratings';
import { type Label, labelIn, MONTH } from './vocabulary';

/** What a line says besides the name. */
export interface Facts extends Label {
  year?: number;
  rating?: number | null;
  /** The rating is in whole or half stars, as people rate and averages are not given. */
  isStarred?: boolean;
  /** A season or an episode is named, so the title is a show. */
  hasSeason?: boolean;
}

/** A stretch of a line that may be a note on the title, or else a part of its name. */
export interface Note {
  start: number;
  end: number;
  facts: Facts;
}

type NoteRule = [pattern: string, read: (text: string, habits: RatingHabits) => Facts];

const YEAR = String.raw`(?:1[5-9]\d\d|20[0-3]\d)`;
const DAY = String.raw`\d\d?(?:st|nd|rd|th)?`;
const AFTER_MARK = String.raw`(?<=^|[-–—,:;|(\[#] ?)`;
const BEFORE_MARK = String.raw`(?= ?(?:$|[-–—,:;|()\[\]#!.]))`;
const TYPE = '(?:film|movie|tv(?: show| series)?|show|(?:mini-?)?series|(?:audio)?book|novel)';
const STATE = `(?:(?:re-?)?watched|seen(?: it)?|(?:re-?)?read|finished|done|completed|(?:currently |still |now )?(?:watching|reading)|in progress|(?:(?:want|need|plan|still) )?to[ -]?(?:watch|see|read)|must[ -](?:watch|see|read)|watchlist|tbr|un(?:watched|seen|read)|(?:not|haven['’]?t) (?:yet )?(?:seen|watched|read)(?: it)?(?: yet)?|dnf|dropped|abandoned|did(?: not|n['’]?t) finish)`;
const DATE = String.raw`(?:\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?(?:/\d\d?/|-\d\d?-|\.\d\d?\.)\d{2,4})`;
/** A name may end in a month ("Enchanted April 1992"), so these count only after a mark. */
const WORDED_DATE = String.raw`(?:(?:${DAY} ${MONTH}|${MONTH}\.? ${DAY})(?:,? ${YEAR})?|${MONTH} ${YEAR})`;

const nothing = (): Facts => ({});
const yearIn = (text: string): Facts => ({ year: Number(/\d{4}/.exec(text)![0]) });
const shortYearIn = (text: string): Facts => {
  const year = Number(text.slice(1));
  return { year: year + (year < 30 ? 2000 : 1900) };
};
const rating: NoteRule[1] = (text, habits) => ({
  rating: readRating(text, habits),
  isStarred: /star|[★⭐🌟✭*]|\/ ?5$/iu.test(text) && !/[.,](?![05]\b)\d/.test(text),
});

/** At each place in a line the first rule that fits applies. */
const RULES: NoteRule[] = [
  // A bookmark: "p. 120", "ch. 3/24", "75% done".
  [
    String.raw`(?<=[ (])(?:(?:(?:on|at|up to) )?(?:page|p\.|pg\.?|ch\.) ?\d+(?: ?(?:/|of) ?\d+)?|\d\d?% (?:done|read|through|in|complete))`,
    () => ({ state: 'current' }),
  ],
  // The crowd's rating and the day of viewing must not be taken for the person's rating or the year.
  [
    String.raw`(?:imdb|rt|rotten tomatoes|metacritic|goodreads|tmdb)(?: rating| score)?:? ?${BARE_RATING}(?:/\d+|%)?`,
    nothing,
  ],
  [
    String.raw`${BARE_RATING}(?:/\d+|%)? (?:on )?(?:imdb|rt|goodreads)|(?<=\()\d\.\d\d?(?=\))|\d{1,3}%`,
    nothing,
  ],
  [
    String.raw`(?:${AFTER_MARK}${STATE}:?|${STATE} (?:in|on)|(?:re-?)?watched|seen|finished) (?:${DATE}|${WORDED_DATE}|${YEAR})|${STATE}:? (?:${DATE}|${WORDED_DATE})`,
    labelIn,
  ],
  [
    String.raw`(?:on )?${DATE}|${DAY} ${MONTH},? ${YEAR}|(?:${AFTER_MARK}|on |in )${WORDED_DATE}|^\d\d?/(?!10|5)\d\d?`,
    nothing,
  ],
  [String.raw`(?:${RATING_LABEL})?(?:${SCALED_RATING})`, rating],
  [String.raw`(?:my )?(?:rating|rated|score):? ?${BARE_RATING}`, rating],
  [String.raw`(?<=[-–—:=|,)] )${BARE_RATING}(?= ?\|?$)`, rating],
  // Names hold words and letters such as these, so they count only at the end of a phrase.
  [String.raw`(?<=[ (])(?:${RATING_LABEL})?(?:${WORDED_RATING})${BEFORE_MARK}`, rating],
  [
    String.raw`(?:(?<=[ (])(?:${RATING_LABEL}${GRADE}|${SIGNED_GRADE})|(?<=[-–—:=|)] )${GRADE})(?=$|[,)]| [-–—|(])`,
    rating,
  ],
  [String.raw`(?<= )['’]\d\d`, shortYearIn],
  [String.raw`${YEAR} ${TYPE}`, text => ({ ...yearIn(text), ...labelIn(text) })],
  // A line that opens with a year opens with its name, as in "1917 - 2019", and with no span of years.
  [String.raw`${YEAR}(?:(?<!^\d{4}) ?[-–] ?(?:${YEAR}|\d\d(?![\d/.])|present|(?=\))))?`, yearIn],
  [
    String.raw`(?:s|seasons? ?|series )\d\d?(?: ?(?:e|ep|episode) ?\d{1,3})?(?: ?(?:[-–&+,]|to|and) ?s?\d\d?(?![\d/.]))*|\d\d?x\d\d|(?:all(?: \d\d?)?|\d\d?) seasons?|(?:first|second|third|last|final) season|season (?:one|two|three|four|five|six)`,
    () => ({ hasSeason: true }),
  ],
  [
    String.raw`\d{3,4}p|4k|blu-?ray|web-?(?:dl|rip)|(?:dvd|br|bd)rip|[xh]26[45]|x\d|\d ?h ?\d\d? ?m(?:in)?|\d+ (?:mins?|minutes|pages)`,
    nothing,
  ],
  [
    String.raw`on (?:netflix|(?:amazon )?prime|disney(?: plus|\+)?|hulu|hbo|iplayer|apple tv\+?|mubi|youtube|dvd|kindle|audible)|re-?watch`,
    nothing,
  ],
  [`${AFTER_MARK}(?:${STATE}|${TYPE})${BEFORE_MARK}`, labelIn],
  [
    `(?<= )(?:${STATE}|film|movie|tv show|tv series)$|^(?:(?:just )?(?:re-?)?watched|finished|(?:currently )?(?:watching|reading)|read|watch|(?:want |need )?to (?:watch|see|read))(?= )`,
    labelIn,
  ],
  [String.raw`#\p{L}[\p{L}\d/-]*`, nothing],
];

/** Numbers and words are notes only where they stand whole; a star may touch the name. */
const NOTE = new RegExp(
  String.raw`(?:(?<![\p{L}\d])|(?=[★⭐🌟]))(?:${RULES.map(([pattern]) => `(${pattern})`).join('|')})(?![\p{L}\d])`,
  'giu',
);

export function findNotes(text: string, habits: RatingHabits): Note[] {
  return Array.from(text.matchAll(NOTE), found => {
    const [, read] = RULES[found.findIndex((group, at) => at > 0 && group !== undefined) - 1]!;
    return {
      start: found.index,
      end: found.index + found[0].length,
      facts: read(found[0], habits),
    };
  });
}

/** Where two notes say the same kind of thing, the earlier counts. */
export function mergeFacts(all: Facts[]): Facts {
  const known = all.flatMap(facts => Object.entries(facts)).filter(([, value]) => value != null);
  return Object.fromEntries(known.reverse());
}

export const typeIn = (facts: Facts): MediaType | undefined =>
  facts.hasSeason ? 'tv' : facts.mediaType;
