import { importsApi } from '@twinpicks/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCustomLists } from '../../lists/imported-lists';
import { useTestServer } from '../../testing/use-test-server';
import { uploadForReview, zipOf } from '../testing';

const server = useTestServer();

async function saveFile(user, content) {
  const { params } = await uploadForReview(user, content);
  await user.call(importsApi.save, { params });
  return () => user.call(importsApi.undo, { params });
}

function save(user, records) {
  const lines = records.map(([n, ...cells]) => [`Film ${n}`, 1963 + n, ...cells].join());
  return saveFile(user, ['Title,Year,Status,Rating10,Watched Date', ...lines].join('\n'));
}

const shown = async user =>
  (await user.allMarks())
    .map(({ titleId, state, rating, watchedOn }) => [titleId, state, rating, watchedOn])
    .sort();

test('undoing an earlier import keeps what a later one rated', async () => {
  const user = await server.signUp();
  const undoFirst = await save(user, [
    [1, 'watched', 6, '2020-01-01'],
    [2, 'watched', 6, '2020-01-01'],
  ]);
  await save(user, [[1, 'watched', 10, '2022-01-01']]);
  await undoFirst();
  expect(await user.allMarks()).toMatchObject([
    { titleId: 'movie:1', state: 'watched', rating: 10, watchedOn: '2022-01-01' },
  ]);
});

test('undoing an earlier import keeps what a later one only repeated', async () => {
  const user = await server.signUp();
  const repeated = [1, 'watched', 6, '2020-01-01'];
  const undoFirst = await save(user, [repeated, [2, 'watched', 7, ''], [3, 'watched', 8, '']]);
  const undoSecond = await save(user, [repeated, [2, 'watchlist', '', '']]);
  expect(await undoFirst()).toMatchObject({ restored: 2 });
  expect(await shown(user)).toEqual([
    ['movie:1', 'watched', 6, '2020-01-01'],
    ['movie:2', 'watchlist', null, null],
  ]);
  await undoSecond();
  expect(await shown(user)).toEqual([]);
});

test('an undo brings back no repeated mark that the user has changed since', async () => {
  const user = await server.signUp();
  const records = [[1, 'watched', 6, '2020-01-01']];
  const undoFirst = await save(user, records);
  await save(user, records);
  await user.mark('movie:1', { rating: 2 });
  await undoFirst();
  expect(await shown(user)).toEqual([['movie:1', 'watched', 2, '2020-01-01']]);
});

test('a list keeps only the titles that a later import repeated, and goes with that one', async () => {
  const user = await server.signUp();
  const saveList = async numbers => {
    const films = numbers.map((n, at) => `${at + 1},Film ${n},${1963 + n},,`);
    const head = ['Date,Name,Tags,URL,Description', '2020-01-01,Best,,,', ''];
    const text = [...head, 'Position,Name,Year,URL,Description', ...films].join('\n');
    return saveFile(user, zipOf({ 'lists/best.csv': text }));
  };
  const undos = [await saveList([1, 2, 3]), await saveList([2, 4]), await saveList([2, 3])];
  const left = [];
  for (const undo of undos) {
    await undo();
    left.push((await readCustomLists(server.services.db, user.id)).map(list => list.titleIds));
  }
  expect(left).toEqual([[['movie:2', 'movie:3', 'movie:4']], [['movie:2', 'movie:3']], []]);
});

const record = fc.tuple(
  fc.integer({ min: 1, max: 3 }),
  fc.constantFrom('watched', 'watchlist', 'watching'),
  fc.option(fc.integer({ min: 1, max: 10 })),
  fc.constantFrom('', '2019-01-01', '2021-06-15', '2023-03-03'),
);
const file = fc.array(record, { minLength: 1, maxLength: 4 });

test('an undone import leaves the states and viewings that the others alone would', async () => {
  const outline = async user =>
    (await shown(user)).map(([id, state, rating, day]) => [id, state, rating !== null, day]);
  await fc.assert(
    fc.asyncProperty(fc.tuple(file, file, file), fc.nat(1), async (files, undone) => {
      const [user, other] = [await server.signUp(), await server.signUp()];
      const undos = [];
      for (const records of files) undos.push(await save(user, records));
      for (const records of files.toSpliced(undone, 1)) await save(other, records);
      await undos[undone]();
      expect(await outline(user)).toEqual(await outline(other));
    }),
    { seed: 2, numRuns: 20 },
  );
});

test('imports undone in any order restore the library', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(file, file, file),
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      async (files, order) => {
        const user = await server.signUp();
        await user.mark('movie:1', { state: 'watchlist', at: '2020-06-15T10:00:00.000Z' });
        const before = await user.allMarks();
        const undos = [];
        for (const records of files) undos.push(await save(user, records));
        for (const at of order) await undos[at]();
        expect(await user.allMarks()).toEqual(before);
        const { text } = await user.call(importsApi.export);
        expect(text.trim().split('\n')).toHaveLength(2);
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});
