import { basename } from 'node:path';
import { build } from 'esbuild';
import { buildIfStale, sourceFiles } from './stamps';

const SOURCE = 'apps/server/src';
const OUTPUT = 'apps/server/dist';

export function buildServer(): Promise<void> {
  return buildIfStale(OUTPUT, [SOURCE], async () => {
    const entries = [
      `${SOURCE}/main.ts`,
      ...sourceFiles(SOURCE).filter(file => file.endsWith('.worker.ts')),
    ];
    await build({
      entryPoints: entries.map(file => ({ in: file, out: basename(file, '.ts') })),
      outdir: OUTPUT,
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      // These load files of their own, so they are the package's only dependencies.
      external: ['@electric-sql/pglite', 'fs-native-extensions', 'pg-native'],
      banner: {
        js: [
          '#!/usr/bin/env node',
          "import { createRequire as createBundleRequire } from 'node:module';",
          'const require = createBundleRequire(import.meta.url);',
        ].join('\n'),
      },
    });
  });
}

// Vitest's name for a global set-up: tests of workers and of the process need the bundles.
export { buildServer as setup };
