import { buildPublicTaste, learnTaste, TitleAffinities } from '@twinpicks/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { variedTitles } from './testing';

const films = variedTitles('movie', 140);
const audience = {
  mediaType: 'movie',
  publicTaste: buildPublicTaste(films),
  affinities: new TitleAffinities(),
} as const;

const mark = fc.record({
  state: fc.constantFrom('watched', 'watchlist', 'watching', 'skipped'),
  rating: fc.option(fc.integer({ min: 1, max: 10 })),
  rankScore: fc.integer({ min: 1000, max: 2000 }),
});
const library = fc.uniqueArray(fc.record({ title: fc.constantFrom(...films), mark }), {
  selector: entry => entry.title.id,
  maxLength: 40,
});
const options = { seed: 1, numRuns: 200 };

test('every score is a number, whatever the order of the marks', () => {
  fc.assert(
    fc.property(library, fc.constantFrom(...films), (entries, title) => {
      const score = learnTaste(entries, audience).score(title);
      expect(Number.isFinite(score)).toBe(true);
      expect(learnTaste(entries.toReversed(), audience).score(title)).toBeCloseTo(score, 6);
    }),
    options,
  );
});

test.each([
  ['rating', { rating: 10, rankScore: 1500 }, { rating: 1, rankScore: 1500 }],
  ['rank', { rating: null, rankScore: 1700 }, { rating: null, rankScore: 1300 }],
])('a creator gains on another with a higher %s', (_, high, low) => {
  const by = (name, title) => ({ ...title, creators: [name] });
  fc.assert(
    fc.property(library, fc.constantFrom(...films), (entries, title) => {
      const lead = opinion => {
        const entry = { title: by('Tried', title), mark: { state: 'watched', ...opinion } };
        const { score } = learnTaste([...entries, entry], audience);
        return score(by('Tried', title)) - score(by('Untried', title));
      };
      expect(lead(high)).toBeGreaterThan(lead(low));
    }),
    options,
  );
});
