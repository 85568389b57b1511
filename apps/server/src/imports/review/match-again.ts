import { sql } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import type { Database } from '../../db/database';
import { moveCount, rowCountOf } from './counts';
import type { RowMatcher } from './row-matcher';
import type { Run } from './run';
import { rowRanges, selectRows, writeRows, type StoredRow } from './stored-row';

const ROWS_A_READ = 500;

/** Matches the open rows against the catalogue as it is now. */
export async function matchAgain(db: Database, run: Run, matcher: RowMatcher): Promise<void> {
  const { id, savedAt } = run.started;
  let { counts, revision } = run.started;
  const total = rowCountOf(counts);
  let done = 0;
  for (const range of rowRanges(total, ROWS_A_READ)) {
    const open = await selectRows(db, id, sql`${range} and status in ('ambiguous', 'unmatched')`);
    const progress = done / total;
    const changed: StoredRow[] = [];
    const matchRow = (row: StoredRow): void => {
      const { titleId, finding } = matcher.match(row.details);
      if (isEqual(finding, row.details.finding)) return;
      counts = moveCount(counts, row.status, finding.status);
      const details = { ...row.details, finding };
      changed.push({ ...row, status: finding.status, titleId, revision: revision + 1, details });
    };
    await run.forEach(open, matchRow, () => progress);
    done += ROWS_A_READ;
    if (changed.length) revision++;
    await run.write({ progress, counts, revision }, async tx => {
      await matcher.ownTitles.store(tx);
      await writeRows(tx, id, changed);
    });
  }
  await run.write({ status: savedAt ? 'saved' : 'review', progress: 1 });
}
