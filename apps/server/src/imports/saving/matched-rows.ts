import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { forEachPaced } from '../../catalog/pace';
import { MINUTE } from '../../clock';
import type { Database } from '../../db/database';
import { rowCountOf } from '../review/counts';
import { isSavedRow, rowRanges, selectSlimRows, type SlimRow } from '../review/stored-row';
import type { StoredImport } from '../tables';

const MOST_CACHED_ROWS = 300_000;
const ROWS_A_READ = 1500;

interface Snapshot {
  revision: number;
  /** By row id, with holes where a row is not matched. */
  rows: readonly (SlimRow | undefined)[];
}

/** The matched rows of imports in review, cached. The revision says what must be read again. */
export class MatchedRows {
  private readonly cache = new LRUCache<string, Snapshot>({
    maxSize: MOST_CACHED_ROWS,
    sizeCalculation: ({ rows }) => rows.length + 10,
    ttl: 15 * MINUTE,
    ttlAutopurge: true,
  });

  /** The rows that the next save would write, by title id and in the import's order. */
  async unsaved(db: Database, found: StoredImport): Promise<Map<string, SlimRow[]>> {
    const byTitle = new Map<string, SlimRow[]>();
    if (found.revision === found.savedRevision) return byTitle;
    await forEachPaced((await this.snapshot(db, found)).rows, row => {
      if (!row || isSavedRow(row, found.savedRevision)) return;
      const earlier = byTitle.get(row.titleId!);
      if (earlier) earlier.push(row);
      else byTitle.set(row.titleId!, [row]);
    });
    return byTitle;
  }

  private async snapshot(db: Database, { id, revision, counts }: StoredImport): Promise<Snapshot> {
    const cached = this.cache.get(id);
    if (cached && cached.revision >= revision) return cached;
    const rows = cached?.rows.slice() ?? new Array<SlimRow | undefined>(rowCountOf(counts) + 1);
    const reads = cached
      ? [sql`and revision > 0 and revision > ${cached.revision}`]
      : [...rowRanges(rows.length, ROWS_A_READ)].map(range => sql`${range} and status = 'matched'`);
    for (const read of reads) {
      for (const row of await selectSlimRows(db, id, read)) {
        rows[row.id] = row.status === 'matched' ? row : undefined;
      }
      await yieldToRequests();
    }
    this.cache.set(id, { revision, rows });
    return { revision, rows };
  }
}
