import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { overallTwin, twinBand, twinInHub } from './score';
import { hubTasteOf, type TwinEntry } from './taste';

const holds = <Args>(property: fc.IProperty<Args>) =>
  fc.assert(property, { seed: 4, numRuns: 200 });

const rating = fc.integer({ min: 1, max: 10 });
const popularityOf = (id: number) => (id % 7 ? (id * 7919) % 90_000 : 0);

const entry = (id: number, given: number | null, rankScore?: number): TwinEntry => ({
  titleId: `movie:${id}`,
  rating: given,
  popularity: popularityOf(id),
  rankScore,
});
const rated = (ratings: (number | null)[], from = 0) =>
  ratings.map((given, at) => entry(from + at, given));
const swiped = (count: number, from = 0) => rated(Array<null>(count).fill(null), from);

const library = fc
  .uniqueArray(
    fc.tuple(
      fc.nat(60),
      fc.option(rating),
      fc.option(fc.integer({ min: 1400, max: 1600 }), { nil: undefined, freq: 2 }),
    ),
    { selector: ([id]) => id, maxLength: 60, size: 'max' },
  )
  .map(rows => rows.map(row => entry(...row)));

const varied = fc
  .array(rating, { minLength: 30, maxLength: 30 })
  .filter(ratings => new Set(ratings).size >= 4);

const percent = (a: TwinEntry[], b: TwinEntry[]) => twinInHub(a, b).percent!;

describe('for any two libraries', () => {
  test('it is symmetric, whatever the order of the titles', () => {
    holds(
      fc.property(library, library, (a, b) => {
        expect(twinInHub(b.toReversed(), a)).toEqual(twinInHub(a, b));
      }),
    );
  });

  test('it is a whole number from 0 to 100, shown from three shared titles on', () => {
    holds(
      fc.property(library, library, (a, b) => {
        const { shared, judged, ...figures } = twinInHub(a, b);
        expect(shared).toBe(a.filter(x => b.some(y => y.titleId === x.titleId)).length);
        expect(figures.percent === null).toBe(shared < 3);
        expect(figures.agreement === null).toBe(judged < 3);
        for (const figure of Object.values(figures)) {
          expect(
            figure === null || (Number.isInteger(figure) && figure >= 0 && figure <= 100),
          ).toBe(true);
        }
      }),
    );
  });

  test('a prepared taste scores as its entries do', () => {
    holds(
      fc.property(library, library, (a, b) => {
        expect(twinInHub(hubTasteOf(a), hubTasteOf(b))).toEqual(twinInHub(a, b));
      }),
    );
  });
});

function meanGap(mine: TwinEntry[], theirs: TwinEntry[]) {
  const gaps = mine.flatMap(({ titleId, rating }) => {
    const other = theirs.find(one => one.titleId === titleId)?.rating;
    return other ? rating - other : [];
  });
  return gaps.reduce((sum, gap) => sum + gap / gaps.length, 0);
}

test('harshness of up to five points changes nothing: only the order of ratings counts', () => {
  const steps = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 3, maxLength: 50 });
  holds(
    fc.property(steps, library, (harsh, other) => {
      const generous = rated(harsh.map(step => step + 5));
      fc.pre([rated(harsh), generous].every(mine => Math.abs(meanGap(mine, other)) <= 5));
      expect(twinInHub(rated(harsh), other)).toEqual(twinInHub(generous, other));
      expect(twinInHub(rated(harsh), generous)).toEqual(twinInHub(generous, generous));
    }),
  );
});

test('loving what the other hates is no match, unless both order the titles alike', () => {
  const repeat = (ratings: number[]) => rated(Array(6).fill(ratings).flat());
  expect(twinInHub(repeat([10, 10]), repeat([1, 1]))).toMatchObject({ agreement: 0, overlap: 100 });
  expect(percent(repeat([10, 10]), repeat([1, 1]))).toBeLessThan(20);
  expect(percent(repeat([9, 10, 9, 10]), repeat([1, 1, 2, 2]))).toBeLessThan(20);
  expect(percent(repeat([9, 10]), repeat([1, 2]))).toBeGreaterThanOrEqual(95);
  const mostlySwiped = (given: number) => [...rated([given, given, given]), ...swiped(97, 3)];
  expect(percent(mostlySwiped(10), mostlySwiped(1))).toBeGreaterThanOrEqual(90);
});

test('up to five shared titles keep the score between 20 and 80', () => {
  const few = fc.array(fc.tuple(fc.option(rating), fc.option(rating)), {
    minLength: 3,
    maxLength: 5,
  });
  holds(
    fc.property(few, fc.array(rating), (both, more) => {
      const mine = [...rated(both.map(([a]) => a)), ...rated(more, 100)];
      for (const theirs of [rated(both.map(([, b]) => b)), rated(both.map(([a]) => a))]) {
        expect(Math.abs(percent(mine, theirs) - 50)).toBeLessThanOrEqual(30);
      }
    }),
  );
});

test('30 varied ratings score at least 95 when identical and at most 35 when opposite', () => {
  holds(
    fc.property(varied, ratings => {
      expect(percent(rated(ratings), rated(ratings))).toBeGreaterThanOrEqual(95);
      expect(percent(rated(ratings), rated(ratings.map(r => 11 - r)))).toBeLessThanOrEqual(35);
    }),
  );
});

test('people who never rate are told apart by their overlap', () => {
  const scores = [3, 10, 25, 50, 100].map(shared =>
    percent(swiped(100), swiped(100, 100 - shared)),
  );
  expect(scores).toEqual(scores.toSorted((a, b) => a - b));
  expect(scores[0]).toBeLessThan(50);
  expect(scores.at(-1)).toBeGreaterThanOrEqual(95);
  expect(twinInHub(swiped(9), swiped(9)).agreement).toBeNull();
});

test('a library of 40 inside one of 4,000 scores by agreement', () => {
  const ratings = Array.from({ length: 4000 }, (_, at) => 1 + ((at * 3) % 10));
  const small = ratings.slice(0, 40);
  expect(percent(rated(small), rated(ratings))).toBeGreaterThanOrEqual(85);
  expect(percent(rated(small.map(r => 11 - r)), rated(ratings))).toBeLessThanOrEqual(20);
  expect(percent(swiped(40), swiped(4000))).toBeGreaterThan(50);
});

test('rank scores stand in for missing ratings, and never override one', () => {
  holds(
    fc.property(varied, library, (ratings, other) => {
      const ranked = ratings.map((given, at) => entry(at, null, 1400 + given * 16));
      const atOdds = ratings.map((given, at) => entry(at, given, 1600 - given * 16));
      expect(twinInHub(ranked, other)).toEqual(twinInHub(rated(ratings), other));
      expect(twinInHub(atOdds, other)).toEqual(twinInHub(rated(ratings), other));
    }),
  );
});

test('sharing little-known titles counts for more than sharing famous ones', () => {
  const person = (name: string, sharedVotes: number, ownVotes: number) =>
    Array.from({ length: 40 }, (_, at) => ({
      titleId: at < 10 ? `shared:${at}` : `${name}:${at}`,
      rating: null,
      popularity: at < 10 ? sharedVotes : ownVotes,
    }));
  expect(percent(person('a', 100, 9000), person('b', 100, 9000))).toBeGreaterThan(
    percent(person('a', 9000, 100), person('b', 9000, 100)),
  );
});

test('the worked example of docs/twin-score.md', () => {
  const person = (titles: string, ratings: number[]) =>
    ratings.map((given, at) => ({ titleId: titles[at]!, rating: given, popularity: 1000 }));
  const harsh = person('ABCDEFGHIJ', [6, 5, 4, 3, 2, 1, 8, 7, 7, 3]);
  const generous = person('ABCDEFKLMN', [10, 8, 9, 7, 5, 6, 10, 9, 7, 8]);
  expect(twinInHub(harsh, generous)).toEqual({
    percent: 81,
    shared: 6,
    judged: 6,
    overlap: 18,
    agreement: 94,
  });
});

test('overall is the average of the hubs shown', () => {
  expect(overallTwin([{ percent: 81 }, { percent: null }, { percent: 41 }])).toBe(61);
  expect(overallTwin([{ percent: 0 }, { percent: null }])).toBe(0);
  expect(overallTwin([{ percent: null }])).toBeNull();
});

test.each([
  [0, 'Worlds apart'],
  [40, 'Hit and miss'],
  [84, 'Close match'],
  [85, 'Taste twins'],
])('%i reads "%s"', (score, band) => expect(twinBand(score)).toBe(band));
