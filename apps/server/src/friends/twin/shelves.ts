import {
  hubTasteOf,
  MEDIA_TYPES,
  type HubTaste,
  type MediaType,
  type TwinEntry,
} from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { UserRow } from '../../accounts/tables';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogTitle } from '../../catalog/catalog-title';
import { queryRows, type Database } from '../../db/database';
import { marks } from '../../library/tables';
import { IS_SHARED_MARK } from '../privacy';

/** About 17 bytes each. */
const MOST_CACHED_MARKS = 4_000_000;

export interface HubShelf {
  taste: HubTaste;
  /** In the order of `taste.titleIds`; 0 where there is none. */
  ratings: Uint8Array;
  watchlist: readonly string[];
}

/**
 * What friends may see of one library. Private marks never get in, so nothing worked out from a
 * shelf can depend on one. It is never changed once made.
 */
export type Shelf = Record<MediaType, HubShelf>;

type Owner = Pick<UserRow, 'id' | 'libraryVersion'>;

/** Lists, joined by SEPARATOR, since rows cost far more than text to bring out of the database. */
interface PackedShelf {
  id: string;
  watched: string | null;
  ratings: string | null;
  ranks: Record<string, number> | null;
  watchlist: string | null;
}

const SEPARATOR = '\x1f';

const unpackList = (packed: string | null): string[] => packed?.split(SEPARATOR) ?? [];

function readPacked(db: Database, ownerIds: string[]): Promise<PackedShelf[]> {
  const isWatched = sql`state = 'watched'`;
  return queryRows(
    db,
    sql`select owner.id, packed.*
        from unnest(${sql.param(ownerIds)}::uuid[]) as owner(id), lateral (
          select
            string_agg(title_id, ${SEPARATOR}) filter (where ${isWatched}) as watched,
            string_agg(chr(65 + coalesce(rating, 0)), '') filter (where ${isWatched}) as ratings,
            json_object_agg(title_id, rank_score) filter (where comparisons > 0) as ranks,
            string_agg(title_id, ${SEPARATOR}) filter (where state = 'watchlist') as watchlist
          from ${marks} where user_id = owner.id and ${IS_SHARED_MARK}
        ) packed`,
  );
}

const perHub = <Value>(make: (mediaType: MediaType) => Value): Record<MediaType, Value> =>
  Object.fromEntries(MEDIA_TYPES.map(type => [type, make(type)])) as Record<MediaType, Value>;

type TitleFacts = Pick<CatalogTitle, 'id' | 'mediaType' | 'popularity'>;
type FindTitle = (id: string) => TitleFacts | undefined;

/** Friends' libraries repeat the same titles, and a small map of small objects is read faster. */
function titleFinder(catalog: Catalog): FindTitle {
  const found = new Map<string, TitleFacts>();
  return id => {
    const known = found.get(id);
    if (known) return known;
    const title = catalog.get(id);
    if (!title) return undefined;
    const facts = { id: title.id, mediaType: title.mediaType, popularity: title.popularity };
    found.set(title.id, facts);
    return facts;
  };
}

/** The catalogue knows no title that a user added, so those drop out here. */
function unpack(findTitle: FindTitle, packed: PackedShelf): Shelf {
  const ranks = packed.ranks && new Map(Object.entries(packed.ranks));
  const watched = perHub((): TwinEntry[] => []);
  unpackList(packed.watched).forEach((id, at) => {
    const title = findTitle(id);
    if (!title) return;
    watched[title.mediaType].push({
      titleId: title.id,
      rating: packed.ratings!.charCodeAt(at) - 65 || null,
      popularity: title.popularity,
      rankScore: ranks?.get(id),
    });
  });
  const wanted = unpackList(packed.watchlist).flatMap(id => findTitle(id) ?? []);
  return perHub(type => ({
    taste: hubTasteOf(watched[type]),
    ratings: new Uint8Array(watched[type].map(entry => entry.rating ?? 0)),
    watchlist: wanted.filter(title => title.mediaType === type).map(title => title.id),
  }));
}

const sizeOf = (shelf: Shelf): number =>
  Object.values(shelf).reduce((sum, hub) => sum + hub.ratings.length + hub.watchlist.length, 100);

/** Shelves, cached by the library version in the owner's row, which every server reads afresh. */
export class Shelves {
  private readonly cache = new LRUCache<string, { version: number; shelf: Shelf }>({
    maxSize: MOST_CACHED_MARKS,
    sizeCalculation: ({ shelf }) => sizeOf(shelf),
  });
  private catalogState: unknown[] = [];

  constructor(
    private readonly db: Database,
    private readonly catalog: Catalog,
  ) {}

  /** In the order of `owners`, with one query at most. */
  async of(owners: readonly Owner[]): Promise<Shelf[]> {
    this.forgetIfCatalogChanged();
    const shelves = new Map<string, Shelf>();
    const stale = new Map<string, number>();
    for (const { id, libraryVersion } of owners) {
      const cached = this.cache.get(id);
      if (cached && cached.version >= libraryVersion) shelves.set(id, cached.shelf);
      else stale.set(id, libraryVersion);
    }
    const findTitle = titleFinder(this.catalog);
    for (const packed of stale.size ? await readPacked(this.db, [...stale.keys()]) : []) {
      const shelf = unpack(findTitle, packed);
      // The version was read before the marks were, so the shelf is at least that new.
      this.cache.set(packed.id, { version: stale.get(packed.id)!, shelf });
      shelves.set(packed.id, shelf);
    }
    return owners.map(({ id }) => shelves.get(id)!);
  }

  private forgetIfCatalogChanged(): void {
    const state = MEDIA_TYPES.map(type => this.catalog.ofType(type));
    if (state.every((titles, at) => titles === this.catalogState[at])) return;
    this.cache.clear();
    this.catalogState = state;
  }
}
