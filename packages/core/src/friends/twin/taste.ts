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
  /** 0 where there is none. */
  ratings: Uint8Array;
  /** Each title's place among the person's own opinions, from 0 to 1. NaN without an opinion. */
  standings: Float32Array;
  /** What each title counts for in overlap. The squares add up to 1. */
  weights: Float32Array;
}

/** Keeps a title with no votes from being endlessly rare. */
const VOTE_FLOOR = 10;
const RARITY_POWER = 0.2;
/** Rarity counts up to three times fewer, or more, votes than is usual in the library. */
const RARITY_REACH = Math.log(3);

// Plain loops over typed arrays: a friends list can need this for 400,000 titles at once.

/** Gives each entry that has a value, and no standing yet, its percentile; ties share one. */
function fillStandings(
  standings: Float32Array,
  entries: readonly TwinEntry[],
  field: 'rating' | 'rankScore',
): void {
  const tallies = new Map<number, { count: number; percentile: number }>();
  let total = 0;
  for (const entry of entries) {
    const value = entry[field];
    if (value == null) continue;
    const tally = tallies.get(value);
    if (tally) tally.count++;
    else tallies.set(value, { count: 1, percentile: 0 });
    total++;
  }
  if (!total) return;
  let below = 0;
  for (const [, tally] of [...tallies].sort((a, b) => a[0] - b[0])) {
    tally.percentile = (below + tally.count / 2) / total;
    below += tally.count;
  }
  for (let at = 0; at < entries.length; at++) {
    const value = entries[at]![field];
    if (value != null && Number.isNaN(standings[at]))
      standings[at] = tallies.get(value)!.percentile;
  }
}

/** 1 for the least liked title, 2 for a middling or unrated one, 17 for the favourite. */
function fondness(standing: number): number {
  const squared = Number.isNaN(standing) ? 1 : 4 * standing * standing;
  return 1 + squared * squared;
}

function weightsOf(entries: readonly TwinEntry[], standings: Float32Array): Float32Array {
  const count = entries.length;
  const fame = new Float64Array(count);
  let usualFame = 0;
  for (let at = 0; at < count; at++) {
    fame[at] = Math.log(Math.max(entries[at]!.popularity || 0, 0) + VOTE_FLOOR);
    usualFame += fame[at]! / count;
  }
  const weights = new Float32Array(count);
  let squares = 0;
  for (let at = 0; at < count; at++) {
    const rarity = Math.max(-RARITY_REACH, Math.min(RARITY_REACH, usualFame - fame[at]!));
    weights[at] = fondness(standings[at]!) * Math.exp(RARITY_POWER * rarity);
    squares += weights[at]! * weights[at]!;
  }
  const length = Math.sqrt(squares);
  for (let at = 0; at < count; at++) weights[at]! /= length;
  return weights;
}

export function hubTasteOf(entries: readonly TwinEntry[]): HubTaste {
  const standings = new Float32Array(entries.length).fill(NaN);
  fillStandings(standings, entries, 'rating');
  fillStandings(standings, entries, 'rankScore');
  const titleIds = entries.map(entry => entry.titleId);
  const ratings = new Uint8Array(entries.map(entry => entry.rating ?? 0));
  return { titleIds, ratings, standings, weights: weightsOf(entries, standings) };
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
