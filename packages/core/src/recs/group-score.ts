import type { Title } from '../catalog';
import { confidenceIn, type Taste } from './taste/scorer';

export interface GroupMember {
  taste: Taste;
  /** Titles that they have put on their watchlist. */
  wantedIds: ReadonlySet<string>;
}

/** In standard deviations. */
const WANTED_BONUS = 1;

/** Scores in standard deviations above the person's own average over `sample`. */
function standardised({ taste, wantedIds }: GroupMember, sample: Title[]): Taste['score'] {
  const scores = sample.map(taste.score);
  const mean = scores.reduce((sum, score) => sum + score, 0) / (scores.length || 1);
  const squares = scores.reduce((sum, score) => sum + (score - mean) ** 2, 0);
  const deviation = Math.sqrt(squares / scores.length) || 1;
  return title =>
    (taste.score(title) - mean) / deviation + (wantedIds.has(title.id) ? WANTED_BONUS : 0);
}

/**
 * Each member's predicted score for a title, on one scale. Where little is known of someone, their
 * score leans on the others', so that they veto nothing by chance.
 */
export function predictForGroup(
  members: readonly GroupMember[],
  sample: Title[],
): (title: Title) => number[] {
  const scorers = members.map(member => standardised(member, sample));
  const confidences = members.map(({ taste }) => confidenceIn(taste.profile));
  const total = confidences.reduce((sum, confidence) => sum + confidence, 0);
  return title => {
    const own = scorers.map(scoreOf => scoreOf(title));
    if (!total) return own;
    const shared = own.reduce((sum, score, at) => sum + score * confidences[at]!, 0) / total;
    return own.map((score, at) => shared + confidences[at]! * (score - shared));
  };
}
