import {
  availabilityApi,
  circlesApi,
  communityApi,
  groupOffers,
  MEDIA_TYPES,
  REGIONS,
  STREAMING_SERVICES,
} from '@twinpicks/core';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { users } from '../accounts/tables';
import { loadConfiguredCatalog } from '../catalog';
import { CIRCLES } from '../circles/shipped';
import { DAY } from '../clock';
import { useTestServer } from '../testing/use-test-server';
import { addCommunitySamples } from './community-samples';
import { addSampleOffers } from './offer-samples';

const server = useTestServer({ loadCatalog: loadConfiguredCatalog });
let viewer;

beforeAll(async () => {
  // As when the demo is started again some weeks later.
  await addCommunitySamples(server.services);
  server.clock.advance(20 * DAY);
  await addCommunitySamples(server.services);
  await addSampleOffers(server.services);
  await server.services.nightly.runNow('community');
  viewer = await server.signUp();
}, 120_000);

it('adds only accounts that are flagged as samples', async () => {
  expect(await server.services.db.$count(users, eq(users.isSample, false))).toBe(1);
});

it.each(MEDIA_TYPES)('fills and labels every section and circle of %s', async mediaType => {
  const { sections, hasSamples } = await viewer.call(communityApi.page, { params: { mediaType } });
  expect(hasSamples).toBe(true);
  for (const [name, stats] of Object.entries(sections)) expect(stats, name).not.toEqual([]);
  for (const { id: circleId } of CIRCLES) {
    const circle = await viewer.call(circlesApi.one, {
      params: { circleId },
      query: { type: mediaType },
    });
    expect(circle.topTitles, circleId).not.toEqual([]);
    expect(circle.hasSamples).toBe(true);
  }
});

it.each(REGIONS)('fills and labels every availability group in the %s', async region => {
  const user = await server.signUp(undefined, {
    region,
    services: [...STREAMING_SERVICES[region]],
  });
  const params = { titleId: server.catalog.ofType('movie')[0]!.id };
  const { offers } = await user.call(availabilityApi.ofTitle, { params, query: {} });
  const { mine, elsewhere } = groupOffers(offers);
  for (const group of [...Object.values(mine), elsewhere]) expect(group).not.toEqual([]);
  expect(offers.filter(offer => !offer.isSample)).toEqual([]);
});
