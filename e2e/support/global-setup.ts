import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Rebuilds the server and the web app if their sources changed, so no test meets an old build. */
export default function build(): void {
  execFileSync(process.execPath, ['scripts/run.mjs', 'build'], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    stdio: 'inherit',
  });
}
