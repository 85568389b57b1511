import {
  applyMarkEdit,
  RECENT_MATCHUPS,
  revertMarkChange,
  type Mark,
  type MarkChange,
  type MatchupOutcome,
} from '@twinpicks/core';
import { markOf, type Library } from '../library';
import { applyListEdit } from './applyListEdit';
import type { LibraryEdit } from './types';

/**
 * Shows an edit in a draft. Applying one twice equals applying it once: after a lost reply, a pull
 * can bring its effect while it still waits.
 */
export function applyEdit(library: Library, edit: LibraryEdit): void {
  if (edit.kind === 'matchup') return applyMatchup(library, edit.opId, edit.outcome);
  if ('title' in edit && !library.titles.has(edit.title.id)) {
    library.titles.set(edit.title.id, edit.title);
  }
  if (edit.kind !== 'mark' && edit.kind !== 'undo') return applyListEdit(library, edit);
  const mark = markOf(library, edit.title.id);
  library.marks.set(
    edit.title.id,
    edit.kind === 'mark'
      ? applyMarkEdit(mark, { ...edit.fields, at: edit.at })
      : revertMarkChange(mark, withTimesOf(mark, edit.change)),
  );
}

function applyMatchup(library: Library, id: string, { winner, loser }: MatchupOutcome): void {
  for (const standing of [winner, loser]) {
    const mark = markOf(library, standing.titleId);
    if (mark.comparisons < standing.comparisons) {
      library.marks.set(standing.titleId, { ...mark, ...standing });
    }
  }
  if (library.matchups.some(matchup => matchup.id === id)) return;
  library.matchups.unshift({ id, winnerId: winner.titleId, loserId: loser.titleId });
  library.matchups.splice(RECENT_MATCHUPS);
}

/** The server may have moved the undone edit's time back, which must not pass for a later edit. */
function withTimesOf(current: Mark, { before, after }: MarkChange): MarkChange {
  const stored = { ...after };
  for (const field of ['stateAt', 'ratedAt', 'privateAt'] as const) {
    const time = current[field];
    if (time && after[field] !== before[field] && time < (after[field] ?? '')) stored[field] = time;
  }
  return { before, after: stored };
}
