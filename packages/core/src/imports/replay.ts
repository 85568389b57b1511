import { revertMarkChange, type Mark, type MarkChange } from '../library';
import type { ImportCalendar } from './calendar';
import type { ImportClaim } from './claim';
import { mergeClaim } from './merge';

/** What an import did to a mark, if anything, and all that it said of the title. */
export interface ImportedChange extends MarkChange {
  claim: ImportClaim;
  /** As of its save. */
  calendar: ImportCalendar;
}

function replay(later: ImportedChange, undone: MarkChange): MarkChange {
  const before = revertMarkChange(later.before, undone);
  const merge = (mark: Mark, isPrivate: boolean): Mark =>
    mergeClaim(mark, { ...later.claim, isPrivate }, null, later.calendar).after;
  const after = merge(revertMarkChange(later.after, undone), later.claim.isPrivate);
  // A mark that stays must not come out of hiding.
  const staysHidden = later.after.isPrivate && after.state !== before.state;
  return { before, after: staysHidden ? merge(after, true) : after };
}

/**
 * Takes one import's change out of a mark, and keeps what later imports said and the user did.
 * `replayed` are the later changes as they would have been without it, for their own undo.
 */
export function undoImportedChange(
  mark: Mark,
  undone: MarkChange,
  laterChanges: ImportedChange[],
): { mark: Mark; replayed: MarkChange[] } {
  let difference = undone;
  const replayed = laterChanges.map(later => {
    const change = replay(later, difference);
    difference = { before: change.after, after: later.after };
    return change;
  });
  const reverted = revertMarkChange(mark, difference);
  const staysInPlace = reverted.state === mark.state && reverted.position !== mark.position;
  return { mark: staysInPlace ? { ...reverted, position: mark.position } : reverted, replayed };
}
