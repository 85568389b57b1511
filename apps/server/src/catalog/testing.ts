import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { onTestFinished } from 'vitest';

/** A folder of files that lasts for one test. Lists are written as lines, and `.gz` files packed. */
export function scratchFolder(files: Record<string, unknown[] | Uint8Array>): string {
  const folder = mkdtempSync(join(tmpdir(), 'twinpicks-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    if (!Array.isArray(content)) {
      writeFileSync(join(folder, name), content);
      continue;
    }
    const text = content
      .map(line => (typeof line === 'string' ? line : JSON.stringify(line)))
      .join('\n');
    writeFileSync(join(folder, name), name.endsWith('.gz') ? gzipSync(text) : text);
  }
  return folder;
}
