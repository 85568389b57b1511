// The one script in plain JavaScript: it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve, sep } from 'node:path';
import { pathToFileURL } from 'node:url';

// npm also runs `prepare` after a plain install in the checkout, where nothing needs building yet.
const { npm_command: npmCommand, INIT_CWD: startedIn = '' } = process.env;
const isInCheckout = `${startedIn}${sep}`.startsWith(`${process.cwd()}${sep}`);
if (process.argv[2] === 'prepare' && isInCheckout && npmCommand !== 'pack') process.exit();

const stampFile = 'node_modules/.installed';
const wanted = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');

if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== wanted) {
  console.log('> Installing packages (about a minute, once)');
  const verb = existsSync('node_modules') ? 'install --no-save' : 'ci';
  const { status } = spawnSync(
    `npm ${verb} --include=dev --ignore-scripts --global=false --dry-run=false`,
    {
      stdio: 'inherit',
      shell: true,
      env: { ...process.env, npm_config_loglevel: 'error' },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stampFile, wanted);
}

// Bundled rather than loaded through tsx, whose hooks would slow the server that starts in here.
const { build } = await import('esbuild');
const { outputFiles } = await build({
  entryPoints: ['scripts/tasks.ts'],
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  write: false,
});
const bundle = resolve(`node_modules/.tasks-${outputFiles[0].hash.replace(/\W/g, '')}.mjs`);
if (!existsSync(bundle)) writeFileSync(bundle, outputFiles[0].contents);
await import(pathToFileURL(bundle).href);
