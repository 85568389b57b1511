import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { mergeImportRows, type ImportEffects, type MarkChange } from '@twinpicks/core';
import chunk from 'lodash/chunk.js';
import type { UserRow } from '../../accounts/tables';
import { changeLibrary } from '../../library/change-library';
import { readMarks, writeMarks } from '../../library/mark-rows';
import { importList, type ImportedList } from '../../lists/imported-lists';
import type { Services } from '../../services';
import { lockImport, refusedNow, updateImport } from '../import-store';
import { pack } from '../packing';
import { readingOf } from '../review/reading';
import { importChanges, type StoredImport } from '../tables';
import type { MatchedRows } from './matched-rows';
import { OfferedLists } from './offered-lists';
import { mediaTypesOf } from './preview';

const MARKS_A_WRITE = 1000;

/** One step of a save, as its undo reads it back. */
export interface Step {
  marks?: MarkChange[];
  lists?: ImportedList[];
}

/** One transaction holds the marks, the lists, the record of both and the import's status. */
export async function saveImport(
  { db, catalog, clock }: Services,
  matchedRows: MatchedRows,
  user: UserRow,
  seen: StoredImport,
): Promise<{ found: StoredImport; saved: ImportEffects }> {
  const saved = { add: 0, change: 0, keep: 0, lists: 0 };
  if (seen.revision === seen.savedRevision) return { found: seen, saved };
  // Fills the cache first, as the embedded database serves nobody else during the transaction.
  await matchedRows.unsaved(db, seen);

  return changeLibrary(db, user.id, async writer => {
    const { tx } = writer;
    const found = await lockImport(tx, seen);
    const record = (step: Step): Promise<unknown> =>
      tx.insert(importChanges).values({ importId: found.id, packed: pack(step) });
    const unsaved = await matchedRows.unsaved(tx, found);
    const mediaTypeOf = await mediaTypesOf(catalog, unsaved.keys(), user.id, tx);
    const now = clock.now();
    const reading = readingOf(found, user.timeZone, now);
    const offered = new OfferedLists(found.lists);

    for (const titleIds of chunk([...unsaved.keys()], MARKS_A_WRITE)) {
      const marks: MarkChange[] = [];
      for (const before of await readMarks(tx, user.id, titleIds)) {
        const rows = unsaved.get(before.titleId)!;
        const merged = mergeImportRows(before, rows, mediaTypeOf(before.titleId), reading);
        if (merged.needsDateOrder) {
          const { example } = found.assumptions.dates!;
          throw refusedNow(
            'needs_date_order',
            `Say first whether ${example} has the day or the month first: a rating depends on it.`,
          );
        }
        saved[merged.effect]++;
        offered.add(before.titleId, rows);
        if (merged.after !== before) marks.push({ before, after: merged.after });
      }
      await writeMarks(
        writer,
        marks.map(({ after }) => after),
      );
      if (marks.length) await record({ marks });
      await yieldToRequests();
    }

    const lists: ImportedList[] = [];
    for (const list of offered.filled())
      lists.push(await importList(writer, list, now.toISOString()));
    if (lists.length) await record({ lists });
    const changes = { savedRevision: found.revision, savedAt: now, undoneAt: null };
    return {
      found: await updateImport(tx, found.id, { status: 'saved', ...changes }),
      saved: { ...saved, lists: lists.length },
    };
  });
}
