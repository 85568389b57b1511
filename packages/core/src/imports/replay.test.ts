import { expect, test } from 'vitest';
import { blankMark } from '../library';
import { ImportCalendar } from './calendar';
import { mergeImportRows } from './merge';
import { undoImportedChange } from './replay';

function save(before, fact, day) {
  const calendar = new ImportCalendar('UTC', new Date(day));
  const reading = { states: new Map(), ratingScale: null, dateOrder: null, calendar };
  const { after, claim } = mergeImportRows(
    before,
    [{ facts: [fact], edits: {} }],
    'movie',
    reading,
  );
  return { before, after, claim, calendar };
}

const BLANK = blankMark('movie:1');

test('a mark that passes to a later import stays private and in its place', () => {
  const first = save(BLANK, { state: 'watchlist', isPrivate: true }, '2024-01-01');
  const second = save(first.after, { state: 'watchlist' }, '2024-02-01');
  const { mark, replayed } = undoImportedChange({ ...second.after, position: 7 }, first, [second]);
  expect(mark).toMatchObject({ state: 'watchlist', isPrivate: true, position: 7 });
  expect(undoImportedChange(mark, replayed[0], []).mark).toEqual(BLANK);
});

test('a rating that lost to the undone one takes its place', () => {
  const first = save(BLANK, { rating: 4, ratedOn: '2023-01-01' }, '2024-01-01');
  const second = save(first.after, { rating: 9, ratedOn: '2020-01-01' }, '2024-02-01');
  expect(undoImportedChange(second.after, first, [second]).mark.rating).toBe(9);
});
