import type { MediaType } from '@twinpicks/core';
import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import omit from 'lodash/omit.js';
import { oncePerDatabase, type Database } from '../db/database';
import { notFound } from '../http/errors';
import type { CatalogTitle } from './catalog-title';
import { Mirror } from './mirror';
import { forEachPaced, sortPaced } from './pace';
import { TitleSearch } from './search/title-search';
import { titleAliases, titles } from './tables';

const NO_TITLES: readonly CatalogTitle[] = [];
const TITLE_COLUMNS = omit(getTableColumns(titles), 'revision');

const bestKnownFirst = (a: CatalogTitle, b: CatalogTitle): number =>
  b.popularity - a.popularity || (a.id < b.id ? -1 : 1);

const findOwnTitle = oncePerDatabase(db =>
  db
    .select({ ownerId: titles.ownerId })
    .from(titles)
    .where(eq(titles.ownerId, sql.placeholder('ownerId')))
    .orderBy(titles.ownerId)
    .limit(1)
    .prepare('find_own_title'),
);

/** The public titles, held in memory. Users' own titles stay in the database. */
export class Catalog {
  readonly search = new TitleSearch(mediaType => this.ofType(mediaType));
  /** For loaders. */
  readonly mirror: Mirror;
  private readonly byType = new Map<MediaType, CatalogTitle[]>();
  private listing: Promise<void> = Promise.resolve();

  constructor(private readonly db: Database) {
    this.mirror = new Mirror(db);
  }

  /** Picks up what was stored since the last call. */
  async refresh(): Promise<void> {
    await this.mirror.catchUp();
    await (this.listing = this.listing.then(() => this.listChangedTypes()));
  }

  /** A public title, by its id or an alias. */
  get(id: string): CatalogTitle | undefined {
    return this.mirror.get(id);
  }

  /** Most popular first. The array is replaced when its titles change, so indexes can key on it. */
  ofType(mediaType: MediaType): readonly CatalogTitle[] {
    return this.byType.get(mediaType) ?? NO_TITLES;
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
    // Besides the user's own, these may be titles or aliases that are not picked up yet.
    const rows = await db
      .select({ askedId: sql<string>`asked.id`, title: TITLE_COLUMNS })
      .from(sql`unnest(${sql.param(missing)}::text[]) as asked(id)`)
      .leftJoin(titleAliases, eq(titleAliases.alias, sql`asked.id`))
      .innerJoin(
        titles,
        and(
          eq(titles.id, sql`coalesce(${titleAliases.titleId}, asked.id)`),
          or(isNull(titles.ownerId), eq(titles.ownerId, viewerId)),
        ),
      );
    for (const { askedId, title } of rows) found.set(askedId, this.get(title.id) ?? title);
    return found;
  }

  /** Store the returned title's id, since the one asked for may be an alias. */
  async require(id: string, viewerId: string, db = this.db): Promise<CatalogTitle> {
    const title = (await this.find([id], viewerId, db)).get(id);
    if (!title) throw notFound('That title');
    return title;
  }

  async hasOwnTitles(ownerId: string): Promise<boolean> {
    return (await findOwnTitle(this.db).execute({ ownerId })).length > 0;
  }

  private async listChangedTypes(): Promise<void> {
    for (const mediaType of [...this.mirror.changedTypes]) {
      this.mirror.changedTypes.delete(mediaType);
      const list: CatalogTitle[] = [];
      await forEachPaced(this.mirror.titles, title => {
        if (title.mediaType === mediaType) list.push(title);
      });
      this.byType.set(mediaType, await sortPaced(list, bestKnownFirst));
    }
  }
}
