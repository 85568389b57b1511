import { TitleAffinities, type Audience, type MediaType } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { queryRows, type Database } from '../../db/database';
import type { Services } from '../../services';
import { titleAffinities } from '../tables';
import { shelvesOf, type Shelves } from './shelves';

export type ShelvedAudience = Audience & { shelves: Shelves };

const NONE = new TitleAffinities();
/** An edition never changes, so it is right whichever server made it. */
const editions = new LRUCache<string, TitleAffinities>({ max: 4 });

async function affinitiesOf(db: Database, mediaType: MediaType): Promise<TitleAffinities> {
  const isAsked = sql`media_type = ${mediaType}`;
  const [latest] = await queryRows<{ edition: string }>(
    db,
    sql`select edition from ${titleAffinities} where ${isAsked}`,
  );
  if (!latest) return NONE;
  const cached = editions.get(latest.edition);
  if (cached) return cached;
  const [stored] = await db.select().from(titleAffinities).where(isAsked);
  const affinities = new TitleAffinities(stored!.affinities);
  editions.set(stored!.edition, affinities);
  return affinities;
}

export async function audienceOf(
  { db, catalog }: Services,
  mediaType: MediaType,
): Promise<ShelvedAudience> {
  const shelves = await shelvesOf(catalog, mediaType);
  const affinities = await affinitiesOf(db, mediaType);
  return { mediaType, shelves, publicTaste: shelves.publicTaste, affinities };
}
