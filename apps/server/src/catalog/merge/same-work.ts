import type { CatalogTitle } from '../catalog-title';
import { areSamePerson, areSpelledAlike, nameForms, personWords, type NameForms } from './names';

/** Evidence of this strength is acted on at once. Anything weaker waits for better rivals. */
export const CERTAIN = 100;

/** One work has many of these, so two that differ prove nothing. */
const IDS_OF_EDITIONS = /^(isbn|openlibrary)/;
/** An author may have several books of such a name. */
const COLLECTION =
  /^(selected|collected|complete|new|short)*(poems|poetry|stories|essays|works|letters|plays)$/;
const MOST_CREATORS_COMPARED = 6;
/** A namesake is mostly far more obscure than this. */
const MOST_FAME_RATIO = 50;

/** A title with its names made ready for comparing. */
export interface Work {
  title: CatalogTitle;
  names: NameForms[];
  people: string[][];
}

export const workOf = (title: CatalogTitle): Work => ({
  title,
  names: [title.name, ...title.altNames].map(nameForms),
  people: title.creators.slice(0, MOST_CREATORS_COMPARED).map(personWords),
});

/** Only IMDb numbers films and shows in one series. */
export const idScope = (source: string, { mediaType }: CatalogTitle): string =>
  source === 'imdb' && mediaType !== 'book' ? source : `${source} ${mediaType}`;

export function compareIds(a: CatalogTitle, b: CatalogTitle): { agree: boolean; differ: boolean } {
  let [agree, differ] = [false, false];
  for (const [source, id] of Object.entries(a.externalIds)) {
    const other = b.externalIds[source];
    if (typeof other !== 'string' || idScope(source, a) !== idScope(source, b)) continue;
    if (other === id) agree = true;
    else differ ||= !IDS_OF_EDITIONS.test(source);
  }
  return { agree, differ };
}

const digitsOf = ({ whole }: NameForms): string => whole.replace(/\D/g, '');

type NameMatch = 'same' | 'otherNames' | 'subtitled' | 'alike' | 'none';

function compareNames(a: Work, b: Work): NameMatch {
  const anyPair = (test: (x: NameForms, y: NameForms) => boolean): boolean =>
    a.names.some(x => b.names.some(y => test(x, y) || test(y, x)));
  const isMain = (name: NameForms): boolean => name === a.names[0] || name === b.names[0];
  if (anyPair((x, y) => x.whole === y.whole && isMain(x))) return 'same';
  if (anyPair((x, y) => x.whole === y.whole)) return 'otherNames';
  if (anyPair((x, y) => x.parts.includes(y.whole))) return 'subtitled';
  const isAlike = (x: NameForms, y: NameForms): boolean =>
    digitsOf(x) === digitsOf(y) &&
    (areSpelledAlike(x.whole, y.whole, 6) ||
      (y.words.length > 0 && ` ${x.words.join(' ')} `.includes(` ${y.words.join(' ')} `)));
  return anyPair(isAlike) ? 'alike' : 'none';
}

/** Each is null where either title lacks the fact. */
interface Facts {
  name: NameMatch;
  shareCreator: boolean | null;
  shareGenre: boolean | null;
  yearsApart: number | null;
  /** The longer running time or page count over the shorter. */
  lengthRatio: number | null;
  /** The larger vote count over the smaller. */
  fameRatio: number | null;
  isOtherInstalment: boolean;
}

const ratio = (a: number, b: number): number | null => (a && b ? Math.max(a / b, b / a) : null);

function compareFacts(a: Work, b: Work): Facts {
  const [x, y] = [a.title, b.title];
  const lengthOf = (title: CatalogTitle): number => title.runtimeMinutes ?? title.pages ?? 0;
  return {
    name: compareNames(a, b),
    shareCreator:
      a.people.length && b.people.length
        ? a.people.some(one => b.people.some(other => areSamePerson(one, other)))
        : null,
    shareGenre:
      x.genres.length && y.genres.length ? x.genres.some(g => y.genres.includes(g)) : null,
    yearsApart: x.year === null || y.year === null ? null : Math.abs(x.year - y.year),
    lengthRatio: ratio(lengthOf(x), lengthOf(y)),
    fameRatio: ratio(x.popularity, y.popularity),
    isOtherInstalment: a.names[0]!.instalment !== b.names[0]!.instalment,
  };
}

/** A book's year is often an edition's, and an ancient one's a guess, so the author decides. */
function bookEvidence(facts: Facts, isCollection: boolean): number {
  const { name, shareCreator, yearsApart, isOtherInstalment } = facts;
  const isNear = yearsApart !== null && yearsApart <= 1;
  if (shareCreator === false || (isCollection && !isNear)) return 0;
  if (!shareCreator) return name === 'same' && yearsApart === 0 ? 40 : 0;
  if (name === 'same') return isOtherInstalment && !isNear ? 50 : CERTAIN;
  if (isOtherInstalment || !isNear) return 0;
  return { otherNames: 60, subtitled: 50, alike: yearsApart ? 0 : 20, none: 0 }[name];
}

const isAsLong = ({ lengthRatio }: Facts): boolean => lengthRatio !== null && lengthRatio <= 1.05;

/** Films or shows of one name, where one of the two names no creator. */
function evidenceWithoutCreators(facts: Facts, isShow: boolean, isOnlyOfName: boolean): number {
  const { shareGenre, yearsApart, lengthRatio, fameRatio } = facts;
  if (yearsApart === 0) return 70 + Number(shareGenre) + Number(isAsLong(facts));
  const isAsKnown = fameRatio === null ? shareGenre : fameRatio <= MOST_FAME_RATIO;
  const mayBeAsLong = isShow || lengthRatio === null || isAsLong(facts);
  if (shareGenre === false || !isAsKnown || !mayBeAsLong) return 0;
  if (yearsApart === null) return isOnlyOfName ? 10 : 0;
  return yearsApart === 1 ? 40 : 0;
}

function screenEvidence(facts: Facts, isShow: boolean, isOnlyOfName: boolean): number {
  const { name, shareCreator, shareGenre, yearsApart, lengthRatio, isOtherInstalment } = facts;
  // A short and the feature made from it share name and director. Shows are timed in many ways.
  if (name === 'none' || (!isShow && (lengthRatio ?? 1) > 2)) return 0;
  if (name === 'same' || name === 'otherNames') {
    if (shareCreator === null) return evidenceWithoutCreators(facts, isShow, isOnlyOfName);
    // Sources credit different people for an early cartoon, and for many a show.
    if (!shareCreator)
      return yearsApart === 0 && shareGenre && (isShow || isAsLong(facts)) ? 30 : 0;
    if (yearsApart === 0) return name === 'same' ? CERTAIN : 90;
    if (yearsApart === null) return 60;
    return yearsApart <= (isAsLong(facts) ? 3 : 1) ? 80 - yearsApart : 0;
  }
  if (yearsApart === null || shareCreator === false) return 0;
  if (shareCreator && isAsLong(facts) && yearsApart <= (isOtherInstalment ? 0 : 1)) {
    return 50 - yearsApart;
  }
  const isSubtitledTwin = name === 'subtitled' && yearsApart === 0 && !isOtherInstalment;
  const fits =
    shareCreator ||
    isAsLong(facts) ||
    (!lengthRatio && (facts.fameRatio ?? Infinity) <= MOST_FAME_RATIO);
  return isSubtitledTwin && shareGenre && fits ? 20 : 0;
}

/** How strongly two titles are one work: 0 for not, up to `CERTAIN`, and more by an outside id. */
export function evidence(a: Work, b: Work, isOnlyOfName: boolean): number {
  const ids = compareIds(a.title, b.title);
  if (ids.agree && !ids.differ) return 2 * CERTAIN;
  if (a.title.mediaType !== b.title.mediaType || (ids.differ && !ids.agree)) return 0;
  const facts = compareFacts(a, b);
  const strength =
    a.title.mediaType === 'book'
      ? bookEvidence(facts, COLLECTION.test(a.names[0]!.whole))
      : screenEvidence(facts, a.title.mediaType === 'tv', isOnlyOfName);
  return ids.agree && strength && facts.name === 'same' ? CERTAIN + strength : strength;
}

/** Two sources may give one id to different works, so an equal id needs some other sign too. */
export function mayShareId(a: Work, b: Work): boolean {
  const ids = compareIds(a.title, b.title);
  if (ids.agree && !ids.differ) return true;
  if (a.title.mediaType !== b.title.mediaType) return false;
  const { name, shareCreator, yearsApart } = compareFacts(a, b);
  const isNear = (yearsApart ?? 0) <= 1;
  if (name === 'same')
    return isNear || shareCreator === true || (!ids.differ && shareCreator === null);
  return !ids.differ && isNear && (name !== 'none' || shareCreator === true);
}
