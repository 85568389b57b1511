import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { UserRow } from '../accounts/tables';
import type { Catalog } from '../catalog/catalog';
import type { CatalogTitle } from '../catalog/catalog-title';
import type { Database } from '../db/database';
import { selectMarks, type StoredMark } from './mark-rows';

const MOST_CACHED_MARKS = 300_000;

export interface LibraryEntry extends StoredMark {
  title: CatalogTitle;
}

/** Never changed once made, so what is derived from it can be kept in a WeakMap. */
export interface Library {
  userId: string;
  version: number;
  /** By title id. Cleared marks stand here too, with a null state. */
  entries: ReadonlyMap<string, LibraryEntry>;
}

/** Users' whole libraries, cached. The version in the user's row says what must be read again. */
export class Libraries {
  private readonly cache = new LRUCache<string, Library>({
    maxSize: MOST_CACHED_MARKS,
    sizeCalculation: library => library.entries.size + 10,
  });

  constructor(
    private readonly db: Database,
    private readonly catalog: Catalog,
  ) {}

  /** Call outside any transaction. */
  async of({ id, libraryVersion }: Pick<UserRow, 'id' | 'libraryVersion'>): Promise<Library> {
    const cached = this.cache.get(id);
    if (cached && cached.version >= libraryVersion) return cached;
    const changed = await selectMarks(this.db, id, sql`and version > ${cached?.version ?? -1}`);
    const titles = await this.catalog.find(
      changed.map(({ mark }) => mark.titleId),
      id,
    );
    const entries = new Map(cached?.entries);
    let version = libraryVersion;
    for (const stored of changed) {
      const title = titles.get(stored.mark.titleId);
      if (title) entries.set(title.id, { mark: stored.mark, version: stored.version, title });
      version = Math.max(version, stored.version);
    }
    const library = { userId: id, version, entries };
    this.cache.set(id, library);
    return library;
  }
}
