import type { ImportRowEdit } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { notFound } from '../../http/errors';
import { lockImport, refusedNow, updateImport, type ImportKey } from '../import-store';
import type { StoredImport } from '../tables';
import { moveCount } from './counts';
import { isSavedRow, selectRows, writeRows, type StoredRow } from './stored-row';

function applyRowEdit(row: StoredRow, { titleId: chosenId, ...edit }: ImportRowEdit): StoredRow {
  const titleId = chosenId ?? row.titleId;
  const edits = { ...row.edits };
  if (chosenId) edits.isSkipped = false;
  // An answer about two ratings holds only for the title and rating that it was given for.
  if (titleId !== row.titleId || edit.rating !== undefined) delete edits.keepRating;
  if (edit.rating) edits.state = 'watched';
  Object.assign(edits, edit);
  const status = edits.isSkipped ? 'ignored' : titleId ? 'matched' : row.details.finding.status;
  return { ...row, titleId, edits, status };
}

/** Call in a transaction. `edit.titleId` must be a title that the user may see. */
export async function editRow(
  tx: Database,
  key: ImportKey,
  rowId: number,
  edit: ImportRowEdit,
): Promise<{ found: StoredImport; row: StoredRow }> {
  const found = await lockImport(tx, key);
  const [before] = await selectRows(tx, found.id, sql`and id = ${rowId}`);
  if (!before) throw notFound('That row');
  if (isSavedRow(before, found.savedRevision)) {
    throw refusedNow('already_saved', 'This row is saved. Undo the import to change it.');
  }
  const revision = found.revision + 1;
  const row = { ...applyRowEdit(before, edit), revision };
  await writeRows(tx, found.id, [row]);
  const counts = moveCount(found.counts, before.status, row.status);
  return { found: await updateImport(tx, found.id, { revision, counts }), row };
}
