import { crc32 } from 'node:zlib';
import type { CatalogTitle } from '../catalog/catalog-title';
import { seededRandom } from '../random';

export type TitleScore = (title: CatalogTitle) => number;

/**
 * The positions of `titles`, best first. Ties fall in an order of each user's own, since many
 * titles share a popularity.
 */
export function rankPositions(
  titles: readonly CatalogTitle[],
  scoreOf: TitleScore,
  userId: string,
): number[] {
  const seed = crc32(userId);
  const scores = titles.map(title => scoreOf(title));
  const lots = new Float64Array(titles.length);
  const lotOf = (at: number): number => (lots[at] ||= seededRandom(crc32(titles[at]!.id, seed))());
  return titles.map((_, at) => at).sort((a, b) => scores[b]! - scores[a]! || lotOf(a) - lotOf(b));
}

export function rankTitles(
  candidates: Iterable<CatalogTitle>,
  scoreOf: TitleScore,
  userId: string,
): CatalogTitle[] {
  const titles = [...candidates];
  return rankPositions(titles, scoreOf, userId).map(at => titles[at]!);
}
