import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { revertMarkChange, type Mark, type MarkChange } from '@twinpicks/core';
import { and, eq, gt, ne } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { pack, unpack } from '../packing';
import { importChanges, imports, type StoredImport } from '../tables';
import type { Step } from './save';

type StepKey = Pick<typeof importChanges.$inferSelect, 'importId' | 'position'>;

const isStep = ({ importId, position }: StepKey): ReturnType<typeof and> =>
  and(eq(importChanges.importId, importId), eq(importChanges.position, position));

const stateOf = ({ state, stateAt, source, position }: Mark): Partial<Mark> => ({
  state,
  stateAt,
  source,
  position,
});

/** The steps of the user's other imports since an import's first, read once for a whole undo. */
export class LaterSteps {
  private readonly byTitle = new Map<string, { position: number; change: MarkChange }[]>();
  private readonly steps = new Map<number, StepKey & { step: Step }>();
  private readonly changed = new Set<number>();

  static async of(tx: Database, { id, userId }: StoredImport): Promise<LaterSteps> {
    const later = new LaterSteps();
    const key = { importId: importChanges.importId, position: importChanges.position };
    const [first] = await tx
      .select(key)
      .from(importChanges)
      .where(eq(importChanges.importId, id))
      .orderBy(importChanges.position)
      .limit(1);
    if (!first) return later;
    const keys = await tx
      .select(key)
      .from(importChanges)
      .innerJoin(imports, eq(imports.id, importChanges.importId))
      .where(
        and(
          eq(imports.userId, userId),
          ne(imports.id, id),
          gt(importChanges.position, first.position),
        ),
      )
      .orderBy(importChanges.position);
    for (const found of keys) {
      const [row] = await tx.select().from(importChanges).where(isStep(found));
      if (row) later.add(found, unpack<Step>(row.packed));
      await yieldToRequests();
    }
    return later;
  }

  private add(key: StepKey, step: Step): void {
    this.steps.set(key.position, { ...key, step });
    for (const change of step.marks ?? []) {
      const { titleId } = change.after;
      this.byTitle.set(titleId, [
        ...(this.byTitle.get(titleId) ?? []),
        { position: key.position, change },
      ]);
    }
  }

  /**
   * Takes `undone` out of a mark and out of the later changes to it, so that their own undo does
   * not bring it back. A state that a later rating or viewing rests on passes to that import.
   */
  revert(mark: Mark, undone: MarkChange, position: number): Mark {
    let isStateKept = false;
    const without = (held: Mark): Mark => {
      const reverted = revertMarkChange(held, undone);
      return isStateKept && reverted !== held
        ? { ...reverted, ...stateOf(held), updatedAt: held.updatedAt }
        : reverted;
    };
    for (const later of this.byTitle.get(mark.titleId) ?? []) {
      if (later.position < position) continue;
      const { change } = later;
      const isBuiltOn = (['rating', 'ratedAt', 'watchedOn'] as const).some(
        field => change.before[field] !== change.after[field],
      );
      change.before = without(change.before);
      isStateKept ||= isBuiltOn;
      change.after = without(change.after);
      this.changed.add(later.position);
    }
    return without(mark);
  }

  async store(tx: Database): Promise<void> {
    for (const position of this.changed) {
      const { step, ...key } = this.steps.get(position)!;
      await tx
        .update(importChanges)
        .set({ packed: pack(step) })
        .where(isStep(key));
    }
  }
}
