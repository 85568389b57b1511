import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildWebApp, bundlePhoneApps } from './build-app';
import { buildServer } from './build-server';
import { serveToLocalNetwork, startExpo } from './phone';
import { announce, runTool } from './shell';
import { runTests } from './test';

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
  prepare: build,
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
  async phone() {
    const serverUrl = serveToLocalNetwork();
    await buildWebApp();
    await runServerCommand();
    startExpo(serverUrl);
  },
  async test() {
    await build();
    await runTests();
  },
  'test:postgres': () => runTool(['tsx', 'scripts/test-postgres.ts']),
  'test:package': () => runTool(['tsx', 'scripts/test-package.ts', ...args]),
  async bench() {
    await buildServer();
    runTool(['tsx', 'bench/run.ts', ...args]);
  },
};

await tasks[task]!();
