import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { MIN_PEOPLE_FOR_PUBLIC_FIGURE, type StoredAffinities } from '@twinpicks/core';
import { forEachPaced } from '../../catalog/pace';

/** One person's liked titles, as positions in a list of title ids, and how much they liked each. */
export interface Likes {
  positions: Uint16Array;
  likings: Float32Array;
}

const MOST_RELATED = 100;
/** A tie that this many people stand behind counts half. */
const HALF_SURE_PEOPLE = 5;

/** The cosine between titles over the people who liked them, each person counting the same. */
export async function relateTitles(titleIds: string[], people: Likes[]): Promise<StoredAffinities> {
  const fans = titleIds.map((): number[] => []);
  const fanWeights = titleIds.map((): number[] => []);
  const squares = new Float64Array(titleIds.length);
  await forEachPaced(people, ({ positions, likings }, person) =>
    positions.forEach((title, at) => {
      const weight = likings[at]! / positions.length;
      fans[title]!.push(person);
      fanWeights[title]!.push(weight);
      squares[title]! += weight * likings[at]!;
    }),
  );

  const related: StoredAffinities['related'] = [];
  const products = new Float64Array(titleIds.length);
  const counts = new Uint32Array(titleIds.length);
  for (const from of titleIds.keys()) {
    if (fans[from]!.length < MIN_PEOPLE_FOR_PUBLIC_FIGURE) {
      related.push({ positions: [], closeness: [] });
      continue;
    }
    products.fill(0);
    counts.fill(0);
    await forEachPaced(fans[from]!, (person, fan) => {
      const { positions, likings } = people[person]!;
      const weight = fanWeights[from]![fan]!;
      for (let at = 0; at < positions.length; at++) {
        products[positions[at]!]! += weight * likings[at]!;
        counts[positions[at]!]!++;
      }
    });
    const ties: { to: number; closeness: number }[] = [];
    counts.forEach((count, to) => {
      if (count < MIN_PEOPLE_FOR_PUBLIC_FIGURE || to === from) return;
      const cosine = products[to]! / Math.sqrt(squares[from]! * squares[to]!);
      ties.push({ to, closeness: (cosine * count) / (count + HALF_SURE_PEOPLE) });
    });
    const closest = ties.sort((a, b) => b.closeness - a.closeness).slice(0, MOST_RELATED);
    related.push({
      positions: closest.map(tie => tie.to),
      closeness: closest.map(tie => Number(tie.closeness.toFixed(3))),
    });
    await yieldToRequests();
  }
  return { titleIds, related };
}
