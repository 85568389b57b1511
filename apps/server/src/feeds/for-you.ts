import { learnTaste, type MediaType } from '@twinpicks/core';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../clock';
import type { Library } from '../library/libraries';
import { audienceOf } from '../recs/audience/audience';
import { ownMarks } from '../recs/own-marks';
import type { TitleScore } from '../recs/ranking';
import type { Services } from '../services';

/** A swipe hardly moves a taste that rests on this many marks. */
const MARKS_PER_IGNORED_CHANGE = 100;

const learned = new LRUCache<string, { version: number; score: TitleScore }>({
  max: 500,
  ttl: 10 * MINUTE,
});

function hasMovedSince(version: number, library: Library, mediaType: MediaType): boolean {
  let [changed, marked] = [0, 0];
  for (const entry of library.entries.values()) {
    if (entry.version > version) changed++;
    if (entry.title.mediaType === mediaType) marked++;
  }
  return changed * MARKS_PER_IGNORED_CHANGE > marked;
}

/** The user's taste, learned again once more than one mark in a hundred has changed. */
export async function forYouScore(
  services: Services,
  library: Library,
  mediaType: MediaType,
): Promise<TitleScore> {
  const key = `${library.userId} ${mediaType}`;
  const known = learned.get(key);
  if (known && !hasMovedSince(known.version, library, mediaType)) return known.score;
  const { score } = learnTaste(ownMarks(library), await audienceOf(services, mediaType));
  learned.set(key, { version: library.version, score });
  return score;
}
