import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { announce, runTool } from './shell';
import { buildIfStale, sourceFiles } from './stamps';

export const APP = 'apps/mobile';
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function buildWebApp(): Promise<void> {
  const output = `${APP}/dist/web`;
  return buildIfStale(output, [APP], () => {
    announce('Building the app (about a minute, and again only when it changes)');
    runTool(['expo', 'export', '--platform', 'web', '--output-dir', 'dist/web'], {
      cwd: APP,
      env: EXPO_ENV,
    });
    for (const file of sourceFiles(output).filter(name => /\.(js|css)$/.test(name))) {
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
    }
  });
}

/** Catches imports that only the web accepts. */
export function bundlePhoneApps(): void {
  announce('Bundling for iOS and Android');
  // Hermes has no compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runTool(
    ['expo', 'export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist/phone', ...bytecode],
    {
      cwd: APP,
      env: EXPO_ENV,
    },
  );
}
