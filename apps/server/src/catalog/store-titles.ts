import chunk from 'lodash/chunk.js';
import type { Database } from '../db/database';
import type { CatalogTitle } from './catalog-title';
import { titles } from './tables';

/** Stores titles under their own ids, with no merging. */
export async function storeTitles(db: Database, batch: CatalogTitle[]): Promise<void> {
  for (const part of chunk(batch, 1000)) await db.insert(titles).values(part).onConflictDoNothing();
}
