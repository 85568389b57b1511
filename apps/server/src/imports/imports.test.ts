import { importsApi, MAX_IMPORT_BYTES } from '@twinpicks/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { storeTitles } from '../catalog/store-titles';
import { readCustomLists } from '../lists/imported-lists';
import { FIXED_TITLES, makeTitle } from '../testing/titles';
import { useTestServer } from '../testing/use-test-server';
import { allRows, RATINGS_HEADER, uploadForReview, whenMatched, zipOf } from './testing';

const server = useTestServer({
  titles: [
    ...FIXED_TITLES,
    makeTitle('movie:heat', { name: 'Heat', year: 1995 }),
    makeTitle('movie:fargo', { name: 'Fargo', year: 1996 }),
    makeTitle('movie:alien', { name: 'Alien', year: 1979 }),
    makeTitle('movie:formula', { name: '=1+1; "quoted"', year: 2011 }),
  ],
});

const ratings = (...lines) => [RATINGS_HEADER, ...lines].join('\r\n');
const THREE = ratings(
  '2024-01-02,Heat,1995,,4.5',
  '2024-01-02,Fargo,1996,,3',
  '2024-01-02,Zzyzx Marmalade,2011,,2',
);
const shown = async user =>
  (await user.allMarks()).map(({ titleId, state, rating }) => [titleId, state, rating]);
const edit = (user, params, rowId, body) =>
  user.call(importsApi.editRow, { params: { ...params, rowId }, body });
async function importAndSave(user, content, query?) {
  const { params } = await uploadForReview(user, content, query);
  return { params, ...(await user.call(importsApi.save, { params })) };
}

test('three rows, one unmatched, save as two marks, and a repeat changes nothing', async () => {
  const user = await server.signUp();
  const { params, counts } = await uploadForReview(user, THREE);
  expect(counts).toEqual({ matched: 2, ambiguous: 0, unmatched: 1, ignored: 0, repeats: 0 });
  expect(await user.call(importsApi.preview, { params })).toMatchObject({ add: 2, change: 0 });
  await Promise.all([1, 2].map(() => user.call(importsApi.save, { params })));
  expect(await shown(user)).toEqual([
    ['movie:fargo', 'watched', 6],
    ['movie:heat', 'watched', 9],
  ]);
  await user.mark('movie:heat', { state: null });
  await user.call(importsApi.save, { params });
  expect(await shown(user)).toEqual([['movie:fargo', 'watched', 6]]);
});

test('two films of an export are never folded into one title', async () => {
  const user = await server.signUp();
  const { id } = await uploadForReview(
    user,
    ratings('2024-01-02,Heat,1994,https://boxd.it/a,1', '2024-01-02,Heat,1995,https://boxd.it/b,5'),
  );
  expect(await allRows(user, id)).toMatchObject([
    { status: 'ambiguous' },
    { titleId: 'movie:heat', rating: 10 },
  ]);
});

test('any row can be edited, and the preview follows', async () => {
  const user = await server.signUp();
  await user.mark('movie:heat', { rating: 4 });
  const { params } = await uploadForReview(
    user,
    'Title,Year,Rating\nHeat,1995,4\nFargo,1996,\nZzyzx,,',
  );
  const preview = () => user.call(importsApi.preview, { params });
  expect(await preview()).toMatchObject({ add: 1, keep: 1, conflicts: 1 });
  const { items } = await user.call(importsApi.rows, { params, query: { effect: 'conflict' } });
  expect(items.map(row => row.outcome.conflict)).toEqual([{ stored: 4, imported: 8, kept: null }]);

  await edit(user, params, 1, { keepRating: 'imported' });
  await edit(user, params, 3, { titleId: 'movie:alien' });
  const { counts } = await edit(user, params, 2, { isSkipped: true });
  expect(counts).toMatchObject({ matched: 2, unmatched: 0, ignored: 1 });
  await user.call(importsApi.configure, { params, body: { states: { plain: 'watchlist' } } });
  expect(await preview()).toMatchObject({ add: 1, change: 1, keep: 0, conflicts: 0 });
  await user.call(importsApi.save, { params });
  expect(await shown(user)).toEqual([
    ['movie:alien', 'watchlist', null],
    ['movie:heat', 'watched', 8],
  ]);
  await expect(edit(user, params, 1, { rating: 1 })).rejects.toThrow(/409/);
});

test('saving waits for the date order only where a rating depends on it', async () => {
  const user = await server.signUp();
  await user.mark('movie:heat', { rating: 4, at: '2021-06-15T10:00:00.000Z' });
  const { params, assumptions } = await uploadForReview(user, ratings('03/09/2021,Heat,1995,,5'));
  expect(assumptions.dates).toEqual({ example: '03/09/2021', order: null });
  expect((await user.attempt(importsApi.save, { params })).body.code).toBe('needs_date_order');
  await user.call(importsApi.configure, { params, body: { dateOrder: 'dayFirst' } });
  await user.call(importsApi.save, { params });
  await importAndSave(user, ratings('03/09/2021,Fargo,1996,,5'));
  expect(await user.allMarks()).toMatchObject([
    { rating: 10, ratedAt: null },
    { rating: 10, ratedAt: '2021-09-03T12:00:00.000Z' },
  ]);
});

test("a ZIP's list is made once, marks nothing, and goes with an undo that keeps later edits", async () => {
  const user = await server.signUp();
  const zip = zipOf({
    'ratings.csv': THREE,
    'lists/best.csv': `\nDate,Name,Tags,URL,Description\n2020-01-01,Best,,,\n\nPosition,Name,Year,URL,Description\n1,Alien,1979,,\n2,Heat,1995,,`,
  });
  const { params } = await importAndSave(user, zip);
  const repeat = await importAndSave(user, zip);
  const lists = () => readCustomLists(server.services.db, user.id);
  expect(await lists()).toEqual([{ name: 'Best', titleIds: ['movie:alien', 'movie:heat'] }]);
  expect(await shown(user)).toHaveLength(2);
  await user.mark('movie:fargo', { rating: 2 });
  expect(await user.call(importsApi.undo, { params })).toMatchObject({ status: 'review' });
  expect(await lists()).toEqual([{ name: 'Best', titleIds: ['movie:alien', 'movie:heat'] }]);
  await user.call(importsApi.undo, { params: repeat.params });
  expect(await shown(user)).toEqual([['movie:fargo', 'watched', 2]]);
  expect(await lists()).toEqual([]);
});

test('an unmatched row of a saved import is matched once the catalogue has it', async () => {
  const user = await server.signUp();
  const { params } = await importAndSave(
    user,
    ratings('2024-01-02,Heat,1995,,4', '2024-01-02,Quixotic Walrus,2023,,2'),
  );
  await storeTitles(server.services.db, [
    makeTitle('movie:new', { name: 'Quixotic Walrus', year: 2023 }),
  ]);
  await server.services.catalog.refresh();
  expect(await user.call(importsApi.matchAgain, { params })).toMatchObject({
    status: 'saved',
    counts: { matched: 2, unmatched: 0 },
  });
  expect((await user.call(importsApi.save, { params })).saved).toMatchObject({ add: 1, keep: 0 });
  expect((await user.call(importsApi.undo, { params })).restored).toBe(2);
});

test('an import outlasts a catalogue that fails for a while', async () => {
  const user = await server.signUp();
  server.catalog.isFailing = true;
  const { id, status } = await user
    .call(importsApi.create, { query: { kind: 'csv' }, bytes: Buffer.from(THREE) })
    .finally(() => (server.catalog.isFailing = false));
  expect(status).toBe('parsing');
  expect(await whenMatched(user, id)).toMatchObject({ status: 'review', counts: { matched: 2 } });
});

test('the export imports back to the same library', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const { params } = await uploadForReview(user, 'Title,Watched Date\nOur wedding,2020-05-06');
  const own = { mediaType: 'movie', name: '-Our wedding', year: 2020, creator: 'Me; You' };
  const { row } = await user.call(importsApi.addOwnTitle, {
    params: { ...params, rowId: 1 },
    body: own,
  });
  await user.call(importsApi.save, { params });
  await expect(other.mark(row.titleId)).rejects.toThrow(/404/);
  await user.mark('movie:formula', { rating: 7, isPrivate: true });
  await user.mark('movie:heat', { rating: 3 });
  for (const [id, state] of Object.entries({
    'movie:heat': 'watchlist',
    'tv:1': 'watching',
    'book:1': 'reading',
    'book:2': 'skipped',
  })) {
    await user.mark(id, { state });
  }
  const { text } = await user.call(importsApi.export);
  expect(text).toContain(`"'=1+1; ""quoted"""`);
  await importAndSave(other, text);
  const lines = csv =>
    csv
      .replace(/own-\w+/, '')
      .split('\r\n')
      .sort();
  expect(lines((await other.call(importsApi.export)).text)).toEqual(lines(text));
  expect(await other.allMarks()).toHaveLength(6);
  expect((await importAndSave(user, text)).saved).toMatchObject({ add: 0, change: 0, keep: 6 });
});

test("nobody can read or change another's import", async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const { id } = await importAndSave(user, THREE);
  const body = { isSkipped: true, mediaType: 'movie', name: 'Mine' };
  for (const endpoint of Object.values(importsApi).filter(({ path }) => path.includes(':id'))) {
    const input = { params: { id, rowId: 3 }, ...('body' in endpoint && { body }) };
    expect((await other.attempt(endpoint, input)).status, endpoint.summary).toBe(404);
  }
  expect((await other.call(importsApi.all, { query: {} })).items).toEqual([]);
  await uploadForReview(user, 'Heat', { kind: 'paste' });
  const { nextCursor } = await user.call(importsApi.all, { query: { limit: 1 } });
  expect((await user.call(importsApi.all, { query: { cursor: nextCursor } })).items).toMatchObject([
    { id },
  ]);
  await user.call(importsApi.discard, { params: { id } });
  expect(await shown(user)).toHaveLength(2);
});

test.each([
  ['csv', new Uint8Array(MAX_IMPORT_BYTES + 1), /5 MB/],
  ['csv', zipOf({ 'watched.csv': 'a'.repeat(41 * 2 ** 20) }), /inflates past/],
  ['csv', zipOf({ 'xl/workbook.xml': '' }), /spreadsheet/],
  ['csv', zipOf({ 'watched.csv': THREE }).slice(0, 60), /damaged/],
  ['csv', Uint8Array.from({ length: 900 }, (_, at) => at * 7), /binary/],
  ['paste', Buffer.from('Heat\n'.repeat(20_001)), /20,000 lines/],
  ['paste', Buffer.from(' \n'), /empty/],
])('refusal %# names its cause', async (kind, bytes, cause) => {
  const { status, body } = await (
    await server.signUp()
  ).attempt(importsApi.create, { query: { kind }, bytes });
  expect([413, 422]).toContain(status);
  expect(body.message).toMatch(cause);
});

test('any bytes give a review that accounts for every record, or a refusal', async () => {
  const user = await server.signUp();
  const scrap = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('"', ',', '\n', '\r', '\0', 'Heat', '1995', '31/02/2020', '9e9'),
  );
  const text = fc.tuple(
    fc.constantFrom('', 'Title\n', `${RATINGS_HEADER}\n`),
    fc.array(scrap, { size: 'medium' }),
  );
  const anyBytes = fc.oneof(
    fc.uint8Array(),
    text.map(([head, rest]) => Buffer.from(head + rest.join(''))),
  );
  await fc.assert(
    fc.asyncProperty(anyBytes, fc.constantFrom('csv', 'paste'), async (bytes, kind) => {
      const { status, body } = await user.attempt(importsApi.create, { query: { kind }, bytes });
      if (status === 422) return void expect(body.message).toMatch(/\w+ \w+/);
      expect(body.status).toBe('review');
      expect(Object.values(body.counts).reduce((a, b) => a + b)).toBe(body.records);
      expect((await allRows(user, body.id)).flatMap(row => row.lines)).toHaveLength(body.records);
    }),
    { seed: 3, numRuns: 120 },
  );
});

test('importing twice equals once, and undo restores the library', async () => {
  const film = fc.integer({ min: 1, max: 6 });
  const rating = fc.option(fc.integer({ min: 1, max: 10 }));
  const state = fc.constantFrom('watched', 'watchlist', 'watching', 'skipped');
  const date = fc.constantFrom(
    '',
    '2019-01-01',
    '2021-06-15',
    '2023-03-03',
    '01/02/2018',
    '2999-01-01',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(film, state, rating), { maxLength: 5 }),
      fc.array(fc.tuple(film, state, rating, date), { minLength: 1 }),
      async (marks, records) => {
        const user = await server.signUp();
        for (const [n, state, rating] of marks) {
          await user.mark(`movie:${n}`, { state, rating, at: '2021-06-15T10:00:00.000Z' });
        }
        const before = await user.allMarks();
        const lines = records.map(([n, ...cells]) => [`Film ${n}`, 1963 + n, ...cells].join());
        const csv = ['Title,Year,Status,Rating10,Watched Date', ...lines].join('\n');
        const { params, counts } = await importAndSave(user, csv);
        expect(counts.matched + counts.repeats).toBe(records.length);
        const once = await user.allMarks();
        const repeat = await importAndSave(user, csv);
        expect(await user.allMarks()).toEqual(once);
        await user.call(importsApi.undo, { params });
        await user.call(importsApi.undo, { params: repeat.params });
        expect(await user.allMarks()).toEqual(before);
      },
    ),
    { seed: 5, numRuns: 25 },
  );
});
