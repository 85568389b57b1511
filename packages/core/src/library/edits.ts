import type { Mark, MarkSource, MarkState } from './mark';

/** A field that is left out keeps its stored value, and null clears it. */
export interface MarkEdit {
  state?: MarkState | null;
  rating?: number | null;
  isPrivate?: boolean;
  source: MarkSource;
  /** As `Date.toISOString` writes it. */
  at: string;
}

const isCurrent = (at: string, storedAt: string | null): boolean => !storedAt || at >= storedAt;

function takesState(mark: Mark, state: MarkState | null, at: string): boolean {
  if (state === 'skipped' && mark.state && mark.state !== 'skipped') return false;
  // Had the two arrived in order, the skip would have been ignored.
  if (mark.state === 'skipped' && state && state !== 'skipped') return true;
  return isCurrent(at, mark.stateAt);
}

/** The mark after an edit. Where the edit changes nothing, the same object comes back. */
export function applyMarkEdit(mark: Mark, edit: MarkEdit): Mark {
  const { at, rating, isPrivate, source } = edit;
  const state = rating == null ? edit.state : 'watched';
  const changes: Partial<Mark> = {
    ...(state !== undefined &&
      takesState(mark, state, at) && {
        stateAt: at,
        ...(state !== mark.state && { state, source, position: null }),
      }),
    ...(rating !== undefined && isCurrent(at, mark.ratedAt) && { rating, ratedAt: at }),
    ...(isPrivate !== undefined && isCurrent(at, mark.privateAt) && { isPrivate, privateAt: at }),
  };
  if (!Object.keys(changes).length) return mark;
  return { ...mark, ...changes, updatedAt: at > mark.updatedAt ? at : mark.updatedAt };
}

export interface MarkChange {
  before: Mark;
  after: Mark;
}

/** Fields that are undone together, unless one of `witnesses` shows a later edit. */
const UNDO_GROUPS: { witnesses: (keyof Mark)[]; others: (keyof Mark)[] }[] = [
  { witnesses: ['state', 'stateAt'], others: ['source', 'position'] },
  { witnesses: ['rating', 'ratedAt'], others: [] },
  { witnesses: ['isPrivate', 'privateAt'], others: [] },
  { witnesses: ['watchedOn'], others: [] },
];

/** Takes a change back, and keeps every edit that was made since. */
export function revertMarkChange(current: Mark, { before, after }: MarkChange): Mark {
  const restored = UNDO_GROUPS.filter(
    ({ witnesses }) =>
      witnesses.some(field => before[field] !== after[field]) &&
      witnesses.every(field => current[field] === after[field]),
  ).flatMap(({ witnesses, others }) => [...witnesses, ...others]);
  if (!restored.length) return current;
  const reverted: Mark = {
    ...current,
    ...Object.fromEntries(restored.map(field => [field, before[field]])),
  };
  // A mark that stays must not come out of hiding because an earlier change was undone.
  if (current.isPrivate && reverted.state !== before.state) {
    Object.assign(reverted, { isPrivate: true, privateAt: current.privateAt });
  }
  reverted.updatedAt = [reverted.stateAt, reverted.ratedAt, reverted.privateAt].reduce<string>(
    (latest, time) => (time && time > latest ? time : latest),
    before.updatedAt,
  );
  return reverted;
}
