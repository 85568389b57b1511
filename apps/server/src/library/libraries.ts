import type { Mark } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { UserRow } from '../accounts/tables';
import type { Catalog } from '../catalog/catalog';
import type { CatalogTitle } from '../catalog/catalog-title';
import type { Database } from '../db/database';
import { MarkReader, readMarks, wholeMarks, type StoredMark } from './mark-rows';

const MOST_BRIEF_MARKS = 400_000;
const MOST_WHOLE_MARKS = 150_000;
const MOST_READ_BY_ID = 1000;

const BRIEF_FIELDS = [
  'titleId',
  'state',
  'rating',
  'isPrivate',
  'rankScore',
  'comparisons',
] as const;

/** What taste, rank and privacy need of a mark. It is read four times as fast as all of it. */
export type BriefMark = Pick<Mark, (typeof BRIEF_FIELDS)[number]>;

export interface LibraryEntry<Held = BriefMark> extends StoredMark<Held> {
  title: CatalogTitle;
}

/** Never changed once made, so what is derived from it can be kept in a WeakMap. */
export interface Library<Held = BriefMark> {
  userId: string;
  version: number;
  /** By title id. Cleared marks stand here too, with a null state. */
  entries: ReadonlyMap<string, LibraryEntry<Held>>;
}

type Owner = Pick<UserRow, 'id' | 'libraryVersion'>;

interface Kind<Name extends keyof Mark> {
  reader: MarkReader<Name>;
  cache: LRUCache<string, Library<Pick<Mark, Name>>>;
}

const kindOf = <Name extends keyof Mark>(
  reader: MarkReader<Name>,
  maxSize: number,
): Kind<Name> => ({
  reader,
  cache: new LRUCache({ maxSize, sizeCalculation: library => library.entries.size + 10 }),
});

/**
 * Users' libraries, cached. The version in the user's row says what must be read again. Call it
 * outside any transaction.
 */
export class Libraries {
  private readonly brief = kindOf(new MarkReader(BRIEF_FIELDS), MOST_BRIEF_MARKS);
  private readonly whole = kindOf(wholeMarks, MOST_WHOLE_MARKS);

  constructor(
    private readonly db: Database,
    private readonly catalog: Catalog,
  ) {}

  of(owner: Owner): Promise<Library> {
    return this.read(this.brief, owner);
  }

  /** With every field of each mark. */
  inFull(owner: Owner): Promise<Library<Mark>> {
    return this.read(this.whole, owner);
  }

  /** Whole marks on some titles, by title id. A few are read faster than a large library is. */
  async marksOn(owner: Owner, titleIds: string[]): Promise<(titleId: string) => Mark | undefined> {
    if (titleIds.length > MOST_READ_BY_ID) {
      const { entries } = await this.inFull(owner);
      return titleId => entries.get(titleId)?.mark;
    }
    const marks = await readMarks(this.db, owner.id, titleIds);
    const byId = new Map(marks.map(mark => [mark.titleId, mark]));
    return titleId => byId.get(titleId);
  }

  private async read<Name extends keyof Mark>(
    { reader, cache }: Kind<Name | 'titleId'>,
    { id, libraryVersion }: Owner,
  ): Promise<Library<Pick<Mark, Name | 'titleId'>>> {
    const cached = cache.get(id);
    if (cached && cached.version >= libraryVersion) return cached;
    const changed = await reader.select(this.db, id, sql`and version > ${cached?.version ?? -1}`);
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
    cache.set(id, library);
    return library;
  }
}
