import type { AppleAccounts } from './accounts/apple';
import type { Mailer } from './accounts/mailer';
import type { Catalog } from './catalog/catalog';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Router } from './http/router';
import type { JobQueue } from './jobs/job-queue';
import type { NightlyJobs } from './jobs/nightly';
import type { Libraries } from './library/libraries';
import type { RateLimiter } from './limits/rate-limiter';
import type { Logger } from './log';
import type { PushSender } from './push/push-sender';

/** What every feature may use. */
export interface Services {
  config: Config;
  log: Logger;
  clock: Clock;
  db: Database;
  catalog: Catalog;
  libraries: Libraries;
  limiter: RateLimiter;
  jobs: JobQueue;
  nightly: NightlyJobs;
  mailer: Mailer;
  apple: AppleAccounts;
  push: PushSender;
}

export interface Feature {
  routes?(router: Router, services: Services): void;
  /** Defines its background and nightly jobs. */
  jobs?(services: Services): void;
  /** Runs before the server listens. What it returns runs at shutdown. */
  start?(services: Services): Promise<(() => Promise<void> | void) | void>;
}
