import { blankMark, MARK_SOURCES, MARK_STATES, MEDIA_TYPES } from '@twinpicks/core';
import fc from 'fast-check';
import range from 'lodash/range';
import { MemoryStorage } from '@/services/queue/testing';
import { Replica } from '../sync/Replica';
import { packEntry, unpackEntry } from './packing';

const AT = '2026-03-01T20:15:00.123Z';

const entry = (n: number, rating = 7) => ({
  title: {
    id: `movie:tt${1_000_000 + n}`,
    mediaType: 'movie' as const,
    name: `The Usual Length ${n}`,
    year: 1999,
    creators: ['Given Surname'],
    genres: ['Drama', 'Thriller', 'Crime'],
    posterUrl: null,
  },
  mark: {
    ...blankMark(`movie:tt${1_000_000 + n}`),
    ...{ state: 'watched' as const, stateAt: AT, rating, ratedAt: AT, updatedAt: AT },
    watchedOn: '2026-03-01',
  },
});

async function opened(storage: MemoryStorage, accountId = 'ann') {
  const replica = new Replica(storage, accountId);
  await replica.open();
  return replica;
}

async function pulled(replica: Replica, version: number, entries: ReturnType<typeof entry>[]) {
  replica.put(entries);
  replica.change(confirmed => void (confirmed.version = version));
  await replica.save();
}

test('packing loses nothing', () => {
  const time = fc.nat(4e9).map(ms => new Date(ms * 1001).toISOString());
  const score = fc.double({ min: 1, max: 1e13, noNaN: true });
  const title = fc.record({
    id: fc.constant('book:1'),
    mediaType: fc.constantFrom(...MEDIA_TYPES),
    name: fc.string({ unit: 'grapheme' }),
    year: fc.option(fc.integer({ min: -800, max: 2100 })),
    creators: fc.array(fc.string()),
    genres: fc.array(fc.string()),
    posterUrl: fc.option(fc.string()),
  });
  const mark = fc.record({
    titleId: fc.constant('book:1'),
    state: fc.option(fc.constantFrom(...MARK_STATES)),
    stateAt: fc.option(time),
    source: fc.constantFrom(...MARK_SOURCES),
    watchedOn: fc.option(fc.constant('2020-02-29')),
    position: fc.option(fc.oneof(fc.constant(0), score)),
    rating: fc.option(fc.integer({ min: 1, max: 10 })),
    ratedAt: fc.option(time),
    isPrivate: fc.boolean(),
    privateAt: fc.option(time),
    rankScore: fc.oneof(fc.constant(1500), score),
    comparisons: fc.nat(3),
    updatedAt: time,
  });
  fc.assert(
    fc.property(title, fc.option(mark, { nil: undefined }), (title, mark) => {
      const stored = JSON.parse(JSON.stringify(packEntry(title, mark)));
      expect(unpackEntry(stored)).toEqual({ title, mark });
    }),
    { seed: 1 },
  );
});

test("20,000 marks fit Android's default limits, and one more rewrites one shard", async () => {
  const storage = new MemoryStorage();
  const replica = await opened(storage);
  await pulled(
    replica,
    1,
    range(20_000).map(n => entry(n)),
  );
  expect(storage.size).toBeLessThan(3_200_000);
  expect(Math.max(...[...storage.rows.values()].map(row => row.length))).toBeLessThan(100_000);

  storage.writtenKeys.length = 0;
  replica.put([entry(20_000)]);
  await replica.save();
  expect(storage.writtenKeys.map(key => key.split(':library:')[1])).toEqual([
    expect.stringMatching(/^shard/),
    'index',
  ]);
  const { library, version } = (await opened(storage)).confirmed;
  expect([library.marks.size, version]).toEqual([20_001, 1]);
  expect(library.marks.get(entry(5).title.id)).toEqual(entry(5).mark);
});

test("a shard from a tab that knew less makes the next pull start from that tab's version", async () => {
  const storage = new MemoryStorage();
  const fresh = await opened(storage);
  await pulled(fresh, 5, [entry(1)]);
  const stale = await opened(storage);
  await pulled(fresh, 9, [entry(1, 10)]);
  await pulled(stale, 5, [entry(1)]);
  await pulled(fresh, 12, [entry(2)]);
  expect((await opened(storage)).confirmed.version).toBe(5);
});

test('a lost or damaged shard brings a whole pull', async () => {
  const storage = new MemoryStorage();
  await pulled(await opened(storage), 5, [entry(1), entry(2)]);
  storage.rows.set(storage.writtenKeys[0]!, '{"ver');
  expect((await opened(storage)).confirmed.version).toBeNull();
});

test("a library that does not fit takes another account's cache, then gives up its own", async () => {
  const storage = new MemoryStorage();
  const entries = range(200).map(n => entry(n));
  await storage.setItem('account:bob:queue:v1:pending:1', '{}');
  await pulled(await opened(storage, 'bob'), 1, entries);
  storage.capacity = storage.size * 1.5;

  const replica = await opened(storage);
  await pulled(replica, 1, entries);
  expect((await opened(storage)).confirmed.library.marks.size).toBe(200);

  await pulled(
    replica,
    2,
    range(1000).map(n => entry(n)),
  );
  expect([...storage.rows.keys()]).toEqual(['account:bob:queue:v1:pending:1']);
});
