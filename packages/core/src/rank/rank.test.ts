import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { playMatchup, replayWins } from './elo';
import { drawPair, RECENT_MATCHUPS, type RankCandidate, type TitleIdPair } from './pairs';

const title = (id: number | string, rankScore = 1500, comparisons = 0): RankCandidate => ({
  titleId: String(id),
  rankScore,
  comparisons,
  rating: null,
});
const seeded = (seed: number) => () => (seed = (seed * 48271) % 2147483647) / 2147483647;
const score = fc.double({ min: 500, max: 2500, noNaN: true });

describe('playMatchup', () => {
  test.each([
    [1500, 1500, 1516, 1484],
    [1900, 1500, 1900 + 32 / 11, 1500 - 32 / 11],
    [1500, 1900, 1500 + 320 / 11, 1900 - 320 / 11],
  ])('%d beats %d', (a, b, winnerScore, loserScore) => {
    const { winner, loser } = playMatchup(title('a', a), title('b', b, 4));
    expect(winner).toEqual({
      titleId: 'a',
      rankScore: expect.closeTo(winnerScore),
      comparisons: 1,
    });
    expect(loser).toEqual({ titleId: 'b', rankScore: expect.closeTo(loserScore), comparisons: 5 });
  });

  test('the winner gains what the loser loses, under 32, and more for an upset', () => {
    fc.assert(
      fc.property(score, score, (a, b) => {
        const { winner, loser } = playMatchup(title('a', a), title('b', b));
        const gain = winner.rankScore - a;
        expect(b - loser.rankScore).toBeCloseTo(gain, 9);
        expect(gain).toBeGreaterThan(a + 1 < b ? 16 : 0);
        expect(gain).toBeLessThan(a > b + 1 ? 16 : 32);
      }),
      { seed: 1 },
    );
  });
});

test('replayWins plays in order, from the starting score', () => {
  const standings = replayWins([
    ['a', 'b'],
    ['c', 'a'],
  ]);
  expect(Object.fromEntries(standings)).toMatchObject({
    a: { rankScore: expect.closeTo(1499.26), comparisons: 2 },
    b: { rankScore: 1484, comparisons: 1 },
    c: { rankScore: expect.closeTo(1516.74), comparisons: 1 },
  });
});

describe('drawPair', () => {
  test('gives an allowed pair whenever there is one', () => {
    const traits = fc.array(fc.tuple(score, fc.nat(30)), { maxLength: 14 });
    const id = fc.nat(4).map(String);
    const exclusions = fc.array(fc.tuple(id, id), { maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(traits, exclusions, fc.integer({ min: 1, max: 1e9 }), (rows, excluded, seed) => {
        const titles = rows.map(([rankScore, comparisons], i) => title(i, rankScore, comparisons));
        const isAllowed = (a: RankCandidate, b: RankCandidate) =>
          a !== b && !excluded.some(pair => pair.includes(a.titleId) && pair.includes(b.titleId));
        const pair = drawPair(titles, excluded, seeded(seed));
        if (pair) expect(isAllowed(...pair)).toBe(true);
        else expect(titles.some(a => titles.some(b => isAllowed(a, b)))).toBe(false);
      }),
      { seed: 2, numRuns: 500 },
    );
  });

  test('prefers close scores and few comparisons', () => {
    const titles = [title('new'), title('near', 1510, 2), title('far', 1800, 2)];
    titles.push(title('worn', 1500, 30));
    const random = seeded(3);
    const draws = Array.from({ length: 200 }, () => drawPair(titles, [], random)!);
    const wanted = draws.filter(pair => pair.every(({ titleId }) => titleId.startsWith('ne')));
    expect(wanted.length).toBeGreaterThan(160);
  });

  test('brings more favourites to the top than random pairs do', () => {
    function favouritesOnTop(draw: typeof drawPair<RankCandidate>, seed: number) {
      const random = seeded(seed);
      const titles = Array.from({ length: 100 }, (_, i) => title((i * 37) % 100));
      let recent: TitleIdPair[] = [];
      for (let round = 0; round < 300; round++) {
        const pair = draw(titles, recent, random)!;
        const [better, worse] = pair.sort((a, b) => Number(a.titleId) - Number(b.titleId));
        const { winner, loser } = playMatchup(better, worse);
        Object.assign(better, winner);
        Object.assign(worse, loser);
        recent = [[better.titleId, worse.titleId] as const, ...recent].slice(0, RECENT_MATCHUPS);
      }
      titles.sort((a, b) => b.rankScore - a.rankScore);
      return titles.slice(0, 5).filter(({ titleId }) => Number(titleId) < 5).length;
    }
    const atRandom: typeof drawPair<RankCandidate> = (titles, _, random) => {
      const first = Math.floor(random!() * 100);
      return [titles[first]!, titles[(first + 1 + Math.floor(random!() * 99)) % 100]!];
    };
    const total = (draw: typeof atRandom) =>
      Array.from({ length: 20 }, (_, i) => favouritesOnTop(draw, i + 1)).reduce((a, b) => a + b);
    expect(total(drawPair)).toBeGreaterThan(1.5 * total(atRandom));
  });
});
