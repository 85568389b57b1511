import { accountsApi, communityApi } from '@twinpicks/core';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '../accounts/tables';
import { storeTitles } from '../catalog/store-titles';
import { makeTitle } from '../testing/titles';
import { useTestServer } from '../testing/use-test-server';
import { communityStats, communityWeeks } from './tables';
import { signUpMany, storeRatings } from './testing';

const server = useTestServer();
let people;

beforeEach(async () => {
  for (const table of [users, communityStats, communityWeeks])
    await server.services.db.delete(table);
  server.clock.set('2027-01-06T03:00:00Z');
  people = await signUpMany(server, 20);
});

const same = (count, rating) => Array(count).fill(rating);
const split = count => times(count, at => (at % 2 ? 2 : 9));
const rate = (titleId, ratings, fields?) => storeRatings(server, people, titleId, ratings, fields);
const page = async (mediaType: 'movie' | 'tv' | 'book' = 'movie') =>
  (await server.signUp()).call(communityApi.page, { params: { mediaType } });
const ids = stats => stats.map(stat => stat.title.id);
const rises = stats => stats.map(stat => [stat.title.id, stat.deltaRank]);

async function night(time?) {
  if (time) server.clock.set(time);
  await server.services.nightly.runNow('community');
  return (await page()).sections;
}

describe('sections', () => {
  it('are empty before the first run', async () => {
    await rate('movie:1', same(20, 9));
    expect(await page()).toEqual({
      week: null,
      computedAt: null,
      hasSamples: false,
      sections: { board: [], hiddenGems: [], heatingUp: [], mostDebated: [] },
    });
  });

  it('take a Hidden Gem from 5 to 19 ratings, and the Board from 20', async () => {
    for (const count of [4, 5, 9, 10, 19, 20]) await rate(`movie:${count}`, same(count, 8));
    const { board, hiddenGems, mostDebated } = await night();
    expect(ids(board)).toEqual(['movie:20']);
    expect(ids(hiddenGems)).toEqual(['movie:19', 'movie:10', 'movie:9', 'movie:5']);
    expect(mostDebated).toEqual([]);
  });

  it('need an average of 7.5, and put the highest first', async () => {
    await rate('movie:1', [...same(10, 7), ...same(10, 8)]);
    await rate('movie:2', [...same(11, 7), ...same(9, 8)]);
    await rate('movie:3', same(20, 9));
    await rate('movie:4', [7, 7, 7, 8, 8, 8]);
    await rate('movie:5', [7, 7, 7, 8, 8]);
    const { board, hiddenGems } = await night();
    expect(ids(board)).toEqual(['movie:3', 'movie:1']);
    expect(hiddenGems).toMatchObject([
      { title: { id: 'movie:4' }, avgRating: 7.5, ratingCount: 6 },
    ]);
  });

  it('take the Most Debated from 10 ratings, widest spread first', async () => {
    await rate('movie:9', split(9));
    await rate('movie:10', split(10));
    await rate('movie:20', [...same(10, 6), ...same(10, 8)]);
    expect((await night()).mostDebated).toMatchObject([
      { title: { id: 'movie:10' }, ratingStdDev: 3.5 },
      { title: { id: 'movie:20' }, ratingStdDev: 1 },
    ]);
  });

  it('keep each media type to its own page', async () => {
    await rate('book:1', same(5, 9));
    expect((await night()).hiddenGems).toEqual([]);
    expect(ids((await page('book')).sections.hiddenGems)).toEqual(['book:1']);
    expect((await people[0].send('GET', '/community/music')).status).toBe(400);
  });
});

describe('what counts nowhere', () => {
  it.each([
    ['a private mark', { isPrivate: true }],
    ['a rating kept on the watchlist', { state: 'watchlist' }],
    ['a rating kept on a cleared mark', { state: null }],
    ['a mark with no rating', { rating: null }],
  ])('%s', async (_, fields) => {
    await rate('movie:1', same(5, 9));
    await rate('movie:2', same(6, 9));
    await rate('movie:1', [1], fields);
    await rate('movie:2', [1], fields);
    expect((await night()).hiddenGems).toMatchObject([
      { title: { id: 'movie:2' }, avgRating: 9, ratingCount: 5 },
    ]);
  });

  it("a user's own title", async () => {
    await storeTitles(server.services.db, [makeTitle('movie:own', { ownerId: people[0].id })]);
    await rate('movie:own', same(5, 9));
    await night();
    expect(await server.services.db.$count(communityStats)).toBe(0);
  });

  it('a deleted account, from the next night', async () => {
    await rate('movie:1', same(5, 9));
    await night();
    await people[0].call(accountsApi.deleteMe);
    expect((await night('2027-01-11T03:00:00Z')).hiddenGems).toEqual([]);
  });
});

describe('Heating Up', () => {
  beforeEach(async () => {
    for (const at of [1, 2, 3]) await rate(`movie:${at}`, same(5, 10 - at));
  });

  it.each([
    ['the week', '2027-01-10T23:59:59.999Z', '2027-01-04', '2027-01-11'],
    ['a year that starts on a Monday', '2028-12-31T23:59:59.999Z', '2028-12-25', '2029-01-01'],
    ['a 53rd week', '2027-01-03T23:59:59.999Z', '2026-12-28', '2027-01-04'],
  ])('starts at the turn of %s', async (_, sunday, weekBefore, week) => {
    expect((await night(sunday)).heatingUp).toEqual([]);
    expect((await page()).week).toBe(weekBefore);
    await rate('movie:3', same(10, 10));
    server.clock.advance(1);
    expect(rises((await night()).heatingUp)).toEqual([['movie:3', 2]]);
    expect((await page()).week).toBe(week);
  });

  it("holds a rise through New Year's Day, and drops it the week after", async () => {
    await night('2026-12-27T03:00:00Z');
    await rate('movie:3', same(10, 10));
    for (const day of ['2026-12-31', '2027-01-01', '2027-01-03']) {
      expect(rises((await night(`${day}T03:00:00Z`)).heatingUp)).toEqual([['movie:3', 2]]);
    }
    expect((await night('2027-01-04T03:00:00Z')).heatingUp).toEqual([]);
    expect(await server.services.db.$count(communityStats)).toBe(6);
  });

  it('lifts a newcomer from under the last place, once 5 people have rated it', async () => {
    await night();
    await rate('movie:4', same(4, 10));
    await rate('movie:5', same(20, 10));
    await rate('movie:6', same(5, 2));
    await rate('movie:3', same(20, 9));
    expect(rises((await night('2027-01-12T03:00:00Z')).heatingUp)).toEqual([
      ['movie:5', 3],
      ['movie:3', 1],
    ]);
  });

  it('gives the same figures when run twice, also at once', async () => {
    await night();
    await rate('movie:3', same(10, 10));
    const first = await night('2027-01-12T03:00:00Z');
    expect(await Promise.all([night(), night()])).toEqual([first, first]);
  });

  it('runs once a night, and catches up after weeks with the server off', async () => {
    const { nightly } = server.services;
    await night();
    await rate('movie:3', same(10, 10));
    server.clock.set('2027-01-07T02:59:00Z');
    await nightly.runIfDue('community');
    expect((await page()).computedAt).toBe('2027-01-06T03:00:00.000Z');
    server.clock.set('2027-02-03T15:00:00Z');
    await nightly.runIfDue('community');
    expect(rises((await page()).sections.heatingUp)).toEqual([['movie:3', 2]]);
  });
});
