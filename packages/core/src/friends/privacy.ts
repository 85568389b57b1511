import type { Mark, MarkState } from '../library';

/** Skips and cleared marks are never shown. */
export const SHARED_STATES = ['watched', 'watchlist', 'watching', 'reading'] as const;
export type SharedState = (typeof SHARED_STATES)[number];

/** Whether a mark may show to, or count in anything shown to, another person. */
export function isSharedMark({ state, isPrivate }: Pick<Mark, 'state' | 'isPrivate'>): boolean {
  return !isPrivate && (SHARED_STATES as readonly (MarkState | null)[]).includes(state);
}
