import type { ImportClaim, Mark } from '@twinpicks/core';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { ImportedList } from '../../lists/imported-lists';
import { pack, unpack } from '../packing';
import { importChanges, imports } from '../tables';

export interface SavedMark {
  before: Mark;
  /** Absent where the import only repeated what was stored. */
  after?: Mark;
  claim?: ImportClaim;
}

export interface SavedList extends ImportedList {
  /** All that the import put forward, whether or not the list held them already. */
  titleIds?: string[];
}

/** One step of a save, for its undo. The first release stored no `at`, `claim` or `titleIds`. */
export interface Step {
  at?: string;
  marks?: SavedMark[];
  lists?: SavedList[];
}

export type StepKey = Pick<typeof importChanges.$inferSelect, 'importId' | 'position'>;

const isStep = ({ importId, position }: StepKey): ReturnType<typeof and> =>
  and(eq(importChanges.importId, importId), eq(importChanges.position, position));

export async function addStep(tx: Database, importId: string, step: Step): Promise<void> {
  await tx.insert(importChanges).values({ importId, packed: pack(step) });
}

/** The steps of all a user's imports, in the order in which they were saved. */
export function listSteps(tx: Database, userId: string): Promise<StepKey[]> {
  return tx
    .select({ importId: importChanges.importId, position: importChanges.position })
    .from(importChanges)
    .innerJoin(imports, eq(imports.id, importChanges.importId))
    .where(eq(imports.userId, userId))
    .orderBy(importChanges.position);
}

/** Empty where its import has been discarded meanwhile. */
export async function readStep(tx: Database, key: StepKey): Promise<Step> {
  const [row] = await tx.select().from(importChanges).where(isStep(key));
  return row ? unpack<Step>(row.packed) : {};
}

export async function replaceStep(tx: Database, key: StepKey, step: Step): Promise<void> {
  await tx
    .update(importChanges)
    .set({ packed: pack(step) })
    .where(isStep(key));
}
