import { OFFER_TYPES, serviceKey, type Offer } from '@twinpicks/core';
import { and, eq, sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import type { UserRow } from '../accounts/tables';
import { queryRows, type Database } from '../db/database';
import { offerLoads, offers } from './tables';

type Viewer = Pick<UserRow, 'region' | 'services'>;

const isServed = sql`${offers.loadId} = (select max(id) from ${offerLoads} where is_complete)`;

/**
 * An entry for each id, empty where there is no data. The user's services come first, and streams
 * before rentals and purchases. The ids must be stored ones, not aliases.
 */
export async function offersFor(
  db: Database,
  { region, services }: Viewer,
  titleIds: readonly string[],
): Promise<Map<string, Offer[]>> {
  const found = new Map(titleIds.map((id): [string, Offer[]] => [id, []]));
  if (!region || !titleIds.length) return found;
  const isAsked = sql`${offers.titleId} = any(${sql.param(titleIds)}::text[])`;
  const rows = await db
    .select({ offer: offers, isSample: offerLoads.isSample })
    .from(offers)
    .innerJoin(offerLoads, eq(offerLoads.id, offers.loadId))
    .where(and(isServed, isAsked, eq(offers.region, region)));
  const mine = new Set(services.map(serviceKey));
  const ordered = sortBy(
    rows,
    ({ offer }) => !mine.has(offer.serviceKey),
    ({ offer }) => OFFER_TYPES.indexOf(offer.type),
    ({ offer }) => offer.serviceKey,
  );
  for (const { offer, isSample } of ordered) {
    found.get(offer.titleId)!.push({
      service: offer.service,
      type: offer.type,
      checkedAt: offer.checkedAt.toISOString(),
      isMine: mine.has(offer.serviceKey),
      isSample,
    });
  }
  return found;
}

/** Every title that streams on one of the user's services, in their region. */
export async function streamingTitleIds(
  db: Database,
  { region, services }: Viewer,
): Promise<Set<string>> {
  const [result] = await queryRows<{ ids: string[] | null }>(
    db,
    sql`select json_agg(title_id) as ids from ${offers}
        where ${isServed} and type = 'stream' and region = ${region}
          and service_key = any(${sql.param(services.map(serviceKey))}::text[])`,
  );
  return new Set(result!.ids);
}
