import { expect, it, onTestFinished } from 'vitest';
import { HOUR } from '../clock';
import { until } from '../testing/process';
import { startTestServer } from '../testing/test-server';

async function serverWith(jobs) {
  const server = await startTestServer({
    features: { weekly: { jobs } },
    settings: { LOG_LEVEL: 'silent' },
  });
  onTestFinished(() => server.close());
  return server;
}

it('tries a failed job again', async () => {
  const attempts = [];
  const server = await serverWith(({ jobs }) =>
    jobs.define('flaky', async data => {
      if (attempts.push(data) === 1) throw new Error('first try');
    }),
  );
  await server.services.jobs.send('flaky', { id: 7 });
  await until('retry', () => attempts.length === 2);
  expect(attempts).toEqual([{ id: 7 }, { id: 7 }]);
});

it('runs a nightly job once a night, and catches up after missed ones', async () => {
  let runs = 0;
  const server = await serverWith(({ nightly }) =>
    nightly.define('count', async () => void runs++),
  );
  const { nightly } = server.services;
  server.clock.set('2036-12-31T03:00:00Z');
  for (const [hours, wanted] of [
    [0, 1],
    [23, 1],
    [1, 2],
    [0, 2],
  ]) {
    server.clock.advance(hours * HOUR);
    await nightly.runIfDue('count');
    expect(runs).toBe(wanted);
  }
  server.clock.advance(80 * HOUR);
  await nightly.catchUp();
  await until('catch-up', () => runs === 3);
});
