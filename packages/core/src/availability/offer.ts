import { z } from 'zod';
import { timeSchema } from '../api';
import { foldText } from '../catalog';

export const OFFER_TYPES = ['stream', 'rent', 'buy'] as const;
export type OfferType = (typeof OFFER_TYPES)[number];

const OFFERS_FRESH_HOURS = 48;

export const offerSchema = z.object({
  service: z.string(),
  type: z.enum(OFFER_TYPES),
  checkedAt: timeSchema.describe('When the source saw the offer, not when it was loaded.'),
  isMine: z.boolean().describe("On one of the user's services."),
  isSample: z.boolean().describe('Invented for the demo.'),
});
export type Offer = z.infer<typeof offerSchema>;

/** The same for "Disney+", "DISNEY" and "Disney Plus". */
export function serviceKey(name: string): string {
  return foldText(name)
    .replace(/ plus$/, '')
    .replaceAll(' ', '');
}

export interface OfferGroups {
  /** The user's services under each type. */
  mine: Record<OfferType, string[]>;
  elsewhere: { service: string; types: OfferType[] }[];
}

export function groupOffers(offers: readonly Offer[]): OfferGroups {
  const mine: OfferGroups['mine'] = { stream: [], rent: [], buy: [] };
  const elsewhere = new Map<string, OfferType[]>();
  for (const type of OFFER_TYPES) {
    for (const { service, isMine } of offers.filter(offer => offer.type === type)) {
      if (isMine) mine[type].push(service);
      else elsewhere.set(service, [...(elsewhere.get(service) ?? []), type]);
    }
  }
  return { mine, elsewhere: [...elsewhere].map(([service, types]) => ({ service, types })) };
}

/** A set of offers is as old as its oldest. */
export function oldestCheck(offers: readonly Offer[]): string | undefined {
  return offers.map(offer => offer.checkedAt).sort()[0];
}

export function offersMayBeOutOfDate(offers: readonly Offer[], now: Date): boolean {
  const freshFrom = now.getTime() - OFFERS_FRESH_HOURS * 3_600_000;
  return offers.some(offer => Date.parse(offer.checkedAt) < freshFrom);
}
