import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { cleanEnvironment, ServerProcess } from '../apps/server/src/testing/process';
import { feedsApi, recsApi } from '../packages/core/src';
import { announce } from './shell';

// Installs the package outside the checkout, from the tarball or with `git` from the last commit,
// and runs the main job there.

const folder = mkdtempSync(join(tmpdir(), 'twinpicks-package-'));
const env = Object.fromEntries(
  Object.entries(cleanEnvironment()).filter(
    ([name]) => !/^(npm_(?!config)|npm_config_local|INIT_CWD)/.test(name),
  ),
);
const npm = (cwd: string, ...args: string[]): unknown =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, env, stdio: 'inherit' });

function packageSource(): string {
  if (process.argv[2] === 'git') return `git+${pathToFileURL(process.cwd()).href}`;
  npm('.', 'pack', '--pack-destination', folder);
  return `./${readdirSync(folder).find(name => name.endsWith('.tgz'))}`;
}

async function checkWebApp({ origin }: ServerProcess): Promise<void> {
  const read = async (path: string | undefined): Promise<string> => {
    const reply = await fetch(`${origin}${path}`);
    assert.equal(reply.status, 200, path);
    return reply.text();
  };
  const script = await read(/src="([^"]+\.js)"/.exec(await read('/app'))?.[1]);
  await read(/"(\/assets\/[^"]+\.ttf)"/.exec(script)?.[1]);
}

async function checkMainJob(server: ServerProcess): Promise<void> {
  const user = await server.signUp('newcomer');
  const cards = await user.call(feedsApi.cards, {
    params: { key: 'popular' },
    query: { type: 'movie', limit: 10 },
  });
  for (const title of cards.items) await user.mark(title.id);
  const { items } = await user.call(recsApi.quick, { body: { mediaType: 'movie', answers: {} } });
  assert.equal(items.filter(item => item.reason).length, 5);
  for (const { title, reason } of items) console.log(`  ${title.name}: ${reason}`);
}

const command = join(folder, 'node_modules/.bin/twinpicks');
const DATA_DIR = join(folder, 'data');
const server = new ServerProcess({ DATA_DIR }, [command]);
try {
  writeFileSync(join(folder, 'package.json'), '{}');
  const source = packageSource();
  announce(`Installing ${source}`);
  npm(folder, 'install', source);
  process.chdir(folder);
  await server.start();
  await checkWebApp(server);
  await checkMainJob(server);
  execFileSync(command, ['backup', 'backup.gz'], { env: { ...env, DATA_DIR }, stdio: 'inherit' });
  announce('The installed package works');
} finally {
  await server.stop();
  process.chdir(tmpdir());
  rmSync(folder, { recursive: true, force: true });
}
