import type { Comparison, MediaType } from '@twinpicks/core';
import { countOf, MEDIA_WORDS } from './wording';

export const NO_OVERLAP = 'Not enough overlap';

/** "12 shared films", or "12 shared titles" across hubs. */
export function sharedCount(count: number, mediaType?: MediaType): string {
  return countOf(count, `shared ${mediaType ? MEDIA_WORDS[mediaType].one : 'title'}`);
}

export function comparisonTitle(list: Comparison, mediaType: MediaType): string {
  const titles: Record<Comparison, string> = {
    theyLoved: `They loved it, you haven't ${mediaType === 'book' ? 'read' : 'seen'} it`,
    bothLoved: 'You both loved',
    disagree: 'Biggest disagreements',
    bothWant: 'On both watchlists',
    shared: `You both ${MEDIA_WORDS[mediaType].done}`,
  };
  return titles[list];
}
