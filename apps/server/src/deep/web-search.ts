import { keepsWishes, type MediaType, type Wish } from '@twinpicks/core';
import type { Catalog } from '../catalog/catalog';
import { forEachPaced } from '../catalog/pace';

export interface SearchQuery {
  question: string;
  mediaType: MediaType;
  wishes: readonly Wish[];
  limit: number;
}

/** Where Deep mode looks for titles. Whatever it finds is checked against the wishes again. */
export interface WebSearch {
  /** The screen tells the user which it is. */
  readonly searches: 'web' | 'catalogue';
  /** Catalogue ids, the most promising first. */
  search(query: SearchQuery): Promise<string[]>;
}

/** The local version, which makes no outside call. */
export class CatalogueSearch implements WebSearch {
  readonly searches = 'catalogue';

  constructor(private readonly catalog: Catalog) {}

  async search({ mediaType, wishes, limit }: SearchQuery): Promise<string[]> {
    const found: string[] = [];
    await forEachPaced(this.catalog.ofType(mediaType), title => {
      if (found.length < limit && keepsWishes(title, wishes)) found.push(title.id);
    });
    return found;
  }
}
