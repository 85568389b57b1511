import { randomUUID } from 'node:crypto';
import { friendsApi, sharesApi } from '@twinpicks/core';
import { expect, it, vi } from 'vitest';
import { storeTitles } from '../catalog/store-titles';
import { blocks } from '../friends/tables';
import { makeFriends } from '../friends/testing';
import { RECORDED_PUSHES, LocalPushSender } from '../push/push-sender';
import { listReports } from '../reports/list-reports';
import { makeTitle } from '../testing/titles';
import { useTestServer } from '../testing/use-test-server';

const server = useTestServer();

async function friends(fields = {}) {
  const pair = [await server.signUp(), await server.signUp(undefined, fields)];
  await makeFriends(...pair);
  server.pushes.length = 0;
  return pair;
}
const send = (from, to, body = {}) =>
  from.attempt(sharesApi.send, { body: { username: to.username, titleId: 'movie:1', ...body } });
const inboxOf = async user => (await user.call(sharesApi.inbox, { query: {} })).items;
const unreadOf = async user => (await user.call(sharesApi.unread)).count;

it('pushes a share, and counts it until it is read', async () => {
  const [ann, bob] = await friends();
  const { body } = await send(ann, bob, { note: ' <b>See this</b> ' });
  expect(server.pushes).toEqual([
    { userId: bob.id, title: `${ann.username} sent you Film 1`, body: '<b>See this</b>' },
  ]);
  expect(await inboxOf(bob)).toMatchObject([
    { from: { username: ann.username }, title: { name: 'Film 1' }, readAt: null },
  ]);
  expect([await unreadOf(bob), await unreadOf(ann)]).toEqual([1, 0]);
  await bob.call(sharesApi.markRead, { body: { ids: [body.id] } });
  expect(await unreadOf(bob)).toBe(0);
});

it('saves the share when the push sender throws', async () => {
  const [ann, bob] = await friends();
  const failing = vi.spyOn(server.services.push, 'send').mockRejectedValueOnce(new Error('down'));
  expect((await send(ann, bob)).status).toBe(201);
  expect([failing.mock.calls.length, await unreadOf(bob)]).toEqual([1, 1]);
});

it('pushes nothing to someone who turned notifications off', async () => {
  const [ann, bob] = await friends({ notificationsEnabled: false });
  await send(ann, bob);
  expect([server.pushes, await unreadOf(bob)]).toEqual([[], 1]);
});

it('sends once for one opId', async () => {
  const [ann, bob] = await friends();
  const opId = randomUUID();
  const [first, second] = await Promise.all([send(ann, bob, { opId }), send(ann, bob, { opId })]);
  expect(second.body).toEqual(first.body);
  expect([server.pushes.length, await unreadOf(bob)]).toEqual([1, 1]);
});

it('sends to accepted friends only, and no title of their own making', async () => {
  const [ann, bob] = await friends();
  const [stranger, asked] = [await server.signUp(), await server.signUp()];
  await ann.call(friendsApi.request, { body: { username: asked.username } });
  for (const other of [stranger, asked, ann]) expect((await send(ann, other)).status).toBe(404);
  await storeTitles(server.services.db, [makeTitle('movie:own', { ownerId: ann.id })]);
  expect((await send(ann, bob, { titleId: 'movie:own' })).status).toBe(400);
});

it('takes a note of 280 characters and no more', async () => {
  const [ann, bob] = await friends();
  expect((await send(ann, bob, { note: '🍿'.repeat(280) })).status).toBe(201);
  expect((await send(ann, bob, { note: 'a'.repeat(281) })).body.message).toMatch(/^note: /);
});

it('pages newest first, and hides the shares of a blocked sender', async () => {
  const [ann, bob] = await friends();
  for (const note of ['1', '2', '3']) await send(ann, bob, { note });
  const first = await bob.call(sharesApi.inbox, { query: { limit: 2 } });
  const second = await bob.call(sharesApi.inbox, { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(share => share.note)).toEqual(['3', '2', '1']);
  await server.services.db
    .insert(blocks)
    .values({ blockerId: bob.id, blockedId: ann.id, createdAt: new Date() });
  expect([await inboxOf(bob), await unreadOf(bob)]).toEqual([[], 0]);
});

it('lets only its receiver read, report or remove a share', async () => {
  const [ann, bob] = await friends();
  const params = (await send(ann, bob, { note: 'rude words' })).body;
  const report = { params, body: { reason: 'offensive' } };
  for (const other of [ann, await server.signUp()]) {
    await other.call(sharesApi.markRead, { body: { ids: [params.id] } });
    expect((await other.attempt(sharesApi.report, report)).status).toBe(404);
    expect((await other.attempt(sharesApi.remove, { params })).status).toBe(404);
    expect(await inboxOf(other)).toEqual([]);
  }
  expect(await unreadOf(bob)).toBe(1);
  await bob.call(sharesApi.report, report);
  await bob.call(sharesApi.remove, { params });
  expect(await inboxOf(bob)).toEqual([]);
  expect(await listReports(server.services.db, 5)).toContain('note: "rude words"');
});

it('keeps a bounded record of pushes', async () => {
  const sender = new LocalPushSender();
  for (let sent = 0; sent <= RECORDED_PUSHES; sent++) await sender.send('user', `${sent}`, '');
  expect([sender.messages.length, sender.messages[0].title]).toEqual([RECORDED_PUSHES, '1']);
});
