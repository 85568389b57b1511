import type { MediaType } from '../catalog';
import { inProgressState, type MarkState } from '../library';
import type { ImportCalendar } from './calendar';
import type { DateOrder, RatingScale } from './import';
import type { ImportRowEdit } from './row';

/** A day or an instant, or the two readings of a date such as 03/04/2021. */
export type ImportTime = string | Record<DateOrder, string>;

/** What one source record says, with nothing assumed yet. */
export interface ImportFact {
  state?: MarkState;
  /** In place of `state`: the assumption that decides it. */
  group?: string;
  /** Out of 10. */
  rating?: number;
  /** In place of `rating`: a number whose scale is assumed. */
  bareRating?: number;
  markedOn?: ImportTime;
  ratedOn?: ImportTime;
  watchedOn?: ImportTime;
  isPrivate?: true;
  /** From this app's own export, where a rating does not imply watched. */
  isExact?: true;
  list?: { id: number; place: number };
}

/** A row's records, and what the user has set in their place. */
export interface ImportEvidence {
  facts: ImportFact[];
  edits: Pick<ImportRowEdit, 'state' | 'rating' | 'keepRating'>;
}

export interface ImportReading {
  states: ReadonlyMap<string, MarkState | null>;
  ratingScale: RatingScale | null;
  dateOrder: DateOrder | null;
  calendar: ImportCalendar;
}

/** All that an import holds on one title. */
export interface ImportClaim {
  state: MarkState | null;
  markedOn: string | null;
  rating: number | null;
  ratedOn: string | null;
  /** The user typed it in the review, so it needs no date to win. */
  isRatingChosen: boolean;
  watchedOn: string | null;
  isPrivate: boolean;
}

const PROGRESS: Record<MarkState, number> = {
  skipped: 1,
  watchlist: 2,
  watching: 3,
  reading: 3,
  watched: 4,
};

/** An import only ever moves a title up this order. */
export const progressOfState = (state: MarkState | null): number => (state ? PROGRESS[state] : 0);

/** Null for a value that is off the scale. */
export function ratingOutOfTen(value: number, scale: number): number | null {
  return value >= 0 && value <= scale ? Math.max(1, Math.round((value * 10) / scale)) : null;
}

export function ratingOfFact(fact: ImportFact, scale: RatingScale | null): number | null {
  if (fact.bareRating === undefined) return fact.rating ?? null;
  return ratingOutOfTen(fact.bareRating, scale ?? 10);
}

function stateOfFact(fact: ImportFact, isRated: boolean, reading: ImportReading): MarkState | null {
  if (fact.isExact) return fact.state ?? null;
  // A rated book that is being read again stays on that shelf.
  if (isRated && fact.state !== 'watching' && fact.state !== 'reading') return 'watched';
  return fact.state ?? reading.states.get(fact.group ?? '') ?? null;
}

function claimOfRow({ facts, edits }: ImportEvidence, reading: ImportReading): ImportClaim {
  const { calendar, dateOrder } = reading;
  const read = (time: ImportTime | undefined): string | null => {
    const text = typeof time === 'object' ? time[dateOrder ?? 'dayFirst'] : time;
    const day = text ? calendar.pastDayOf(text) : null;
    return day && text!.includes('T') ? text! : day;
  };
  const claims = facts.map((fact): ImportClaim => {
    const rating = ratingOfFact(fact, reading.ratingScale);
    const watchedOn = read(fact.watchedOn);
    return {
      state: stateOfFact(fact, rating !== null, reading),
      markedOn: read(fact.markedOn),
      rating,
      ratedOn: rating === null ? null : read(fact.ratedOn),
      isRatingChosen: false,
      watchedOn: watchedOn && calendar.pastDayOf(watchedOn),
      isPrivate: fact.isPrivate ?? false,
    };
  });
  const claim = claims.reduce(joinClaims);
  if (edits.rating !== undefined) {
    Object.assign(claim, { rating: edits.rating, ratedOn: null, isRatingChosen: !!edits.rating });
  }
  if (edits.state !== undefined && edits.state !== claim.state) {
    Object.assign(claim, { state: edits.state, markedOn: null, watchedOn: null });
  }
  return claim;
}

const isNoEarlier = (time: string | null, other: string | null): boolean =>
  (time ?? '') >= (other ?? '');

/** The furthest state and the newest rating. Of two ratings on one day, the later record wins. */
function joinClaims(first: ImportClaim, next: ImportClaim): ImportClaim {
  const lead = progressOfState(next.state) - progressOfState(first.state);
  const marked = lead > 0 || (!lead && isNoEarlier(next.markedOn, first.markedOn)) ? next : first;
  const isNewer = !first.isRatingChosen && isNoEarlier(next.ratedOn, first.ratedOn);
  const rated = next.rating !== null && (next.isRatingChosen || isNewer) ? next : first;
  return {
    state: marked.state,
    markedOn: marked.markedOn,
    rating: rated.rating,
    ratedOn: rated.ratedOn,
    isRatingChosen: rated.isRatingChosen,
    watchedOn: isNoEarlier(next.watchedOn, first.watchedOn) ? next.watchedOn : first.watchedOn,
    isPrivate: first.isPrivate || next.isPrivate,
  };
}

/** `rows` are all of one title. With no date order chosen, dates are read day first. */
export function claimOfRows(
  rows: ImportEvidence[],
  mediaType: MediaType,
  reading: ImportReading,
): ImportClaim {
  const claim = rows.map(row => claimOfRow(row, reading)).reduce(joinClaims);
  const isInProgress = claim.state === 'watching' || claim.state === 'reading';
  return isInProgress ? { ...claim, state: inProgressState(mediaType) } : claim;
}
