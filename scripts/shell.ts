import { spawnSync } from 'node:child_process';

export function announce(step: string): void {
  console.log(`> ${step}`);
}

/** Runs an installed package's command, and ends this process if that fails. */
export function runTool(
  command: string[],
  { cwd, env }: { cwd?: string; env?: NodeJS.ProcessEnv } = {},
): void {
  const { status } = spawnSync('npx', ['--no', '--', ...command], {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}
