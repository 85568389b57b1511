import type { OfferType } from '@twinpicks/core';

export const OFFER_LABELS: Record<OfferType, string> = {
  stream: 'Stream',
  rent: 'Rent',
  buy: 'Buy',
};

export const NO_OFFER_DATA = 'No availability data';
export const OFFERS_OUT_OF_DATE = 'may be out of date';
export const SAMPLE_OFFERS = 'Sample offers, not real ones';
