import type { ImportRow, MarkState, MediaType } from '@twinpicks/core';
import { stateLabel } from '@/utils/wording';

function describeMark(
  { state, rating }: { state: MarkState | null; rating: number | null },
  mediaType: MediaType,
): string {
  return [state ? stateLabel(state, mediaType) : 'Not marked', rating && `${rating}/10`]
    .filter(Boolean)
    .join(', ');
}

/** What saving does to a matched row, or why a row is not matched. */
export function describeRow(row: ImportRow): string {
  if (row.isSkipped) return 'Skipped by you.';
  if (!row.title) return row.reason ?? 'Not matched.';
  const { mediaType } = row.title;
  if (!row.outcome) return `${row.isSaved ? 'Saved: ' : ''}${describeMark(row, mediaType)}`;

  const { effect, before, after, conflict } = row.outcome;
  const [was, becomes] = [describeMark(before, mediaType), describeMark(after, mediaType)];
  if (conflict?.kept === null)
    return `Your ${conflict.stored}/10, or the imported ${conflict.imported}?`;
  if (effect === 'add') return `New: ${becomes}`;
  if (effect === 'keep') return after.state ? `Stays: ${becomes}` : 'Not marked';
  return was === becomes ? `${becomes}, with its date` : `${was} → ${becomes}`;
}
