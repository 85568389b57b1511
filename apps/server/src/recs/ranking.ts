import { crc32 } from 'node:zlib';
import type { CatalogTitle } from '../catalog/catalog-title';
import { seededRandom } from '../random';

export type TitleScore = (title: CatalogTitle) => number;

/** Best first. Ties fall in an order of each user's own, since many titles share a popularity. */
export function rankTitles(
  titles: Iterable<CatalogTitle>,
  scoreOf: TitleScore,
  userId: string,
): CatalogTitle[] {
  const seed = crc32(userId);
  const scored = Array.from(titles, title => ({ title, score: scoreOf(title), lot: 0 }));
  const lotOf = (item: (typeof scored)[number]): number =>
    (item.lot ||= seededRandom(crc32(item.title.id, seed))());
  return scored.sort((a, b) => b.score - a.score || lotOf(a) - lotOf(b)).map(item => item.title);
}
