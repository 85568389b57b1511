import type { OfferType, Region } from '@twinpicks/core';

export interface SourcedOffer {
  /** A catalogue id, an alias or an IMDb id. */
  title: string;
  region: Region;
  service: string;
  type: OfferType;
  checkedAt: Date;
}

export interface AvailabilitySource {
  /** Its offers are invented, and every screen says so. */
  readonly isSample?: boolean;
  /** Every offer there is now. If it throws, the last good offers stay. */
  read(): AsyncIterable<SourcedOffer> | Iterable<SourcedOffer>;
}
