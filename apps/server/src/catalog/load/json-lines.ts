import { eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { catalogLoads, titles } from '../tables';
import { lockCatalog } from '../title-rows';
import { fingerprintOf, listFiles } from './files';
import { parseJson } from './lines';
import type { LoadCounts, Reading } from './reading';
import { storeSource } from './store-source';

export const listJsonLines = (paths: string[]): string[] =>
  listFiles(paths, /\.jsonl(\.gz)?$/, '.jsonl or .jsonl.gz file');

export async function isCatalogEmpty(db: Database): Promise<boolean> {
  const some = await db
    .select({ id: titles.id })
    .from(titles)
    .where(isNull(titles.ownerId))
    .limit(1);
  return !some.length;
}

export async function findLoad(
  db: Database,
  fingerprint: string,
): Promise<typeof catalogLoads.$inferSelect | undefined> {
  return (await db.select().from(catalogLoads).where(eq(catalogLoads.fingerprint, fingerprint)))[0];
}

/** Notes that a load has begun, and says whether it is, or carries on, the catalogue's first. */
function beginLoad(db: Database, fingerprint: string): Promise<boolean> {
  return db.transaction(async tx => {
    await lockCatalog(tx);
    const begun = await findLoad(tx, fingerprint);
    if (begun) return begun.isFirst;
    const isFirst = await isCatalogEmpty(tx);
    await tx.insert(catalogLoads).values({ fingerprint, isFirst, isFinished: false });
    return isFirst;
  });
}

async function* readJsonLines(files: string[], reading: Reading): AsyncGenerator<unknown[]> {
  for await (const lines of reading.lines('Loading titles', files)) yield lines.map(parseJson);
}

export async function loadJsonLines(
  { db, catalog }: Pick<Services, 'db' | 'catalog'>,
  files: string[],
  reading: Reading,
  fingerprint = fingerprintOf(files),
): Promise<LoadCounts> {
  const isFirst = await beginLoad(db, fingerprint);
  const counts = await storeSource(catalog.mirror, readJsonLines(files, reading), reading, {
    findsSameWorks: !isFirst,
    updatesOwnIds: true,
  });
  await db
    .update(catalogLoads)
    .set({ isFinished: counts.read > 0 })
    .where(eq(catalogLoads.fingerprint, fingerprint));
  return counts;
}
