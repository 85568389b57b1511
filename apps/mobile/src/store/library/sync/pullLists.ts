import { listsApi, MAX_PAGE_SIZE, type TitleList, type TitleListItem } from '@twinpicks/core';
import keyBy from 'lodash/keyBy';
import { callApi, hasStatus, type CallOptions } from '@/services/api';
import { STALE_REVISION } from '../library';
import type { Replica } from './Replica';

/** Brings the custom lists up to date, reading the items only of those that changed. */
export async function pullLists(replica: Replica, options: CallOptions): Promise<void> {
  const lists = await replica.inTurn(async () => {
    const { items } = await callApi(listsApi.all, {}, options);
    const custom = items.filter(list => list.kind === 'custom');
    const kept = keyBy(custom, 'id');
    replica.change(({ library }) => {
      for (const id of [...library.lists.keys()]) if (!kept[id]) library.lists.delete(id);
      for (const { id, name, position, updatedAt } of custom) {
        const fields = { id, name, position, updatedAt };
        const known = library.lists.get(id);
        if (known) Object.assign(known, fields);
        else library.lists.set(id, { ...fields, revision: STALE_REVISION, items: new Map() });
      }
    });
    return custom;
  });

  for (const list of lists) {
    if (replica.confirmed.library.lists.get(list.id)?.revision === list.revision) continue;
    await replica
      .inTurn(() => pullItems(replica, list, options))
      .catch((error: unknown) => {
        // Deleted a moment ago.
        if (!hasStatus(error, 404)) throw error;
      });
  }
}

async function pullItems(replica: Replica, list: TitleList, options: CallOptions): Promise<void> {
  const items: TitleListItem[] = [];
  let cursor: string | undefined;
  do {
    const input = { params: { listId: list.id }, query: { cursor, limit: MAX_PAGE_SIZE } };
    const page = await callApi(listsApi.items, input, options);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  replica.put(items.filter(({ title }) => !replica.confirmed.library.titles.has(title.id)));
  replica.change(({ library }) => {
    const known = library.lists.get(list.id);
    if (!known) return;
    known.items = new Map(items.map(item => [item.title.id, item.position]));
    known.revision = list.revision;
  });
}
