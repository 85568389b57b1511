import type { ImportEvidence, ImportFact, ImportRowStatus } from '@twinpicks/core';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from '../../db/database';
import type { Draft } from '../draft';

export type RowEdits = ImportEvidence['edits'] & { isSkipped?: boolean };

/** What matching made of a row. The user's edits leave it as it is. */
export interface Finding {
  status: ImportRowStatus;
  reason: string | null;
  candidateIds: string[];
}

export type RowDetails = Omit<Draft, 'facts'> & { finding: Finding };

export interface StoredRow {
  id: number;
  status: ImportRowStatus;
  /** Kept through a skip, so that ending the skip brings the match back. */
  titleId: string | null;
  revision: number;
  facts: ImportFact[];
  edits: RowEdits;
  details: RowDetails;
}

/** Enough of a row to save it. */
export type SlimRow = Omit<StoredRow, 'details'>;

export function isSavedRow(row: SlimRow, savedRevision: number | null): boolean {
  return row.status === 'matched' && savedRevision !== null && row.revision <= savedRevision;
}

const SLIM_COLUMNS = 'id, status, title_id as "titleId", revision, facts, edits';

// Rows cross as one JSON value in both directions, as marks do.
async function select<Row>(
  db: Database,
  columns: string,
  importId: string,
  rest: SQL,
): Promise<Row[]> {
  const [result] = await queryRows<{ rows: Row[] | null }>(
    db,
    sql`select json_agg(found) as rows
        from (select ${sql.raw(columns)} from import_rows where import_id = ${importId} ${rest}) found`,
  );
  return result!.rows ?? [];
}

/** `rest` follows `where import_id = ...`: further conditions, an order and a limit. */
export const selectRows = (db: Database, importId: string, rest: SQL): Promise<StoredRow[]> =>
  select(db, `${SLIM_COLUMNS}, details`, importId, rest);

export const selectSlimRows = (db: Database, importId: string, rest: SQL): Promise<SlimRow[]> =>
  select(db, SLIM_COLUMNS, importId, rest);

/** Conditions that cover an import's rows in order, a short query's worth at a time. */
export function* rowRanges(count: number, size: number): Generator<SQL> {
  for (let from = 0; from < count; from += size)
    yield sql`and id > ${from} and id <= ${from + size}`;
}

export async function writeRows(db: Database, importId: string, rows: StoredRow[]): Promise<void> {
  if (!rows.length) return;
  await db.execute(
    sql`insert into import_rows (import_id, id, status, title_id, revision, facts, edits, details)
        select ${importId}::uuid, *
        from json_to_recordset(${JSON.stringify(rows)}::text::json) as given(
          id integer, status text, "titleId" text, revision integer, facts json, edits json, details json)
        on conflict (import_id, id) do update set
          status = excluded.status, title_id = excluded.title_id, revision = excluded.revision,
          facts = excluded.facts, edits = excluded.edits, details = excluded.details`,
  );
}
