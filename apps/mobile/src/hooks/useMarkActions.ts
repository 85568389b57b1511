import type { TitleSummary } from '@twinpicks/core';
import {
  editMark,
  undoMarkEdit,
  useLibraryStore,
  type MarkFields,
  type MarkReceipt,
} from '@/store/library';

/** Tells the user when an edit could not be stored, and then resolves null. */
export function reportingFailure<Result>(edit: Promise<Result>): Promise<Result | null> {
  return edit.catch(() => {
    useLibraryStore.setState({ hasSaveFailed: true });
    return null;
  });
}

const actions = {
  /** A field that is left out is kept, and null clears it. A rating also marks the title watched. */
  mark: (title: TitleSummary, fields: MarkFields): Promise<MarkReceipt | null> =>
    reportingFailure(editMark(title, fields)),
  undo: async (receipt: MarkReceipt): Promise<boolean> =>
    (await reportingFailure(undoMarkEdit(receipt))) !== null,
};

/** They work offline and never reject. The object and its functions never change. */
export function useMarkActions(): typeof actions {
  return actions;
}
