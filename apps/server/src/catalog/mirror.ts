import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { MediaType } from '@twinpicks/core';
import type { Database } from '../db/database';
import type { CatalogTitle } from './catalog-title';
import { lockCatalog, readChanges, readRevision, writeChanges, type Changes } from './title-rows';

const NO_NAMES: string[] = [];

type Listener = (title: CatalogTitle) => void;

/** The database's public titles in memory, as of one revision. */
export class Mirror {
  /** In no order. A title keeps its object for good, since cached libraries point at it. */
  readonly titles: CatalogTitle[] = [];
  /** Whoever lists titles by type takes the types out of here. */
  readonly changedTypes = new Set<MediaType>();
  /** Told of each title that another writer stores, in this process or elsewhere. */
  readonly listeners = new Set<Listener>();
  revision = -1;

  private readonly byId = new Map<string, CatalogTitle>();
  private readonly aliases = new Map<string, string>();
  private readonly genreLists = new Map<string, string[]>();
  private turn: Promise<unknown> = Promise.resolve();

  constructor(private readonly db: Database) {}

  get(id: string): CatalogTitle | undefined {
    return this.byId.get(this.aliases.get(id) ?? id);
  }

  catchUp(): Promise<void> {
    return this.inTurn(async () => {
      // A title that changes meanwhile moves to a later revision, so ask until nothing is left.
      for (let latest; (latest = await readRevision(this.db)) > this.revision;) {
        await this.readUpTo(this.db, latest);
      }
    });
  }

  /** Stores what `plan` returns. It runs with the mirror current and every other writer waiting. */
  write(plan: () => Changes, writer: Listener): Promise<void> {
    return this.inTurn(async () => {
      const written = await this.db.transaction(async tx => {
        await this.readUpTo(tx, await lockCatalog(tx));
        const changes = plan();
        if (!changes.titles.length && !changes.aliases.length) return null;
        await writeChanges(tx, changes, this.revision + 1);
        return changes;
      });
      if (written) this.applyNext(written, writer);
      await yieldToRequests();
    });
  }

  private async readUpTo(db: Database, latest: number): Promise<void> {
    while (this.revision < latest) {
      this.applyNext(await readChanges(db, this.revision + 1));
      await yieldToRequests();
    }
  }

  private applyNext({ titles, aliases }: Changes, writer?: Listener): void {
    for (const title of titles) {
      this.shareLists(title);
      const held = this.byId.get(title.id);
      if (held) Object.assign(held, title);
      else {
        this.byId.set(title.id, title);
        this.titles.push(title);
      }
      this.changedTypes.add(title.mediaType);
    }
    for (const { alias, titleId } of aliases) this.aliases.set(alias, titleId);
    this.revision++;
    for (const listener of this.listeners) if (listener !== writer) titles.forEach(listener);
  }

  /** Equal lists become one array, to save memory. */
  private shareLists(title: CatalogTitle): void {
    if (!title.altNames.length) title.altNames = NO_NAMES;
    if (!title.creators.length) title.creators = NO_NAMES;
    const key = title.genres.join('\0');
    const genres = this.genreLists.get(key);
    if (genres) title.genres = genres;
    else this.genreLists.set(key, title.genres);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.turn.then(work);
    this.turn = done.catch(() => undefined);
    return done;
  }
}
