import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { APP, buildWebApp, bundlePhoneApps } from './build-app';
import { buildServer } from './build-server';
import { announce, runTool } from './shell';

const [task = '', ...args] = process.argv.slice(2);

/** In this process, so that signals reach the server. */
async function runServerCommand(...command: string[]): Promise<void> {
  await buildServer();
  process.argv.splice(2, Infinity, ...command, ...args);
  await import(pathToFileURL(resolve('apps/server/dist/main.js')).href);
}

async function build(): Promise<void> {
  await buildServer();
  await buildWebApp();
}

const tasks: Record<string, () => Promise<void> | void> = {
  build,
  bundles: bundlePhoneApps,
  server: () => runServerCommand(),
  async start() {
    await buildWebApp();
    announce('Starting the server');
    await runServerCommand();
  },
  async demo() {
    await buildWebApp();
    await runServerCommand('demo');
  },
  async test() {
    await build();
    announce('Core and server tests');
    runTool(['vitest', 'run']);
    announce('App tests, as iOS and as Android');
    runTool(['jest'], { cwd: APP });
    announce('Browser tests');
    runTool(['playwright', 'test', '--config', 'e2e']);
  },
  async bench() {
    await buildServer();
    runTool(['tsx', 'bench/run.ts', ...args]);
  },
};

await tasks[task]!();
