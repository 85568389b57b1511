import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from '../db/database';
import { OperatorError } from '../operator-error';
import { END, HEADER, JOB, knownMigrations, SEQUENCE } from './format';

/** Each table after those that it refers to, so that rows can be restored in the file's order. */
async function tablesInOrder(db: Database): Promise<string[]> {
  const tables = await queryRows<{ name: string }>(
    db,
    sql`with recursive placed(id, depth) as (
          select oid, 0 from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
          union
          select conrelid, depth + 1 from placed
          join pg_constraint on contype = 'f' and confrelid = id and conrelid <> id)
        select relname::text as name from placed join pg_class on oid = id
        group by relname order by max(depth), relname`,
  );
  return tables.map(table => table.name);
}

async function* sectionLines(tx: Database, section: string, source: SQL): AsyncGenerator<string[]> {
  await tx.execute(
    sql`declare rows no scroll cursor for select to_jsonb(found)::text as json from ${source} found`,
  );
  for (;;) {
    const rows = await queryRows<{ json: string }>(tx, sql`fetch 500 from rows`);
    if (!rows.length) break;
    yield rows.map(({ json }) => `${section}\t${json}\n`);
  }
  await tx.execute(sql`close rows`);
}

/** Newer versions of Node end a line at these two characters as well. */
const escapeLineSeparators = (text: string): string =>
  text.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

async function sectionsOf(tx: Database): Promise<[string, SQL][]> {
  const tables = await tablesInOrder(tx);
  const [found] = await queryRows<{ jobs: string | null }>(
    tx,
    sql`select to_regclass('pgboss.job')::text as jobs`,
  );
  const sections = tables.map((name): [string, SQL] => [name, sql`${sql.identifier(name)}`]);
  sections.push([
    SEQUENCE,
    sql`(select sequencename as name, last_value as value from pg_sequences
         where schemaname = 'public' and last_value is not null)`,
  ]);
  if (found?.jobs)
    sections.push([JOB, sql`(select name, data from pgboss.job where state < 'completed')`]);
  return sections;
}

/** Writes one consistent moment of the database to a new file. Returns the number of rows. */
export async function backUp(db: Database, file: string): Promise<number> {
  if (existsSync(file)) throw new OperatorError(`${file} exists. Name a new file.`);
  const draft = `${file}.partial`;
  let count = 0;
  async function* text(tx: Database): AsyncGenerator<string> {
    yield `${HEADER}\t${JSON.stringify({ format: 1, migrations: knownMigrations().length })}\n`;
    for (const [section, source] of await sectionsOf(tx)) {
      for await (const lines of sectionLines(tx, section, source)) {
        count += lines.length;
        yield escapeLineSeparators(lines.join(''));
      }
    }
    yield `${END}\t{}\n`;
  }
  try {
    await db.transaction(
      tx =>
        pipeline(
          text(tx),
          createGzip({ level: 1 }),
          createWriteStream(draft, { mode: 0o600, flush: true }),
        ),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  return count;
}
