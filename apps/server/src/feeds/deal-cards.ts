import { takeVaried, type Page, type PageQuery } from '@twinpicks/core';
import type { CatalogTitle } from '../catalog/catalog-title';
import type { Library } from '../library/libraries';
import { isMarked } from '../recs/own-marks';
import type { TitleScore } from '../recs/ranking';
import { blockOrder } from './block-order';
import { FeedCursor } from './feed-cursor';
import type { FeedSource } from './feed-list';

/** The best unmarked titles that the cursor has not dealt yet. */
export function dealCards(
  { titles, genre }: FeedSource,
  library: Library,
  scoreOf: TitleScore,
  query: PageQuery,
): Page<CatalogTitle> {
  const cursor = new FeedCursor(query.cursor);
  const items: CatalogTitle[] = [];
  for (; cursor.blockStart < titles.length; cursor.nextBlock()) {
    const positions = new Map<CatalogTitle, number>();
    function* undealt(): Generator<CatalogTitle> {
      for (const at of blockOrder(titles, cursor.blockStart, scoreOf, library.userId)) {
        const title = titles[at]!;
        if (cursor.isDealt(at) || isMarked(library, title)) continue;
        positions.set(title, at);
        yield title;
      }
    }
    const cards = takeVaried(undealt(), query.limit - items.length, {
      after: cursor.recent.flatMap(at => titles[at] ?? []),
      askedGenres: genre ? [genre] : [],
    });
    for (const card of cards) cursor.deal(positions.get(card)!);
    items.push(...cards);
    if (!undealt().next().done) return { items, nextCursor: cursor.encode() };
  }
  return { items, nextCursor: null };
}
