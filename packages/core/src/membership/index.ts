import { z } from 'zod';
import { userSchema } from '../accounts';
import { defineEndpoint, timeSchema } from '../api';

export const membershipTierSchema = z.object({
  id: z.string(),
  name: z.string(),
  price: z.string().describe("For one month, in the user's currency, ready to show."),
});
export type MembershipTier = z.infer<typeof membershipTierSchema>;

export const membershipSchema = z.object({
  tiers: z.array(membershipTierSchema),
  takesPayment: z.boolean(),
  subscription: z
    .object({ tierId: z.string(), activeUntil: timeSchema, renews: z.boolean() })
    .nullable()
    .describe('Null where none is running.'),
  user: userSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipApi = {
  read: defineEndpoint({
    method: 'GET',
    path: '/membership',
    summary: 'Read the tiers and the subscription',
    response: membershipSchema,
  }),
  purchase: defineEndpoint({
    method: 'POST',
    path: '/membership/purchase',
    summary: 'Subscribe, change tier or resume renewal',
    body: z.object({ tierId: z.string().min(1).max(100) }),
    response: membershipSchema,
  }),
  restore: defineEndpoint({
    method: 'POST',
    path: '/membership/restore',
    summary: 'Look for an earlier purchase',
    response: membershipSchema,
  }),
  cancel: defineEndpoint({
    method: 'POST',
    path: '/membership/cancel',
    summary: 'Stop renewal, keeping the month under way',
    response: membershipSchema,
  }),
};
