import { friendsApi } from '@twinpicks/core';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/use-test-server';
import { requireFriend } from '../privacy';
import { makeFriends } from '../testing';

const server = useTestServer();

test('an accepted request makes friends, until one ends it', async () => {
  const [a, b] = [await server.signUp(), await server.signUp()];
  const { db } = server.services;
  await makeFriends(a, b);
  expect((await requireFriend(db, a.id, b.username.toUpperCase())).id).toBe(b.id);
  await b.call(friendsApi.unfriend, { params: a });
  await expect(requireFriend(db, a.id, b.username)).rejects.toMatchObject({ status: 404 });
});
