import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { mergeImportRows, type ImportEffects } from '@twinpicks/core';
import chunk from 'lodash/chunk.js';
import type { UserRow } from '../../accounts/tables';
import { changeLibrary } from '../../library/change-library';
import { readMarks, writeMarks } from '../../library/mark-rows';
import { importList } from '../../lists/imported-lists';
import type { Services } from '../../services';
import { lockImport, refusedNow, updateImport } from '../import-store';
import { readingOf } from '../review/reading';
import type { StoredImport } from '../tables';
import type { MatchedRows } from './matched-rows';
import { OfferedLists } from './offered-lists';
import { mediaTypesOf } from './preview';
import { addStep, type SavedList, type SavedMark } from './steps';

const MARKS_A_WRITE = 1000;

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
    const unsaved = await matchedRows.unsaved(tx, found);
    const mediaTypeOf = await mediaTypesOf(catalog, unsaved.keys(), user.id, tx);
    const now = clock.now();
    const at = now.toISOString();
    const reading = readingOf(found, user.timeZone, now);
    const offered = new OfferedLists(found.lists);

    for (const titleIds of chunk([...unsaved.keys()], MARKS_A_WRITE)) {
      const marks: SavedMark[] = [];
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
        const { after, claim } = merged;
        marks.push({ before, after: after === before ? undefined : after, claim });
      }
      await writeMarks(
        writer,
        marks.flatMap(({ after }) => after ?? []),
      );
      await addStep(tx, found.id, { at, marks });
      await yieldToRequests();
    }

    const lists: SavedList[] = [];
    for (const list of offered.filled()) {
      lists.push({ ...(await importList(writer, list, at)), titleIds: list.titleIds });
    }
    if (lists.length) await addStep(tx, found.id, { at, lists });
    const changes = { savedRevision: found.revision, savedAt: now, undoneAt: null };
    return {
      found: await updateImport(tx, found.id, { status: 'saved', ...changes }),
      saved: { ...saved, lists: lists.length },
    };
  });
}
