import { availabilityApi, offersMayBeOutOfDate } from '@twinpicks/core';
import { invalid } from '../http/errors';
import type { Feature, Services } from '../services';
import { CsvAvailabilitySource } from './csv-source';
import { offersFor } from './read-offers';
import { refreshOffers } from './refresh-offers';
import type { AvailabilitySource } from './source';

export function availabilityFrom(
  sourceOf: (services: Services) => AvailabilitySource | undefined,
): Feature {
  return {
    routes(router, { db, catalog, clock }) {
      router.add(availabilityApi.ofTitle, async ({ user, params, query }) => {
        const region = query.region ?? user.region;
        if (!region) throw invalid('region', 'Choose UK or US.');
        const { id } = await catalog.require(params.titleId, user.id);
        const offers = (await offersFor(db, { region, services: user.services }, [id])).get(id)!;
        const mayBeOutOfDate = offersMayBeOutOfDate(offers, clock.now());
        return { titleId: id, region, offers, mayBeOutOfDate };
      });
    },

    jobs(services) {
      const source = sourceOf(services);
      if (!source) return;
      // A refusal leaves the night undone, so a mended file is taken within the hour.
      services.nightly.define('availability', async () => {
        services.log.info(await refreshOffers(services, source), 'availability refreshed');
      });
    },
  };
}

export const availability = availabilityFrom(({ config, clock }) =>
  config.AVAILABILITY_FILE ? new CsvAvailabilitySource(config.AVAILABILITY_FILE, clock) : undefined,
);
