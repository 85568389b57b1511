import { MEDIA_TYPES } from '@twinpicks/core';
import { LRUCache } from 'lru-cache';
import type { UserRow } from '../../accounts/tables';
import type { Catalog } from '../../catalog/catalog';
import type { Database } from '../../db/database';
import { changeShelf, EMPTY_SHELF, type FindTitle, type Shelf, type TitleFacts } from './shelf';
import { readShelfChanges } from './shelf-changes';

/** About 17 bytes each. */
const MOST_CACHED_MARKS = 4_000_000;
const MOST_REMEMBERED_TITLES = 100_000;

type Owner = Pick<UserRow, 'id' | 'libraryVersion'>;

interface Cached {
  version: number;
  shelf: Shelf;
}

const UNREAD: Cached = { version: -1, shelf: EMPTY_SHELF };

const sizeOf = ({ shelf }: Cached): number =>
  Object.values(shelf).reduce(
    (sum, hub) => sum + hub.taste.titleIds.length + hub.watchlist.length + 4 * hub.wins.length,
    100,
  );

/** Shelves, cached by the library version in the owner's row, which every server reads afresh. */
export class Shelves {
  private readonly cache = new LRUCache<string, Cached>({
    maxSize: MOST_CACHED_MARKS,
    sizeCalculation: sizeOf,
  });
  /** Friends' libraries repeat the same titles, and a small map of small objects is read faster. */
  private readonly titles = new Map<string, TitleFacts>();
  private catalogState: unknown[] = [];

  constructor(
    private readonly db: Database,
    private readonly catalog: Catalog,
  ) {}

  /** In the order of `owners`, with one query at most, which reads only what changed. */
  async of(owners: readonly Owner[]): Promise<Shelf[]> {
    this.forgetIfCatalogChanged();
    const { catalogState } = this;
    const held = owners.map(owner => ({ ...owner, ...(this.cache.get(owner.id) ?? UNREAD) }));
    const stale = held.filter(({ version, libraryVersion }) => version < libraryVersion);
    if (stale.length) {
      const asked = stale.map(({ id, version: since, libraryVersion: until }) => ({
        id,
        since,
        until,
      }));
      const changes = await readShelfChanges(this.db, asked);
      stale.forEach((owner, at) => {
        owner.shelf = changeShelf(owner.shelf, changes[at]!, this.findTitle);
        if (catalogState !== this.catalogState) return;
        // The version was read before the marks were, so the shelf is at least that new.
        this.cache.set(owner.id, { version: owner.libraryVersion, shelf: owner.shelf });
      });
    }
    return held.map(({ shelf }) => shelf);
  }

  private readonly findTitle: FindTitle = id => {
    const known = this.titles.get(id);
    if (known) return known;
    const title = this.catalog.get(id);
    if (!title) return undefined;
    if (this.titles.size >= MOST_REMEMBERED_TITLES) this.titles.clear();
    const facts = { id: title.id, mediaType: title.mediaType, popularity: title.popularity };
    this.titles.set(title.id, facts);
    return facts;
  };

  private forgetIfCatalogChanged(): void {
    const state = MEDIA_TYPES.map(type => this.catalog.ofType(type));
    if (state.every((titles, at) => titles === this.catalogState[at])) return;
    this.cache.clear();
    this.titles.clear();
    this.catalogState = state;
  }
}
