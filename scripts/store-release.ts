import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { backUp } from '../apps/server/src/backup/back-up';
import { createScratchDatabase } from '../apps/server/src/testing/scratch-database';
import { startTestServer } from '../apps/server/src/testing/test-server';
import { readStored, useEverything } from '../apps/server/src/testing/tour';
import { version } from '../package.json';

// Stores this release's embedded database and backup, with the replies that they gave, for the
// tests of every later release.

const folder = join('apps/server/src/system/fixtures', version);
// Fails where the release is stored already, since a stored one must never change.
mkdirSync(folder);
const database = await createScratchDatabase(null);
const server = await startTestServer({ database });
const [user, friend, stranger] = await Promise.all([
  server.signUp('keeper'),
  server.signUp('friend'),
  server.signUp('stranger'),
]);
const made = await useEverything({ user, friend, stranger });
const stored = {
  at: server.clock.now(),
  token: user.token,
  made,
  replies: await readStored(user, made),
};
writeFileSync(join(folder, 'stored.json'), JSON.stringify(stored));
await backUp(server.services.db, join(folder, 'backup.gz'));
await server.close();

const archive = execFileSync('tar', ['-c', '-C', database.settings.DATA_DIR, 'database'], {
  maxBuffer: Infinity,
});
const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
writeFileSync(join(folder, 'database.tar.br'), brotliCompressSync(archive, { params }));
await database.remove();
