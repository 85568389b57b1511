import type { Title } from '../../catalog';
import { STARTING_RANK_SCORE, type Mark, type MarkState } from '../../library';

/** A mark with its title: what taste is learnt from. */
export interface TasteEntry {
  mark: Pick<Mark, 'state' | 'rating' | 'rankScore'>;
  title: Title;
}

/** A skip often means "not seen", so it counts for little. */
const PLAIN_MARK: Record<MarkState, number> = {
  watched: 0.5,
  watching: 0.5,
  reading: 0.5,
  watchlist: 0.4,
  skipped: -0.1,
};

const NEUTRAL_RATING = 5;
const RANK_POINTS_PER_UNIT = 150;

/** How much a mark says that its title was liked: 1 for a rating of 10, below 0 for a dislike. */
export function likingOf({ state, rating, rankScore }: TasteEntry['mark']): number {
  if (!state) return 0;
  if (state !== 'watched') return PLAIN_MARK[state];
  const rated =
    rating === null ? PLAIN_MARK.watched : (rating - NEUTRAL_RATING) / (10 - NEUTRAL_RATING);
  return rated + 0.8 * Math.tanh((rankScore - STARTING_RANK_SCORE) / RANK_POINTS_PER_UNIT);
}
