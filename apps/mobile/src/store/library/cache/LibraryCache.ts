import range from 'lodash/range';
import { readRows, type KeyValueStorage } from '@/services/queue';
import { emptyLibrary, STALE_REVISION, type CustomList, type Library } from '../library';
import { cacheKey, evictCaches } from './cacheKeys';
import { packEntry, unpackEntry, type PackedEntry } from './packing';

const SHARD_COUNT = 64;

/** What the server has confirmed. */
export interface Confirmed {
  library: Library;
  /** Every change up to this library version is in it. Null before the first whole pull. */
  version: number | null;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

interface Shard {
  version: number;
  entries: PackedEntry[];
}

interface Index extends Omit<Confirmed, 'library'> {
  shardVersions: number[];
  matchups: Library['matchups'];
}

interface PackedList extends Omit<CustomList, 'items'> {
  items: [titleId: string, position: number][];
}

function shardOf(titleId: string): number {
  let hash = 0;
  for (let i = 0; i < titleId.length; i++) hash = (hash * 31 + titleId.charCodeAt(i)) % 1_000_003;
  return hash % SHARD_COUNT;
}

/** Keeps the confirmed library in shards by title id, and rewrites only those that changed. */
export class LibraryCache {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;
  private readonly shards = range(SHARD_COUNT).map(() => ({
    titleIds: new Set<string>(),
    version: 0,
    isChanged: false,
  }));
  private writtenLists = new Map<string, CustomList | null>();
  private isOutOfRoom = false;

  constructor(storage: KeyValueStorage, accountId: string) {
    this.storage = storage;
    this.prefix = cacheKey(accountId, 'library:');
  }

  async read(): Promise<Confirmed> {
    const stored = await readRows<unknown>(this.storage, this.prefix).catch(() => []);
    const rows = new Map(stored.map(({ key, value }) => [key.slice(this.prefix.length), value]));
    const index = rows.get('index') as Index | undefined;
    const library = emptyLibrary();
    let version = index?.version ?? null;
    this.shards.forEach((shard, number) => {
      const row = rows.get(`shard:${number}`) as Shard | undefined;
      shard.version = row?.version ?? 0;
      // Lost, or written by another tab that knew less: the next pull starts from what it has.
      if (version !== null && shard.version !== index?.shardVersions[number]) {
        version = row ? Math.min(version, row.version) : null;
      }
      for (const { title, mark } of row?.entries.map(unpackEntry) ?? []) {
        shard.titleIds.add(title.id);
        library.titles.set(title.id, title);
        if (mark) library.marks.set(title.id, mark);
      }
    });
    library.matchups = index?.matchups ?? [];
    for (const [name, row] of rows) {
      if (!name.startsWith('list:')) continue;
      const { items, ...list } = row as PackedList;
      if (!items.every(([titleId]) => library.titles.has(titleId))) list.revision = STALE_REVISION;
      library.lists.set(list.id, { ...list, items: new Map(items) });
    }
    this.writtenLists = new Map(library.lists);
    return { library, version, clockOffsetMs: index?.clockOffsetMs ?? 0 };
  }

  noteChange(titleId: string): void {
    const shard = this.shards[shardOf(titleId)];
    if (!shard) return;
    shard.titleIds.add(titleId);
    shard.isChanged = true;
  }

  noteAllChanged(): void {
    this.shards.forEach(shard => (shard.isChanged = true));
    this.writtenLists.forEach((_, id) => this.writtenLists.set(id, null));
  }

  /** Never rejects. A library that does not fit leaves the room to the queue, until next start. */
  async write(confirmed: Confirmed): Promise<void> {
    for (const isLastTry of [false, true]) {
      if (this.isOutOfRoom) return;
      try {
        return await this.writeChanges(confirmed);
      } catch {
        await evictCaches(this.storage).catch(() => undefined);
        this.noteAllChanged();
        this.isOutOfRoom = isLastTry;
      }
    }
  }

  private async writeChanges({ library, version, clockOffsetMs }: Confirmed): Promise<void> {
    for (const [number, shard] of this.shards.entries()) {
      if (!shard.isChanged) continue;
      const entries = [...shard.titleIds].flatMap(titleId => {
        const title = library.titles.get(titleId);
        return title ? [packEntry(title, library.marks.get(titleId))] : [];
      });
      await this.writeRow(`shard:${number}`, { version: version ?? 0, entries });
      Object.assign(shard, { version: version ?? 0, isChanged: false });
    }
    await this.writeLists(library.lists);
    // Last, so that it never claims a version which the shards lack.
    const shardVersions = this.shards.map(shard => shard.version);
    const { matchups } = library;
    await this.writeRow('index', { version, clockOffsetMs, shardVersions, matchups });
  }

  private async writeLists(lists: Library['lists']): Promise<void> {
    for (const [id, list] of lists) {
      if (this.writtenLists.get(id) === list) continue;
      await this.writeRow(`list:${id}`, { ...list, items: [...list.items] });
    }
    const gone = [...this.writtenLists.keys()].filter(id => !lists.has(id));
    if (gone.length) await this.storage.multiRemove(gone.map(id => `${this.prefix}list:${id}`));
    this.writtenLists = new Map(lists);
  }

  private writeRow(name: string, value: Shard | Index | PackedList): Promise<void> {
    return this.storage.setItem(this.prefix + name, JSON.stringify(value));
  }
}
