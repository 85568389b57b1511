import { weeklyApi } from '@twinpicks/core';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { recRequests } from '../recs/tables';
import { useTestServer } from '../testing/use-test-server';
import { pickForNewWeeks } from '.';

const server = useTestServer();
const memberUntil = new Date('2027-02-01T00:00:00Z');
const member = (timeZone = 'UTC') => server.signUp(undefined, { memberUntil, timeZone });
const read = user => user.call(weeklyApi.read);
const readAt = (user, time) => (server.clock.set(time), read(user));
const weeksOf = async ({ id }) =>
  (await server.services.db.select().from(recRequests).where(eq(recRequests.userId, id)))
    .map(request => request.week)
    .sort();

beforeEach(() => server.clock.set('2026-12-23T12:00:00Z'));

describe('the weekly pick', () => {
  it('is there at once for a new member, and once when asked for in a rush', async () => {
    const user = await member();
    const replies = await Promise.all([1, 2, 3, 4].map(() => read(user)));
    expect(new Set(replies.map(reply => reply.item.title.id)).size).toBe(1);
    expect(await weeksOf(user)).toEqual(['2026-12-21']);
  });

  it('comes from the media type that the user marks most, with a reason', async () => {
    const user = await member();
    for (const id of ['book:6', 'book:12', 'movie:1']) await user.mark(id, { rating: 9 });
    const { item } = await read(user);
    expect(item.title.mediaType).toBe('book');
    expect(item.reason).toContain('which you rated 9/10');
  });

  it('holds while the taste changes, and is replaced once marked', async () => {
    const user = await member();
    const { id } = (await read(user)).item.title;
    for (const other of [18, 24, 30]) await user.mark(`movie:${other}`, { rating: 10 });
    expect((await read(user)).item.title.id).toBe(id);
    await user.mark(id, { state: 'watchlist' });
    expect((await read(user)).item.title.id).not.toBe(id);
  });

  it.each([
    ['Europe/London', '2026-12-28T00:00:00Z'],
    ['America/Los_Angeles', '2026-12-28T08:00:00Z'],
    ['Pacific/Auckland', '2026-12-27T11:00:00Z'],
  ])('turns at the start of Monday in %s', async (zone, monday) => {
    const user = await member(zone);
    const first = await read(user);
    expect(await readAt(user, new Date(Date.parse(monday) - 1))).toEqual(first);
    const next = await readAt(user, monday);
    expect(next.week).toBe('2026-12-28');
    expect(next.item.title.id).not.toBe(first.item.title.id);
  });

  it('holds over the turn of the year, and repeats no earlier pick', async () => {
    const user = await member();
    const earlier = await read(user);
    const old = await readAt(user, '2026-12-31T23:59:59Z');
    expect(await readAt(user, '2027-01-01T00:00:00Z')).toEqual(old);
    const next = await readAt(user, '2027-01-04T00:00:00Z');
    expect(next.week).toBe('2027-01-04');
    expect(new Set([earlier, old, next].map(reply => reply.item.title.id)).size).toBe(3);
  });

  it('is made by the job for each member whose Monday has come, and for nobody else', async () => {
    const users = [await member(), await member('America/New_York'), await server.signUp()];
    await pickForNewWeeks(server.services);
    server.clock.set('2026-12-28T00:05:00Z');
    await pickForNewWeeks(server.services);
    await pickForNewWeeks(server.services);
    expect(await Promise.all(users.map(weeksOf))).toEqual([
      ['2026-12-21', '2026-12-28'],
      ['2026-12-21'],
      [],
    ]);
  });

  it('is refused to a non-member, and from the moment a membership ends', async () => {
    await expect(read(await server.signUp())).rejects.toThrow('403');
    const user = await member();
    expect((await readAt(user, new Date(memberUntil.getTime() - 1))).item).not.toBeNull();
    await expect(readAt(user, memberUntil)).rejects.toThrow('403');
  });
});
