import type { MediaType } from '@twinpicks/core';
import { DOUBT, type OutsideIds, type Reading } from '../matching';
import { type Facts, findNotes, mergeFacts, type Note, typeIn } from './notes';
import type { RatingHabits } from './ratings';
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
const MAX_CREATOR_WORDS = 8;

const SEPARATOR =
  / [-–—=~|/]+>? ?|[-–] |[–—]|--|[,:;] |[.!?]+ | ?[([]|(?<=\S)["”] | (?:by|dir\.?|directed by|written by|from) | w\/ ?/gi;
const EDGE_MARKS = /^[\s\-–—=~|/>,:;.!?"“”)\]]+|[\s\-–—=~|/>,:;"“”([]+$/g;
const CREDIT =
  /^(?:(?:directed|written|created|a (?:film|novel|book)) by|by|dir(?:ector)?[.:]?(?: by)?|author:?|from) /i;
const LEADING_NUMBER = /^(?:\d{1,3}(?: ?[-–—:|,] ?| )|[([]\d{1,3}[)\]] |\d{4}[.)] )/;

const trimMarks = (text: string): string => text.replace(EDGE_MARKS, '');
const hasWords = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);
const isStars = (text: string): boolean => /[★⭐🌟✭*]/u.test(text);
const couldBePeople = (text: string): boolean =>
  /^\p{L}[\p{L}\p{M} .,'’&-]*$/u.test(text) && text.split(' ').length <= MAX_CREATOR_WORDS;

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

/** The stretches of text after `end` that no note explains. */
function remarksAfter(text: string, end: number, notes: Note[]): string[] {
  const after = notes.filter(note => note.start >= end);
  const edges = [end, ...after.flatMap(note => [note.start, note.end]), text.length];
  return edges
    .flatMap((from, at) =>
      at % 2 ? [] : text.slice(from, edges[at + 1]).split(/[()[\]|]| [-–—] |[–—]/),
    )
    .map(trimMarks)
    .filter(hasWords);
}

/** What follows a name may be a subtitle or a sequel's number, and then the name is another's. */
function remarkDoubt(name: string, after: string, remark: string, type: MediaType): number {
  const opening = after.slice(0, after.indexOf(remark));
  // A year or a rating has already closed the name.
  if (hasWords(opening) || isStars(opening)) return 0.5;
  if (
    /^(?:(?:part|pt|vol|volume|chapter|episode)\b|[\divx]+\b(?! \p{L}))/iu.test(remark) &&
    !/^I\b/.test(remark)
  )
    return DOUBT.ask + 1;
  if (/^(?:dir|directed|written|created)\b|^w\//i.test(remark)) return 1;
  const isSetOff = /[-–—=~|([.!?,;:/"”]/.test(opening);
  if (!isSetOff) return DOUBT.ask + 0.5;
  const isBracketed = /[([]/.test(opening);
  const isTitleCase =
    (remark.match(/\b\p{Lu}\p{Ll}+/gu)?.length ?? 0) > 1 && !/\b\p{Ll}{4}/u.test(remark);
  if (soundsLikeRemark(remark) && (isBracketed || !isTitleCase)) return 1;
  if (
    /^\p{Ll}/u.test(remark) &&
    /\p{Lu}/u.test(name) &&
    !opening.includes(':') &&
    !CREDIT.test(remark)
  )
    return 1.5;
  if (isBracketed && (type !== 'book' || /#|\bbook \d/i.test(remark))) return 1.5;
  return DOUBT.ask;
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
  if (
    notes.some(
      note =>
        note.start >= start.at && note.end <= end && isStars(text.slice(note.start, note.end)),
    )
  )
    return [];
  const outside = notes.filter(note => note.end <= start.at || note.start >= end);
  const remarks = remarksAfter(text, end, notes);
  // A year deep in a remark is when it was seen, not when it came out.
  const remarkAt =
    remarks[0] && soundsLikeRemark(remarks[0]) ? text.indexOf(remarks[0], end) : Infinity;
  const facts = mergeFacts([
    setting.facts,
    ...outside.map(({ start: at, facts }) =>
      at > remarkAt && text[at - 1] !== '(' ? { ...facts, year: undefined } : facts,
    ),
  ]);
  const mediaType = typeIn(facts) ?? typeUnder(facts, setting.mediaType);
  const reading = (doubt: number, creator?: string, isCreatorGuessed = false): LineReading => ({
    query: {
      names: [name],
      year: facts.year ?? null,
      creators: creator ? [creator] : (setting.creators ?? []),
      mediaType,
      isTypeCertain: typeIn(facts) !== undefined,
      ...(setting.ids && { ids: setting.ids }),
      origin: 'typed',
    },
    doubt: start.doubt + doubt,
    isCreatorGuessed,
    facts,
    hasRemark: remarks.length > 0 && !creator,
  });

  const [remark] = remarks;
  const doubt = remark
    ? remarkDoubt(name, text.slice(end), remark, mediaType)
    : end < text.length
      ? 0.25
      : 0;
  if (start.creator) return [reading(doubt, start.creator, true)];
  const credited = remarks.slice(0, 2).flatMap((words): LineReading[] => {
    const creator = words.replace(CREDIT, '').split(/[,.] (?=\p{Ll})/u)[0]!;
    if (!couldBePeople(creator)) return [];
    // Whoever follows "by" in a list of books is its author, and another author's book is wrong.
    const isAuthor = mediaType === 'book' && /^(?:written )?by /i.test(words);
    return [reading(words === remark ? 0.5 : doubt, creator, !isAuthor)];
  });
  const isAuthorNamed = credited.some(({ isCreatorGuessed }) => !isCreatorGuessed);
  if (isAuthorNamed) return credited;
  // Two capitalised words after a book's name are likely its author, wherever the year stands.
  const mayBeAuthor =
    mediaType === 'book' &&
    credited.length > 0 &&
    !remarks.some(soundsLikeRemark) &&
    /^\p{Lu}\S* \p{Lu}/u.test(remark!);
  return [reading(mayBeAuthor ? Math.max(doubt, DOUBT.ask + 1.5) : doubt), ...credited];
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
