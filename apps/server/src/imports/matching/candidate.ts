import type { MediaType } from '@twinpicks/core';
import type { CatalogTitle } from '../../catalog/catalog-title';
import { isChanceLikeness } from './chance-likeness';
import { type CreatorFit, fitCreators, readPeople } from './creators';
import { DOUBT, type Hints, type Reading } from './match';
import { readNames, type WholeName } from './name';
import { fitNames, type NameFit } from './name-fit';
import { hasOtherId } from './outside-ids';
import type { TitleIndex } from './title-index';

/** A reading, with its names and people taken apart once. */
export interface Asked<Kind extends Reading = Reading> {
  reading: Kind;
  names: WholeName[];
  people: string[][];
  year: number | null;
}

/** What keeps a candidate from being matched outright, whatever its doubt adds up to. */
export type Objection = 'id' | 'type' | 'creator' | 'year' | 'drift' | 'part' | 'near' | 'obscure';

interface Evidence {
  title: CatalogTitle;
  name: NameFit;
  creator: CreatorFit;
  /** Years between the two, or null where either has none. */
  gap: number | null;
  fame: number;
}

export interface Candidate<Kind extends Reading = Reading> extends Evidence {
  reading: Kind;
  objection: Objection | null;
  doubt: number;
  /** Orders candidates. A lead of 1 is worth e times the votes. */
  rank: number;
}

const MAX_NAMES = 4;
const RANK_PER_DOUBT = 2;
const HINT_RANK = 4;
/** The doubt that an equal year takes away. */
const YEAR_CREDIT = 1.5;
const LOOSE_NAME_DOUBT = DOUBT.sure + YEAR_CREDIT;
const MOST_NAME_DOUBT = DOUBT.offer + YEAR_CREDIT;
const SHORT_MINUTES = 40;
/** A title is well known from this share of the most popular title's votes. */
export const WELL_KNOWN_FAME = 1 / 100;
/** Below this share of the most popular title's votes, a title needs more than a common word. */
const OBSCURE_FAME = 1 / 1000;

export function prepare<Kind extends Reading>(reading: Kind): Asked<Kind> {
  const { names, creators = [], year = null, mediaType } = reading.query;
  return {
    reading,
    names: readNames(names.slice(0, MAX_NAMES), mediaType === 'book'),
    people: readPeople(creators),
    year,
  };
}

function yearDoubt(
  { reading, names, year }: Asked,
  { title, name, creator, gap, fame }: Evidence,
): number {
  if (gap === null) return 0;
  if (gap === 0) return -YEAR_CREDIT;
  // A festival showing and the release often fall in different years.
  if (gap === 1) return name.kind === 'same' ? 0 : 0.75;
  // A book's year may be an edition's, and a show's may be a later season's.
  if (title.mediaType === 'book') return creator === 'agrees' ? 1 : DOUBT.ask;
  const isTyped = reading.query.origin === 'typed';
  if (title.mediaType === 'tv' && isTyped && year! > title.year!) return DOUBT.ask;
  // Long names are seldom used twice within a few years.
  const isLong = names[0]!.words.length >= (fame >= WELL_KNOWN_FAME && !isTyped ? 2 : 3);
  if (gap === 2) return isLong ? 2.5 : 4;
  const isWorthAsking = isTyped || creator === 'agrees' || gap <= (isLong ? 10 : 3);
  return isWorthAsking ? 6.25 : DOUBT.offer + 0.25;
}

/** An author writes many books, so agreement vouches for a shortened name more than a near one. */
function creatorDoubt({ title, name, creator }: Evidence): number {
  if (creator === 'agrees') return name.kind === 'near' ? -1 : -2;
  if (creator === 'unknown') return 0;
  return title.mediaType === 'book' ? DOUBT.offer + 2 : DOUBT.ask;
}

/** Lists mix films with shows far more often than either with books. */
function typeDoubt(asked: MediaType, { title, name, creator }: Evidence): number {
  if (title.mediaType === asked) return 0;
  const isFar = (asked === 'book' || title.mediaType === 'book') && creator !== 'agrees';
  return (isFar ? 4.5 : 1.5) + (name.kind === 'same' ? 0 : 1);
}

/** Short names of common words are used again and again, often by titles that the catalogue lacks. */
function isObscureNamesake(
  { names }: Asked,
  { title, fame }: Evidence,
  index: TitleIndex,
  maxWords = 1,
): boolean {
  // A source that counts no votes leaves them at 0.
  const isObscure = fame < OBSCURE_FAME && (title.popularity > 0 || title.mediaType === 'movie');
  return isObscure && names[0]!.words.length <= maxWords && index.isCommonplace(names[0]!);
}

/** A service does not mistype, so a loosely like name must share something that tells. */
function isUnrelated(
  { reading, names }: Asked,
  { title, name, creator, gap }: Evidence,
  index: TitleIndex,
): boolean {
  if (reading.query.origin !== 'exported' || creator === 'agrees') return false;
  const isSetOff = name.kind === 'part' && gap === 0;
  if (name.doubt <= (isSetOff ? DOUBT.offer : LOOSE_NAME_DOUBT)) return false;
  const tells = (own: WholeName, held: WholeName): boolean =>
    fitNames([own], [held]).doubt <= MOST_NAME_DOUBT &&
    !isChanceLikeness(own, held, gap === 0, index);
  return !names.some(own => index.namesOf(title).some(held => tells(own, held)));
}

function objectionTo(asked: Asked, evidence: Evidence, index: TitleIndex): Objection | null {
  const { query } = asked.reading;
  const { title, name, creator, gap } = evidence;
  if (query.ids && hasOtherId(query.ids, title)) return 'id';
  if (creator === 'differs') return 'creator';
  if (creator === 'agrees') return null;
  if (yearDoubt(asked, evidence) > DOUBT.sure) return 'year';
  if (title.mediaType !== query.mediaType) {
    const isOnScreen = title.mediaType !== 'book' && query.mediaType !== 'book';
    if (!isOnScreen || gap === null) return 'type';
  }
  // "Chernobyl" is more likely a show that the catalogue lacks than "Chernobyl: Zone of Exclusion".
  if (name.kind === 'part' && isObscureNamesake(asked, evidence, index)) return 'part';
  if (name.kind === 'near' && evidence.fame < OBSCURE_FAME && asked.names[0]!.words.length === 1)
    return 'near';
  if (gap === 0) return null;
  if (asked.year !== null) {
    if (gap === null && evidence.fame < OBSCURE_FAME && asked.names[0]!.words.length < 3)
      return 'drift';
    return name.doubt > 2.5 || isObscureNamesake(asked, evidence, index) ? 'drift' : null;
  }
  const longest = evidence.fame < OBSCURE_FAME / 10 ? 3 : 1;
  return isObscureNamesake(asked, evidence, index, longest) ? 'obscure' : null;
}

function fitsHints({ year, creator }: Hints, title: CatalogTitle): boolean {
  if (year !== undefined && year === title.year) return true;
  return creator !== undefined && fitCreators(readPeople([creator]), title.creators) === 'agrees';
}

/** Null for a title that has too little in common with the reading to be worth a mention. */
export function weigh<Kind extends Reading>(
  asked: Asked<Kind>,
  title: CatalogTitle,
  index: TitleIndex,
  hints: Hints,
): Candidate<Kind> | null {
  const { reading, year } = asked;
  const creator = fitCreators(asked.people, title.creators);
  if (reading.isCreatorGuessed && creator !== 'agrees') return null;
  const name = fitNames(asked.names, index.namesOf(title));
  if (name.doubt > MOST_NAME_DOUBT) return null;
  const gap = year === null || title.year === null ? null : Math.abs(year - title.year);
  const fame = index.fameOf(title);
  // With nothing but a loose likeness to go by, a person meant a well-known title or none.
  if (year === null && name.doubt > 5.5 && fame < WELL_KNOWN_FAME && creator !== 'agrees')
    return null;
  const evidence = { title, name, creator, gap, fame };
  if (isUnrelated(asked, evidence, index)) return null;

  const doubt =
    reading.doubt +
    (reading.mayLackSubtitle && gap !== 0 && index.startsSeries(asked.names[0]!) ? 2 : 0) +
    name.doubt +
    yearDoubt(asked, evidence) +
    creatorDoubt(evidence) +
    typeDoubt(reading.query.mediaType, evidence);
  const isShort = title.mediaType === 'movie' && (title.runtimeMinutes ?? Infinity) < SHORT_MINUTES;
  const leaning = (fitsHints(hints, title) ? HINT_RANK : 0) - (isShort && year === null ? 1 : 0);
  const rank = Math.log(fame) - RANK_PER_DOUBT * doubt + leaning;
  const objection = objectionTo(asked, evidence, index);
  return { title, name, creator, gap, fame, reading, objection, doubt, rank };
}
