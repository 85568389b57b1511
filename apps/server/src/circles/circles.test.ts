import { circlesApi } from '@twinpicks/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '../accounts/tables';
import { signUpMany, storeRatings } from '../community/testing';
import { blocks } from '../friends/tables';
import { useTestServer } from '../testing/use-test-server';

// In the fixed catalogue, titles 2, 8, 14 and so on are comedies, and 5, 11 and 17 romances.
const server = useTestServer();
const params = { circleId: 'good-laugh' };
const join = user => user.call(circlesApi.join, { params });
const open = (user, type = 'movie') => user.call(circlesApi.one, { params, query: { type } });
const members = (user, query = {}) => user.call(circlesApi.members, { params, query });

beforeEach(async () => void (await server.services.db.delete(users)));

it("orders the circles by fit to the user's taste", async () => {
  const user = await server.signUp();
  const order = async () =>
    (await user.call(circlesApi.list, { query: {} })).circles.map(circle => circle.id);
  expect((await order())[0]).toBe('other-worlds');
  for (const id of ['movie:5', 'movie:11']) await user.mark(id, { rating: 10 });
  await user.mark('movie:2', { rating: 1 });
  expect((await order())[0]).toBe('hopeless-romantics');
  expect((await order()).at(-1)).toBe('good-laugh');
});

describe('members', () => {
  it('join and leave for themselves alone, and a repeat changes nothing', async () => {
    const [ann, bob] = await signUpMany(server, 2);
    await Promise.all([join(ann), join(ann), join(bob)]);
    expect(await open(ann)).toMatchObject({ isJoined: true, memberCount: 2 });
    await ann.call(circlesApi.leave, { params });
    expect(await ann.call(circlesApi.leave, { params })).toMatchObject({ isJoined: false });
    expect(await open(bob)).toMatchObject({ isJoined: true, memberCount: 1 });
  });

  it('need a username and a circle that exists', async () => {
    await expect(join(await server.signUp(undefined, { username: null }))).rejects.toThrow(
      'Choose a username',
    );
    const user = await server.signUp();
    expect((await user.attempt(circlesApi.join, { params: { circleId: 'no' } })).status).toBe(404);
    await expect(members(user, { cursor: 'nonsense' })).rejects.toThrow('400 cursor');
  });

  it('are paged by username and nothing else, also when they joined at one instant', async () => {
    server.clock.set('2027-01-06T12:00:00Z');
    for (const name of ['ann', 'bob', 'cat']) await join(await server.signUp(name));
    const viewer = await server.signUp();
    const first = await members(viewer, { limit: 2 });
    const second = await members(viewer, { limit: 2, cursor: first.nextCursor });
    expect([...first.items, ...second.items]).toEqual(
      ['cat', 'bob', 'ann'].map(username => ({ username, isSample: false })),
    );
    expect(second.nextCursor).toBeNull();
  });

  it('are hidden from each other by a block, in the list and in the count', async () => {
    const [ann, bob, cat] = await signUpMany(server, 3);
    for (const user of [ann, bob]) await join(user);
    await server.services.db
      .insert(blocks)
      .values({ blockerId: ann.id, blockedId: bob.id, createdAt: new Date() });
    for (const user of [ann, bob]) {
      expect((await members(user)).items).toMatchObject([{ username: user.username }]);
      expect((await open(user)).memberCount).toBe(1);
    }
    expect((await members(cat)).items).toHaveLength(2);
  });
});

describe('top titles', () => {
  let people;
  const rate = (titleId, ratings, fields?) =>
    storeRatings(server, people, titleId, ratings, fields);
  const top = async (type?) => (await open(people[0], type)).topTitles.map(({ title }) => title.id);

  beforeEach(async () => {
    people = await signUpMany(server, 6);
    for (const user of people.slice(0, 5)) await join(user);
    await rate('movie:2', [8, 8, 8, 8, 8, 1]);
  });

  it("are the circle's genres that 5 members rated highly, best first", async () => {
    await rate('movie:8', [9, 9, 9, 9, 10]);
    await rate('movie:14', [10, 10, 10, 10]);
    await rate('movie:20', [3, 3, 3, 3, 3]);
    await rate('movie:5', [10, 10, 10, 10, 10]);
    await rate('tv:2', [9, 9, 9, 9, 9]);
    await server.services.nightly.runNow('circles');
    await server.services.nightly.runNow('circles');
    expect((await open(people[5])).topTitles).toMatchObject([
      { title: { id: 'movie:8' }, avgRating: 9.2, ratingCount: 5 },
      { title: { id: 'movie:2' }, avgRating: 8, ratingCount: 5 },
    ]);
    expect(await top('tv')).toEqual(['tv:2']);
  });

  it.each([{ isPrivate: true }, { state: 'watchlist' }])('do not count %o', async fields => {
    await rate('movie:2', [8], fields);
    await server.services.nightly.runNow('circles');
    expect(await top()).toEqual([]);
  });

  it('go as soon as fewer than 5 members are left', async () => {
    await server.services.nightly.runNow('circles');
    expect(await top()).toEqual(['movie:2']);
    await people[1].call(circlesApi.leave, { params });
    expect(await top()).toEqual([]);
  });
});
