import PgBoss from 'pg-boss';
import type { Connection } from '../db/database';
import type { Logger } from '../log';

export interface JobOptions {
  /** How many one server runs at once. */
  concurrency?: number;
  /** A job that runs longer is taken for lost with its server, and is handed out again. */
  expireInSeconds?: number;
  /** One at a time among all servers. */
  isSingleton?: boolean;
  cron?: string;
}

export interface Attempt {
  /** No retry follows if this one throws. */
  isLast: boolean;
}

interface Definition extends JobOptions {
  run(data: unknown, attempt: Attempt): Promise<void>;
  workerIds: string[];
}

export interface WaitingJob {
  name: string;
  data: object;
}

const RETRIES = 3;

/** Durable background work on pg-boss. A job can run twice, so its handler must allow for that. */
export class JobQueue {
  private readonly boss: PgBoss;
  private hasStarted = false;
  private readonly definitions = new Map<string, Definition>();

  constructor(
    private readonly connection: Connection,
    private readonly log: Logger,
  ) {
    this.boss = new PgBoss({
      db: { executeSql: (text, values) => this.executeForBoss(text, values) },
      maintenanceIntervalSeconds: 30,
      archiveCompletedAfterSeconds: 3600,
      deleteAfterDays: 1,
    });
    this.boss.on('error', err => log.warn({ err }, 'job queue fault'));
  }

  /** Call before `start`. A job's data holds ids, never users' content. */
  define<Data extends object>(
    name: string,
    run: (data: Data, attempt: Attempt) => Promise<void>,
    options: JobOptions = {},
  ): void {
    this.definitions.set(name, { ...options, run, workerIds: [] });
  }

  async send(name: string, data: object = {}): Promise<void> {
    await this.boss.send(name, data, { db: this.connection });
    this.wake(name);
  }

  async start(): Promise<void> {
    await this.install();
    if (this.connection.kind === 'embedded') {
      // No other server can hold this database, so these died with the last one.
      await this.connection.executeSql(
        `update pgboss.job set state = 'retry' where state = 'active'`,
      );
    }
    for (const [name, definition] of this.definitions) await this.startWorkers(name, definition);
    this.hasStarted = true;
  }

  async stop(): Promise<void> {
    await this.boss.stop({ graceful: true, timeout: 10_000 });
  }

  /** After a restore: drops the waiting jobs, and queues the backup's. No worker may be running. */
  async replaceWaiting(jobs: WaitingJob[]): Promise<void> {
    await this.install();
    await this.connection.executeSql('delete from pgboss.job');
    for (const { name, data } of jobs) {
      if (this.definitions.has(name)) await this.boss.send(name, data);
    }
    await this.stop();
  }

  /**
   * pg-boss does not await marking a job done, so a database fault there would end the process.
   * Its background work takes a null result as nothing done, and the job is later handed out again.
   */
  private executeForBoss(text: string, values: unknown[]): ReturnType<Connection['executeSql']> {
    return this.connection.executeSql(text, values).catch((err: unknown) => {
      if (!this.hasStarted) throw err;
      this.log.debug({ err }, 'the job queue could not reach the database');
      return null as never;
    });
  }

  /** Servers that make queues at the same moment deadlock. */
  private install(): Promise<void> {
    return this.connection.inTurn(async () => {
      await this.boss.start();
      for (const name of this.definitions.keys()) await this.createQueue(name);
    });
  }

  private async createQueue(name: string): Promise<void> {
    const { expireInSeconds = 120, isSingleton } = this.definitions.get(name)!;
    await this.boss.createQueue(name, {
      name,
      policy: isSingleton ? 'singleton' : 'standard',
      retryLimit: RETRIES,
      retryDelay: 2,
      retryBackoff: true,
      expireInSeconds,
    });
  }

  private async startWorkers(name: string, definition: Definition): Promise<void> {
    const { concurrency = 1, cron } = definition;
    if (cron) await this.boss.schedule(name, cron);
    while (definition.workerIds.length < concurrency) {
      const options = { includeMetadata: true, pollingIntervalSeconds: cron ? 30 : 2 } as const;
      definition.workerIds.push(await this.boss.work(name, options, ([job]) => this.run(job!)));
    }
  }

  private async run({ name, data, retryCount }: PgBoss.JobWithMetadata<unknown>): Promise<void> {
    try {
      await this.definitions.get(name)!.run(data, { isLast: retryCount >= RETRIES });
    } catch (err) {
      this.log.error({ err, job: name }, 'job failed');
      // pg-boss stores what is thrown, and the original may quote users' data.
      throw new Error('The job failed; see the log.');
    } finally {
      this.wake(name);
    }
  }

  /** Spares a waiting job the polling interval. */
  private wake(name: string): void {
    for (const id of this.definitions.get(name)?.workerIds ?? []) this.boss.notifyWorker(id);
  }
}
