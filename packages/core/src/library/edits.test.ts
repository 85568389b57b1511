import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyMarkEdit, revertMarkChange } from './edits';
import { blankMark, MARK_STATES } from './mark';

const time = minute => new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString();
const play = (edits, start = blankMark('movie:1')) => edits.reduce(applyMarkEdit, start);
const inTurn = (...edits) => edits.map((edit, at) => ({ source: 'swipe', ...edit, at: time(at) }));
const check = property => fc.assert(property, { seed: 7, numRuns: 500 });

const editOf = states =>
  fc.record(
    {
      state: fc.constantFrom(...states, null),
      rating: fc.option(fc.integer({ min: 1, max: 10 }), { freq: 2 }),
      isPrivate: fc.boolean(),
    },
    { requiredKeys: [] },
  );
const historyOf = states =>
  fc.array(editOf(states), { minLength: 1, maxLength: 8 }).map(edits => inTurn(...edits));

describe('applyMarkEdit', () => {
  it('marks a rated title watched', () => {
    expect(play(inTurn({ state: 'watchlist' }, { rating: 8 }))).toMatchObject({
      state: 'watched',
      rating: 8,
    });
  });

  it('keeps the rating when an edit leaves it out, also out of watched', () => {
    expect(play(inTurn({ rating: 8 }, { state: null }))).toMatchObject({ state: null, rating: 8 });
  });

  it('never lets a skip replace another mark, whichever arrives first', () => {
    const [add, skip] = inTurn({ state: 'watchlist' }, { state: 'skipped' });
    expect(play([add, skip]).state).toBe('watchlist');
    expect(play([skip, add]).state).toBe('watchlist');
  });

  it('ends the same in whatever order the edits arrive', () => {
    // The source says which edit first brought the present state, so it alone may differ.
    const facts = ({ source, ...rest }) => rest;
    const shuffled = historyOf(['watched', 'watchlist', 'watching']).chain(edits =>
      fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length })),
    );
    check(
      fc.property(
        shuffled,
        ([edits, late]) => void expect(facts(play(late))).toEqual(facts(play(edits))),
      ),
    );
  });
});

describe('revertMarkChange', () => {
  it('walks any history back to its start', () => {
    check(
      fc.property(historyOf(MARK_STATES), edits => {
        const steps = edits.map((_, at) => ({
          before: play(edits.slice(0, at)),
          after: play(edits.slice(0, at + 1)),
        }));
        expect(steps.reduceRight(revertMarkChange, play(edits))).toEqual(blankMark('movie:1'));
      }),
    );
  });

  it('keeps what was edited since', () => {
    const edits = inTurn({ rating: 4, isPrivate: true }, { rating: 9 });
    const change = { before: blankMark('movie:1'), after: play(edits.slice(0, 1)) };
    expect(revertMarkChange(play(edits), change)).toMatchObject({
      state: 'watched',
      rating: 9,
      isPrivate: true,
    });
  });
});
