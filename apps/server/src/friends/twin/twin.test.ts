import {
  friendsApi,
  importsApi,
  libraryApi,
  rankApi,
  twinInHub,
  type Comparison,
} from '@twinpicks/core';
import { describe, expect, test, vi } from 'vitest';
import { storeTitles } from '../../catalog/store-titles';
import { RATINGS_HEADER, uploadForReview } from '../../imports/testing';
import { stamp } from '../../testing/api-client';
import type { TestUser } from '../../testing/test-server';
import { makeTitle } from '../../testing/titles';
import { useTestServer } from '../../testing/use-test-server';
import { makeFriends } from '../testing';

const server = useTestServer();

/** Rates `movie:<from>` onwards. */
async function rate(user: TestUser, ratings: (number | null)[], from = 1, type = 'movie') {
  for (const [at, rating] of ratings.entries()) await user.mark(`${type}:${from + at}`, { rating });
}

async function friendsWho(mine: (number | null)[], theirs: (number | null)[]) {
  const [me, them] = [await server.signUp(), await server.signUp()];
  await Promise.all([makeFriends(me, them), rate(me, mine), rate(them, theirs)]);
  return [me, them] as const;
}

const prefer = (user: TestUser, winner: number | string, loser: number | string) =>
  user.call(rankApi.record, {
    body: { ...stamp(), winnerId: `movie:${winner}`, loserId: `movie:${loser}` },
  });

const twin = async (me: TestUser, them: TestUser) =>
  (await me.call(friendsApi.profile, { params: them })).twin;
const FILMS = { type: 'movie' } as const;
const listed = async (me: TestUser, them: TestUser, list: Comparison) =>
  (await me.call(friendsApi.comparedTitles, { params: them, query: { ...FILMS, list } })).items.map(
    ({ title, myRating, theirRating }) => [title.id, myRating, theirRating],
  );

/** Every reply in which `me` sees something of `them`. */
const everythingSeen = (me: TestUser, them: TestUser, titleId: string) =>
  Promise.all([
    me.call(friendsApi.list),
    twin(me, them),
    me.call(friendsApi.comparison, { params: them, query: FILMS }),
    me.call(friendsApi.unseenFeed, { params: them, query: FILMS }),
    me.call(friendsApi.marksOfTitle, { params: { titleId } }),
  ]);

describe('the score', () => {
  test("is core's, the same for both, and averages only the hubs shown", async () => {
    const [mine, theirs] = [
      [9, 7, 5, 3, null, 8],
      [6, 5, 2, 3, 4],
    ];
    const [me, them] = await friendsWho(mine, theirs);
    await Promise.all([rate(me, [8, 2], 1, 'tv'), rate(them, [8, 2], 1, 'tv')]);
    const entries = (ratings: (number | null)[]) =>
      ratings.map((rating, at) => {
        const { id, popularity } = server.catalog.get(`movie:${at + 1}`)!;
        return { titleId: id, rating, popularity };
      });
    const movie = twinInHub(entries(mine), entries(theirs));
    const seen = await twin(me, them);
    expect(seen).toMatchObject({
      overall: movie.percent,
      shared: 5,
      hubs: { movie, tv: { percent: null, shared: 2 }, book: { percent: null, shared: 0 } },
    });
    expect(await twin(them, me)).toEqual(seen);
    expect((await me.call(friendsApi.list)).friends).toMatchObject([{ overall: movie.percent }]);
  });

  test('is current after a swipe and its undo', async () => {
    const [me, them] = await friendsWho([null, null, null], [null, null]);
    expect((await twin(me, them)).overall).toBeNull();
    const swipe = stamp();
    await them.mark('movie:3', swipe);
    expect((await twin(me, them)).overall).not.toBeNull();
    await them.call(libraryApi.undoMark, {
      params: { titleId: 'movie:3' },
      body: { ...stamp(), undoneOpId: swipe.opId },
    });
    expect((await twin(me, them)).overall).toBeNull();
  });

  test('is current after an import and its undo', async () => {
    const [me, them] = await friendsWho([9, 7, 5], []);
    expect((await twin(me, them)).shared).toBe(0);
    const rows = [1, 2, 3].map(n => `2020-01-01,Film ${n},${1963 + n},,${5 - n}`);
    const { params } = await uploadForReview(them, [RATINGS_HEADER, ...rows].join('\n'));
    await them.call(importsApi.save, { params });
    expect((await twin(me, them)).hubs.movie).toMatchObject({ shared: 3, agreement: 100 });
    await them.call(importsApi.undo, { params });
    expect((await twin(me, them)).shared).toBe(0);
  });

  test('takes rank scores in place of missing ratings', async () => {
    const [me, them] = await friendsWho([9, 7, 5, 3], [null, null, null, null]);
    expect((await twin(me, them)).hubs.movie.agreement).toBeNull();
    for (const winner of [1, 2, 3]) await prefer(them, winner, winner + 1);
    expect((await twin(me, them)).hubs.movie.agreement).toBeGreaterThan(80);
  });

  test('takes as many queries for many friends as for one', async () => {
    const queriesFor = async (count: number) => {
      const me = await server.signUp();
      for (let made = 0; made < count; made++) await makeFriends(me, await server.signUp());
      const { session } = server.services.db._;
      const prepared = vi.spyOn(session, 'prepareQuery');
      expect((await me.call(friendsApi.list)).friends).toHaveLength(count);
      const { length } = prepared.mock.calls;
      prepared.mockRestore();
      return length;
    };
    const forOne = await queriesFor(1);
    expect(forOne).toBeGreaterThan(0);
    expect(await queriesFor(12)).toBe(forOne);
  });
});

describe('the comparison', () => {
  test("sorts titles into its lists, on each person's own scale", async () => {
    const [me, them] = await friendsWho([10, 10, 6, 7, 7, 8], [7, 1, 3, 3, 4, 4, 7, 2, 7]);
    await me.mark('movie:9', { isPrivate: true });
    for (const user of [me, them]) await user.mark('movie:20', { state: 'watchlist' });
    await them.mark('movie:21', { state: 'watchlist' });
    expect(await listed(me, them, 'bothLoved')).toEqual([['movie:1', 10, 7]]);
    expect(await listed(me, them, 'disagree')).toEqual([['movie:2', 10, 1]]);
    expect(await listed(me, them, 'theyLoved')).toEqual([['movie:7', null, 7]]);
    expect(await listed(me, them, 'bothWant')).toEqual([['movie:20', null, null]]);
    expect(await listed(me, them, 'shared')).toHaveLength(6);
  });

  test('names shared genres and creators, and pages through every shared title', async () => {
    const unrated = Array<null>(13).fill(null);
    const [me, them] = await friendsWho(unrated, unrated);
    const found = await me.call(friendsApi.comparison, { params: them, query: FILMS });
    expect(found.genres[0]).toEqual({ name: 'Drama', mine: 3, theirs: 3 });
    expect(found.creators.map(({ name }) => name)).toEqual([1, 2, 3].map(n => `Film Maker ${n}`));
    expect([found.lists.shared.total, found.lists.shared.items.length]).toEqual([13, 12]);
    const page = (cursor?: string) =>
      me.call(friendsApi.comparedTitles, { params: them, query: { ...FILMS, limit: 7, cursor } });
    const first = await page();
    const second = await page(first.nextCursor!);
    expect(new Set([...first.items, ...second.items].map(item => item.title.id)).size).toBe(13);
    expect(second.nextCursor).toBeNull();
  });

  test('the feed skips marked titles, and misses none while it is being swiped', async () => {
    const [me, them] = await friendsWho([null], [5, 5, 5, 5, 5, 5]);
    await me.mark('movie:3', { state: 'skipped' });
    const page = (cursor?: string) =>
      me.call(friendsApi.unseenFeed, { params: them, query: { ...FILMS, limit: 2, cursor } });
    const first = await page();
    for (const { id } of first.items) await me.mark(id);
    const dealt = [...first.items, ...(await page(first.nextCursor!)).items];
    expect(dealt.map(title => title.id)).toEqual(['movie:2', 'movie:4', 'movie:5', 'movie:6']);
  });
});

describe('privacy', () => {
  test('private marks, skips and own titles move nothing that a friend sees', async () => {
    const [me, them] = await friendsWho([9, 7, 5, 3, 8, 2, 6, 6], [8, 6, 7, 2, 9]);
    await me.mark('movie:30', { state: 'watchlist' });
    const before = await everythingSeen(me, them, 'movie:6');
    await them.mark('movie:6', { rating: 10, isPrivate: true });
    await them.mark('movie:7', { state: 'skipped' });
    await them.mark('movie:30', { state: 'watchlist', isPrivate: true });
    for (let id = 40; id < 46; id++) await them.mark(`movie:${id}`, { rating: 1, isPrivate: true });
    await storeTitles(server.services.db, [makeTitle('movie:own', { ownerId: them.id })]);
    await them.mark('movie:own', { rating: 10 });
    expect(await everythingSeen(me, them, 'movie:6')).toEqual(before);
    expect(await twin(them, me)).toEqual(before[1]);
  });

  test('a matchup against a hidden title counts for nothing until that title shows', async () => {
    const [me, them] = await friendsWho([9, 7, 5, 3, 1], [null, null, null, null, null]);
    for (const winner of [1, 2, 3]) await prefer(them, winner, winner + 1);
    const before = await everythingSeen(me, them, 'movie:5');
    await them.mark('movie:6', { isPrivate: true });
    await them.mark('movie:7');
    await storeTitles(server.services.db, [makeTitle('movie:mine', { ownerId: them.id })]);
    await them.mark('movie:mine');
    for (const hidden of [6, 7, 'mine']) {
      await prefer(them, hidden, 1);
      await prefer(them, 4, hidden);
      await prefer(them, 5, hidden);
    }
    await them.mark('movie:7', { state: null });
    expect(await everythingSeen(me, them, 'movie:5')).toEqual(before);
    await them.mark('movie:6', { isPrivate: false });
    expect((await twin(me, them)).hubs.movie.agreement).toBeLessThan(
      before[1].hubs.movie.agreement,
    );
  });

  test('making a mark private takes it out at once', async () => {
    const [me, them] = await friendsWho([9, 7, 5], [8, 6, 7]);
    expect((await twin(me, them)).hubs.movie.shared).toBe(3);
    await them.mark('movie:1', { isPrivate: true });
    expect(JSON.stringify(await everythingSeen(me, them, 'movie:1'))).not.toContain('"movie:1"');
    expect((await twin(me, them)).hubs.movie).toMatchObject({ shared: 2, percent: null });
  });

  test('a rating kept on a title that is no longer watched is not shown', async () => {
    const [me, them] = await friendsWho([], [8]);
    const marks = async () =>
      (await me.call(friendsApi.marksOfTitle, { params: { titleId: 'movie:1' } })).items;
    expect(await marks()).toMatchObject([{ state: 'watched', rating: 8 }]);
    await them.mark('movie:1', { state: 'watchlist' });
    expect(await marks()).toMatchObject([{ state: 'watchlist', rating: null }]);
    await them.mark('movie:1', { state: null });
    expect(await marks()).toEqual([]);
  });
});
