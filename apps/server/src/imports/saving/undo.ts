import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { effectOf } from '@twinpicks/core';
import { eq } from 'drizzle-orm';
import dropWhile from 'lodash/dropWhile.js';
import partition from 'lodash/partition.js';
import type { UserRow } from '../../accounts/tables';
import { changeLibrary } from '../../library/change-library';
import { readMarks, writeMarks } from '../../library/mark-rows';
import { undoImportedList } from '../../lists/imported-lists';
import type { Services } from '../../services';
import { lockImport, updateImport } from '../import-store';
import { importChanges, type StoredImport } from '../tables';
import { LaterSteps } from './later-steps';
import { listSteps, readStep, type StepKey } from './steps';

/** Takes the steps of every save back, the last first. */
export async function undoImport(
  { db, clock }: Services,
  user: UserRow,
  seen: StoredImport,
): Promise<{ found: StoredImport; restored: number }> {
  if (!seen.savedAt) return { found: seen, restored: 0 };
  return changeLibrary(db, user.id, async writer => {
    const { tx } = writer;
    const { id } = await lockImport(tx, seen);
    const isOwn = (key: StepKey): boolean => key.importId === id;
    const sinceFirst = dropWhile(await listSteps(tx, user.id), key => !isOwn(key));
    const [own, others] = partition(sinceFirst, isOwn);
    const later = await LaterSteps.read(tx, others, user.timeZone, clock.now());
    const restored = new Set<string>();

    for (const key of own.toReversed()) {
      const { marks = [], lists = [] } = await readStep(tx, key);
      for (const list of lists.toReversed()) {
        await undoImportedList(writer, later.takeOver(list, key.position));
      }
      const changes = marks.flatMap(({ before, after }) => (after ? { before, after } : []));
      const titleIds = changes.map(({ after }) => after.titleId);
      const reverted = (await readMarks(tx, user.id, titleIds)).flatMap((current, at) => {
        const mark = later.revert(current, changes[at]!, key.position);
        if (effectOf(current, mark) !== 'keep') restored.add(mark.titleId);
        return mark === current ? [] : mark;
      });
      await writeMarks(writer, reverted);
      await yieldToRequests();
    }
    await later.store(tx);
    await tx.delete(importChanges).where(eq(importChanges.importId, id));
    const changes = { savedRevision: null, savedAt: null, undoneAt: clock.now() };
    return {
      found: await updateImport(tx, id, { status: 'review', ...changes }),
      restored: restored.size,
    };
  });
}
