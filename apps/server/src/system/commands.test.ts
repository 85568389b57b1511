import { execFile } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { accountsApi, catalogApi, peopleApi, libraryApi } from '@twinpicks/core';
import { expect, it } from 'vitest';
import { bundlePath } from '../paths';
import { ApiClient } from '../testing/api-client';
import { cleanEnvironment, until } from '../testing/process';
import { scratchProcess, scratchSettings, startProcess } from '../testing/scratch-process';

const command = (settings, ...args) =>
  new Promise(resolve => {
    const env = { ...cleanEnvironment(), ...settings };
    execFile(process.execPath, [bundlePath('main'), ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, text: stdout + stderr }),
    );
  });
const said = (code, text) => ({ code, text: expect.stringMatching(text) });

it('lists its commands, and refuses an unknown one', async () => {
  expect(await command({}, '--help')).toEqual(
    said(0, /load[^]+nightly[^]+reports[^]+backup[^]+restore/),
  );
  expect((await command({}, 'serv')).code).toBe(1);
});

it('hands its work to the server that holds the embedded database', async () => {
  const { server, settings } = await scratchProcess(null);
  const user = await server.signUp('keeper');
  const kept = await user.mark('movie:1', { rating: 9 });
  expect(statSync(join(settings.DATA_DIR, 'control')).mode & 0o077).toBe(0);
  expect(await command(settings, 'nightly', 'expiry')).toEqual(said(0, 'Ran expiry'));
  expect(await command(settings, 'nightly', 'none')).toEqual(said(1, 'Choose from: expiry'));

  const file = join(settings.DATA_DIR, 'backup.gz');
  expect(await command(settings, 'backup', file)).toEqual(said(0, 'Saved'));
  expect(await command(settings, 'backup', file)).toEqual(said(1, 'exists'));
  expect(statSync(file).mode & 0o077).toBe(0);

  await user.mark('movie:2');
  const { version } = await user.call(libraryApi.changes, { query: {} });
  const cutOff = join(settings.DATA_DIR, 'cut-off.gz');
  writeFileSync(cutOff, readFileSync(file).subarray(0, -200));
  expect(await command(settings, 'restore', file)).toEqual(said(1, '--replace'));
  expect(await command(settings, 'restore', cutOff, '--replace')).toEqual(
    said(1, 'cannot be read'),
  );
  expect(await user.allMarks()).toHaveLength(2);

  expect(await command(settings, 'restore', file, '--replace')).toEqual(said(0, 'Restored'));
  expect(await user.allMarks()).toEqual([kept]);
  const afterRestore = await user.call(libraryApi.changes, { query: { since: version } });
  expect(afterRestore.version).toBeLessThan(version);
});

it('loads titles that a running server then finds', async () => {
  const { server, settings } = await scratchProcess();
  const user = await server.signUp('finder');
  const file = join(settings.DATA_DIR, 'more.jsonl');
  writeFileSync(
    file,
    '{"id":"movie:new","mediaType":"movie","name":"Quince Harbour"}\nnot a title\n',
  );
  expect(await command(settings, 'load', 'jsonl', file)).toEqual(said(0, /1 added.* 1 bad/));
  expect(await command(settings, 'load', 'jsonl', `${file}.none`)).toEqual(
    said(1, 'more.jsonl.none'),
  );
  const found = await until('the new title', async () => {
    const { items } = await user.call(catalogApi.search, { query: { q: 'quince' } });
    return items[0];
  });
  expect(found.id).toBe('movie:new');
});

it('prints reports with their control characters spelled out', async () => {
  const { server, settings } = await scratchProcess();
  const [reporter] = [await server.signUp('reporter'), await server.signUp('reported')];
  expect(await command(settings, 'reports')).toEqual(said(0, 'No reports'));
  await reporter.call(peopleApi.report, {
    params: { username: 'reported' },
    body: { reason: 'spam', details: 'Buy\u009b2J now' },
  });
  const { text } = await command(settings, 'reports');
  expect(text).toContain('reporter reported reported: spam');
  expect(text).toContain('"Buy\\u{9b}2J now"');
});

it('moves an embedded database into another, which is PostgreSQL where there is one', async () => {
  const { server, settings } = await scratchProcess(null);
  const user = await server.signUp('mover', { services: ['A\t"b"\u2028\\n'] });
  const mark = await user.mark('book:3', { rating: 4, isPrivate: true });
  const profile = await user.call(accountsApi.me);
  await server.stop();

  const file = join(settings.DATA_DIR, 'backup.gz');
  const target = await scratchSettings();
  expect(await command(settings, 'backup', file)).toEqual(said(0, 'Saved'));
  expect(await command(target, 'restore', file)).toEqual(said(0, 'Restored'));

  const moved = new ApiClient((await startProcess(target)).origin, user.token);
  expect(await moved.call(accountsApi.me)).toEqual(profile);
  expect(await moved.allMarks()).toEqual([mark]);
  await moved.mark('book:4');
  expect(await moved.allMarks()).toHaveLength(2);
});
