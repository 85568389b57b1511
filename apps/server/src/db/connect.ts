import type { Config } from '../config';
import type { Logger } from '../log';
import type { Connection } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

/** Opens the configured database and brings it up to the newest migration. */
export function connect(config: Config, log: Logger): Promise<Connection> {
  return config.DATABASE_URL
    ? openPostgres(config.DATABASE_URL, log)
    : openEmbedded(config.DATA_DIR, log);
}
