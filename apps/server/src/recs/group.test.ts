import { recsApi } from '@twinpicks/core';
import { eq, like } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { makeFriends } from '../friends/testing';
import { useTestServer } from '../testing/use-test-server';
import { recItems, recParticipants } from './tables';
import { pickedIds, variedTitles } from './testing';

const films = variedTitles('movie', 420);
const server = useTestServer({ titles: films });

const ask = (host, ...friends) =>
  host.call(recsApi.group, {
    body: { mediaType: 'movie', usernames: friends.map(friend => friend.username) },
  });
const genresOf = ({ items }) => items.map(item => item.title.genres[0]);

async function rate(user, genre, count, edit) {
  const titles = films.filter(title => title.genres[0] === genre).slice(-count);
  for (const { id } of titles) await user.mark(id, edit);
}

async function friendsOf(count) {
  const people = [];
  while (people.length < count) people.push(await server.signUp());
  await makeFriends(...people);
  return people;
}

describe('group pick', () => {
  it('prefers what both like to what one loves and the other hates', async () => {
    const [ann, bob] = await friendsOf(2);
    await rate(ann, 'Horror', 12, { rating: 10 });
    await rate(bob, 'Horror', 6, { rating: 1 });
    await rate(bob, 'Romance', 12, { rating: 10 });
    await rate(ann, 'Romance', 6, { rating: 1 });
    for (const user of [ann, bob]) await rate(user, 'Comedy', 8, { rating: 9 });
    const reply = await ask(ann, bob);
    expect(genresOf(reply)).toEqual(Array(5).fill('Comedy'));
    for (const { reason } of reply.items) {
      expect(reason).toMatch(new RegExp(`which ${bob.username} rated .*which you rated`));
    }
  });

  it('leaves out what anyone has watched and what the host has dismissed', async () => {
    const [ann, ...others] = await friendsOf(8);
    const first = pickedIds(await ask(ann, ...others));
    for (const [at, id] of first.slice(1).entries()) await others[at].mark(id);
    await ann.mark(first[0], { state: 'skipped' });
    const second = pickedIds(await ask(ann, ...others));
    expect(second).toHaveLength(5);
    expect(second.filter(id => first.includes(id))).toEqual([]);
  });

  it('lets no member with few marks veto the rest', async () => {
    const [ann, blank, newcomer] = await friendsOf(3);
    await rate(ann, 'Horror', 12, { rating: 10 });
    await newcomer.mark('movie:2');
    expect(genresOf(await ask(ann, blank, newcomer))).toEqual(Array(5).fill('Horror'));
  });

  it('offers a title that is on their watchlists, and says so', async () => {
    const [ann, bob] = await friendsOf(2);
    for (const user of [ann, bob]) await user.mark('movie:40', { state: 'watchlist' });
    expect((await ask(ann, bob)).items[0]).toMatchObject({
      title: { id: 'movie:40' },
      reason: expect.stringContaining(`on ${bob.username}'s watchlist`),
    });
  });

  it('lets a private mark remove its title and change nothing else', async () => {
    const [ann, bob] = await friendsOf(2);
    await rate(ann, 'Comedy', 4, { rating: 8 });
    await rate(bob, 'Drama', 4, { rating: 8 });
    const before = await ask(ann, bob);
    await rate(bob, 'Horror', 20, { rating: 10, isPrivate: true });
    await rate(ann, 'Thriller', 20, { rating: 10, isPrivate: true });
    await rate(bob, 'Family', 20, { state: 'skipped' });
    expect((await ask(ann, bob)).items).toEqual(before.items);

    const [top, ...rest] = pickedIds(before);
    await bob.mark(top, { state: 'watchlist', isPrivate: true });
    expect(pickedIds(await ask(ann, bob)).slice(0, 4)).toEqual(rest);
  });

  it('takes one to seven accepted friends', async () => {
    const [ann, bob] = await friendsOf(2);
    await expect(ask(ann)).rejects.toThrow('400 usernames');
    await expect(ask(ann, ...Array(8).fill(bob))).rejects.toThrow('400 usernames');
    await expect(ask(ann, bob, await server.signUp())).rejects.toThrow('404');
    await expect(ask(ann, ann)).rejects.toThrow('404');
    expect((await ask(ann, bob, bob)).items).toHaveLength(5);
  });

  it('keeps nothing of a friend who deletes their account', async () => {
    const { db } = server.services;
    const [ann, bob] = await friendsOf(2);
    await rate(bob, 'Drama', 6, { rating: 9 });
    await ask(ann, bob);
    const traces = async () => [
      await db.$count(recItems, like(recItems.reason, `% ${bob.username} %`)),
      await db.$count(recParticipants, eq(recParticipants.userId, bob.id)),
    ];
    expect(await traces()).toEqual([5, 1]);
    await bob.send('DELETE', '/me');
    expect(await traces()).toEqual([0, 0]);
  });
});
