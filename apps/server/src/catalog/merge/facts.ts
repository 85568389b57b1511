import intersection from 'lodash/intersection.js';
import type { CatalogTitle } from '../catalog-title';
import { areSamePerson, areSpelledAlike, nameForms, personWords, type NameForms } from './names';

const MOST_CREATORS_COMPARED = 6;

/** A title with its names made ready for comparing. That is costly, so it waits until they are read. */
export class Work {
  private nameForms?: NameForms[];
  private personWords?: string[][];

  constructor(readonly title: CatalogTitle) {}

  get names(): NameForms[] {
    return (this.nameForms ??= [this.title.name, ...this.title.altNames].map(nameForms));
  }

  get people(): string[][] {
    const { creators } = this.title;
    return (this.personWords ??= creators.slice(0, MOST_CREATORS_COMPARED).map(personWords));
  }
}

export const doShareCreator = (a: Work, b: Work): boolean | null =>
  a.people.length && b.people.length
    ? a.people.some(one => b.people.some(other => areSamePerson(one, other)))
    : null;

export const yearsBetween = ({ title: a }: Work, { title: b }: Work): number | null =>
  a.year === null || b.year === null ? null : Math.abs(a.year - b.year);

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

/** A fact is null where either title lacks it. */
export interface Facts {
  name: NameMatch;
  shareCreator: boolean | null;
  shareGenre: boolean | null;
  /** At least half of the shorter list. */
  shareMostGenres: boolean;
  yearsApart: number | null;
  /** The longer running time or page count over the shorter. */
  lengthRatio: number | null;
  /** The larger vote count over the smaller. */
  fameRatio: number | null;
  fewerVotes: number;
  isOtherInstalment: boolean;
}

const ratio = (a: number, b: number): number | null => (a && b ? Math.max(a / b, b / a) : null);

export function compareFacts(a: Work, b: Work): Facts {
  const [x, y] = [a.title, b.title];
  const lengthOf = (title: CatalogTitle): number => title.runtimeMinutes ?? title.pages ?? 0;
  const fewerGenres = Math.min(x.genres.length, y.genres.length);
  const sharedGenres = intersection(x.genres, y.genres).length;
  return {
    name: compareNames(a, b),
    shareCreator: doShareCreator(a, b),
    shareGenre: fewerGenres ? sharedGenres > 0 : null,
    shareMostGenres: sharedGenres > 0 && 2 * sharedGenres >= fewerGenres,
    yearsApart: yearsBetween(a, b),
    lengthRatio: ratio(lengthOf(x), lengthOf(y)),
    fameRatio: ratio(x.popularity, y.popularity),
    fewerVotes: Math.min(x.popularity, y.popularity),
    isOtherInstalment: a.names[0]!.instalment !== b.names[0]!.instalment,
  };
}
