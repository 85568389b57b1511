import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listNameSchema } from './list';
import { comparePlacements, placeAfter, type Placement } from './order';

const idsOf = (entries: Placement[]) => [...entries].sort(comparePlacements).map(({ id }) => id);

test('moves do to positions what they do to an array, ties included, and repeat harmlessly', () => {
  const position = fc.oneof(fc.nat(2), fc.integer({ min: -5000, max: 5000 }));
  const positions = fc.array(position, { minLength: 2, maxLength: 12 });
  const moves = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(positions, moves, (start, steps) => {
      let entries = start.map((position, i) => ({ id: `t${i}`, position }));
      const expected = idsOf(entries);
      for (const [from, to] of steps) {
        const [id] = expected.splice(from % start.length, 1) as [string];
        const afterId = expected[(to % start.length) - 1] ?? null;
        expected.splice(to % start.length, 0, id);

        const changes = placeAfter(entries, id, afterId);
        entries = entries.map(entry => changes.find(change => change.id === entry.id) ?? entry);
        expect(idsOf(entries)).toEqual(expected);
        expect(entries.every(entry => Number.isInteger(entry.position))).toBe(true);
        expect(placeAfter(entries, id, afterId)).toEqual([]);
      }
    }),
    { seed: 1 },
  );
});

test('a move of, or after, something that has gone changes nothing', () => {
  const entries = ['a', 'b'].map((id, position) => ({ id, position }));
  expect(placeAfter(entries, 'gone', 'a')).toEqual([]);
  expect(placeAfter(entries, 'b', 'gone')).toEqual([]);
  expect(placeAfter(entries, 'b', 'b')).toEqual([]);
});

test('a name is one line of 1 to 40 characters', () => {
  expect(listNameSchema.parse('  Noir 🎬 ')).toBe('Noir 🎬');
  for (const name of [' ', 'x'.repeat(41), 'a\nb', 'a\0']) {
    expect(listNameSchema.safeParse(name).success).toBe(false);
  }
});
