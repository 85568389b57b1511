import { libraryApi } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor, keysetPage } from '../http/paging';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { selectMarks } from './mark-rows';

const titleCursor = z.string();
const changeCursor = z.tuple([z.int(), z.string()]);

export function readRoutes(router: Router, { db, catalog, clock }: Services): void {
  router.add(libraryApi.marks, async ({ user, query: { state, limit, cursor } }) => {
    const rows = await selectMarks(
      db,
      user.id,
      sql`and ${state ? sql`state = ${state}` : sql`state is not null`}
          and title_id > ${decodeCursor(titleCursor, cursor) ?? ''}
          order by title_id limit ${limit + 1}`,
    );
    return keysetPage(
      rows.map(row => row.mark),
      limit,
      mark => mark.titleId,
    );
  });

  router.add(libraryApi.changes, async ({ user, query: { since, limit, cursor } }) => {
    const now = clock.now().toISOString();
    if (since && since < user.libraryRestoredVersion) {
      return { items: [], nextCursor: null, version: 0, now };
    }
    const [version, titleId] = decodeCursor(changeCursor, cursor) ?? [since + 1, ''];
    const rows = await selectMarks(
      db,
      user.id,
      sql`and (version, title_id) > (${version}, ${titleId})
          order by version, title_id limit ${limit + 1}`,
    );
    const { items, nextCursor } = keysetPage(rows, limit, row => [row.version, row.mark.titleId]);
    const titles = await catalog.find(
      items.map(row => row.mark.titleId),
      user.id,
    );
    return {
      items: items.flatMap(({ mark }) => {
        const title = titles.get(mark.titleId);
        return title ? [{ mark, title }] : [];
      }),
      nextCursor,
      // Read before the rows were, so no change up to it can have been missed.
      version: user.libraryVersion,
      now,
    };
  });
}
