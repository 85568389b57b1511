import type { MediaType } from '@twinpicks/core';
import { DOUBT, type OutsideIds, type Reading } from '../matching';
import { type Facts, findNotes, mergeFacts, type Note, typeIn } from './notes';
import type { RatingHabits } from './ratings';
import {
  couldBePeople,
  creditIn,
  doubtOf,
  hasStars,
  hasWords,
  type Remark,
  remarksAfter,
  trimMarks,
} from './remarks';
import { soundsLikeRemark, typeUnder } from './vocabulary';

export interface LineReading extends Reading {
  facts: Facts;
  /** Some words were passed over as a remark. */
  hasRemark: boolean;
}

/** What is known of a line before its text is read. */
export interface LineSetting {
  mediaType: MediaType;
  habits: RatingHabits;
  facts: Facts;
  ids?: OutsideIds;
  creators?: string[];
  /** It starts with a number that goes on from the line above or below. */
  isNumbered?: boolean;
}

interface Start {
  at: number;
  doubt: number;
  creator?: string;
}

const MAX_STARTS = 6;
const MAX_ENDS = 9;

const SEPARATOR =
  / [-–—=~|/]+>? ?|[-–] |[–—]|--|[,:;] |[.!?]+ | ?[([]|(?<=\S)["”] | (?:by|dir\.?|directed by|written by|from) | w\/ ?/gi;
const LEADING_NUMBER = /^(?:\d{1,3}(?: ?[-–—:|,] ?| )|[([]\d{1,3}[)\]] |\d{4}[.)] )/;

/** Where the name may begin: after a list number, a date, a rating or its author. */
function startsOf(text: string, notes: Note[], isNumbered = false): Start[] {
  const starts: Start[] = [{ at: 0, doubt: 0 }];
  const number = LEADING_NUMBER.exec(text)?.[0];
  // "12 Monkeys" must not become "Monkeys", so a number with no mark after it is doubted.
  if (number)
    starts.push({
      at: number.length,
      doubt: /^\d+ $/.test(number) && !isNumbered ? DOUBT.ask : 1.5,
    });
  let at = number && notes[0]?.start !== 0 ? number.length : 0;
  for (const note of notes) {
    if (hasWords(text.slice(at, note.start))) break;
    at = note.end;
    const isSetOff = /^ ?[-–—:|,.)\]]/.test(text.slice(at)) || note.facts.rating != null;
    starts.push({ at, doubt: isSetOff ? 0.75 : 1.5 });
  }
  for (const mark of text.slice(at).matchAll(/ [-–—|] |[–—]|[:,.] |['’]s /g)) {
    const creator = trimMarks(text.slice(at, at + mark.index));
    if (!couldBePeople(creator)) break;
    starts.push({ at: at + mark.index + mark[0].length, doubt: 0.5, creator });
  }
  return starts.slice(0, MAX_STARTS);
}

/** Where the name may end: before a note or a separator, or with the line. */
function endsOf(text: string, start: number, notes: Note[]): number[] {
  const marks = Array.from(text.matchAll(SEPARATOR), mark => mark.index).filter(
    at => !notes.some(note => note.start <= at && at < note.end),
  );
  const ends = [...marks, ...notes.map(note => note.start)].filter(at => at > start);
  return [...ends.sort((a, b) => a - b).slice(0, MAX_ENDS), text.length];
}

/** A year deep in a remark is when the title was seen, not when it came out. */
function factsAround(
  text: string,
  notes: Note[],
  start: number,
  end: number,
  remark?: Remark,
): Facts[] {
  const remarkAt = remark && soundsLikeRemark(remark.text) ? end + remark.opening.length : Infinity;
  return notes
    .filter(note => note.end <= start || note.start >= end)
    .map(({ start: at, facts }) =>
      at > remarkAt && text[at - 1] !== '(' ? { ...facts, year: undefined } : facts,
    );
}

function readingsBetween(
  text: string,
  notes: Note[],
  start: Start,
  end: number,
  setting: LineSetting,
): LineReading[] {
  const name = trimMarks(text.slice(start.at, end));
  if (!name && (text || !setting.ids)) return [];
  // Matching passes over signs, so stars left in a name would be lost as a rating.
  const inside = notes.filter(note => note.start >= start.at && note.end <= end);
  if (inside.some(note => hasStars(text.slice(note.start, note.end)))) return [];

  const remarks = remarksAfter(text, end, notes);
  const [remark] = remarks;
  const facts = mergeFacts([setting.facts, ...factsAround(text, notes, start.at, end, remark)]);
  const mediaType = typeIn(facts) ?? typeUnder(facts, setting.mediaType);
  const { doubt, mayLackSubtitle } = remark
    ? doubtOf(name, remark, mediaType)
    : { doubt: end < text.length ? 0.25 : 0, mayLackSubtitle: false };
  const plain: LineReading = {
    query: {
      names: [name],
      year: facts.year ?? null,
      creators: setting.creators ?? [],
      mediaType,
      isTypeCertain: typeIn(facts) !== undefined,
      ...(setting.ids && { ids: setting.ids }),
      origin: 'typed',
    },
    doubt: start.doubt + doubt,
    mayLackSubtitle,
    facts,
    hasRemark: remark !== undefined,
  };
  if (start.creator) return [withCreator(plain, start.creator)];

  const credited = remarks.slice(0, 2).flatMap((words): LineReading[] => {
    const credit = creditIn(words);
    if (!credit) return [];
    return [
      {
        ...withCreator(plain, credit.creator),
        doubt: words === remark ? start.doubt + 0.5 : plain.doubt,
        mayLackSubtitle: words !== remark && mayLackSubtitle,
        // Whoever follows "by" in a list of books is its author, and another author's book is wrong.
        isCreatorGuessed: !(credit.isAuthor && mediaType === 'book'),
        hasRemark: remarks.length > 1 || words.text.includes(', '),
      },
    ];
  });
  if (credited.some(({ isCreatorGuessed }) => !isCreatorGuessed)) return credited;
  // Two capitalised words after a book's name are likely its author, wherever the year stands.
  const mayBeAuthor =
    mediaType === 'book' &&
    credited.length > 0 &&
    /^\p{Lu}\S* \p{Lu}/u.test(remark!.text) &&
    !soundsLikeRemark(remark!.text);
  return [mayBeAuthor ? { ...plain, doubt: DOUBT.ask + 1.5 } : plain, ...credited];
}

function withCreator(reading: LineReading, creator: string): LineReading {
  return { ...reading, query: { ...reading.query, creators: [creator] }, isCreatorGuessed: true };
}

/** "Dune Frank Herbert" has no mark to cut at, so its last words are tried as its creator. */
function unmarkedCredits(whole: LineReading): LineReading[] {
  const words = whole.query.names[0]!.split(' ');
  return [1, 2, 3].flatMap(count => {
    const [name, creator] = [words.slice(0, -count).join(' '), words.slice(-count).join(' ')];
    if (!name || !couldBePeople(creator)) return [];
    const query = { ...whole.query, names: [name], creators: [creator] };
    return [{ ...whole, query, doubt: whole.doubt + 2.75, isCreatorGuessed: true }];
  });
}

const nameLength = ({ query }: LineReading): number => query.names[0]!.length;
const isPlausible = ({ doubt, isCreatorGuessed }: LineReading): boolean =>
  doubt <= 1.5 && !isCreatorGuessed;

/**
 * Every way to cut a line into a name and notes on it. The first is the one to go by where the
 * catalogue knows none of them: the shortest name that leaves nothing doubtful over.
 */
export function readingsOf(text: string, setting: LineSetting): LineReading[] {
  const notes = findNotes(text, setting.habits);
  const readings = startsOf(text, notes, setting.isNumbered).flatMap(start => {
    const named = new Map<string, number>();
    for (const end of endsOf(text, start.at, notes)) {
      const name = trimMarks(text.slice(start.at, end));
      if (!named.has(name)) named.set(name, end);
    }
    return [...named.values()].flatMap(end => readingsBetween(text, notes, start, end, setting));
  });
  const plausible = readings.filter(isPlausible).sort((a, b) => nameLength(a) - nameLength(b));
  const others = readings
    .filter(reading => !isPlausible(reading))
    .sort((a, b) => a.doubt - b.doubt);
  return [...plausible, ...others, ...(plausible[0] ? unmarkedCredits(plausible[0]) : [])];
}
