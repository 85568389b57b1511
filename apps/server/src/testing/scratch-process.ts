import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { ServerProcess, type ProcessSettings } from './process';
import { createScratchDatabase } from './scratch-database';
import { FIXED_TITLES } from './titles';

/** Settings for an empty database with the fixed titles as `CATALOG`, removed after the test. */
export async function scratchSettings(postgresUrl?: string | null): Promise<ProcessSettings> {
  const database = await createScratchDatabase(postgresUrl);
  onTestFinished(database.remove);
  const CATALOG = join(database.settings.DATA_DIR, 'titles.jsonl');
  writeFileSync(CATALOG, FIXED_TITLES.map(title => JSON.stringify(title)).join('\n'));
  return { ...database.settings, CATALOG };
}

/** A running server process that is stopped after the test. */
export function startProcess(settings: ProcessSettings): Promise<ServerProcess> {
  const server = new ServerProcess(settings);
  onTestFinished(async () => void (await server.stop()));
  return server.start();
}

export async function scratchProcess(
  postgresUrl?: string | null,
): Promise<{ server: ServerProcess; settings: ProcessSettings }> {
  const settings = await scratchSettings(postgresUrl);
  return { server: await startProcess(settings), settings };
}
