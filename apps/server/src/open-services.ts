import { AppleAccounts } from './accounts/apple';
import { createMailer } from './accounts/mailer';
import { Catalog } from './catalog/catalog';
import { systemClock } from './clock';
import type { Config } from './config';
import { connect } from './db/connect';
import type { Database } from './db/database';
import { JobQueue } from './jobs/job-queue';
import { NightlyJobs } from './jobs/nightly';
import { Libraries } from './library/libraries';
import { RateLimiter } from './limits/rate-limiter';
import { createLogger } from './log';
import { LocalPushSender } from './push/push-sender';
import type { Services } from './services';

/** The parts that a test or another deployment may replace. */
export interface Adapters extends Partial<
  Pick<Services, 'log' | 'clock' | 'mailer' | 'apple' | 'push'>
> {
  createCatalog?(db: Database): Catalog;
}

export interface OpenServices {
  services: Services;
  close(): Promise<void>;
}

/** Opens the database. No job runs yet, and the catalogue is not yet read. */
export async function openServices(config: Config, adapters: Adapters = {}): Promise<OpenServices> {
  const { log = createLogger(config.LOG_LEVEL), clock = systemClock } = adapters;
  const connection = await connect(config, log);
  const { db } = connection;
  const catalog = adapters.createCatalog?.(db) ?? new Catalog(db);
  const jobs = new JobQueue(connection, log);
  const services: Services = {
    config,
    log,
    clock,
    db,
    catalog,
    jobs,
    libraries: new Libraries(db, catalog),
    limiter: new RateLimiter(db, clock),
    nightly: new NightlyJobs(db, clock, jobs),
    mailer: adapters.mailer ?? createMailer(config),
    apple: adapters.apple ?? new AppleAccounts(config, clock),
    push: adapters.push ?? new LocalPushSender(),
  };
  return { services, close: () => connection.close() };
}
