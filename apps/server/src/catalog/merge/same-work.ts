import type { CatalogTitle } from '../catalog-title';
import { compareFacts, doShareCreator, yearsBetween, type Facts, type Work } from './facts';

/** Evidence of this strength is acted on at once. Anything weaker waits for better rivals. */
export const CERTAIN = 100;

/** One work has many of these, so two that differ prove nothing. */
const IDS_OF_EDITIONS = /^(isbn|openlibrary)/;
/** An author may have several books of such a name. */
const COLLECTION =
  /^(selected|collected|complete|new|short)*(poems|poetry|stories|essays|works|letters|plays)$/;
/** A namesake is mostly far more obscure than this. */
const MOST_FAME_RATIO = 50;
/** From a festival or a ban to a film's general release. */
const MOST_YEARS_TO_RELEASE = 3;
/** A list of films hardly lacks one with this many votes, so if nothing fits, its year is off. */
const VOTES_OF_FAMOUS_FILM = 2000;
/** Below this, a shared name is mostly chance. */
const VOTES_OF_KNOWN_TITLE = 100;

/** Only IMDb numbers films and shows in one series. */
export const idScope = (source: string, { mediaType }: CatalogTitle): string =>
  source === 'imdb' && mediaType !== 'book' ? source : `${source} ${mediaType}`;

export function compareIds(a: CatalogTitle, b: CatalogTitle): { agree: boolean; differ: boolean } {
  let [agree, differ] = [false, false];
  for (const source in a.externalIds) {
    const other = b.externalIds[source];
    if (typeof other !== 'string') continue;
    if (a.mediaType !== b.mediaType && idScope(source, a) !== idScope(source, b)) continue;
    if (other === a.externalIds[source]) agree = true;
    else differ ||= !IDS_OF_EDITIONS.test(source);
  }
  return { agree, differ };
}

/** A book's year is often an edition's, and an ancient one's a guess, so the author decides. */
function bookEvidence(facts: Facts, isCollection: boolean): number {
  const { name, shareCreator, yearsApart, isOtherInstalment } = facts;
  const isNear = yearsApart !== null && yearsApart <= 1;
  if (isCollection && !isNear) return 0;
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
  if (yearsApart === null) {
    return isOnlyOfName && (shareGenre || facts.fewerVotes >= VOTES_OF_KNOWN_TITLE) ? 10 : 0;
  }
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
    return yearsApart <= (isAsLong(facts) ? MOST_YEARS_TO_RELEASE : 1) ? 80 - yearsApart : 0;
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

/** Never an earlier year: a source may well be older than a stored remake. */
function isLateRelease(loaded: CatalogTitle, stored: CatalogTitle): boolean {
  const yearsLate = (loaded.year ?? NaN) - (stored.year ?? NaN);
  return (
    stored.popularity >= VOTES_OF_FAMOUS_FILM && yearsLate > 0 && yearsLate <= MOST_YEARS_TO_RELEASE
  );
}

function isListedSeries(film: CatalogTitle, show: CatalogTitle): boolean {
  const countWith = (genre: string): number =>
    [film, show].filter(title => title.genres.includes(genre)).length;
  return (
    film.popularity >= VOTES_OF_KNOWN_TITLE &&
    (film.year === null || film.year === show.year) &&
    // A cartoon series often has a film of its own name and year.
    countWith('Animation') === 0 &&
    countWith('Documentary') !== 1
  );
}

/** A film of which only name, year and genres are known may be misdated, or really a series. */
function isMislisted(film: CatalogTitle, stored: CatalogTitle, facts: Facts): boolean {
  if (film.mediaType !== 'movie' || film.creators.length || film.runtimeMinutes) return false;
  const { name, shareMostGenres, fameRatio } = facts;
  if (name !== 'same' || !shareMostGenres || (fameRatio ?? Infinity) > MOST_FAME_RATIO)
    return false;
  return (stored.mediaType === 'tv' ? isListedSeries : isLateRelease)(film, stored);
}

const areBothOnScreen = (a: Work, b: Work): boolean =>
  a.title.mediaType !== 'book' && b.title.mediaType !== 'book';

/** Most candidates are, and this spares them the comparison of names. */
const arePlainlyNamesakes = (a: Work, b: Work): boolean =>
  a.title.mediaType === 'book'
    ? doShareCreator(a, b) === false
    : (yearsBetween(a, b) ?? 0) > MOST_YEARS_TO_RELEASE;

/**
 * How strongly a loaded title `a` and a stored one `b` are one work: 0 for not, up to `CERTAIN`, and
 * more by an outside id.
 */
export function evidence(a: Work, b: Work, isOnlyOfName: boolean): number {
  const ids = compareIds(a.title, b.title);
  if (ids.agree && !ids.differ) return 2 * CERTAIN;
  if ((ids.differ && !ids.agree) || arePlainlyNamesakes(a, b)) return 0;
  const facts = compareFacts(a, b);
  const { mediaType } = a.title;
  const mayBeMislisted = areBothOnScreen(a, b) && (isOnlyOfName || facts.yearsApart === 0);
  const lastResort = mayBeMislisted && isMislisted(a.title, b.title, facts) ? 5 : 0;
  if (mediaType !== b.title.mediaType) return lastResort;
  const strength =
    mediaType === 'book'
      ? bookEvidence(facts, COLLECTION.test(a.names[0]!.whole))
      : screenEvidence(facts, mediaType === 'tv', isOnlyOfName) || lastResort;
  return ids.agree && strength && facts.name === 'same' ? CERTAIN + strength : strength;
}

/** Two sources may give one id to different works, so an equal id needs some other sign too. */
export function mayShareId(a: Work, b: Work): boolean {
  const ids = compareIds(a.title, b.title);
  if (ids.agree && !ids.differ) return true;
  const { name, shareCreator, yearsApart } = compareFacts(a, b);
  const isNear = (yearsApart ?? 0) <= 1;
  if (a.title.mediaType !== b.title.mediaType) {
    return areBothOnScreen(a, b) && name === 'same' && isNear && shareCreator === null;
  }
  if (name === 'same')
    return isNear || shareCreator === true || (!ids.differ && shareCreator === null);
  return !ids.differ && isNear && (name !== 'none' || shareCreator === true);
}
