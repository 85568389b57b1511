import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstSorted } from '.';

test('gives the start of a stable sort', () => {
  const byKey = (a, b) => a.key - b.key;
  fc.assert(
    fc.property(fc.array(fc.nat(9), { size: 'medium' }), fc.nat(20), (keys, count) => {
      const items = keys.map((key, at) => ({ key, at }));
      expect(firstSorted(items, count, byKey)).toEqual(items.toSorted(byKey).slice(0, count));
    }),
    { seed: 1 },
  );
});
