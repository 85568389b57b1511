/** One watched title of one person. */
export interface TwinEntry {
  titleId: string;
  rating: number | null;
  /** A vote count. Only ratios between titles matter. */
  popularity: number;
  /** Given once the title has been in a matchup. It stands in for a missing rating. */
  rankScore?: number | null;
}

/** One person's watched titles in one hub, made ready to compare with any number of others. */
export interface HubTaste {
  titleIds: readonly string[];
  /** Each title's place among the person's own opinions, from 0 to 1. NaN without an opinion. */
  standings: Float32Array;
  /** What each title counts for in overlap. The squares add up to 1. */
  weights: Float32Array;
}

/** Keeps a title with no votes from being endlessly rare. */
const VOTE_FLOOR = 10;
const RARITY_POWER = 0.3;
/** Rarity counts up to three times fewer, or more, votes than is usual in the library. */
const RARITY_REACH = Math.log(3);

/** Each value's percentile among the values given; ties share one. NaN stays NaN. */
function percentiles(values: number[]): Float32Array {
  const counts = new Map<number, number>();
  let total = 0;
  for (const value of values) {
    if (Number.isNaN(value)) continue;
    counts.set(value, (counts.get(value) ?? 0) + 1);
    total++;
  }
  const places = new Map<number, number>();
  let below = 0;
  for (const value of [...counts.keys()].sort((a, b) => a - b)) {
    const count = counts.get(value)!;
    places.set(value, (below + count / 2) / total);
    below += count;
  }
  return new Float32Array(values.map(value => places.get(value) ?? NaN));
}

function standingsOf(entries: readonly TwinEntry[]): Float32Array {
  const byRating = percentiles(entries.map(entry => entry.rating ?? NaN));
  if (!entries.some(entry => entry.rating == null && entry.rankScore != null)) return byRating;
  const byRank = percentiles(entries.map(entry => entry.rankScore ?? NaN));
  return byRating.map((standing, at) => (Number.isNaN(standing) ? byRank[at]! : standing));
}

/** 1 for the least liked title, 2 for a middling or unrated one, 17 for the favourite. */
function fondness(standing: number): number {
  const squared = Number.isNaN(standing) ? 1 : 4 * standing * standing;
  return 1 + squared * squared;
}

export function hubTasteOf(entries: readonly TwinEntry[]): HubTaste {
  const standings = standingsOf(entries);
  const fame = entries.map(entry => Math.log(Math.max(entry.popularity || 0, 0) + VOTE_FLOOR));
  const usualFame = fame.reduce((sum, value) => sum + value, 0) / fame.length;
  const weights = fame.map((value, at) => {
    const rarity = Math.max(-RARITY_REACH, Math.min(RARITY_REACH, usualFame - value));
    return fondness(standings[at]!) * Math.exp(RARITY_POWER * rarity);
  });
  const length = Math.sqrt(weights.reduce((sum, weight) => sum + weight * weight, 0));
  return {
    titleIds: entries.map(entry => entry.titleId),
    standings,
    weights: new Float32Array(weights.map(weight => weight / length)),
  };
}

const indexes = new WeakMap<HubTaste, Map<string, number>>();

/** Where each title stands in the taste's arrays. Built once for a taste, and only on demand. */
export function placesInTaste(taste: HubTaste): ReadonlyMap<string, number> {
  let index = indexes.get(taste);
  if (!index) {
    index = new Map();
    for (let at = 0; at < taste.titleIds.length; at++) index.set(taste.titleIds[at]!, at);
    indexes.set(taste, index);
  }
  return index;
}
