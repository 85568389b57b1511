import { EditQueue } from './EditQueue';
import { failure, ManualClock, MemoryStorage, settle } from './testing';
import type { Operation, QueueOptions, QueueSnapshot } from './types';

function setUp(overrides: Partial<QueueOptions<Operation>> = {}) {
  const world = {
    storage: new MemoryStorage(),
    clock: new ManualClock(),
    tries: [] as string[],
    failure: null as Error | null,
    snapshot: { pending: [], rejected: [], stall: null } as QueueSnapshot<Operation>,
    open: () =>
      new EditQueue<Operation>({
        accountId: 'ann',
        storage: world.storage,
        clock: world.clock,
        send: async ({ opId }) => {
          world.tries.push(opId);
          if (world.failure) throw world.failure;
        },
        onChange: snapshot => (world.snapshot = snapshot),
        ...overrides,
      }),
  };
  return world;
}

test('doubles the wait after each failure, up to a minute', async () => {
  const world = setUp();
  world.failure = failure(503, 'Down');
  await world.open().add({ opId: 'a' });
  await settle();
  for (const [index, seconds] of [1, 2, 4, 8, 16, 32, 60, 60].entries()) {
    await world.clock.advance(seconds * 1000 - 1);
    expect(world.tries).toHaveLength(index + 1);
    await world.clock.advance(1);
    expect(world.tries).toHaveLength(index + 2);
  }
});

test('a flush cuts a back-off short, but not a Retry-After', async () => {
  const world = setUp();
  const queue = world.open();
  world.failure = failure(null, 'Offline');
  await queue.add({ opId: 'a' });
  await settle();
  world.failure = failure(429, 'Slow down', 30_000);
  expect(await queue.flush()).toBe(false);
  expect(world.tries).toHaveLength(2);

  world.failure = null;
  expect(await queue.flush()).toBe(false);
  await world.clock.advance(29_999);
  expect(world.tries).toHaveLength(2);
  await world.clock.advance(1);
  expect(await queue.flush()).toBe(true);
  expect(world.storage.rows.size).toBe(0);
});

test.each([401, 408, 429, 500, 503, null])('keeps an edit after status %s', async status => {
  const world = setUp();
  world.failure = failure(status, 'Not now');
  await world.open().add({ opId: 'a' });
  await settle();
  expect(world.snapshot).toEqual({ pending: [{ opId: 'a' }], rejected: [], stall: 'Not now' });
});

test.each([400, 403, 404, 409, 422])('reports a %s until it is dismissed', async status => {
  const world = setUp();
  world.failure = failure(status, 'No such title.');
  await world.open().add({ opId: 'a' });
  await settle();

  const restarted = world.open();
  await restarted.load();
  expect(world.snapshot.pending).toEqual([]);
  expect(world.snapshot.rejected).toEqual([{ edit: { opId: 'a' }, message: 'No such title.' }]);
  await restarted.dismissRejections();
  expect(world.snapshot.rejected).toEqual([]);
  expect(world.storage.rows.size).toBe(0);
});

test('an edit that cannot be stored is neither shown nor sent', async () => {
  const world = setUp();
  world.storage.capacity = 0;
  await expect(world.open().add({ opId: 'a' })).rejects.toThrow('full');
  await settle();
  expect(world.snapshot.pending).toEqual([]);
  expect(world.tries).toEqual([]);
});

test('makes room for an edit when storage is full', async () => {
  const world = setUp({ makeRoom: async () => void world.storage.rows.delete('cache') });
  world.storage.capacity = 100;
  await world.storage.setItem('cache', 'x'.repeat(100));
  await world.open().add({ opId: 'a' });
  expect(world.tries).toEqual(['a']);
});

test('a damaged row does not hold up the others', async () => {
  const world = setUp();
  world.storage.rows.set('account:ann:queue:v1:pending:000000000000001:a', '{"opId":');
  world.storage.rows.set('account:ann:queue:v1:pending:000000000000002:b', '{"opId":"b"}');
  await world.open().load();
  expect(world.tries).toEqual(['b']);
});
