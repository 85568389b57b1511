const FIRST_YEAR = 1900;
const YEAR_COUNT = 150;
/** A title counts half as much for a year this far from its own. */
const HALF_WIDTH = 2;

/** A weight for each year. Earlier and later years fall on the ends. */
export type YearWeights = Float64Array;

export const noYearWeights = (): YearWeights => new Float64Array(YEAR_COUNT);

export const yearSlot = (year: number): number =>
  Math.max(0, Math.min(YEAR_COUNT - 1, year - FIRST_YEAR));

/** Lets each year's weight reach its neighbours. */
export function blurYears(weights: YearWeights): YearWeights {
  const blurred = noYearWeights();
  weights.forEach((weight, from) => {
    if (!weight) return;
    for (let to = 0; to < YEAR_COUNT; to++) {
      blurred[to]! += weight / (1 + ((to - from) / HALF_WIDTH) ** 2);
    }
  });
  return blurred;
}
