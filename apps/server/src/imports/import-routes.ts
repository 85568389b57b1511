import { importsApi, OK } from '@twinpicks/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor, keysetPage } from '../http/paging';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { createImport } from './create-import';
import { FileReaders } from './files';
import { lockImport, presentImport, readImport, refusedNow, updateImport } from './import-store';
import { ROW_EDITS, UPLOADS } from './limits';
import { applyChoices } from './review/configure';
import { resumeIfStalled, startMatching } from './review/matching-job';
import { imports } from './tables';

const position = z.tuple([z.iso.datetime().regex(/^[12]/), z.uuid()]);

export function importRoutes(router: Router, services: Services): void {
  const { db } = services;
  const readers = new FileReaders();

  router.add(
    importsApi.create,
    async ({ user, query, bytes }) => {
      const created = await createImport(services, readers, user.id, { query, bytes });
      await startMatching(services, created.id, created.records);
      return presentImport(await readImport(db, created));
    },
    { limit: UPLOADS },
  );

  router.add(importsApi.all, async ({ user, query }) => {
    const after = decodeCursor(position, query.cursor);
    const isOlder =
      after && sql`(${imports.createdAt}, ${imports.id}) < (${after[0]}, ${after[1]})`;
    const found = await db
      .select()
      .from(imports)
      .where(and(eq(imports.userId, user.id), isOlder))
      .orderBy(desc(imports.createdAt), desc(imports.id))
      .limit(query.limit + 1);
    for (const each of found) await resumeIfStalled(services, each);
    return keysetPage(found.map(presentImport), query.limit, last => [last.createdAt, last.id]);
  });

  router.add(importsApi.one, async ({ user, params }) => {
    const found = await readImport(db, { userId: user.id, id: params.id });
    await resumeIfStalled(services, found);
    return presentImport(found);
  });

  router.add(
    importsApi.configure,
    ({ user, params, body }) =>
      db.transaction(async tx => {
        const found = await lockImport(tx, { userId: user.id, id: params.id });
        if (found.savedAt)
          throw refusedNow('already_saved', 'This import is saved. Undo it to change this.');
        const changes = { ...applyChoices(found, body), revision: found.revision + 1 };
        return presentImport(await updateImport(tx, found.id, changes));
      }),
    { limit: ROW_EDITS },
  );

  router.add(importsApi.discard, async ({ user, params }) => {
    const { id } = await readImport(db, { userId: user.id, id: params.id });
    await db.delete(imports).where(eq(imports.id, id));
    return OK;
  });
}
