import { hash } from 'node:crypto';
import { eq, lte, sql, type SQL } from 'drizzle-orm';
import { fromNow, MINUTE, type Clock } from '../clock';
import { queryRows, type Database } from '../db/database';
import { HttpError } from '../http/errors';
import { rateWindows } from './tables';

export interface RateLimit {
  /** What is counted, in the plural: the refusal reads "Too many <name>". */
  name: string;
  max: number;
  windowMs: number;
}

const keyOf = (limit: RateLimit, subject: string): string =>
  hash('sha256', `${limit.name}\n${subject}`, 'base64url');

export interface Usage {
  count: number;
  /** Until the window ends. */
  waitMs: number;
}

const waitFrom = (now: string): SQL =>
  sql`(extract(epoch from ends_at - ${now}) * 1000)::float8 as "waitMs"`;

export function refuseIfOver({ name, max }: RateLimit, { count, waitMs }: Usage): void {
  if (count <= max) return;
  const minutes = Math.ceil(waitMs / MINUTE);
  const wait =
    minutes > 90
      ? `${Math.ceil(minutes / 60)} hours`
      : minutes > 1
        ? `${minutes} minutes`
        : 'a minute';
  const message = `Too many ${name}. Try again in ${wait}.`;
  throw new HttpError(429, 'rate_limited', message, Math.ceil(waitMs / 1000));
}

/** Fixed windows, counted in the database so that all servers share them. */
export class RateLimiter {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Counts one use, and throws a 429 past the limit. Pass the transaction when inside one. */
  async spend(limit: RateLimit, subject: string, db: Database = this.db): Promise<void> {
    const [usage] = await queryRows<Usage>(db, this.counting(limit, subject));
    refuseIfOver(limit, usage!);
  }

  /**
   * The statement that counts one use and returns its `Usage`, to run as part of a larger one.
   * With a `condition`, it counts only if that holds.
   */
  counting(limit: RateLimit, subject: string, condition: SQL = sql`true`): SQL {
    const now = this.clock.now().toISOString();
    const endsAt = fromNow(this.clock, limit.windowMs).toISOString();
    return sql`insert into ${rateWindows} as held
      select ${keyOf(limit, subject)}::text, 1, ${endsAt}::timestamptz where ${condition}
      on conflict (key) do update set
        count = case when held.ends_at > ${now} then held.count + 1 else 1 end,
        ends_at = case when held.ends_at > ${now} then held.ends_at else excluded.ends_at end
      returning count, ${waitFrom(now)}`;
  }

  /** The query for the `Usage` that one more use would reach. It gives no row in a new window. */
  foreseeing(limit: RateLimit, subject: string): SQL {
    const now = this.clock.now().toISOString();
    return sql`select count + 1 as count, ${waitFrom(now)} from ${rateWindows}
      where key = ${keyOf(limit, subject)} and ends_at > ${now}`;
  }

  /** Gives back a use that came to nothing through no fault of the caller's. */
  async refund(limit: RateLimit, subject: string): Promise<void> {
    await this.db
      .update(rateWindows)
      .set({ count: sql`${rateWindows.count} - 1` })
      .where(eq(rateWindows.key, keyOf(limit, subject)));
  }

  async reset(limit: RateLimit, subject: string): Promise<void> {
    await this.db.delete(rateWindows).where(eq(rateWindows.key, keyOf(limit, subject)));
  }

  async dropEndedWindows(): Promise<void> {
    await this.db.delete(rateWindows).where(lte(rateWindows.endsAt, this.clock.now()));
  }
}
