import { libraryApi } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import range from 'lodash/range.js';
import { describe, expect, it } from 'vitest';
import { stamp } from '../testing/api-client';
import { useTestServer } from '../testing/use-test-server';
import { EDITS } from './change-library';
import { selectMarks } from './mark-rows';

const server = useTestServer();
const ago = minutes => new Date(Date.now() - minutes * 60_000).toISOString();
const put = (user, titleId, body) =>
  user.call(libraryApi.putMark, { params: { titleId }, body: { source: 'swipe', ...body } });
const undo = (user, titleId, undoneOpId) =>
  user.call(libraryApi.undoMark, { params: { titleId }, body: { ...stamp(), undoneOpId } });

describe('marking', () => {
  it('stores a mark for its user alone', async () => {
    const [ann, bob] = [await server.signUp(), await server.signUp()];
    const mark = await ann.mark('movie:1', { rating: 8 });
    expect(mark).toMatchObject({ titleId: 'movie:1', state: 'watched', rating: 8 });
    expect(await ann.allMarks()).toEqual([mark]);
    expect(await bob.allMarks()).toEqual([]);
  });

  it('applies a repeated edit once, also when the repeats race', async () => {
    const user = await server.signUp();
    const first = { ...stamp(new Date('2999-01-01')), state: 'watchlist' };
    await Promise.all([1, 2, 3].map(() => put(user, 'movie:1', first)));
    await user.mark('movie:1');
    expect(await put(user, 'movie:1', first)).toMatchObject({ state: 'watched' });
  });

  it('loses no field, and gives each edit its own version, when edits race', async () => {
    const user = await server.signUp();
    const edits = [{ state: 'watched' }, { rating: 7 }, { isPrivate: true }];
    await Promise.all([
      ...edits.map(edit => put(user, 'movie:1', { ...stamp(), ...edit })),
      ...range(2, 22).map(number => user.mark(`movie:${number}`)),
    ]);
    const stored = await selectMarks(server.services.db, user.id, sql`order by title_id`);
    expect(stored[0].mark).toMatchObject({ state: 'watched', rating: 7, isPrivate: true });
    expect(new Set(stored.map(({ version }) => version)).size).toBe(21);
  });

  it('counts marks and other edits against one limit, and applies none past it', async () => {
    const user = await server.signUp();
    const { db, limiter } = server.services;
    await db.execute(sql`delete from rate_windows`);
    const swipe = stamp();
    await put(user, 'movie:1', { ...swipe, state: 'watched' });
    await db.execute(sql`update rate_windows set count = count + ${EDITS.max - 3}`);
    await undo(user, 'movie:1', swipe.opId);
    await user.mark('movie:2');
    await expect(user.mark('movie:3')).rejects.toThrow('429');
    await expect(undo(user, 'movie:1', swipe.opId)).rejects.toThrow('429');
    expect(await user.allMarks()).toMatchObject([{ titleId: 'movie:2' }]);
    await limiter.reset(EDITS, user.id);
    expect(await user.mark('movie:3')).toMatchObject({ state: 'watched' });
  });

  it("does not take one user's opId for another's", async () => {
    const edit = { ...stamp(), state: 'watched' };
    await put(await server.signUp(), 'movie:1', edit);
    expect(await put(await server.signUp(), 'movie:1', edit)).toMatchObject({ state: 'watched' });
  });

  it('keeps a newer edit against a late one', async () => {
    const user = await server.signUp();
    await user.mark('movie:1', { rating: 9, at: ago(1) });
    await user.mark('movie:1', { state: 'watchlist', rating: null, at: ago(5) });
    expect(await user.allMarks()).toMatchObject([{ state: 'watched', rating: 9 }]);
  });

  it.each(['2999-01-01T00:00:00Z', '0001-01-01T00:00:00+14:00'])(
    'is not blocked by a clock that reads %s',
    async at => {
      const user = await server.signUp();
      expect(await user.mark('movie:1', { at })).toMatchObject({ state: 'watched' });
      expect(await user.mark('movie:1', { state: 'watchlist', at })).toMatchObject({
        state: 'watchlist',
      });
    },
  );

  it('undoes several edits back to the earlier mark', async () => {
    const user = await server.signUp();
    const earlier = await user.mark('movie:1', {
      state: 'watchlist',
      source: 'search',
      at: ago(9),
    });
    const [swipe, rate] = [stamp(new Date(ago(2))), stamp(new Date(ago(1)))];
    await put(user, 'movie:1', { ...swipe, state: 'watched' });
    await put(user, 'movie:1', { ...rate, rating: 7 });
    await undo(user, 'movie:1', rate.opId);
    expect(await undo(user, 'movie:1', swipe.opId)).toEqual(earlier);
  });

  it('keeps the mark when an ignored skip is undone', async () => {
    const user = await server.signUp();
    await user.mark('movie:1');
    const skip = stamp();
    await put(user, 'movie:1', { ...skip, state: 'skipped' });
    expect(await undo(user, 'movie:1', skip.opId)).toMatchObject({ state: 'watched' });
  });

  it('refuses an unknown title and a state of the wrong media type', async () => {
    const user = await server.signUp();
    await expect(user.mark('movie:none')).rejects.toThrow('404');
    await expect(user.mark('movie:1', { state: 'reading' })).rejects.toThrow('400 state');
  });

  it('answers 5xx while the catalogue fails, so that the phone keeps the edit', async () => {
    const user = await server.signUp();
    const edit = { ...stamp(), state: 'watched' };
    server.catalog.isFailing = true;
    await expect(put(user, 'movie:1', edit)).rejects.toThrow('500');
    server.catalog.isFailing = false;
    expect(await put(user, 'movie:1', edit)).toMatchObject({ state: 'watched' });
  });
});

describe('sync', () => {
  it('pages through changes, then gives only later ones, cleared marks included', async () => {
    const user = await server.signUp();
    for (const number of [1, 2, 3]) await user.mark(`book:${number}`);
    const first = await user.call(libraryApi.changes, { query: { limit: 2 } });
    const last = await user.call(libraryApi.changes, {
      query: { limit: 2, cursor: first.nextCursor },
    });
    expect([...first.items, ...last.items].map(item => item.title.name)).toEqual([
      'Book 1',
      'Book 2',
      'Book 3',
    ]);
    expect(last.nextCursor).toBeNull();

    await user.mark('book:2', { state: null });
    const later = await user.call(libraryApi.changes, { query: { since: last.version } });
    expect(later.items).toMatchObject([{ mark: { titleId: 'book:2', state: null } }]);
    expect(await user.allMarks()).toHaveLength(2);
  });

  it('gives the same marks for a few titles as for many', async () => {
    const user = await server.signUp();
    const mark = await user.mark('tv:1', { rating: 3 });
    const owner = { id: user.id, libraryVersion: 1 };
    for (const count of [2, 2000]) {
      const titleIds = range(count).map(number => `tv:${number}`);
      expect((await server.services.libraries.marksOn(owner, titleIds))('tv:1')).toEqual(mark);
    }
  });

  it('keeps the cached library current', async () => {
    const user = await server.signUp();
    const read = libraryVersion => server.services.libraries.of({ id: user.id, libraryVersion });
    await user.mark('tv:1');
    const before = await read(1);
    await user.mark('tv:1', { rating: 3 });
    await user.mark('tv:2');
    expect([...(await read(3)).entries.values()].map(entry => entry.mark.rating)).toEqual([
      3,
      null,
    ]);
    expect(before.entries.get('tv:1').mark.rating).toBeNull();
  });
});
