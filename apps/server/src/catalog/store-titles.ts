import chunk from 'lodash/chunk.js';
import type { Database } from '../db/database';
import type { CatalogTitle } from './catalog-title';
import { BATCH_SIZE, insertTitles, lockCatalog, setRevision } from './title-rows';

/** Stores titles under their own ids, with no merging. An id that is taken is passed over. */
export async function storeTitles(db: Database, titles: CatalogTitle[]): Promise<void> {
  for (const batch of chunk(titles, BATCH_SIZE)) {
    if (batch.every(title => title.ownerId)) {
      await insertTitles(db, batch, 0);
      continue;
    }
    await db.transaction(async tx => {
      const revision = (await lockCatalog(tx)) + 1;
      await insertTitles(tx, batch, revision);
      await setRevision(tx, revision);
    });
  }
}
