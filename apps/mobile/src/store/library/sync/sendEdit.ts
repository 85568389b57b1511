import {
  libraryApi,
  listsApi,
  rankApi,
  type EditStamp,
  type Mark,
  type TitleSummary,
} from '@twinpicks/core';
import { callApi, hasStatus, type CallOptions } from '@/services/api';
import { applyEdit, type LibraryEdit, type ListEditContent } from '../edits';
import type { Replica } from './Replica';

type Confirmation = [sent: TitleSummary, mark: Mark];

/** Sends one edit, and puts its effect in the replica. The server's marks have the last word. */
export async function sendEdit(
  edit: LibraryEdit,
  replica: Replica,
  options: CallOptions,
): Promise<void> {
  const confirmations = await request(edit, { opId: edit.opId, at: edit.at }, options);
  if (edit.kind !== 'mark' && edit.kind !== 'undo') {
    replica.change(({ library }) => applyEdit(library, edit));
  }
  replica.put(
    confirmations.map(([sent, mark]) => {
      // The reply's id differs where the edit named an alias.
      const id = mark.titleId;
      return { title: replica.confirmed.library.titles.get(id) ?? { ...sent, id }, mark };
    }),
  );
}

async function request(
  edit: LibraryEdit,
  stamp: EditStamp,
  options: CallOptions,
): Promise<Confirmation[]> {
  switch (edit.kind) {
    case 'mark': {
      const input = { params: { titleId: edit.title.id }, body: { ...stamp, ...edit.fields } };
      return [[edit.title, await callApi(libraryApi.putMark, input, options)]];
    }
    case 'undo': {
      const body = { ...stamp, undoneOpId: edit.undoneOpId };
      const input = { params: { titleId: edit.title.id }, body };
      return [[edit.title, await callApi(libraryApi.undoMark, input, options)]];
    }
    case 'matchup': {
      const body = { ...stamp, winnerId: edit.winner.id, loserId: edit.loser.id };
      const { winner, loser } = await callApi(rankApi.record, { body }, options);
      return [
        [edit.winner, winner],
        [edit.loser, loser],
      ];
    }
    case 'addTitle': {
      const params = { listId: edit.list.id, titleId: edit.title.id };
      const body = { ...stamp, fromListId: edit.fromListId };
      return [[edit.title, await callApi(listsApi.addItem, { params, body }, options)]];
    }
    case 'removeTitle': {
      const params = { listId: edit.list.id, titleId: edit.title.id };
      return [[edit.title, await callApi(listsApi.removeItem, { params, query: stamp }, options)]];
    }
    default:
      await requestWithoutMarks(edit, stamp, options);
      return [];
  }
}

function requestWithoutMarks(
  edit: Exclude<ListEditContent, { kind: 'addTitle' | 'removeTitle' }>,
  stamp: EditStamp,
  options: CallOptions,
): Promise<unknown> {
  const { id, name } = edit.list;
  const params = { listId: id };
  switch (edit.kind) {
    case 'createList':
      return callApi(listsApi.create, { body: { ...stamp, id, name } }, options);
    case 'renameList':
      return callApi(listsApi.rename, { params, body: { ...stamp, name } }, options);
    case 'deleteList':
      return callApi(listsApi.delete, { params, query: stamp }, options).catch((error: unknown) => {
        // Another device deleted it first, which is what was wanted.
        if (!hasStatus(error, 404)) throw error;
      });
    case 'reorderList': {
      const body = { ...stamp, afterId: edit.afterId };
      return callApi(listsApi.reorder, { params, body }, options);
    }
    case 'reorderTitle': {
      const body = { ...stamp, afterId: edit.afterId };
      const input = { params: { ...params, titleId: edit.title.id }, body };
      return callApi(listsApi.reorderItem, input, options);
    }
  }
}
