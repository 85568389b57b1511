import { MEDIA_TYPES, type MediaType } from '@twinpicks/core';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import type { Database } from '../db/database';
import { notFound } from '../http/errors';
import type { CatalogTitle } from './catalog-title';
import { titles } from './tables';

/** The public titles, held in memory. Users' own titles stay in the database. */
export class Catalog {
  private byId = new Map<string, CatalogTitle>();
  private byType = new Map<MediaType, CatalogTitle[]>();

  constructor(private readonly db: Database) {}

  /** Picks up what was stored since the last call. */
  async refresh(): Promise<void> {
    const all = await this.db.select().from(titles).where(isNull(titles.ownerId));
    all.sort((a, b) => b.popularity - a.popularity || (a.id < b.id ? -1 : 1));
    this.byId = new Map(all.map(title => [title.id, title]));
    this.byType = new Map(MEDIA_TYPES.map(type => [type, all.filter(t => t.mediaType === type)]));
  }

  /** A public title, by its id or an alias. */
  get(id: string): CatalogTitle | undefined {
    return this.byId.get(id);
  }

  /** Most popular first. The array is replaced when its titles change, so indexes can key on it. */
  ofType(mediaType: MediaType): readonly CatalogTitle[] {
    return this.byType.get(mediaType) ?? [];
  }

  /** The titles that this user may see, their own included, keyed by the id that was asked for. */
  async find(
    ids: Iterable<string>,
    viewerId: string,
    db = this.db,
  ): Promise<Map<string, CatalogTitle>> {
    const found = new Map<string, CatalogTitle>();
    const missing: string[] = [];
    for (const id of ids) {
      const title = this.get(id);
      if (title) found.set(id, title);
      else missing.push(id);
    }
    if (!missing.length) return found;
    const visible = or(isNull(titles.ownerId), eq(titles.ownerId, viewerId));
    const rows = await db
      .select()
      .from(titles)
      .where(and(inArray(titles.id, missing), visible));
    for (const title of rows) found.set(title.id, title);
    return found;
  }

  /** Store the returned title's id, since the one asked for may be an alias. */
  async require(id: string, viewerId: string, db = this.db): Promise<CatalogTitle> {
    const title = (await this.find([id], viewerId, db)).get(id);
    if (!title) throw notFound('That title');
    return title;
  }
}
