import { libraryApi } from '@twinpicks/core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { stamp } from '../testing/api-client';
import { LocalPostgres } from '../testing/local-postgres';
import { until } from '../testing/process';
import { createScratchDatabase } from '../testing/scratch-database';
import { scratchProcess } from '../testing/scratch-process';
import { startTestServer } from '../testing/test-server';

let postgres;
beforeAll(async () => void (postgres = await LocalPostgres.create()));
afterAll(() => postgres?.remove());

it('loses nothing and recovers by itself when PostgreSQL crashes under load', async () => {
  const { server } = await scratchProcess(postgres.url);
  const users = await Promise.all(
    [1, 2, 3, 4, 5, 6].map(number => server.signUp(`writer${number}`)),
  );
  const statuses = [];

  // As the phone's queue does: each edit is sent until it is acknowledged.
  const writers = users.map(async user => {
    for (let number = 1; number <= 60; number++) {
      const edit = {
        params: { titleId: `movie:${number}` },
        body: { ...stamp(), rating: (number % 10) + 1, source: 'swipe' },
      };
      await until('acknowledgement', async () => {
        const { status } = await user.attempt(libraryApi.putMark, edit);
        statuses.push(status);
        return status === 200;
      });
    }
  });
  await until('load', () => statuses.length > 60);
  postgres.halt();
  await until('refusals', () => statuses.filter(status => status !== 200).length > 40);
  expect((await users[0].send('GET', '/health')).status).toBe(503);
  postgres.start();
  await Promise.all(writers);

  expect(new Set(statuses)).toEqual(new Set([200, 503]));
  for (const user of users) {
    const marks = await user.allMarks();
    expect(marks).toHaveLength(60);
    for (const { titleId, rating } of marks) expect(rating).toBe((titleId.split(':')[1] % 10) + 1);
  }
});

it('outlives a job that ends while PostgreSQL is down, and runs later ones', async () => {
  const database = await createScratchDatabase(postgres.url);
  const done = [];
  const jobs = services =>
    services.jobs.define('work', async ({ isFatal }) => {
      if (isFatal) postgres.halt();
      done.push(isFatal);
    });
  const server = await startTestServer({
    database,
    features: { weekly: { jobs } },
    settings: { LOG_LEVEL: 'silent' },
  });
  await server.services.jobs.send('work', { isFatal: true });
  await until('the crash', () => done.length);
  await expect(server.services.jobs.send('work')).rejects.toThrow();
  postgres.start();
  // The pool may still hand out a connection from before the crash, so a caller tries again.
  await until('a sent job', () =>
    server.services.jobs.send('work', { isFatal: false }).then(
      () => true,
      () => false,
    ),
  );
  await until('the next job', () => done.length === 2);
  expect(done).toEqual([true, false]);
  await server.close();
  await database.remove();
});
