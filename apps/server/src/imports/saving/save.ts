import { setImmediate as yieldToRequests } from 'node:timers/promises';
import {
  mergeImportRows,
  revertMarkChange,
  type ImportEffects,
  type MarkChange,
} from '@twinpicks/core';
import { and, desc, eq, lt } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import type { UserRow } from '../../accounts/tables';
import { changeLibrary } from '../../library/change-library';
import { readMarks, writeMarks } from '../../library/mark-rows';
import { importList, undoImportedList, type ImportedList } from '../../lists/imported-lists';
import type { Services } from '../../services';
import { lockImport, refusedNow, updateImport } from '../import-store';
import { pack, unpack } from '../packing';
import { readingOf } from '../review/reading';
import { importChanges, type StoredImport } from '../tables';
import type { MatchedRows } from './matched-rows';
import { OfferedLists } from './offered-lists';
import { mediaTypesOf } from './preview';

const MARKS_A_WRITE = 1000;
const LAST_POSITION = 2 ** 31 - 1;

/** One step of a save, as its undo reads it back. */
interface Step {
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

/** Takes the steps of every save back, the last first. */
export async function undoImport(
  { db, clock }: Services,
  seen: StoredImport,
): Promise<{ found: StoredImport; restored: number }> {
  if (!seen.savedAt) return { found: seen, restored: 0 };
  return changeLibrary(db, seen.userId, async writer => {
    const { tx, userId } = writer;
    const { id } = await lockImport(tx, seen);
    const restored = new Set<string>();
    const ofImport = eq(importChanges.importId, id);
    for (let position = LAST_POSITION; ; await yieldToRequests()) {
      const [step] = await tx
        .select()
        .from(importChanges)
        .where(and(ofImport, lt(importChanges.position, position)))
        .orderBy(desc(importChanges.position))
        .limit(1);
      if (!step) break;
      position = step.position;
      const { marks = [], lists = [] } = unpack<Step>(step.packed);
      for (const list of lists.toReversed()) await undoImportedList(writer, list);
      const current = await readMarks(
        tx,
        userId,
        marks.map(({ after }) => after.titleId),
      );
      const reverted = current
        .map((mark, at) => revertMarkChange(mark, marks[at]!))
        .filter((mark, at) => mark !== current[at]);
      await writeMarks(writer, reverted);
      for (const { titleId } of reverted) restored.add(titleId);
    }
    await tx.delete(importChanges).where(ofImport);
    const changes = { savedRevision: null, savedAt: null, undoneAt: clock.now() };
    return {
      found: await updateImport(tx, id, { status: 'review', ...changes }),
      restored: restored.size,
    };
  });
}
