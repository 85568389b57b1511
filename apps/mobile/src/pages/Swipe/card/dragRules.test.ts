import { verdictOnRelease } from './dragRules';

test.each([
  ['a slow drag right', [120, 10], [0, 0], 'watched'],
  ['a slow drag left', [-120, 40], [0, 0], 'skipped'],
  ['a slow drag up', [30, -120], [0, 0], 'watchlist'],
  ['a drag that stops short', [80, 0], [0, 0], null],
  ['a short flick', [40, 0], [900, 0], 'watched'],
  ['a short flick up', [0, -40], [0, -900], 'watchlist'],
  ['a twitch', [10, 0], [3000, 0], null],
  ['a flick back to the middle', [130, 0], [-3000, 0], null],
  ['a drag down', [110, 300], [500, 2000], null],
])('%s', (_, [x, y], [vx, vy], verdict) => {
  expect(verdictOnRelease({ x, y }, { x: vx, y: vy })).toBe(verdict);
});
