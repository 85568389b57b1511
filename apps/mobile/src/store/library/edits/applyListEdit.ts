import {
  isBuiltInList,
  markAfterMove,
  newItemPosition,
  newListPosition,
  placeAfter,
  type EditStamp,
  type ListMove,
} from '@twinpicks/core';
import { current, isDraft } from 'immer';
import { markOf, placementsIn, STALE_REVISION, type CustomList, type Library } from '../library';
import type { ListEditContent } from './types';

/** Walking a draft would make a draft of every entry. */
const snapshotOf = (library: Library): Library => (isDraft(library) ? current(library) : library);

function editedList(library: Library, listId: string, at: string): CustomList | undefined {
  const list = library.lists.get(listId);
  if (list) list.revision = STALE_REVISION;
  if (list && at > list.updatedAt) list.updatedAt = at;
  return list;
}

function moveTitle(library: Library, titleId: string, move: ListMove, at: string): void {
  if (move.to && !isBuiltInList(move.to)) {
    const items = editedList(library, move.to, at)?.items;
    if (!items) return;
    if (!items.has(titleId)) items.set(titleId, newItemPosition(at));
  }
  if (move.from) editedList(library, move.from, at)?.items.delete(titleId);
  const before = markOf(library, titleId);
  const after = markAfterMove(before, move, at);
  if (after !== before) library.marks.set(titleId, after);
}

export function applyListEdit(library: Library, edit: EditStamp & ListEditContent): void {
  const { at } = edit;
  const { id, name } = edit.list;
  switch (edit.kind) {
    case 'createList': {
      if (library.lists.has(id)) return;
      const others = [...snapshotOf(library).lists.values()];
      const position = Math.max(newListPosition(at), ...others.map(list => list.position + 1));
      const items = new Map<string, number>();
      library.lists.set(id, { id, name, position, items, revision: STALE_REVISION, updatedAt: at });
      return;
    }
    case 'renameList': {
      const list = editedList(library, id, at);
      if (list) list.name = name;
      return;
    }
    case 'deleteList':
      library.lists.delete(id);
      return;
    case 'reorderList':
      for (const moved of placeAfter([...snapshotOf(library).lists.values()], id, edit.afterId)) {
        const list = library.lists.get(moved.id);
        if (list) list.position = moved.position;
      }
      return;
    case 'addTitle':
      return moveTitle(library, edit.title.id, { to: id, from: edit.fromListId }, at);
    case 'removeTitle':
      return moveTitle(library, edit.title.id, { from: id }, at);
    case 'reorderTitle': {
      const before = snapshotOf(library);
      const items = editedList(library, id, at)?.items;
      for (const moved of placeAfter(placementsIn(before, id), edit.title.id, edit.afterId)) {
        if (items) items.set(moved.id, moved.position);
        else library.marks.set(moved.id, { ...markOf(before, moved.id), position: moved.position });
      }
    }
  }
}
