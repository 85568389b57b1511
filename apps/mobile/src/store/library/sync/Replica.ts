import { enablePatches, produce } from 'immer';
import type { Mark, TitleSummary } from '@twinpicks/core';
import { createTurns, type KeyValueStorage } from '@/services/queue';
import { LibraryCache, type Confirmed } from '../cache/LibraryCache';
import { emptyLibrary } from '../library';

enablePatches();

/** The phone's copy of what the server has confirmed for one account. */
export class Replica {
  confirmed: Confirmed = { library: emptyLibrary(), version: null, clockOffsetMs: 0 };
  /** Every call takes a turn, so that an older reply can never land on a newer one. */
  readonly inTurn = createTurns();
  private readonly cache: LibraryCache;
  private isClosed = false;
  private writing: Promise<void> = Promise.resolve();

  constructor(storage: KeyValueStorage, accountId: string) {
    this.cache = new LibraryCache(storage, accountId);
  }

  async open(): Promise<void> {
    this.confirmed = await this.inTurn(() => this.cache.read());
  }

  change(recipe: (draft: Confirmed) => void): void {
    this.confirmed = produce(this.confirmed, recipe, patches => {
      for (const [, part, titleId] of patches.map(patch => patch.path)) {
        if (part === 'titles' || part === 'marks') this.cache.noteChange(String(titleId));
      }
    });
  }

  put(entries: { title: TitleSummary; mark?: Mark }[]): void {
    this.change(({ library }) => {
      for (const { title, mark } of entries) {
        library.titles.set(title.id, title);
        if (mark) library.marks.set(title.id, mark);
      }
    });
  }

  forget(): void {
    this.confirmed = { ...this.confirmed, library: emptyLibrary(), version: null };
    this.cache.noteAllChanged();
  }

  async save(): Promise<void> {
    if (!this.isClosed) await (this.writing = this.cache.write(this.confirmed));
  }

  /** Resolves once it writes no more. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.writing;
  }
}
