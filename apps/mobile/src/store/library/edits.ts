import {
  applyMarkEdit,
  revertMarkChange,
  type EditStamp,
  type Mark,
  type MarkChange,
  type MarkEdit,
  type TitleSummary,
} from '@twinpicks/core';
import { markOf, type Library } from './library';

export type MarkFields = Omit<MarkEdit, 'at'>;

/** Each carries the names that it needs to be shown, since the cache may be gone when it is read. */
export type EditContent =
  | { kind: 'mark'; title: TitleSummary; fields: MarkFields }
  | { kind: 'undo'; title: TitleSummary; undoneOpId: string; change: MarkChange };

export type LibraryEdit = EditStamp & EditContent;

/**
 * Shows an edit in a draft. Applying one twice equals applying it once: after a lost reply, a pull
 * can bring its effect while it still waits.
 */
export function applyEdit(library: Library, edit: LibraryEdit): void {
  const { title } = edit;
  if (!library.titles.has(title.id)) library.titles.set(title.id, title);
  const mark = markOf(library, title.id);
  library.marks.set(
    title.id,
    edit.kind === 'mark'
      ? applyMarkEdit(mark, { ...edit.fields, at: edit.at })
      : revertMarkChange(mark, withTimesOf(mark, edit.change)),
  );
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
