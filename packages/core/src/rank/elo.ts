import type { Mark } from '../library';
import type { RankCandidate } from './pairs';

const K = 32;

export type RankStanding = Pick<Mark, 'titleId' | 'rankScore' | 'comparisons'>;

export interface MatchupOutcome {
  winner: RankStanding;
  loser: RankStanding;
}

export function playMatchup(winner: RankStanding, loser: RankStanding): MatchupOutcome {
  const expected = 1 / (1 + 10 ** ((loser.rankScore - winner.rankScore) / 400));
  const gain = K * (1 - expected);
  const moved = ({ titleId, rankScore, comparisons }: RankStanding, by: number): RankStanding => ({
    titleId,
    rankScore: rankScore + by,
    comparisons: comparisons + 1,
  });
  return { winner: moved(winner, gain), loser: moved(loser, -gain) };
}

/** Best first. Equal scores go by the user's rating, and then by id, so that the order holds still. */
export function compareRanks(a: RankCandidate, b: RankCandidate): number {
  return (
    b.rankScore - a.rankScore ||
    (b.rating ?? 0) - (a.rating ?? 0) ||
    Number(a.titleId > b.titleId) - Number(a.titleId < b.titleId)
  );
}
