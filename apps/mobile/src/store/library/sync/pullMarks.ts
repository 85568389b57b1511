import { libraryApi, MAX_PAGE_SIZE } from '@twinpicks/core';
import { callApi, type CallOptions } from '@/services/api';
import type { Replica } from './Replica';

/** Brings the replica's marks up to date. Edits are still sent between its pages. */
export async function pullMarks(replica: Replica, options: CallOptions): Promise<void> {
  const since = replica.confirmed.version ?? 0;
  let cursor: string | undefined;
  let isServerBehind = false;
  do {
    await replica.inTurn(async () => {
      const query = { since, cursor, limit: MAX_PAGE_SIZE };
      const page = await callApi(libraryApi.changes, { query }, options);
      // As after a restore from a backup.
      isServerBehind = page.version < since;
      if (isServerBehind) return replica.forget();
      cursor = page.nextCursor ?? undefined;
      replica.put(page.items);
      replica.change(confirmed => {
        confirmed.clockOffsetMs = Date.parse(page.now) - Date.now();
        if (!cursor) confirmed.version = page.version;
      });
    });
    if (isServerBehind) return pullMarks(replica, options);
  } while (cursor);
}
