import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { and, desc, eq, lt } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import { changeLibrary } from '../../library/change-library';
import { readMarks, writeMarks } from '../../library/mark-rows';
import { undoImportedList } from '../../lists/imported-lists';
import type { Services } from '../../services';
import { lockImport, updateImport } from '../import-store';
import { unpack } from '../packing';
import { importChanges, type StoredImport } from '../tables';
import { LaterSteps } from './later-steps';
import type { Step } from './save';

const LAST_POSITION = 2 ** 31 - 1;

/** Takes the steps of every save back, the last first. */
export async function undoImport(
  { db, clock }: Services,
  seen: StoredImport,
): Promise<{ found: StoredImport; restored: number }> {
  if (!seen.savedAt) return { found: seen, restored: 0 };
  return changeLibrary(db, seen.userId, async writer => {
    const { tx, userId } = writer;
    const { id } = await lockImport(tx, seen);
    const later = await LaterSteps.of(tx, seen);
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
        .map((mark, at) => later.revert(mark, marks[at]!, step.position))
        .filter((mark, at) => !isEqual(mark, current[at]));
      await writeMarks(writer, reverted);
      for (const { titleId } of reverted) restored.add(titleId);
    }
    await later.store(tx);
    await tx.delete(importChanges).where(ofImport);
    const changes = { savedRevision: null, savedAt: null, undoneAt: clock.now() };
    return {
      found: await updateImport(tx, id, { status: 'review', ...changes }),
      restored: restored.size,
    };
  });
}
