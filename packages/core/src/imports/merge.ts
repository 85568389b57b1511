import type { MediaType } from '../catalog';
import type { Mark } from '../library';
import type { ImportCalendar } from './calendar';
import {
  claimOfRows,
  progressOfState,
  type ImportClaim,
  type ImportEvidence,
  type ImportReading,
} from './claim';
import type { ImportEffect, KeptRating } from './row';

export interface ImportMerge {
  claim: ImportClaim;
  /** The stored mark itself, where nothing is to be written. */
  after: Mark;
  effect: ImportEffect;
  conflict: { stored: number; imported: number; kept: KeptRating | null } | null;
  /** The rating that is kept depends on how the dates are read. */
  needsDateOrder: boolean;
}

type RatingVerdict = 'keep' | 'take' | 'ask';

function judgeRating(mark: Mark, claim: ImportClaim, calendar: ImportCalendar): RatingVerdict {
  if (claim.rating === null) return 'keep';
  const isSame = claim.rating === mark.rating;
  if (claim.isRatingChosen) return isSame ? 'keep' : 'take';
  // Also where the rating is the same, so that an import of the years between cannot win later.
  if (claim.ratedOn && mark.ratedAt) {
    return calendar.dayOf(claim.ratedOn) > calendar.dayOf(mark.ratedAt) ? 'take' : 'keep';
  }
  if (mark.rating === null) return 'take';
  return isSame ? 'keep' : 'ask';
}

export function effectOf(before: Mark, after: Mark): ImportEffect {
  if (!before.state && after.state) return 'add';
  const shown = ['state', 'rating', 'watchedOn', 'isPrivate'] as const;
  return shown.some(field => before[field] !== after[field]) ? 'change' : 'keep';
}

export function mergeClaim(
  mark: Mark,
  claim: ImportClaim,
  kept: KeptRating | null,
  calendar: ImportCalendar,
): ImportMerge {
  const { now } = calendar;
  const changes: Partial<Mark> = {};
  if (progressOfState(claim.state) > progressOfState(mark.state)) {
    const ownTime = claim.markedOn ? calendar.instantOf(claim.markedOn) : now;
    const stateAt = ownTime > (mark.stateAt ?? '') ? ownTime : now;
    Object.assign(changes, { state: claim.state, stateAt, source: 'import', position: null });
  }
  const verdict = judgeRating(mark, claim, calendar);
  if (verdict === 'take' || (verdict === 'ask' && kept === 'imported')) {
    const isChosenNow = claim.isRatingChosen || verdict === 'ask';
    changes.rating = claim.rating;
    changes.ratedAt = isChosenNow ? now : claim.ratedOn && calendar.instantOf(claim.ratedOn);
  }
  if (claim.watchedOn && claim.watchedOn > (mark.watchedOn ?? '')) {
    changes.watchedOn = claim.watchedOn;
  }
  if (claim.isPrivate && !mark.isPrivate)
    Object.assign(changes, { isPrivate: true, privateAt: now });

  const updatedAt = [changes.stateAt, changes.ratedAt, changes.privateAt].reduce<string>(
    (latest, time) => (time && time > latest ? time : latest),
    mark.updatedAt,
  );
  const after = Object.keys(changes).length ? { ...mark, ...changes, updatedAt } : mark;
  const conflict =
    verdict === 'ask' ? { stored: mark.rating!, imported: claim.rating!, kept } : null;
  return { claim, after, effect: effectOf(mark, after), conflict, needsDateOrder: false };
}

const hasTwoReadings = ({ facts }: ImportEvidence): boolean =>
  facts.some(fact =>
    [fact.markedOn, fact.ratedOn, fact.watchedOn].some(t => typeof t === 'object'),
  );

/** What saving does to one mark. `rows` are all the rows that are matched to its title. */
export function mergeImportRows(
  mark: Mark,
  rows: ImportEvidence[],
  mediaType: MediaType,
  reading: ImportReading,
): ImportMerge {
  const kept = rows.findLast(row => row.edits.keepRating)?.edits.keepRating ?? null;
  const merge = (claim: ImportClaim): ImportMerge =>
    mergeClaim(mark, claim, kept, reading.calendar);
  const first = merge(claimOfRows(rows, mediaType, reading));
  if (reading.dateOrder || !rows.some(hasTwoReadings)) return first;

  // Only what both readings agree on is stored.
  const second = merge(claimOfRows(rows, mediaType, { ...reading, dateOrder: 'monthFirst' }));
  const agreed = (field: 'markedOn' | 'ratedOn' | 'watchedOn'): string | null =>
    first.claim[field] === second.claim[field] ? first.claim[field] : null;
  const { rating } = first.after;
  const settled = merge({
    ...first.claim,
    markedOn: agreed('markedOn'),
    ratedOn: agreed('ratedOn'),
    watchedOn: agreed('watchedOn'),
  });
  const after = { ...settled.after, rating };
  if (settled.after.rating !== rating) after.ratedAt = rating === mark.rating ? mark.ratedAt : null;
  return {
    claim: settled.claim,
    after: settled.after === mark && rating === mark.rating ? mark : after,
    effect: effectOf(mark, after),
    conflict: first.conflict,
    needsDateOrder: rating !== second.after.rating,
  };
}
