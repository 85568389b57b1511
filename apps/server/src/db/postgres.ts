import { randomUUID } from 'node:crypto';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from '../log';
import { OperatorError } from '../operator-error';
import { migrationsFolder } from '../paths';
import type { Connection, Database } from './database';
import { PreparingClient } from './preparing-client';

const POOL_SIZE = 16;

/** Starts the name of each process's connections, so that a restore can see who else is there. */
export const APPLICATION = 'twinpicks';

/** Servers that start together take turns, under a lock that ends with the connection. */
async function inTurn(pool: pg.Pool, work: () => Promise<void>): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot open DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('twinpicks migrations'))`);
    await work();
  } finally {
    client.release(true);
  }
}

function databaseOn(pool: pg.Pool): Database {
  const db: Database = drizzle({ client: pool, casing: 'snake_case' });
  const byClient = new WeakMap<pg.PoolClient, Database>();
  // Drizzle's own version never frees a connection whose BEGIN fails, so a restart drains the pool.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    if (!byClient.has(client)) byClient.set(client, drizzle({ client, casing: 'snake_case' }));
    return byClient
      .get(client)!
      .transaction(work, options)
      .finally(() => client.release());
  };
  return db;
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Connection> {
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString,
    application_name: `${APPLICATION} ${randomUUID()}`,
    max: POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // Unheard, either event would end the process when PostgreSQL restarts.
  pool.on('error', err => log.warn({ err }, 'an idle database connection ended'));
  pool.on('connect', client => client.on('error', () => undefined));
  await inTurn(pool, () => migrate(drizzle({ client: pool }), { migrationsFolder }));
  return {
    kind: 'postgres',
    db: databaseOn(pool),
    executeSql: async (text, values) => [await pool.query(text, values)].flat().at(-1)!,
    inTurn: work => inTurn(pool, work),
    close: () => pool.end(),
  };
}
