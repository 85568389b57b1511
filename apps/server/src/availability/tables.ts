import type { OfferType, Region } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** One reading of the source. Only the newest complete one is served. */
export const offerLoads = pgTable('offer_loads', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  isComplete: boolean().notNull().default(false),
  isSample: boolean().notNull(),
});

export const offers = pgTable(
  'offers',
  {
    loadId: integer().notNull(),
    titleId: text().notNull(),
    region: text().$type<Region>().notNull(),
    serviceKey: text().notNull(),
    type: text().$type<OfferType>().notNull(),
    service: text().notNull(),
    checkedAt: instant().notNull(),
  },
  table => [
    primaryKey({
      columns: [table.loadId, table.titleId, table.region, table.serviceKey, table.type],
    }),
    index('offers_streams')
      .on(table.serviceKey, table.region, table.loadId)
      .where(sql`${table.type} = 'stream'`),
  ],
);
