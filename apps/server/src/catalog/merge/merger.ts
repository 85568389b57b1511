import { isDeepStrictEqual } from 'node:util';
import type { CatalogTitle } from '../catalog-title';
import { hashText } from '../hash-index';
import { forEachPaced } from '../pace';
import type { Changes } from '../title-rows';
import { combine } from './combine';
import { Work } from './facts';
import { CERTAIN, compareIds, evidence, mayShareId } from './same-work';
import { WorkIndex } from './work-index';

export interface StoredTitles {
  titles: readonly CatalogTitle[];
  /** By id or alias. */
  get(id: string): CatalogTitle | undefined;
}

export interface MergeOptions {
  /** Off for the first load, where every id stays a title of its own. */
  findsSameWorks: boolean;
  /** Whether a title that comes again under its stored id replaces the stored facts. */
  updatesOwnIds: boolean;
}

interface Match {
  title: CatalogTitle;
  strength: number;
}

/**
 * Decides, for one load, which titles are new and which are stored already. A doubtful match is
 * held until the whole source is read, so that a namesake cannot take the place of the real one.
 */
export class Merger {
  added = 0;
  merged = 0;

  private readonly index = new WorkIndex();
  /** Stored titles that this source is known to hold, which no doubtful match may take. */
  private readonly claimed = new Set<string>();
  private held: Match[] = [];
  private readonly planned = new Map<string, CatalogTitle>();
  private readonly plannedAliases = new Map<string, string>();

  constructor(
    private readonly stored: StoredTitles,
    private readonly options: MergeOptions,
  ) {}

  async indexStored(): Promise<void> {
    await forEachPaced(this.stored.titles, this.notice);
  }

  /** Call for each title that another writer stores. */
  readonly notice = (title: CatalogTitle): void => {
    if (this.options.findsSameWorks) this.index.add(new Work(title));
  };

  /** The changes must be stored before the next call. `isFinal` is for what `takeHeld` gave. */
  plan(batch: CatalogTitle[], isFinal: boolean): Changes {
    this.planned.clear();
    this.plannedAliases.clear();
    for (const title of batch) this.place(title, isFinal);
    return {
      titles: [...this.planned.values()],
      aliases: Array.from(this.plannedAliases, ([alias, titleId]) => ({ alias, titleId })),
    };
  }

  /** The doubtful titles, likeliest match first. */
  takeHeld(): CatalogTitle[] {
    const held = this.held.sort(strongestFirst);
    this.held = [];
    return held.map(match => match.title);
  }

  private current(id: string): CatalogTitle | undefined {
    const stored = this.stored.get(this.plannedAliases.get(id) ?? id);
    return this.planned.get(stored?.id ?? this.plannedAliases.get(id) ?? id) ?? stored;
  }

  private place(title: CatalogTitle, isFinal: boolean): void {
    const holder = this.current(title.id);
    if (holder) {
      if (mayShareId(new Work(title), new Work(holder))) return this.mergeInto(holder, title);
      // The same suffix every time, so that the next load finds it again.
      const suffix = hashText(`${title.id} ${title.name} ${title.year}`).toString(36);
      return this.place({ ...title, id: `${title.id.slice(0, 190)}~${suffix}` }, isFinal);
    }
    const work = this.options.findsSameWorks ? new Work(title) : null;
    const match = work && this.bestMatch(work, isFinal);
    if (!match) {
      this.added++;
      this.planned.set(title.id, title);
      this.claim(title);
      if (work) this.index.add(work);
    } else if (isFinal || match.strength >= CERTAIN) {
      this.plannedAliases.set(title.id, match.title.id);
      this.mergeInto(match.title, title);
    } else {
      this.held.push({ title, strength: match.strength });
    }
  }

  private bestMatch(work: Work, isFinal: boolean): Match | undefined {
    const isOnlyOfName = !isFinal || this.possible(work, this.index.namesakes(work)).length === 1;
    const matches: Match[] = [];
    for (const title of this.possible(work, this.index.candidates(work))) {
      const strength = evidence(work, new Work(title), isOnlyOfName);
      if (strength >= (this.claimed.has(title.id) ? CERTAIN : 1)) matches.push({ title, strength });
    }
    return matches.sort(strongestFirst)[0];
  }

  /** The titles that no outside id tells from the work. */
  private possible(work: Work, ids: Set<string>): CatalogTitle[] {
    return [...ids].flatMap(id => {
      const title = this.current(id);
      if (!title) return [];
      const { agree, differ } = compareIds(work.title, title);
      return agree || !differ ? title : [];
    });
  }

  private mergeInto(stored: CatalogTitle, loaded: CatalogTitle): void {
    this.merged++;
    this.claim(stored);
    if (isDeepStrictEqual(stored, loaded)) return;
    const combined = combine(stored, loaded, this.options.updatesOwnIds && stored.id === loaded.id);
    if (isDeepStrictEqual(combined, stored)) return;
    this.planned.set(stored.id, combined);
    this.notice(combined);
  }

  private claim({ id }: CatalogTitle): void {
    if (this.options.findsSameWorks) this.claimed.add(id);
  }
}

const strongestFirst = (a: Match, b: Match): number =>
  b.strength - a.strength || b.title.popularity - a.title.popularity;
