import fs from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../log';
import { createScratchDatabase } from '../testing/scratch-database';
import { queryRows } from './database';
import { openEmbedded } from './embedded';
import { Upkeep } from './upkeep';

async function scratchFolder() {
  const scratch = await createScratchDatabase(null);
  onTestFinished(scratch.remove);
  return scratch.settings.DATA_DIR;
}
const open = folder => openEmbedded(folder, createLogger('silent'));

it('flushes each commit to the disk', async () => {
  const { db, close } = await open(await scratchFolder());
  await db.execute(sql`create table notes (body text)`);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let commits = 1; commits <= 3; commits++) {
    await db.execute(sql`insert into notes values ('kept')`);
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(commits);
  }
  fsync.mockRestore();
  await close();
});

it('lets one opener hold the folder at a time', async () => {
  const folder = await scratchFolder();
  const first = await open(folder);
  await expect(open(folder)).rejects.toThrow('in use by another server');
  await first.close();
  await (await open(folder)).close();
});

it('stays usable after a script fails inside its own transaction', async () => {
  const { db, executeSql, close } = await open(await scratchFolder());
  await expect(executeSql('begin; select 1 / 0; commit')).rejects.toThrow('division');
  expect(await queryRows(db, sql`select 1 as one`)).toEqual([{ one: 1 }]);
  await close();
});

it('reuses the space of updated rows, and rests while little is written', async () => {
  const client = await PGlite.create(`${await scratchFolder()}/database`);
  const upkeep = new Upkeep(client);
  await client.exec(
    `create table busy as select n, repeat('x', 1000) as body from generate_series(1, 10000) n`,
  );
  const size = async () =>
    (await client.query(`select pg_relation_size('busy') as bytes`)).rows[0].bytes;
  const start = await size();
  for (let round = 0; round < 5; round++) {
    for (const letter of 'ab')
      await client.exec(`update busy set body = repeat('${letter}', 1000)`);
    expect(await upkeep.runIfDue()).toBe(true);
  }
  expect(await size()).toBeLessThan(start * 4);
  expect(await upkeep.runIfDue()).toBe(false);
  await client.close();
});
