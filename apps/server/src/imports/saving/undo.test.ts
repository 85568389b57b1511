import { importsApi } from '@twinpicks/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/use-test-server';
import { uploadForReview } from '../testing';

const server = useTestServer();

async function save(user, records) {
  const lines = records.map(([n, ...cells]) => [`Film ${n}`, 1963 + n, ...cells].join());
  const csv = ['Title,Year,Status,Rating10,Watched Date', ...lines].join('\n');
  const { params } = await uploadForReview(user, csv);
  await user.call(importsApi.save, { params });
  return () => user.call(importsApi.undo, { params });
}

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

test('imports undone in any order restore the library', async () => {
  const record = fc.tuple(
    fc.integer({ min: 1, max: 3 }),
    fc.constantFrom('watched', 'watchlist', 'watching'),
    fc.option(fc.integer({ min: 1, max: 10 })),
    fc.constantFrom('', '2019-01-01', '2021-06-15', '2023-03-03'),
  );
  const file = fc.array(record, { minLength: 1, maxLength: 4 });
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
