import { accountsApi, friendsApi, importsApi } from '@twinpicks/core';
import { expect, it } from 'vitest';
import { makeFriends } from '../friends/testing';
import { ApiClient } from '../testing/api-client';
import { until } from '../testing/process';
import { scratchSettings, startProcess } from '../testing/scratch-process';

it('keeps sessions, limits, jobs and caches right across servers that start together', async () => {
  const settings = await scratchSettings();
  const servers = await Promise.all([1, 2, 3].map(() => startProcess(settings)));
  const [first, second] = servers;
  const [ann, bob] = [await first.signUp('ann'), await first.signUp('bob')];
  const annElsewhere = new ApiClient(second.origin, ann.token);
  await makeFriends(ann, bob);

  const twin = async () =>
    (await annElsewhere.call(friendsApi.profile, { params: { username: 'bob' } })).twin.hubs.movie;
  for (const number of [1, 2, 3])
    await Promise.all([ann, bob].map(user => user.mark(`movie:${number}`)));
  expect((await twin()).shared).toBe(3);
  await bob.mark('movie:3', { isPrivate: true });
  expect(await twin()).toMatchObject({ shared: 2, percent: null });

  const lines = Array.from(
    { length: 5000 },
    (_, at) => `Film ${(at % 60) + 1},${1964 + (at % 60)}`,
  );
  const bytes = Buffer.from(['Title,Year', ...lines].join('\n'));
  const params = { id: (await ann.call(importsApi.create, { query: { kind: 'csv' }, bytes })).id };
  await until(
    'review',
    async () => (await annElsewhere.call(importsApi.one, { params })).status === 'review',
  );
  await Promise.all([ann, annElsewhere].map(user => user.call(importsApi.save, { params })));
  expect(await ann.allMarks()).toHaveLength(60);

  const asked = await Promise.all(
    [...servers, ...servers, ...servers].map(({ origin }) =>
      new ApiClient(origin).attempt(accountsApi.sendLink, { body: { email: 'eager@example.org' } }),
    ),
  );
  expect(asked.filter(reply => reply.status === 202)).toHaveLength(5);

  await ann.call(accountsApi.signOut, { query: {} });
  expect((await annElsewhere.attempt(accountsApi.me)).status).toBe(401);
  for (const { output } of servers) expect(output).not.toContain('"level":"error"');
});
