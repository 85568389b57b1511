import {
  builtInPosition,
  isBuiltInList,
  listsApi,
  markAfterMove,
  newItemPosition,
  placeAfter,
  stateFits,
  type EditStamp,
  type ListMove,
  type Mark,
} from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { invalid } from '../http/errors';
import type { Router } from '../http/router';
import { applyOnce } from '../library/change-library';
import { readMark, selectMarks, writeMarks, type LibraryWriter } from '../library/mark-rows';
import type { Services } from '../services';
import { addItems, placeItems, readItems, removeItems } from './item-rows';
import { applyListEdit } from './list-routes';
import { requireList } from './list-rows';

async function moveTitle(
  writer: LibraryWriter,
  titleId: string,
  { to, from }: ListMove,
  at: string,
): Promise<Mark> {
  const { tx, userId } = writer;
  if (to && !isBuiltInList(to)) {
    await requireList(tx, userId, to);
    await addItems(writer, to, [{ id: titleId, position: newItemPosition(at) }], at);
  }
  if (from && !isBuiltInList(from)) {
    // A move still arrives if the list that it came from has since been deleted.
    if (!to) await requireList(tx, userId, from);
    await removeItems(writer, from, [titleId], at);
  }
  const before = await readMark(tx, userId, titleId);
  const after = markAfterMove(before, { to, from }, at);
  if (after !== before) await writeMarks(writer, [after]);
  return after;
}

async function reorderTitle(
  writer: LibraryWriter,
  listId: string,
  { titleId, afterId }: { titleId: string; afterId: string | null },
  at: string,
): Promise<void> {
  const { tx, userId } = writer;
  if (!isBuiltInList(listId)) {
    await requireList(tx, userId, listId);
    const items = await readItems(tx, userId, listId);
    return placeItems(writer, listId, placeAfter(items, titleId, afterId), at);
  }
  const stored = await selectMarks(tx, userId, sql`and state = ${listId}`);
  const marks = new Map(stored.map(({ mark }) => [mark.titleId, mark]));
  const items = stored.map(({ mark }) => ({ id: mark.titleId, position: builtInPosition(mark) }));
  await writeMarks(
    writer,
    placeAfter(items, titleId, afterId).map(({ id, position }) => ({
      ...marks.get(id)!,
      position,
    })),
  );
}

export function itemRoutes(router: Router, services: Services): void {
  const { catalog } = services;
  const applyMove = (
    userId: string,
    stamp: EditStamp,
    titleId: string,
    move: ListMove,
  ): Promise<Mark> =>
    applyOnce(services, userId, stamp, {
      repeat: tx => readMark(tx, userId, titleId),
      apply: (writer, at) => moveTitle(writer, titleId, move, at),
    });

  router.add(listsApi.addItem, async ({ user, params: { listId, titleId }, body }) => {
    const title = await catalog.require(titleId, user.id);
    if (isBuiltInList(listId) && !stateFits(listId, title.mediaType)) {
      throw invalid('listId', 'Use reading for a book, and watching for a film or a show.');
    }
    if (body.fromListId === listId) throw invalid('fromListId', 'Name a different list.');
    return applyMove(user.id, body, title.id, { to: listId, from: body.fromListId });
  });

  router.add(listsApi.removeItem, async ({ user, params: { listId, titleId }, query }) => {
    const title = await catalog.require(titleId, user.id);
    return applyMove(user.id, query, title.id, { from: listId });
  });

  router.add(listsApi.reorderItem, async ({ user, params: { listId, titleId }, body }) => {
    const title = await catalog.require(titleId, user.id);
    const afterId = body.afterId && (catalog.get(body.afterId)?.id ?? body.afterId);
    return applyListEdit(services, user.id, body, (writer, at) =>
      reorderTitle(writer, listId, { titleId: title.id, afterId }, at),
    );
  });
}
