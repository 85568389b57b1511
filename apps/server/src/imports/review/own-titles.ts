import { hash } from 'node:crypto';
import { foldText, type OwnTitle } from '@twinpicks/core';
import { eq } from 'drizzle-orm';
import { titleFrom, type CatalogTitle } from '../../catalog/catalog-title';
import { storeTitles } from '../../catalog/store-titles';
import { titles } from '../../catalog/tables';
import type { Database } from '../../db/database';
import { MOST_OWN_TITLES } from '../limits';

const keyOf = ({ mediaType, name, year, creator }: OwnTitle): string =>
  [mediaType, foldText(name) || name, year ?? '', foldText(creator ?? '')].join('\n');

/** The same description always gives the same id, so a title is never added twice. */
function makeOwnTitle(ownerId: string, own: OwnTitle): CatalogTitle {
  return titleFrom({
    id: `${own.mediaType}:own-${hash('sha256', `${ownerId}\n${keyOf(own)}`).slice(0, 24)}`,
    mediaType: own.mediaType,
    name: own.name,
    year: own.year ?? null,
    creators: own.creator ? [own.creator] : [],
    ownerId,
  });
}

/** The titles that one user has added, which nobody else sees. */
export class OwnTitles {
  private readonly unstored: CatalogTitle[] = [];

  private constructor(
    private readonly ownerId: string,
    private readonly ids: Set<string>,
  ) {}

  static async of(db: Database, ownerId: string): Promise<OwnTitles> {
    const rows = await db.select({ id: titles.id }).from(titles).where(eq(titles.ownerId, ownerId));
    return new OwnTitles(ownerId, new Set(rows.map(({ id }) => id)));
  }

  find(own: OwnTitle): string | undefined {
    if (!this.ids.size) return undefined;
    const { id } = makeOwnTitle(this.ownerId, own);
    return this.ids.has(id) ? id : undefined;
  }

  /** Its id, or undefined where the user has no room for more. Call `store` afterwards. */
  add(own: OwnTitle): string | undefined {
    const title = makeOwnTitle(this.ownerId, own);
    if (this.ids.has(title.id)) return title.id;
    if (this.ids.size >= MOST_OWN_TITLES) return undefined;
    this.ids.add(title.id);
    this.unstored.push(title);
    return title.id;
  }

  store(db: Database): Promise<void> {
    return storeTitles(db, this.unstored.splice(0));
  }
}
