import type { TitleSummary } from '@twinpicks/core';
import { editMark, undoMarkEdit, type MarkFields, type MarkReceipt } from '@/store/library';
import { toast } from '@/store/overlays';

/** Tells the user when an edit could not be stored, and then resolves null. */
export function reportingFailure<Result>(edit: Promise<Result>): Promise<Result | null> {
  return edit.catch(() => {
    toast("That wasn't saved. Free some space on this device and try again.", { isError: true });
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
