import type { MembershipTier } from '@twinpicks/core';
import type { UserRow } from '../accounts/tables';
import { DAY } from '../clock';
import type { Services } from '../services';

/** A renewal is looked for this long before its date, so that a nightly job leaves no gap. */
export const RENEWAL_LEAD_MS = 2 * DAY;

export interface Subscription {
  tierId: string;
  /** In the past once it has ended. */
  activeUntil: Date;
  renews: boolean;
}

/** One user's account with whoever bills them. Null means that they never subscribed. */
export interface Billing {
  readonly takesPayment: boolean;
  tiers(): Promise<MembershipTier[]>;
  /** While a subscription runs, this only sets its tier and renewal: a repeat buys nothing more. */
  purchase(tierId: string): Promise<Subscription>;
  restore(): Promise<Subscription | null>;
  status(): Promise<Subscription | null>;
  /** Stops renewal. The month under way stays. */
  cancel(): Promise<Subscription | null>;
}

export type BillingAdapter = (services: Services, user: UserRow) => Billing;
