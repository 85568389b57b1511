import chunk from 'lodash/chunk.js';
import type { CatalogTitle } from '../catalog-title';
import { Merger, type MergeOptions } from '../merge/merger';
import type { Mirror } from '../mirror';
import { BATCH_SIZE } from '../title-rows';
import type { LoadCounts, Reading } from './reading';
import { readTitleLine } from './title-line';

/** Validates, merges and stores a source, a batch to a transaction, so it can be cut off anywhere. */
export async function storeSource(
  mirror: Mirror,
  source: AsyncIterable<unknown[]>,
  reading: Reading,
  options: MergeOptions,
): Promise<LoadCounts> {
  const merger = new Merger(mirror, options);
  const store = (batch: CatalogTitle[], isFinal = false): Promise<void> =>
    mirror.write(() => merger.plan(batch, isFinal), merger.notice);
  await mirror.catchUp();
  mirror.listeners.add(merger.notice);
  try {
    await merger.indexStored();
    const batch: CatalogTitle[] = [];
    for await (const lines of source) {
      for (const line of lines) {
        const title = readTitleLine(line);
        if (!title) reading.bad++;
        else if (batch.push(title) === BATCH_SIZE) await store(batch.splice(0));
      }
    }
    await store(batch);
    for (const held of chunk(merger.takeHeld(), BATCH_SIZE)) await store(held, true);
  } finally {
    mirror.listeners.delete(merger.notice);
  }
  const { added, merged } = merger;
  return { read: added + merged, added, merged, skipped: reading.skipped, bad: reading.bad };
}
