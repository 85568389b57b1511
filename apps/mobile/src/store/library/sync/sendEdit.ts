import { libraryApi, type Mark, type TitleSummary } from '@twinpicks/core';
import { callApi, type CallOptions } from '@/services/api';
import type { LibraryEdit } from '../edits';
import type { Replica } from './Replica';

/** Sends one edit, and puts the server's answer in the replica. */
export async function sendEdit(
  edit: LibraryEdit,
  replica: Replica,
  options: CallOptions,
): Promise<void> {
  const stamp = { opId: edit.opId, at: edit.at };
  const confirm = (sent: TitleSummary, mark: Mark): void => {
    // The reply's id differs where the edit named an alias.
    const id = mark.titleId;
    replica.put([{ title: replica.confirmed.library.titles.get(id) ?? { ...sent, id }, mark }]);
  };

  switch (edit.kind) {
    case 'mark': {
      const input = { params: { titleId: edit.title.id }, body: { ...stamp, ...edit.fields } };
      return confirm(edit.title, await callApi(libraryApi.putMark, input, options));
    }
    case 'undo': {
      const body = { ...stamp, undoneOpId: edit.undoneOpId };
      const input = { params: { titleId: edit.title.id }, body };
      return confirm(edit.title, await callApi(libraryApi.undoMark, input, options));
    }
  }
}
