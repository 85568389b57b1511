import { friendsApi, invitesApi, MAX_FRIENDS, peopleApi } from '@twinpicks/core';
import { describe, expect, test } from 'vitest';
import { users } from '../../accounts/tables';
import { DAY } from '../../clock';
import { reports } from '../../reports/tables';
import type { TestUser } from '../../testing/test-server';
import { useTestServer } from '../../testing/use-test-server';
import { friendships } from '../tables';
import { makeFriends } from '../testing';
import { FRIEND_REQUESTS } from './request-routes';

const server = useTestServer();

const two = () => Promise.all([server.signUp(), server.signUp()]);
const ask = (from: TestUser, { username }: { username: string }) =>
  from.call(friendsApi.request, { body: { username } });
const pushesTo = (user: TestUser) =>
  server.pushes.filter(push => push.userId === user.id).map(push => push.title);
const badge = async (user: TestUser) => (await user.call(friendsApi.requestCount)).count;
const search = async (user: TestUser, q: string) =>
  (await user.call(peopleApi.search, { query: { q } })).items;

describe('requests', () => {
  test('a request raises a badge and a push, and accepting tells the sender', async () => {
    const [a, b] = await two();
    await ask(a, { username: b.username.toUpperCase() });
    expect([await badge(a), await badge(b)]).toEqual([0, 1]);
    expect((await b.call(friendsApi.list)).incoming).toEqual([
      { username: a.username, isSample: false },
    ]);
    await b.call(friendsApi.accept, { params: a });
    await b.call(friendsApi.accept, { params: a });
    expect(await badge(b)).toBe(0);
    expect([pushesTo(a), pushesTo(b)]).toEqual([['New friend'], ['Friend request']]);
  });

  test('crossed requests that race make one friendship', async () => {
    for (let round = 0; round < 10; round++) {
      const [a, b] = await two();
      const replies = await Promise.all([ask(a, b), ask(b, a)]);
      expect(replies.map(reply => reply.relation).sort()).toEqual(['friend', 'outgoing']);
      expect(await a.call(friendsApi.list)).toMatchObject({
        friends: [{ username: b.username }],
        incoming: [],
        outgoing: [],
      });
    }
  });

  test('a block wins a race with an accept', async () => {
    for (let round = 0; round < 10; round++) {
      const [a, b] = await two();
      await ask(a, b);
      await Promise.all([
        b.attempt(friendsApi.accept, { params: a }),
        a.call(peopleApi.block, { params: b }),
      ]);
      expect((await b.call(friendsApi.list)).friends).toEqual([]);
    }
  });

  test('cancelling and asking again pushes once', async () => {
    const [a, b] = await two();
    await ask(a, b);
    await a.call(friendsApi.cancel, { params: b });
    expect(await badge(b)).toBe(0);
    await ask(a, b);
    expect(await badge(b)).toBe(1);
    expect(pushesTo(b)).toHaveLength(1);
  });

  test('a decline is silent, and outlasts repeats, cancels and a block', async () => {
    const [a, b] = await two();
    await ask(a, b);
    const before = await a.call(friendsApi.list);
    await b.call(friendsApi.decline, { params: a });
    expect(await a.call(friendsApi.list)).toEqual(before);
    server.clock.advance(8 * DAY);
    await a.call(friendsApi.cancel, { params: b });
    await ask(a, b);
    await a.call(peopleApi.block, { params: b });
    await a.call(peopleApi.unblock, { params: b });
    expect((await ask(a, b)).relation).toBe('outgoing');
    expect(await badge(b)).toBe(0);
    expect([pushesTo(a), pushesTo(b)]).toEqual([[], ['Friend request']]);
    expect((await ask(b, a)).relation).toBe('friend');
  });

  test('oneself, nobody, and a sender without a username are refused', async () => {
    const a = await server.signUp();
    const nameless = await server.signUp('nameless', { username: null });
    const status = async (from: TestUser, username: string) =>
      (await from.attempt(friendsApi.request, { body: { username } })).status;
    expect(await status(a, a.username)).toBe(400);
    expect(await status(a, 'nobody_at_all')).toBe(404);
    expect(await status(nameless, a.username)).toBe(409);
  });

  test('they are rate-limited', async () => {
    const [a, b] = await two();
    for (let sent = 0; sent < FRIEND_REQUESTS.max; sent++) await ask(a, b);
    expect((await a.attempt(friendsApi.request, { body: { username: b.username } })).status).toBe(
      429,
    );
  });

  test('nobody passes the limit of friends', async () => {
    const [full, b] = await two();
    const { db } = server.services;
    const createdAt = new Date();
    const others = await db
      .insert(users)
      .values(
        Array.from({ length: MAX_FRIENDS }, (_, at) => ({ username: `many${at}`, createdAt })),
      )
      .returning();
    await db.insert(friendships).values(
      others.map(({ id }) => {
        const [userA, userB] = [id, full.id].sort() as [string, string];
        return {
          userA,
          userB,
          requesterId: id,
          status: 'accepted' as const,
          isWithdrawn: false,
          createdAt,
        };
      }),
    );
    await ask(full, b);
    expect(await b.attempt(friendsApi.accept, { params: full })).toMatchObject({
      status: 409,
      body: { message: 'They have reached 1000 friends.' },
    });
  });
});

describe('people', () => {
  test('search goes by the start of a name in any case, and wildcards are plain text', async () => {
    const me = await server.signUp('Lo_me');
    await Promise.all(['Lo_ng', 'lo_', 'lone'].map(name => server.signUp(name)));
    expect(await search(me, 'LO_')).toEqual([
      { username: 'lo_', isSample: false, relation: 'none' },
      { username: 'Lo_ng', isSample: false, relation: 'none' },
    ]);
    expect([await search(me, '%%'), await search(me, 'lo\\')]).toEqual([[], []]);
  });

  test.each(['requests', 'invite'])('a friend may be called "%s"', async username => {
    const [a, b] = [await server.signUp(), await server.signUp(username)];
    await makeFriends(a, b);
    expect((await a.call(friendsApi.profile, { params: b })).username).toBe(username);
    expect((await a.call(friendsApi.unfriend, { params: b })).relation).toBe('none');
  });

  test("an unblock brings no friendship back, and lifts only one's own block", async () => {
    const [a, b] = await two();
    await makeFriends(a, b);
    await a.call(peopleApi.block, { params: b });
    await b.call(peopleApi.unblock, { params: a });
    expect((await a.call(peopleApi.blocked)).items).toMatchObject([{ username: b.username }]);
    await a.call(peopleApi.unblock, { params: b });
    expect(await search(a, b.username)).toMatchObject([{ relation: 'none' }]);
  });

  test('a report is kept', async () => {
    const [a, b] = await two();
    await a.call(peopleApi.report, { params: b, body: { reason: 'spam' } });
    expect(await server.services.db.select().from(reports)).toMatchObject([
      { reporterId: a.id, reportedId: b.id, reason: 'spam' },
    ]);
  });
});

describe('invites', () => {
  const accept = (user: TestUser, code: string) =>
    user.attempt(invitesApi.accept, { params: { code } });

  test('one link makes friends of everyone who accepts it', async () => {
    const owner = await server.signUp();
    const invite = await owner.call(invitesApi.create);
    expect(await owner.call(invitesApi.create)).toEqual(invite);
    expect(invite.url).toBe(`${server.services.config.PUBLIC_URL}/app/invite/${invite.code}`);
    for (const guest of await two()) {
      expect((await accept(guest, invite.code)).body).toMatchObject({ relation: 'friend' });
    }
    expect(pushesTo(owner)).toEqual(['New friend', 'New friend']);
    expect((await accept(owner, invite.code)).status).toBe(400);
  });

  test('a revoked or expired link is dead, and a new one differs', async () => {
    const [owner, guest] = await two();
    const revoked = await owner.call(invitesApi.create);
    await owner.call(invitesApi.revoke);
    const expired = await owner.call(invitesApi.create);
    expect((await accept(guest, revoked.code)).status).toBe(404);
    server.clock.advance(14 * DAY);
    expect((await accept(guest, expired.code)).status).toBe(404);
    expect(await owner.call(invitesApi.mine)).toEqual({ invite: null });
    expect((await owner.call(invitesApi.create)).code).not.toBe(expired.code);
  });

  test('a former friend cannot come back through the old link, only through a new one', async () => {
    const [owner, guest] = await two();
    const old = await owner.call(invitesApi.create);
    await accept(guest, old.code);
    await owner.call(friendsApi.unfriend, { params: guest });
    expect((await accept(guest, old.code)).body).toMatchObject({ relation: 'outgoing' });
    server.clock.advance(1);
    await owner.call(invitesApi.revoke);
    const renewed = await owner.call(invitesApi.create);
    expect((await accept(guest, renewed.code)).body).toMatchObject({ relation: 'friend' });
  });
});
