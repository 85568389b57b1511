import type { ImportedList } from '@twinpicks/core';
import type { SlimRow } from '../review/stored-row';

/** Gathers the titles of an import's chosen lists. */
export class OfferedLists {
  private readonly items = new Map<number, { titleId: string; place: number }[]>();

  constructor(private readonly lists: ImportedList[]) {
    for (const { id, isChosen } of lists) if (isChosen) this.items.set(id, []);
  }

  add(titleId: string, rows: SlimRow[]): void {
    if (!this.items.size) return;
    for (const { list } of rows.flatMap(row => row.facts)) {
      if (list) this.items.get(list.id)?.push({ titleId, place: list.place });
    }
  }

  /** Those that hold any title, each in its own order. */
  filled(): { name: string; titleIds: string[] }[] {
    return this.lists.flatMap(({ id, name }) => {
      const items = this.items.get(id)?.sort((a, b) => a.place - b.place);
      return items?.length ? [{ name, titleIds: items.map(item => item.titleId) }] : [];
    });
  }
}
