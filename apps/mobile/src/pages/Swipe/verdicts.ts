import type { MediaType } from '@twinpicks/core';
import type { IconName } from '@/components';
import type { Tone } from '@/constants';
import type { Verdict } from '@/store/deck';
import { MEDIA_WORDS, stateLabel } from '@/utils/wording';

/** In the order of the buttons. */
export const VERDICTS = ['skipped', 'watchlist', 'watched'] as const;

export const VERDICT_LOOKS: Record<Verdict, { icon: IconName; tone: Tone }> = {
  skipped: { icon: 'close', tone: 'alert' },
  watchlist: { icon: 'bookmark', tone: 'gold' },
  watched: { icon: 'checkmark', tone: 'good' },
};

export function verdictWord(verdict: Verdict, mediaType: MediaType): string {
  return verdict === 'skipped' ? 'Skip' : stateLabel(verdict, mediaType);
}

export function verdictCommand(verdict: Verdict, mediaType: MediaType): string {
  if (verdict === 'watched') return `Mark as ${MEDIA_WORDS[mediaType].done}`;
  return verdict === 'watchlist' ? 'Add to watchlist' : 'Skip';
}

export function verdictReport(verdict: Verdict, mediaType: MediaType): string {
  return verdict === 'watchlist' ? 'On your watchlist' : stateLabel(verdict, mediaType);
}
