import { rankApi } from '@twinpicks/core';
import { expect, test } from 'vitest';
import { stamp } from '../testing/api-client';
import type { TestUser } from '../testing/test-server';
import { useTestServer } from '../testing/use-test-server';

const server = useTestServer();
const films = { query: { type: 'movie' as const } };

async function viewerOf(...titleIds: string[]) {
  const user = await server.signUp();
  for (const id of titleIds) await user.mark(id);
  return user;
}

const matchup = (winnerId: string, loserId: string) => ({
  body: { ...stamp(), winnerId, loserId },
});
const pairOf = async (user: TestUser) =>
  (await user.call(rankApi.pair, films)).pair?.map(title => title.id).sort() ?? null;

test('a win moves 1500 and 1500 to 1516 and 1484, once however often it is sent', async () => {
  const user = await viewerOf('movie:1', 'movie:2', 'movie:3', 'tv:1');
  const win = matchup('movie:2', 'movie:1');
  await Promise.all([user.call(rankApi.record, win), user.call(rankApi.record, win)]);
  expect(await user.call(rankApi.record, win)).toMatchObject({
    winner: { rankScore: 1516, comparisons: 1 },
    loser: { rankScore: 1484, comparisons: 1 },
  });
  expect((await user.call(rankApi.matchups, { query: {} })).items).toHaveLength(1);

  const first = await user.call(rankApi.rankings, { query: { type: 'movie', limit: 2 } });
  const cursor = first.nextCursor!;
  const second = await user.call(rankApi.rankings, { query: { type: 'movie', cursor } });
  expect([...first.items, ...second.items].map(r => [r.position, r.title.id, r.score])).toEqual([
    [1, 'movie:2', 1516],
    [2, 'movie:3', 1500],
    [3, 'movie:1', 1484],
  ]);
});

test('a pair is of watched titles of one type, and rests for 20 matchups', async () => {
  const user = await viewerOf('movie:1', 'tv:1', 'tv:2');
  await user.mark('movie:3', { state: 'watchlist' });
  expect(await pairOf(user)).toBeNull();
  await user.mark('movie:2');
  expect(await pairOf(user)).toEqual(['movie:1', 'movie:2']);

  await user.call(rankApi.record, matchup('movie:1', 'movie:2'));
  for (let later = 0; later < 20; later++) {
    expect(await pairOf(user)).toBeNull();
    await user.call(rankApi.record, matchup('tv:1', 'tv:2'));
  }
  expect(await pairOf(user)).toEqual(['movie:1', 'movie:2']);
});

test.each([
  ['movie:1', 400],
  ['tv:1', 400],
  ['movie:9', 409],
  ['movie:none', 404],
])('a win over %s gets %d and moves no score', async (loserId, status) => {
  const user = await viewerOf('movie:1', 'tv:1');
  expect((await user.attempt(rankApi.record, matchup('movie:1', loserId))).status).toBe(status);
  expect((await user.allMarks()).map(mark => mark.rankScore)).toEqual([1500, 1500]);
});

test("one user's matchups leave another's scores and history alone", async () => {
  const ann = await viewerOf('movie:1', 'movie:2');
  const bob = await viewerOf('movie:1', 'movie:2');
  await ann.call(rankApi.record, matchup('movie:1', 'movie:2'));
  expect((await bob.allMarks()).map(mark => mark.rankScore)).toEqual([1500, 1500]);
  expect((await bob.call(rankApi.matchups, { query: {} })).items).toEqual([]);
  expect(await pairOf(bob)).toEqual(['movie:1', 'movie:2']);
});

test('a title keeps its rank when it leaves watched', async () => {
  const user = await viewerOf('movie:1', 'movie:2');
  await user.call(rankApi.record, matchup('movie:1', 'movie:2'));
  await user.mark('movie:1', { state: 'watchlist' });
  expect((await user.call(rankApi.rankings, films)).items).toHaveLength(1);
  expect((await user.mark('movie:1')).rankScore).toBe(1516);
});
