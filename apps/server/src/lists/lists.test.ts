import { randomUUID } from 'node:crypto';
import { listsApi, MAX_CUSTOM_LISTS, MAX_LIST_ITEMS } from '@twinpicks/core';
import { describe, expect, test } from 'vitest';
import { changeLibrary } from '../library/change-library';
import { stamp } from '../testing/api-client';
import type { TestUser } from '../testing/test-server';
import { useTestServer } from '../testing/use-test-server';
import { importList, readCustomLists, undoImportedList } from './imported-lists';
import { lists } from './tables';

const server = useTestServer();
const day = (n: number) => new Date(Date.UTC(2020, 0, n));

async function makeList(user: TestUser, name: string, at?: Date) {
  const id = randomUUID();
  await user.call(listsApi.create, { body: { ...stamp(at), id, name } });
  return id;
}

const add = (user: TestUser, listId: string, titleId: string, at?: Date, fromListId?: string) =>
  user.call(listsApi.addItem, { params: { listId, titleId }, body: { ...stamp(at), fromListId } });
const remove = (user: TestUser, listId: string, titleId: string, at?: Date) =>
  user.call(listsApi.removeItem, { params: { listId, titleId }, query: stamp(at) });
const reorder = (user: TestUser, listId: string, titleId: string, afterId: string | null) =>
  user.call(listsApi.reorderItem, { params: { listId, titleId }, body: { ...stamp(), afterId } });
const customLists = async (user: TestUser) =>
  (await user.call(listsApi.all)).items.filter(list => list.kind === 'custom');
const namesOf = async (user: TestUser) => (await customLists(user)).map(list => list.name);

async function titlesIn(user: TestUser, listId: string) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await user.call(listsApi.items, {
      params: { listId },
      query: { limit: 2, cursor },
    });
    ids.push(...page.items.map(item => item.title.id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

test('lists are made, renamed, reordered and deleted, and marks stay as they were', async () => {
  const user = await server.signUp();
  const mark = await user.mark('movie:1', { rating: 8 });
  const [a, b, c] = [
    await makeList(user, 'A'),
    await makeList(user, 'B'),
    await makeList(user, 'C'),
  ];
  await add(user, b, 'movie:1');
  await user.call(listsApi.rename, { params: { listId: a }, body: { ...stamp(), name: ' Noir ' } });
  await user.call(listsApi.reorder, { params: { listId: c }, body: { ...stamp(), afterId: a } });
  expect(await namesOf(user)).toEqual(['Noir', 'C', 'B']);

  const deletion = { params: { listId: b }, query: stamp() };
  await user.call(listsApi.delete, deletion);
  await user.call(listsApi.delete, deletion);
  expect(await namesOf(user)).toEqual(['Noir', 'C']);
  expect(await user.allMarks()).toEqual([mark]);
});

test.each(['watchlist', 'custom'])('a %s list is ordered and paged, ties included', async kind => {
  const user = await server.signUp();
  const listId = kind === 'custom' ? await makeList(user, 'Mine') : kind;
  for (const id of ['movie:1', 'movie:2', 'tv:1', 'book:1']) await add(user, listId, id, day(1));
  await add(user, listId, 'movie:9', day(2));
  expect(await titlesIn(user, listId)).toEqual(['movie:9', 'book:1', 'movie:1', 'movie:2', 'tv:1']);

  await reorder(user, listId, 'tv:1', 'book:1');
  await reorder(user, listId, 'movie:2', null);
  await remove(user, listId, 'movie:9');
  await add(user, listId, 'tv:5');
  expect(await titlesIn(user, listId)).toEqual(['tv:5', 'movie:2', 'book:1', 'tv:1', 'movie:1']);
});

test('a title moves through every kind of list, and only built-in ones set its mark', async () => {
  const user = await server.signUp();
  const route = ['watchlist', 'watching', await makeList(user, 'A'), await makeList(user, 'B')];
  let from: string | undefined;
  for (const to of [...route, 'watchlist']) {
    await add(user, to, 'tv:1', undefined, from);
    for (const id of route) expect(await titlesIn(user, id)).toEqual(id === to ? ['tv:1'] : []);
    expect((await user.allMarks())[0]?.state).toBe(to.startsWith('watch') ? to : undefined);
    from = to;
  }
});

test('a move to a list that has gone leaves the title where it was', async () => {
  const user = await server.signUp();
  await add(user, 'watchlist', 'tv:1');
  await expect(add(user, randomUUID(), 'tv:1', undefined, 'watchlist')).rejects.toThrow('404');
  expect(await titlesIn(user, 'watchlist')).toEqual(['tv:1']);
});

test('a late edit does not undo a newer one', async () => {
  const user = await server.signUp();
  const listId = await makeList(user, 'First', day(1));
  await user.call(listsApi.rename, { params: { listId }, body: { ...stamp(day(5)), name: 'New' } });
  await user.call(listsApi.rename, { params: { listId }, body: { ...stamp(day(2)), name: 'Old' } });
  expect(await namesOf(user)).toEqual(['New']);

  await add(user, listId, 'movie:1', day(5));
  await remove(user, listId, 'movie:1', day(2));
  await add(user, listId, 'movie:2', day(2));
  await remove(user, listId, 'movie:2', day(5));
  await add(user, listId, 'movie:2', day(3));
  expect(await titlesIn(user, listId)).toEqual(['movie:1']);

  await user.mark('movie:3', { at: day(1).toISOString() });
  await remove(user, 'watchlist', 'movie:3');
  expect((await user.allMarks())[0]?.state).toBe('watched');
});

test("nobody can read or change another's list by its id", async () => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  const listId = await makeList(ann, 'Private');
  await add(ann, listId, 'movie:1');
  const before = await customLists(ann);

  const params = { listId, titleId: 'movie:1' };
  const replies = await Promise.all([
    bob.attempt(listsApi.items, { params, query: {} }),
    bob.attempt(listsApi.rename, { params, body: { ...stamp(), name: 'Mine' } }),
    bob.attempt(listsApi.reorder, { params, body: { ...stamp(), afterId: null } }),
    bob.attempt(listsApi.delete, { params, query: stamp() }),
    bob.attempt(listsApi.addItem, { params, body: stamp() }),
    bob.attempt(listsApi.reorderItem, { params, body: { ...stamp(), afterId: null } }),
    bob.attempt(listsApi.removeItem, { params, query: stamp() }),
  ]);
  expect(replies.map(reply => reply.status)).toEqual(Array(7).fill(404));

  await add(bob, 'watchlist', 'movie:1', undefined, listId);
  await bob.call(listsApi.create, { body: { ...stamp(), id: listId, name: 'Same id' } });
  expect(await titlesIn(bob, listId)).toEqual([]);
  await bob.call(listsApi.delete, { params, query: stamp() });
  expect(await customLists(ann)).toEqual(before);
  expect(await titlesIn(ann, listId)).toEqual(['movie:1']);
});

test('bad requests name their field', async () => {
  const user = await server.signUp();
  const id = await makeList(user, 'Taken');
  const cases: [string, string, string, object?][] = [
    ['name', 'POST', '/lists', { id: randomUUID(), name: 'x'.repeat(41) }],
    ['name', 'PATCH', `/lists/${id}`, { name: '  ' }],
    ['id', 'POST', '/lists', { id, name: 'Again' }],
    ['listId', 'PATCH', '/lists/watchlist', { name: 'Mine' }],
    ['listId', 'PUT', '/lists/reading/items/movie:1', {}],
    ['fromListId', 'PUT', `/lists/${id}/items/movie:1`, { fromListId: id }],
    ['listId', 'GET', '/lists/nonsense/items'],
    ['cursor', 'GET', `/lists/${id}/items?cursor=nonsense`],
  ];
  for (const [field, method, path, body] of cases) {
    const reply = await user.send(method, path, body && { ...stamp(), ...body });
    expect([400, 409]).toContain(reply.status);
    expect(reply.body).toMatchObject({ message: expect.stringContaining(`${field}:`) });
  }
});

describe('imports', () => {
  const run = (user: TestUser, name: string, titleIds: string[]) =>
    changeLibrary(server.services.db, user.id, writer =>
      importList(writer, { name, titleIds }, new Date().toISOString()),
    );
  const undo = (user: TestUser, imported: Awaited<ReturnType<typeof run>>) =>
    changeLibrary(server.services.db, user.id, writer => undoImportedList(writer, imported));

  test('keep their order, join a list of the same name, and are undone one by one', async () => {
    const user = await server.signUp();
    const first = await run(user, 'Noir', ['movie:3', 'movie:1', 'movie:3']);
    const revision = (await customLists(user))[0]!.revision;
    const second = await run(user, 'NOIR', ['movie:1', 'movie:2']);
    expect(await readCustomLists(server.services.db, user.id)).toEqual([
      { name: 'Noir', titleIds: ['movie:3', 'movie:1', 'movie:2'] },
    ]);
    expect((await customLists(user))[0]!.revision).toBeGreaterThan(revision);

    await undo(user, second);
    expect(await titlesIn(user, first.listId)).toEqual(['movie:3', 'movie:1']);
    await undo(user, first);
    expect(await namesOf(user)).toEqual([]);
    await undo(user, first);
  });

  test("an undo keeps the user's own additions", async () => {
    const user = await server.signUp();
    const imported = await run(user, 'Noir', ['movie:1']);
    await add(user, imported.listId, 'movie:2');
    await undo(user, imported);
    expect(await titlesIn(user, imported.listId)).toEqual(['movie:2']);
  });

  test('long names are cut to fit and stay apart', async () => {
    const user = await server.signUp();
    for (const part of [1, 2]) await run(user, `${'🎬'.repeat(30)}\npart ${part}`, []);
    expect(await namesOf(user)).toEqual([1, 2].map(n => `${'🎬'.repeat(13)}…🎬🎬 part ${n}`));
  });

  test('stop at the limits, and store nothing past them', async () => {
    const user = await server.signUp();
    const tooMany = Array.from({ length: MAX_LIST_ITEMS + 1 }, (_, i) => `movie:${i}`);
    await expect(run(user, 'Huge', tooMany)).rejects.toMatchObject({ code: 'list_full' });
    expect(await namesOf(user)).toEqual([]);

    const row = { userId: user.id, name: 'L', revision: 0, namedAt: day(1), updatedAt: day(1) };
    const rows = Array.from({ length: MAX_CUSTOM_LISTS }, (_, position) => ({ position }));
    await server.services.db
      .insert(lists)
      .values(rows.map(r => ({ ...row, ...r, id: randomUUID() })));
    await expect(makeList(user, 'One more')).rejects.toThrow('409');
  });
});
