import { importsApi, type EndpointReply } from '@twinpicks/core';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { UserRow } from '../accounts/tables';
import { decodeCursor, keysetPage } from '../http/paging';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { readImport, refusedNow } from './import-store';
import { MOST_OWN_TITLES, ROW_EDITS } from './limits';
import { editRow } from './review/edit-row';
import { OwnTitles } from './review/own-titles';
import { presentRows } from './review/present-rows';
import { selectRows } from './review/stored-row';
import type { MatchedRows } from './saving/matched-rows';
import { previewImport } from './saving/preview';

export function rowRoutes(router: Router, services: Services, matchedRows: MatchedRows): void {
  const { db, catalog } = services;

  async function presentEdit(
    user: UserRow,
    { found, row }: Awaited<ReturnType<typeof editRow>>,
  ): Promise<EndpointReply<typeof importsApi.editRow>> {
    const [shown] = await presentRows(services, user, found, [row]);
    return { row: shown!, counts: found.counts };
  }

  router.add(
    importsApi.rows,
    async ({ user, params, query: { status, effect, limit, cursor } }) => {
      const found = await readImport(db, { userId: user.id, id: params.id });
      const after = decodeCursor(z.int32().min(0).max(1e9), cursor) ?? 0;
      // Until the first review is ready, only some of its rows are written.
      if (!found.revision) return { items: [], nextCursor: null };

      const conditions: SQL[] = [sql`and id > ${after}`];
      if (status) conditions.push(sql`and status = ${status}`);
      if (effect) {
        const { rowIds } = await previewImport(services, matchedRows, user, found);
        const next = Int32Array.from(rowIds[effect].filter(id => id > after)).sort();
        conditions.push(sql`and id = any(${sql.param([...next.subarray(0, limit + 1)])}::int[])`);
      }
      if (!status && !effect) conditions.push(sql`and id <= ${after + limit + 1}`);
      const rest = sql`${sql.join(conditions, sql` `)} order by id limit ${limit + 1}`;
      const page = keysetPage(await selectRows(db, found.id, rest), limit, row => row.id);
      return { ...page, items: await presentRows(services, user, found, page.items) };
    },
  );

  router.add(
    importsApi.editRow,
    async ({ user, params: { id, rowId }, body }) => {
      const titleId = body.titleId && (await catalog.require(body.titleId, user.id)).id;
      const key = { userId: user.id, id };
      return presentEdit(
        user,
        await db.transaction(tx => editRow(tx, key, rowId, { ...body, titleId })),
      );
    },
    { limit: ROW_EDITS },
  );

  router.add(
    importsApi.addOwnTitle,
    async ({ user, params: { id, rowId }, body }) => {
      const edited = await db.transaction(async tx => {
        const ownTitles = await OwnTitles.of(tx, user.id);
        const titleId = ownTitles.add(body);
        if (!titleId) {
          throw refusedNow(
            'too_many_titles',
            `You can add at most ${MOST_OWN_TITLES} titles of your own.`,
          );
        }
        await ownTitles.store(tx);
        return editRow(tx, { userId: user.id, id }, rowId, { titleId });
      });
      return presentEdit(user, edited);
    },
    { limit: ROW_EDITS },
  );
}
