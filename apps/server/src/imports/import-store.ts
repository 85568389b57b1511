import type { ImportDetail } from '@twinpicks/core';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { HttpError, notFound } from '../http/errors';
import { imports, type StoredImport } from './tables';

/** Every route finds its import through here, so another user's is simply not found. */
export interface ImportKey {
  userId: string;
  id: string;
}

async function selectImport(
  db: Database,
  key: ImportKey,
  isLocked: boolean,
): Promise<StoredImport> {
  const query = db
    .select()
    .from(imports)
    .where(and(eq(imports.id, key.id), eq(imports.userId, key.userId)));
  const [found] = await (isLocked ? query.for('no key update') : query);
  if (!found) throw notFound('That import');
  return found;
}

export const readImport = (db: Database, key: ImportKey): Promise<StoredImport> =>
  selectImport(db, key, false);

export const refusedNow = (code: string, message: string): HttpError =>
  new HttpError(409, code, message);

export function requireReview(found: StoredImport): StoredImport {
  if (found.status === 'parsing')
    throw refusedNow('not_ready', 'This import is still being matched.');
  if (found.status === 'failed') throw refusedNow('failed', 'This import failed. Upload it again.');
  return found;
}

/** Holds an import that is in review or saved, so that changes to it take turns. */
export const lockImport = async (tx: Database, key: ImportKey): Promise<StoredImport> =>
  requireReview(await selectImport(tx, key, true));

export async function updateImport(
  db: Database,
  id: string,
  changes: Partial<StoredImport>,
): Promise<StoredImport> {
  const [updated] = await db.update(imports).set(changes).where(eq(imports.id, id)).returning();
  return updated!;
}

export function presentImport(found: StoredImport): ImportDetail {
  const { assumptions } = found;
  return {
    ...found,
    assumptions: { ...assumptions, states: assumptions.states.filter(group => group.records) },
    message: found.message ?? undefined,
    createdAt: found.createdAt.toISOString(),
    savedAt: found.savedAt?.toISOString() ?? null,
    undoneAt: found.undoneAt?.toISOString() ?? null,
  };
}
