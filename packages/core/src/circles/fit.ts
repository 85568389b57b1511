import type { TasteProfile } from '../recs';

/** By the mean weight of a circle's seed genres, so that more genres are no advantage. Ties keep their order. */
export function orderCirclesByFit<Item extends { seedGenres: readonly string[] }>(
  circles: readonly Item[],
  { genres }: Pick<TasteProfile, 'genres'>,
): Item[] {
  const fitOf = ({ seedGenres }: Item): number =>
    seedGenres.reduce((sum, genre) => sum + (genres.get(genre) ?? 0), 0) / seedGenres.length;
  return [...circles].sort((a, b) => fitOf(b) - fitOf(a));
}
