import type { Mark } from '../library';

/** A pair that met within this many matchups is not drawn. */
export const RECENT_MATCHUPS = 20;

/** Half of the draws start from this many best titles, so that the top settles first. */
const LEADERS = 10;
const UNRATED = 6;
// What an opponent's other traits cost, in points of score difference.
const POINTS_PER_COMPARISON = 6;
const POINTS_PER_RATING_STEP = 6;
const POINTS_OF_CHANCE = 24;

export type RankCandidate = Pick<Mark, 'titleId' | 'rankScore' | 'comparisons' | 'rating'>;
export type TitleIdPair = readonly [string, string];

/**
 * Draws two of one media type's watched titles, favouring close scores and few comparisons. Null
 * only when every pair is in `excluded`, in either order.
 */
export function drawPair<Candidate extends RankCandidate>(
  candidates: readonly Candidate[],
  excluded: readonly TitleIdPair[],
  random: () => number = Math.random,
): [Candidate, Candidate] | null {
  let remaining = candidates;
  while (remaining.length >= 2) {
    const first = drawFirst(remaining, random);
    const barred = new Set(excluded.filter(pair => pair.includes(first.titleId)).flat());
    remaining = remaining.filter(other => other !== first);
    const opponents = remaining.filter(other => !barred.has(other.titleId));
    const second = cheapest(
      opponents,
      other => mismatch(first, other) + random() * POINTS_OF_CHANCE,
    );
    if (second) return random() < 0.5 ? [first, second] : [second, first];
  }
  return null;
}

function drawFirst<Candidate extends RankCandidate>(
  candidates: readonly Candidate[],
  random: () => number,
): Candidate {
  const compared = random() < 0.5 ? candidates.filter(title => title.comparisons > 0) : [];
  const leaders = compared.sort((a, b) => b.rankScore - a.rankScore).slice(0, LEADERS);
  const pool = leaders.length === LEADERS ? leaders : candidates;
  // A race of exponential waits picks each title in proportion to its weight.
  const wait = (title: Candidate): number => -Math.log(1 - random()) / weight(title);
  return cheapest(pool, wait) as Candidate;
}

function weight({ comparisons, rating }: RankCandidate): number {
  return 2 ** (rating ?? UNRATED) / (1 + comparisons) ** 2;
}

function mismatch(first: RankCandidate, other: RankCandidate): number {
  return (
    Math.abs(first.rankScore - other.rankScore) +
    POINTS_PER_COMPARISON * other.comparisons +
    POINTS_PER_RATING_STEP * Math.abs((first.rating ?? UNRATED) - (other.rating ?? UNRATED))
  );
}

function cheapest<Item>(items: readonly Item[], costOf: (item: Item) => number): Item | undefined {
  let best: { item: Item; cost: number } | undefined;
  for (const item of items) {
    const cost = costOf(item);
    if (!best || cost < best.cost) best = { item, cost };
  }
  return best?.item;
}
