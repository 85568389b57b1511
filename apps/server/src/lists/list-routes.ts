import { listsApi, OK, placeAfter, type EditStamp } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import type { Router } from '../http/router';
import { applyOnce } from '../library/change-library';
import type { LibraryWriter } from '../library/mark-rows';
import type { Services } from '../services';
import { givenPlacements } from './item-rows';
import { insertList, isList, readLists, requireList, updatedBy } from './list-rows';
import { lists } from './tables';

export function applyListEdit(
  services: Services,
  userId: string,
  stamp: EditStamp,
  apply: (writer: LibraryWriter, at: string) => Promise<void>,
): Promise<typeof OK> {
  return applyOnce(services, userId, stamp, {
    repeat: () => OK,
    apply: async (writer, at) => {
      await apply(writer, at);
      return OK;
    },
  });
}

export function listRoutes(router: Router, services: Services): void {
  router.add(listsApi.create, ({ user, body }) =>
    applyListEdit(services, user.id, body, (writer, at) => insertList(writer, body, at)),
  );

  router.add(listsApi.rename, ({ user, params: { listId }, body }) =>
    applyListEdit(services, user.id, body, async ({ tx }, at) => {
      const { namedAt } = await requireList(tx, user.id, listId);
      if (new Date(at) < namedAt) return;
      await tx
        .update(lists)
        .set({ name: body.name, namedAt: new Date(at), updatedAt: updatedBy(at) })
        .where(isList(user.id, listId));
    }),
  );

  router.add(listsApi.reorder, ({ user, params: { listId }, body }) =>
    applyListEdit(services, user.id, body, async ({ tx }) => {
      await requireList(tx, user.id, listId);
      const placements = placeAfter(await readLists(tx, user.id), listId, body.afterId);
      await tx.execute(
        sql`update ${lists} set position = given.position from ${givenPlacements(placements)}
            where user_id = ${user.id} and lists.id = given.id::uuid`,
      );
    }),
  );

  router.add(listsApi.delete, ({ user, params: { listId }, query }) =>
    applyListEdit(services, user.id, query, async ({ tx }) => {
      await requireList(tx, user.id, listId);
      await tx.delete(lists).where(isList(user.id, listId));
    }),
  );
}
