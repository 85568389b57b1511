import { hash } from 'node:crypto';
import { eq, lte, sql } from 'drizzle-orm';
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

function refusal({ name }: RateLimit, waitMs: number): HttpError {
  const minutes = Math.ceil(waitMs / MINUTE);
  const wait =
    minutes > 90
      ? `${Math.ceil(minutes / 60)} hours`
      : minutes > 1
        ? `${minutes} minutes`
        : 'a minute';
  const message = `Too many ${name}. Try again in ${wait}.`;
  return new HttpError(429, 'rate_limited', message, Math.ceil(waitMs / 1000));
}

/** Fixed windows, counted in the database so that all servers share them. */
export class RateLimiter {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Counts one use, and throws a 429 past the limit. Pass the transaction when inside one. */
  async spend(limit: RateLimit, subject: string, db: Database = this.db): Promise<void> {
    const now = this.clock.now().toISOString();
    const endsAt = fromNow(this.clock, limit.windowMs).toISOString();
    const [window] = await queryRows<{ count: number; wait: number }>(
      db,
      sql`insert into ${rateWindows} as held values (${keyOf(limit, subject)}, 1, ${endsAt})
          on conflict (key) do update set
            count = case when held.ends_at > ${now} then held.count + 1 else 1 end,
            ends_at = case when held.ends_at > ${now} then held.ends_at else excluded.ends_at end
          returning count, (extract(epoch from ends_at - ${now}) * 1000)::float8 as wait`,
    );
    if (window!.count > limit.max) throw refusal(limit, window!.wait);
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
