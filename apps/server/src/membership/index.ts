import { membershipApi, type Membership } from '@twinpicks/core';
import type { UserRow } from '../accounts/tables';
import { describeUser } from '../accounts/users';
import { MINUTE } from '../clock';
import { invalid } from '../http/errors';
import type { Feature } from '../services';
import type { Billing, BillingAdapter, Subscription } from './billing';
import { LocalBilling } from './local-billing';
import { recordRenewals, recordSubscription } from './member-dates';

const limit = { name: 'membership changes', max: 30, windowMs: MINUTE };

export function membershipWith(billingOf: BillingAdapter): Feature {
  return {
    routes(router, services) {
      async function askBilling(
        user: UserRow,
        ask: (billing: Billing) => Promise<Subscription | null>,
      ): Promise<Membership> {
        const billing = billingOf(services, user);
        const found = await ask(billing);
        const isRunning = found && found.activeUntil > services.clock.now();
        return {
          user: await describeUser(services, await recordSubscription(services, user, found)),
          tiers: await billing.tiers(),
          takesPayment: billing.takesPayment,
          subscription: isRunning
            ? { ...found, activeUntil: found.activeUntil.toISOString() }
            : null,
        };
      }

      router.add(membershipApi.read, ({ user }) => askBilling(user, billing => billing.status()));

      router.add(
        membershipApi.purchase,
        ({ user, body: { tierId } }) =>
          askBilling(user, async billing => {
            const ids = (await billing.tiers()).map(tier => tier.id);
            if (!ids.includes(tierId)) throw invalid('tierId', `Choose from ${ids.join(', ')}.`);
            return billing.purchase(tierId);
          }),
        { limit },
      );

      router.add(
        membershipApi.restore,
        ({ user }) => askBilling(user, billing => billing.restore()),
        { limit },
      );

      router.add(
        membershipApi.cancel,
        ({ user }) => askBilling(user, billing => billing.cancel()),
        { limit },
      );
    },

    jobs(services) {
      services.nightly.define('renewals', () => recordRenewals(services, billingOf));
    },
  };
}

export const membership = membershipWith((services, user) => new LocalBilling(services, user));
