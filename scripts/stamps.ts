import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE = /^(\.|node_modules$|dist$|android$|ios$)|\.test\.tsx?$/;

/** The source files at or below a path. */
export function sourceFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter(name => !NOT_SOURCE.test(name))
    .sort()
    .flatMap(name => sourceFiles(join(path, name)));
}

/** Runs `build` unless `output` was made from these very sources. */
export async function buildIfStale(
  output: string,
  sources: string[],
  build: () => Promise<void> | void,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', 'scripts', 'packages/core', ...sources].flatMap(
    sourceFiles,
  )) {
    hash.update(file).update(readFileSync(file));
  }
  const stamp = hash.digest('hex');
  const stampFile = join(output, '.built-from');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  await build();
  writeFileSync(stampFile, stamp);
}
