import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { MigrationMeta } from 'drizzle-orm/migrator';
import { users } from '../accounts/tables';
import { queryRows, type Database } from '../db/database';
import { APPLICATION } from '../db/postgres';
import type { WaitingJob } from '../jobs/job-queue';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import { END, HEADER, headerSchema, JOB, knownMigrations, SEQUENCE } from './format';

const BATCH_CHARACTERS = 2 ** 21;

interface Batch {
  section: string;
  rows: string[];
}

async function* readBatches(file: string): AsyncGenerator<Batch> {
  const input = pipeline(createReadStream(file), createGunzip(), () => undefined);
  let batch: Batch | undefined;
  let size = 0;
  try {
    for await (const line of createInterface({ input })) {
      const tab = line.indexOf('\t');
      const section = line.slice(0, tab);
      if (batch?.section !== section || size > BATCH_CHARACTERS) {
        if (batch) yield batch;
        batch = { section, rows: [] };
        size = 0;
      }
      batch.rows.push(line.slice(tab + 1));
      size += line.length;
    }
  } catch (error) {
    throw new OperatorError(`${file} cannot be read as a backup: ${(error as Error).message}`);
  }
  if (batch?.section !== END) throw new OperatorError(`${file} is not a whole backup.`);
}

async function runMigrations(tx: Database, migrations: MigrationMeta[]): Promise<void> {
  for (const statement of migrations.flatMap(migration => migration.sql))
    await tx.execute(sql.raw(statement));
}

export async function refuseUnlessFree(db: Database, isReplacing: boolean): Promise<void> {
  const others = await queryRows(
    db,
    sql`select 1 from pg_stat_activity where datname = current_database()
        and application_name like ${`${APPLICATION} %`}
        and application_name <> current_setting('application_name')`,
  );
  if (others.length) throw new OperatorError('Stop the servers on this DATABASE_URL first.');
  if (!isReplacing && (await db.$count(users))) {
    throw new OperatorError(
      'This database holds accounts. Add --replace to put the backup in their place.',
    );
  }
}

/** Replaces the whole database in one transaction, so a bad file changes nothing. Returns the number of rows. */
export async function restore(
  { db, jobs, clock }: Services,
  file: string,
  isReplacing: boolean,
): Promise<number> {
  await refuseUnlessFree(db, isReplacing);
  const migrations = knownMigrations();
  const waiting: WaitingJob[] = [];
  let count = 0;
  await db.transaction(async tx => {
    const batches = readBatches(file);
    const first = (await batches.next()).value as Batch | undefined;
    if (first?.section !== HEADER) throw new OperatorError(`${file} is not a backup.`);
    const header = headerSchema.safeParse(JSON.parse(first.rows[0]!)).data;
    if (!header || header.migrations > migrations.length) {
      throw new OperatorError(`${file} comes from a newer release. Upgrade first.`);
    }
    // Rows go into the schema that they came from, and then through the later migrations.
    await tx.execute(sql`drop schema public cascade`);
    await tx.execute(sql`create schema public`);
    await runMigrations(tx, migrations.slice(0, header.migrations));
    for await (const { section, rows } of batches) {
      count += rows.length;
      const json = sql`${`[${rows.join()}]`}::text::json`;
      if (section === JOB) waiting.push(...rows.map(row => JSON.parse(row) as WaitingJob));
      else if (section === SEQUENCE) {
        await tx.execute(
          sql`select setval(quote_ident(name), value) from json_to_recordset(${json}) as given(name text, value bigint)`,
        );
      } else {
        const table = sql.identifier(section);
        await tx.execute(
          sql`insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, ${json})`,
        );
      }
    }
    await runMigrations(tx, migrations.slice(header.migrations));
    // The time in milliseconds is above every version that a phone can hold.
    const version = clock.now().getTime();
    await tx.update(users).set({ libraryVersion: version, libraryRestoredVersion: version });
  });
  await jobs.replaceWaiting(waiting);
  return count;
}
