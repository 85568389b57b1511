import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { serviceKey, STREAMING_SERVICES } from '@twinpicks/core';
import { eq, lt, sql, type SQL } from 'drizzle-orm';
import memoize from 'lodash/memoize.js';
import type { Catalog } from '../catalog/catalog';
import { queryRows, type Database } from '../db/database';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import type { AvailabilitySource } from './source';
import { offerLoads, offers } from './tables';

const BATCH_SIZE = 1000;

type OfferRow = Omit<typeof offers.$inferInsert, 'loadId'>;

export interface RefreshCounts {
  loaded: number;
  /** Rows whose title is no film or show of the catalogue. */
  skipped: number;
}

function titleFinder(catalog: Catalog): (reference: string) => string | undefined {
  const byImdbId = new Map<string, string>();
  for (const mediaType of ['movie', 'tv'] as const) {
    for (const { id, externalIds } of catalog.ofType(mediaType)) {
      if (externalIds.imdb && !byImdbId.has(externalIds.imdb)) byImdbId.set(externalIds.imdb, id);
    }
  }
  return reference => {
    const title = catalog.get(reference);
    if (!title) return byImdbId.get(reference.toLowerCase());
    return title.mediaType === 'book' ? undefined : title.id;
  };
}

/** One spelling for each service: the app's own, or else the first that the source uses. */
function serviceNamer(): (name: string) => Pick<OfferRow, 'service' | 'serviceKey'> {
  const known = Object.values(STREAMING_SERVICES).flat();
  const names = new Map(known.map(name => [serviceKey(name), name]));
  return memoize((name: string) => {
    const key = serviceKey(name);
    if (!names.has(key)) names.set(key, name);
    return { service: names.get(key)!, serviceKey: key };
  });
}

/** Of a repeated offer, the latest check stays. */
async function storeOffers(db: Database, loadId: number, rows: OfferRow[]): Promise<void> {
  await db.execute(
    sql`insert into ${offers} as held (load_id, title_id, region, service_key, type, service, checked_at)
        select ${loadId}::int, "titleId", region, "serviceKey", type, service, max("checkedAt")
        from json_to_recordset(${JSON.stringify(rows)}::text::json) as given("titleId" text,
          region text, "serviceKey" text, type text, service text, "checkedAt" timestamptz)
        group by 2, 3, 4, 5, 6
        on conflict (load_id, title_id, region, service_key, type)
        do update set checked_at = greatest(held.checked_at, excluded.checked_at)`,
  );
  await letRequestsIn();
}

/** In short statements, since the embedded database serves nobody while one runs. */
async function dropOffers(db: Database, condition: SQL): Promise<void> {
  const some = sql`array(select ctid from ${offers} where ${condition} limit ${BATCH_SIZE * 20})`;
  const drop = sql`with gone as (delete from ${offers} where ctid = any(${some}) returning 1)
                   select 1 from gone limit 1`;
  while ((await queryRows(db, drop)).length) await letRequestsIn();
}

async function fillLoad(
  { db, catalog }: Pick<Services, 'db' | 'catalog'>,
  loadId: number,
  source: AvailabilitySource,
): Promise<RefreshCounts> {
  const [findTitle, nameService] = [titleFinder(catalog), serviceNamer()];
  const counts = { loaded: 0, skipped: 0 };
  const batch: OfferRow[] = [];
  for await (const { title, service, ...offer } of source.read()) {
    const titleId = findTitle(title);
    counts[titleId ? 'loaded' : 'skipped']++;
    if (titleId) batch.push({ ...offer, ...nameService(service), titleId });
    if (batch.length === BATCH_SIZE) await storeOffers(db, loadId, batch.splice(0));
  }
  if (!counts.loaded) {
    throw new OperatorError(
      counts.skipped
        ? 'no offer names a film or show by its catalogue id or IMDb id'
        : 'the source holds no UK or US offers',
    );
  }
  await storeOffers(db, loadId, batch);
  return counts;
}

/** Writes the source's offers beside the served ones, and switches over only once all are in. */
export async function refreshOffers(
  services: Pick<Services, 'db' | 'catalog'>,
  source: AvailabilitySource,
): Promise<RefreshCounts> {
  const { db } = services;
  const isSample = source.isSample ?? false;
  const { id } = (await db.insert(offerLoads).values({ isSample }).returning())[0]!;
  const counts = await fillLoad(services, id, source).catch(async (error: unknown) => {
    await dropOffers(db, eq(offers.loadId, id));
    await db.delete(offerLoads).where(eq(offerLoads.id, id));
    if (!(error instanceof OperatorError)) throw error;
    throw new OperatorError(`Availability keeps its last good data: ${error.message}`);
  });
  await db.execute(sql`analyze ${offers}`);
  await db.update(offerLoads).set({ isComplete: true }).where(eq(offerLoads.id, id));
  await db.delete(offerLoads).where(lt(offerLoads.id, id));
  await dropOffers(db, lt(offers.loadId, id));
  return counts;
}
