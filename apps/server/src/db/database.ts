import { DrizzleQueryError, type SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/**
 * The database or a transaction in it. Inside a transaction use only its own handle: the embedded
 * database has one connection, so the outer handle would wait for ever.
 */
export type Database = PgDatabase<PgQueryResultHKT>;

export interface Connection {
  kind: 'embedded' | 'postgres';
  db: Database;
  /** For pg-boss. Without values, `text` may hold several statements. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  /** Runs a change of schema while no other server does. */
  inTurn(work: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

/** Cast in the SQL (`count(*)::int`, `::float8`): the two drivers differ on bigint and numeric. */
export async function queryRows<Row>(db: Database, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/** Builds a hot query once for each database, as building costs more than running it. */
export function oncePerDatabase<Query>(build: (db: Database) => Query): (db: Database) => Query {
  const built = new WeakMap<Database, Query>();
  return db => {
    if (!built.has(db)) built.set(db, build(db));
    return built.get(db)!;
  };
}

/** PostgreSQL's SQLSTATE, or Node's code for a network fault. */
export function errorCode(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return (cause as { code?: string } | undefined)?.code;
}

export const isUniqueViolation = (error: unknown): boolean => errorCode(error) === '23505';
