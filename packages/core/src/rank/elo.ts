import { STARTING_RANK_SCORE, type Mark } from '../library';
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

export type Win = readonly [winnerId: string, loserId: string];

/** Where these wins alone, in this order, leave the titles that played. */
export function replayWins(wins: readonly Win[]): Map<string, RankStanding> {
  const standings = new Map<string, RankStanding>();
  const standingOf = (titleId: string): RankStanding =>
    standings.get(titleId) ?? { titleId, rankScore: STARTING_RANK_SCORE, comparisons: 0 };
  for (const [winnerId, loserId] of wins) {
    const { winner, loser } = playMatchup(standingOf(winnerId), standingOf(loserId));
    standings.set(winnerId, winner).set(loserId, loser);
  }
  return standings;
}

/** Best first. Equal scores go by the user's rating, and then by id, so that the order holds still. */
export function compareRanks(a: RankCandidate, b: RankCandidate): number {
  return (
    b.rankScore - a.rankScore ||
    (b.rating ?? 0) - (a.rating ?? 0) ||
    Number(a.titleId > b.titleId) - Number(a.titleId < b.titleId)
  );
}
