import type { MediaType } from '../../catalog';
import { likingOf, type TasteEntry } from './liking';

export interface TasteProfile {
  /** From -1 to 1: the share of the person's liking that falls on each genre. */
  genres: ReadonlyMap<string, number>;
  /** The summed liking of each creator's titles. */
  creators: ReadonlyMap<string, number>;
  /** How much the profile rests on: about one for every two plain marks. */
  evidence: number;
}

/** A taste in films says something about a taste in books, but much less. */
const OTHER_MEDIA_WEIGHT = 0.1;

function addTo<Key>(sums: Map<Key, number>, key: Key, amount: number): void {
  sums.set(key, (sums.get(key) ?? 0) + amount);
}

/** Genre and creator weights, from ratings, rank scores and plain marks. */
export function buildTasteProfile(
  entries: Iterable<TasteEntry>,
  mediaType?: MediaType,
): TasteProfile {
  const genres = new Map<string, number>();
  const creators = new Map<string, number>();
  let evidence = 0;
  for (const { mark, title } of entries) {
    const isOther = mediaType !== undefined && title.mediaType !== mediaType;
    const liking = likingOf(mark) * (isOther ? OTHER_MEDIA_WEIGHT : 1);
    if (!liking) continue;
    evidence += Math.abs(liking);
    for (const genre of title.genres) addTo(genres, genre, liking);
    for (const creator of title.creators) addTo(creators, creator, liking);
  }
  for (const [genre, sum] of genres) genres.set(genre, sum / evidence);
  return { genres, creators, evidence };
}
