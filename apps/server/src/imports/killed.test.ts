import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { importsApi } from '@twinpicks/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ServerProcess, until } from '../testing/process';
import { createScratchDatabase } from '../testing/scratch-database';
import { makeTitle } from '../testing/titles';
import { allRows, uploadForReview, whenMatched } from './testing';

const COUNT = 8000;
const ids = Array.from({ length: COUNT }, (_, at) => `tt${1_000_000 + at}`);
const csv = ['Const,Title,Your Rating', ...ids.map(id => `${id},${id},7`)].join('\n');
const folder = mkdtempSync(join(tmpdir(), 'twinpicks-catalog-'));
let database, server;

beforeAll(async () => {
  const titles = ids.map(imdb => makeTitle(`movie:${imdb}`, { name: imdb, externalIds: { imdb } }));
  writeFileSync(
    join(folder, 'titles.jsonl'),
    titles.map(title => JSON.stringify(title)).join('\n'),
  );
  database = await createScratchDatabase();
  server = await new ServerProcess({ ...database.settings, CATALOG: folder }).start();
});

afterAll(async () => {
  await server?.stop();
  await database?.remove();
  rmSync(folder, { recursive: true });
});

async function killAndRestart() {
  await server.stop('SIGKILL');
  await server.start();
}

test('a large import survives kill -9 while its rows are written', async () => {
  const user = await server.signUp('matching');
  const { id } = await user.call(importsApi.create, {
    query: { kind: 'csv' },
    bytes: Buffer.from(csv),
  });
  await until(
    'rows',
    async () => (await user.call(importsApi.one, { params: { id } })).progress > 0.5,
  );
  await killAndRestart();
  expect(await whenMatched(user, id)).toMatchObject({
    status: 'review',
    counts: { matched: COUNT },
  });
  expect((await allRows(user, id)).map(row => row.titleId)).toEqual(ids.map(id => `movie:${id}`));
});

test('kill -9 during a save leaves all of it or none, and one undo takes it back', async () => {
  const user = await server.signUp('saving');
  const { params } = await uploadForReview(user, csv);
  for (const delay of [150, 500]) {
    await user.call(importsApi.preview, { params });
    const saving = user.attempt(importsApi.save, { params }).catch(() => null);
    await sleep(delay);
    await killAndRestart();
    const { status } = await user.call(importsApi.one, { params });
    if (await saving) expect(status).toBe('saved');
    expect(await user.allMarks()).toHaveLength(status === 'saved' ? COUNT : 0);
  }
  await user.call(importsApi.save, { params });
  await killAndRestart();
  expect(await user.allMarks()).toHaveLength(COUNT);
  expect((await user.call(importsApi.undo, { params })).restored).toBe(COUNT);
  expect(await user.allMarks()).toEqual([]);
});
