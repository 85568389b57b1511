import { LRUCache } from 'lru-cache';
import type { CatalogTitle } from '../catalog/catalog-title';
import { rankPositions, type TitleScore } from '../recs/ranking';
import { BLOCK_SIZE } from './feed-cursor';

type Shelf = readonly CatalogTitle[];

interface Ordered {
  shelf: Shelf;
  blockStart: number;
  scoreOf: TitleScore;
  order: Int32Array;
}

const KEPT_FOR_A_USER = 4;
const recentByUser = new LRUCache<string, Ordered[]>({ max: 500 });

/** The positions of one block of a shelf, best first. Paging asks for the same order many times. */
export function blockOrder(
  shelf: Shelf,
  blockStart: number,
  scoreOf: TitleScore,
  userId: string,
): Int32Array {
  const recent = recentByUser.get(userId) ?? [];
  const known = recent.find(
    each => each.shelf === shelf && each.blockStart === blockStart && each.scoreOf === scoreOf,
  );
  if (known) return known.order;
  const block = shelf.slice(blockStart, blockStart + BLOCK_SIZE);
  const order = new Int32Array(rankPositions(block, scoreOf, userId).map(at => blockStart + at));
  recentByUser.set(
    userId,
    [{ shelf, blockStart, scoreOf, order }, ...recent].slice(0, KEPT_FOR_A_USER),
  );
  return order;
}
