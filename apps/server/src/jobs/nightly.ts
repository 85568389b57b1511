import { and, eq, gte } from 'drizzle-orm';
import { fromNow, HOUR, type Clock } from '../clock';
import type { Database } from '../db/database';
import type { JobQueue } from './job-queue';
import { nightlyRuns } from './tables';

const NIGHT_STARTS_AT_UTC_HOUR = 3;

/**
 * Work that is due once a night. Each is offered at every start and every hour, and passes if its
 * night is done: so it catches up after downtime and runs once among several servers.
 */
export class NightlyJobs {
  private readonly tasks = new Map<string, () => Promise<void>>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly queue: JobQueue,
  ) {}

  get names(): string[] {
    return [...this.tasks.keys()];
  }

  define(name: string, task: () => Promise<void>): void {
    this.tasks.set(name, task);
    this.queue.define(`nightly-${name}`, () => this.runIfDue(name), {
      isSingleton: true,
      expireInSeconds: 1800,
      cron: '0 * * * *',
    });
  }

  async catchUp(): Promise<void> {
    for (const name of this.names) await this.queue.send(`nightly-${name}`);
  }

  async runIfDue(name: string): Promise<void> {
    const done = and(eq(nightlyRuns.name, name), gte(nightlyRuns.night, this.tonight()));
    if (!(await this.db.$count(nightlyRuns, done))) await this.runNow(name);
  }

  async runNow(name: string): Promise<void> {
    const night = this.tonight();
    await this.tasks.get(name)!();
    await this.db
      .insert(nightlyRuns)
      .values({ name, night })
      .onConflictDoUpdate({ target: nightlyRuns.name, set: { night } });
  }

  private tonight(): string {
    return fromNow(this.clock, -NIGHT_STARTS_AT_UTC_HOUR * HOUR)
      .toISOString()
      .slice(0, 10);
  }
}
