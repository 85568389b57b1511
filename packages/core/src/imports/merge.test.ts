import { expect, test } from 'vitest';
import { applyMarkEdit, blankMark } from '../library';
import { ImportCalendar } from './calendar';
import { mergeImportRows } from './merge';

const NOW = '2024-06-10T08:00:00.000Z';
const RATED = applyMarkEdit(blankMark('movie:1'), {
  rating: 4,
  source: 'swipe',
  at: '2024-03-01T23:30:00.000Z',
});

function merge(mark, facts, timeZone = 'UTC') {
  const calendar = new ImportCalendar(timeZone, new Date(NOW));
  const reading = { states: new Map(), ratingScale: null, dateOrder: null, calendar };
  return mergeImportRows(mark, [{ facts, edits: {} }], 'movie', reading);
}

test.each([
  ['2024-02-29', 'UTC', 4],
  ['2024-03-01', 'UTC', 4],
  ['2024-03-02', 'UTC', 9],
  ['2024-03-02', 'Europe/Berlin', 4],
])('a rating of %s in %s leaves %i', (ratedOn, timeZone, rating) => {
  expect(merge(RATED, [{ rating: 9, ratedOn }], timeZone).after.rating).toBe(rating);
});

test('an unrated row erases nothing, and watched never falls back', () => {
  expect(merge(RATED, [{ state: 'watchlist' }]).after).toBe(RATED);
});

test('an undated rating that differs is asked about', () => {
  const { after, conflict } = merge(RATED, [{ rating: 9 }]);
  expect([after, conflict]).toEqual([RATED, { stored: 4, imported: 9, kept: null }]);
});

test('no date is invented, and none lies in the future', () => {
  const ratedAt = (ratedOn, zone?) =>
    merge(blankMark(''), [{ rating: 9, ratedOn }], zone).after.ratedAt;
  expect([undefined, '2024-06-11', '2030-01-01'].map(day => ratedAt(day))).toEqual([
    null,
    NOW,
    null,
  ]);
  expect(ratedAt('2024-01-05', 'Pacific/Auckland')).toBe('2024-01-05T00:00:00.000Z');
});
