import {
  BUILT_IN_LIST_NAMES,
  BUILT_IN_LISTS,
  builtInPosition,
  comparePlacements,
  isBuiltInList,
  listsApi,
  type BuiltInListId,
  type Mark,
  type Placement,
  type TitleList,
} from '@twinpicks/core';
import { z } from 'zod';
import { decodeCursor, keysetPage } from '../http/paging';
import type { Router } from '../http/router';
import type { Library } from '../library/libraries';
import type { Services } from '../services';
import { readItems, type ItemRow } from './item-rows';
import { readLists, requireList } from './list-rows';

const itemCursor = z.object({ id: z.string(), position: z.number() });

const BUILT_INS = BUILT_IN_LISTS.map((id, position): TitleList => ({
  id,
  name: BUILT_IN_LIST_NAMES[id],
  kind: id,
  position,
  revision: 0,
  updatedAt: new Date(0).toISOString(),
}));

function builtInItems(library: Library<Mark>, listId: BuiltInListId, after?: Placement): ItemRow[] {
  const items: ItemRow[] = [];
  for (const { mark } of library.entries.values()) {
    if (mark.state !== listId) continue;
    const addedAt = mark.stateAt ?? mark.updatedAt;
    const item = { id: mark.titleId, position: builtInPosition(mark), addedAt };
    if (!after || comparePlacements(item, after) > 0) items.push(item);
  }
  return items.sort(comparePlacements);
}

export function readRoutes(router: Router, { db, catalog, libraries }: Services): void {
  router.add(listsApi.all, async ({ user }) => {
    const custom = (await readLists(db, user.id)).map((list): TitleList => ({
      ...list,
      kind: 'custom',
      updatedAt: list.updatedAt.toISOString(),
    }));
    return { items: [...BUILT_INS, ...custom] };
  });

  router.add(listsApi.items, async ({ user, params: { listId }, query: { limit, cursor } }) => {
    const after = decodeCursor(itemCursor, cursor);
    if (!isBuiltInList(listId)) await requireList(db, user.id, listId);
    const rows = isBuiltInList(listId)
      ? builtInItems(await libraries.inFull(user), listId, after)
      : await readItems(db, user.id, listId, { after, limit: limit + 1 });
    const { items, nextCursor } = keysetPage(rows, limit, ({ id, position }) => ({ id, position }));
    const titles = await catalog.find(
      items.map(item => item.id),
      user.id,
    );
    return {
      items: items.flatMap(({ id, position, addedAt }) => {
        const title = titles.get(id);
        return title ? [{ title, position, addedAt: new Date(addedAt).toISOString() }] : [];
      }),
      nextCursor,
    };
  });
}
