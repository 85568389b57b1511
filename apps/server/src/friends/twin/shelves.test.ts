import { randomUUID } from 'node:crypto';
import { applyMarkEdit, MARK_STATES } from '@twinpicks/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeLibrary } from '../../library/change-library';
import { readMark, writeMarks } from '../../library/mark-rows';
import { matchups } from '../../rank/tables';
import { useTestServer } from '../../testing/use-test-server';
import { Shelves } from './shelves';

const server = useTestServer();

const edits = fc.array(
  fc.record({
    titleId: fc.constantFrom('movie:1', 'movie:2', 'movie:3', 'tv:1', 'book:1', 'movie:unknown'),
    state: fc.constantFrom('watched', null, ...MARK_STATES),
    rating: fc.option(fc.integer({ min: 1, max: 10 }), { nil: undefined }),
    isPrivate: fc.constantFrom(false, false, false, true),
    loserId: fc.option(fc.constantFrom('movie:1', 'movie:2', 'movie:3')),
    isReadAfter: fc.boolean(),
    /** A write may land between the reading of a version and of its shelf. */
    lag: fc.nat(1),
  }),
  { minLength: 10, maxLength: 20 },
);

const contentsOf = shelf =>
  Object.values(shelf).map(({ taste, wins, watchlist }) => ({
    watched: Object.fromEntries(
      taste.titleIds.map((id, at) => [
        id,
        [taste.ratings[at], taste.standings[at], taste.weights[at].toFixed(5)],
      ]),
    ),
    wins,
    watchlist: watchlist.toSorted(),
  }));

test('a shelf that followed every change equals one that is read afresh', async () => {
  const { db, catalog } = server.services;
  const { id } = await server.signUp();
  const following = new Shelves(db, catalog);
  let tick = 0;
  await fc.assert(
    fc.asyncProperty(edits, async steps => {
      for (const { titleId, loserId, lag, isReadAfter, ...edit } of steps) {
        const libraryVersion = await changeLibrary(db, id, async writer => {
          const before = await readMark(writer.tx, id, titleId);
          const at = new Date(++tick * 1000).toISOString();
          const after = applyMarkEdit(before, { ...edit, source: 'swipe', at });
          await writeMarks(writer, [after]);
          if (loserId && loserId !== titleId && titleId.startsWith('movie')) {
            const { userId, version } = writer;
            const win = { id: randomUUID(), winnerId: titleId, loserId, createdAt: new Date(at) };
            await writer.tx.insert(matchups).values({ userId, version, ...win });
          }
          return writer.version;
        });
        if (!isReadAfter) continue;
        await following.of([{ id, libraryVersion: libraryVersion - lag }]);
        const [followed] = await following.of([{ id, libraryVersion }]);
        const [fresh] = await new Shelves(db, catalog).of([{ id, libraryVersion }]);
        expect(contentsOf(followed)).toEqual(contentsOf(fresh));
      }
    }),
    { seed: 7, numRuns: 10 },
  );
});
