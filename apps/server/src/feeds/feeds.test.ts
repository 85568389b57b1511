import { feedsApi } from '@twinpicks/core';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../random';
import { FIXED_TITLES, makeTitle } from '../testing/titles';
import { useTestServer } from '../testing/use-test-server';
import { BLOCK_SIZE } from './feed-cursor';

const GENRES = ['Drama', 'Comedy', 'Horror', 'Western'];
const SHOW_COUNT = BLOCK_SIZE + 150;
const shows = Array.from({ length: SHOW_COUNT }, (_, at) =>
  makeTitle(`tv:${at}`, { name: `Show${at}`, genres: [GENRES[at % 4]], popularity: at % 9 }),
);
const books = Array.from({ length: 90 }, (_, at) =>
  makeTitle(`book:${at}`, {
    name: at < 12 ? `Wizard School ${at + 1}` : `Novel${at}`,
    creators: [at >= 12 && at < 24 ? 'Prolific' : `Author${at}`],
    genres: [at < 40 ? 'Fantasy' : GENRES[at % 4]],
    popularity: 1000 - at,
  }),
);
const films = FIXED_TITLES.filter(title => title.mediaType === 'movie');
const server = useTestServer({ titles: [...films, ...shows, ...books] });

const page = (user, key, query = {}) =>
  user.call(feedsApi.cards, { params: { key }, query: { type: 'movie', ...query } });
const idsOf = ({ items }) => items.map(title => title.id);

async function readAll(user, key, query, betweenPages?) {
  const all = [];
  let cursor;
  do {
    const { items, nextCursor } = await page(user, key, { ...query, cursor });
    all.push(...items);
    await betweenPages?.(items);
    cursor = nextCursor;
  } while (cursor);
  return all;
}

function longestRun(titles, isOfKind) {
  let [run, longest] = [0, 0];
  for (const title of titles) longest = Math.max(longest, (run = isOfKind(title) ? run + 1 : 0));
  return longest;
}

describe('feeds', () => {
  it('lists feeds that each hold their own kind of title', async () => {
    const user = await server.signUp();
    const { items } = await user.call(feedsApi.list, { query: { type: 'movie' } });
    expect(items.map(feed => feed.label)).toEqual(
      expect.arrayContaining(['For you', 'Popular', 'Science Fiction', '1990s']),
    );
    for (const { key } of items) expect((await page(user, key)).items).not.toEqual([]);
    const scifi = await page(user, 'genre:Science Fiction');
    expect(scifi.items.map(title => title.genres[0])).toEqual(Array(10).fill('Science Fiction'));
    const nineties = await page(user, 'decade:1990');
    expect(nineties.items.map(title => Math.floor(title.year / 10))).toEqual(Array(10).fill(199));
  });

  it('leaves out every marked title, and takes back a cleared one', async () => {
    const user = await server.signUp();
    const states = ['watched', 'watchlist', 'watching', 'skipped', 'watched'] as const;
    for (const [at, state] of states.entries()) await user.mark(`movie:${at + 1}`, { state });
    await user.mark('movie:5', { state: null });
    expect(idsOf(await page(user, 'popular', { limit: 2 }))).toEqual(['movie:5', 'movie:6']);
  });

  it.each(['popular', 'for-you'])('deals all of %s once while cards are marked', async key => {
    const user = await server.signUp();
    const random = seededRandom(7);
    const dealt = await readAll(user, key, { type: 'tv', limit: 400 }, async items => {
      for (const { id } of items.slice(0, 3)) {
        await user.mark(id, { rating: 1 + Math.floor(random() * 10) });
      }
    });
    expect(dealt).toHaveLength(SHOW_COUNT);
    expect(new Set(dealt.map(title => title.id)).size).toBe(SHOW_COUNT);
  });

  it('breaks up a series, a creator and a genre, also across pages', async () => {
    const dealt = await readAll(await server.signUp(), 'popular', { type: 'book', limit: 2 });
    expect(longestRun(dealt, title => title.name.startsWith('Wizard'))).toBe(1);
    expect(longestRun(dealt, title => title.creators[0] === 'Prolific')).toBe(1);
    expect(longestRun(dealt, title => title.genres[0] === 'Fantasy')).toBe(3);
  });

  it('orders equally popular titles in a steady way of each user’s own', async () => {
    const [ann, bob] = [await server.signUp(), await server.signUp()];
    const first = user => page(user, 'popular', { type: 'tv' }).then(idsOf);
    expect(await first(ann)).toEqual(await first(ann));
    expect(await first(ann)).not.toEqual(await first(bob));
  });

  it('leads "For you" with what the user likes', async () => {
    const user = await server.signUp();
    for (const id of [6, 12, 18]) await user.mark(`movie:${id}`, { rating: 10 });
    const leading = async key => (await page(user, key, { limit: 5 })).items.flatMap(t => t.genres);
    expect(await leading('for-you')).toContain('Horror');
    expect(await leading('popular')).not.toContain('Horror');
  });

  it('follows new marks in For you at once', async () => {
    const user = await server.signUp();
    const order = async () => idsOf(await page(user, 'for-you', { type: 'tv', limit: 100 }));
    const before = await order();
    for (const id of before.slice(-6)) await user.mark(id, { rating: 10 });
    expect((await order()).slice(0, 90)).not.toEqual(before.slice(0, 90));
  });

  it('refuses an unknown feed and a made-up cursor', async () => {
    const user = await server.signUp();
    await expect(page(user, 'genre:Nothing')).rejects.toThrow('404');
    await expect(page(user, 'popular', { cursor: 'nonsense' })).rejects.toThrow('400 cursor');
  });
});
