import { between, eq } from 'drizzle-orm';
import { users, type UserRow } from '../accounts/tables';
import { DAY, fromNow } from '../clock';
import type { Services } from '../services';
import { RENEWAL_LEAD_MS, type BillingAdapter, type Subscription } from './billing';

/** A renewal can come late, after a failed payment or while the server was off. */
const LATE_RENEWAL_MS = 60 * DAY;

/** The one place that sets `memberUntil`, and only to the date that billing gave. */
export async function recordSubscription(
  { db }: Services,
  user: UserRow,
  subscription: Subscription | null,
): Promise<UserRow> {
  const memberUntil = subscription?.activeUntil;
  if (!memberUntil || memberUntil.getTime() === user.memberUntil?.getTime()) return user;
  await db.update(users).set({ memberUntil }).where(eq(users.id, user.id));
  return { ...user, memberUntil };
}

export async function recordRenewals(services: Services, billingOf: BillingAdapter): Promise<void> {
  const { db, clock, log } = services;
  const [from, to] = [fromNow(clock, -LATE_RENEWAL_MS), fromNow(clock, RENEWAL_LEAD_MS)];
  let failures = 0;
  for (const user of await db
    .select()
    .from(users)
    .where(between(users.memberUntil, from, to))) {
    try {
      await recordSubscription(services, user, await billingOf(services, user).status());
    } catch (err) {
      failures++;
      log.error({ err, userId: user.id }, 'a renewal was not checked');
    }
  }
  if (failures) throw new Error(`Renewals that were not checked: ${failures}`);
}
