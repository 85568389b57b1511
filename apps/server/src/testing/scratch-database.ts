import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface ScratchDatabase {
  settings: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on PostgreSQL where `TEST_DATABASE_URL` is set, and embedded otherwise. */
export async function createScratchDatabase(
  postgresUrl: string | null = process.env.TEST_DATABASE_URL ?? null,
): Promise<ScratchDatabase> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'twinpicks-'));
  const removeFolder = async (): Promise<void> =>
    rmSync(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) {
    // Copying a migrated database spares each test file the seconds that making one takes.
    const template = process.env.TEST_DATA_TEMPLATE;
    if (template) cpSync(template, DATA_DIR, { recursive: true });
    return { settings: { DATA_DIR }, remove: removeFolder };
  }
  const name = `twinpicks_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return {
    settings: { DATA_DIR, DATABASE_URL: url.href },
    remove: async () => {
      await administer(postgresUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
