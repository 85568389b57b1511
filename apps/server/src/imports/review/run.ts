import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { imports, type StoredImport } from '../tables';

const SLICE_MS = 8;
const REPORT_EVERY_MS = 300;

/** A later run took over, or the import was discarded. */
export class RunEnded extends Error {}

/** One attempt at matching an import. Two can overlap after a restart, and only the later writes. */
export class Run {
  private reportedAt = performance.now();

  private constructor(
    private readonly services: Services,
    readonly started: StoredImport,
  ) {}

  /** Null where there is nothing to do, or another run has started since `found` was read. */
  static async take(services: Services, found: StoredImport): Promise<Run | null> {
    const [started] = await services.db
      .update(imports)
      .set({ run: found.run + 1, workedAt: services.clock.now() })
      .where(
        and(eq(imports.id, found.id), eq(imports.status, 'parsing'), eq(imports.run, found.run)),
      )
      .returning();
    return started ? new Run(services, started) : null;
  }

  /** Commits `changes` to the import together with `work`, then lets requests through. */
  async write(
    changes: Partial<StoredImport>,
    work?: (tx: Database) => Promise<unknown>,
  ): Promise<void> {
    const { db, clock } = this.services;
    await db.transaction(async tx => {
      const held = await tx
        .update(imports)
        .set({ ...changes, workedAt: clock.now() })
        .where(and(eq(imports.id, this.started.id), eq(imports.run, this.started.run)))
        .returning({ id: imports.id });
      if (!held.length) throw new RunEnded();
      await work?.(tx);
    });
    this.reportedAt = performance.now();
    await yieldToRequests();
  }

  /** Works in short slices, however long one item takes, and reports progress now and then. */
  async forEach<Item>(
    items: Iterable<Item>,
    visit: (item: Item) => void,
    progress: () => number,
  ): Promise<void> {
    let sliceEnd = performance.now() + SLICE_MS;
    for (const item of items) {
      visit(item);
      if (performance.now() < sliceEnd) continue;
      if (sliceEnd - this.reportedAt < REPORT_EVERY_MS) await yieldToRequests();
      else await this.write({ progress: progress() });
      sliceEnd = performance.now() + SLICE_MS;
    }
    await yieldToRequests();
  }
}
