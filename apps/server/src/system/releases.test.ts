import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { importsApi } from '@twinpicks/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runAlone } from '../cli/run-alone';
import { readConfig } from '../config';
import { ApiClient } from '../testing/api-client';
import { createScratchDatabase } from '../testing/scratch-database';
import { startTestServer, TestClock } from '../testing/test-server';
import { readStored } from '../testing/tour';

const fixtures = join(import.meta.dirname, 'fixtures');

describe.each(readdirSync(fixtures))('what release %s stored', release => {
  const file = name => join(fixtures, release, name);

  async function expectWhole(database) {
    const { at, token, made, replies } = JSON.parse(readFileSync(file('stored.json'), 'utf8'));
    const clock = new TestClock();
    clock.set(at);
    const server = await startTestServer({ database, clock, titles: [] });
    onTestFinished(() => server.close());
    const user = new ApiClient(server.origin, token, () => clock.now());
    expect(await readStored(user, made)).toMatchObject(replies);
    expect(
      (await user.call(importsApi.undo, { params: { id: made.importId } })).restored,
    ).toBeGreaterThan(10);
    expect(await user.mark('book:1')).toMatchObject({ state: 'watched' });
  }

  it('opens whole from its embedded database', async () => {
    const database = await createScratchDatabase(null);
    onTestFinished(database.remove);
    const { DATA_DIR } = database.settings;
    rmSync(join(DATA_DIR, 'database'), { recursive: true, force: true });
    execFileSync('tar', ['-xf', '-', '-C', DATA_DIR], {
      input: brotliDecompressSync(readFileSync(file('database.tar.br'))),
    });
    await expectWhole(database);
  });

  it('opens whole from its backup', async () => {
    const database = await createScratchDatabase();
    onTestFinished(database.remove);
    await runAlone(readConfig(database.settings))(
      { kind: 'restore', file: file('backup.gz'), isReplacing: false },
      () => {},
    );
    await expectWhole(database);
  });
});
