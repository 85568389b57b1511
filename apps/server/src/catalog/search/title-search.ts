import { setTimeout as sleep } from 'node:timers/promises';
import { MEDIA_TYPES, type MediaType } from '@twinpicks/core';
import type { CatalogTitle } from '../catalog-title';
import { findTitles } from './find-titles';
import { buildWordIndex, type WordIndex } from './word-index';

/** A search waits this long for the index of new titles, and then uses the one before. */
const WAIT_FOR_NEW_INDEX_MS = 200;

/** Never changed once made. */
interface Library {
  entries: ReadonlyMap<string, { title: CatalogTitle }>;
}

interface Indexing {
  titles: readonly CatalogTitle[];
  built: Promise<WordIndex>;
  usable: Promise<WordIndex>;
}

/** Search over the catalogue as it stands, and over a user's own titles. */
export class TitleSearch {
  private readonly indexings = new Map<MediaType, Indexing>();
  private readonly ownIndexes = new WeakMap<Library, Promise<WordIndex>>();

  constructor(private readonly titlesOf: (mediaType: MediaType) => readonly CatalogTitle[]) {}

  /** Builds the indexes ahead of the first search. */
  async prepare(): Promise<void> {
    for (const mediaType of MEDIA_TYPES) await this.indexing(mediaType).built;
  }

  async find(query: string, mediaType?: MediaType, library?: Library): Promise<CatalogTitle[]> {
    const types = mediaType ? [mediaType] : MEDIA_TYPES;
    const indexes = await Promise.all([
      ...types.map(type => this.indexing(type).usable),
      ...(library ? [this.ownIndex(library)] : []),
    ]);
    return findTitles(indexes, query, mediaType);
  }

  private indexing(mediaType: MediaType): Indexing {
    const titles = this.titlesOf(mediaType);
    const before = this.indexings.get(mediaType);
    if (before?.titles === titles) return before;
    const built = buildWordIndex(titles);
    const indexing = { titles, built, usable: built };
    if (before) {
      const older = before.usable;
      indexing.usable = Promise.race([built, sleep(WAIT_FOR_NEW_INDEX_MS).then(() => older)]);
      built.then(
        () => (indexing.usable = built),
        () => undefined,
      );
    }
    this.indexings.set(mediaType, indexing);
    return indexing;
  }

  private ownIndex(library: Library): Promise<WordIndex> {
    let index = this.ownIndexes.get(library);
    if (!index) {
      const own: CatalogTitle[] = [];
      for (const { title } of library.entries.values()) if (title.ownerId) own.push(title);
      this.ownIndexes.set(library, (index = buildWordIndex(own)));
    }
    return index;
  }
}
