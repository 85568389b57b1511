import fc from 'fast-check';
import { EditQueue } from './EditQueue';
import { failure, ManualClock, MemoryStorage, settle } from './testing';
import type { KeyValueStorage } from './types';

interface Edit {
  opId: string;
  author: string;
  tab: number;
  isInvalid: boolean;
}

const ACCOUNTS = ['ann', 'bob'];
const WEATHERS = ['fine', 'lost reply', 'slow', 'timeout', 401, 408, 429, 500, 503] as const;
const never = new Promise<never>(() => undefined);

class World {
  readonly storage = new MemoryStorage();
  readonly clock = new ManualClock();
  readonly confirmed: Edit[] = [];
  readonly applied: { account: string; edit: Edit }[] = [];
  readonly reported = new Set<string>();
  readonly tabs: { queue: EditQueue<Edit>; account: string; kill(): void }[] = [];
  forecast: (typeof WEATHERS)[number][] = [];
  private nextId = 0;

  async open(tab: number, account: string) {
    let isAlive = true;
    // A killed app gets no further than the step that it was on.
    const whileAlive = <Result>(step: () => Promise<Result>) => (isAlive ? step() : never);
    const storage: KeyValueStorage = {
      getAllKeys: () => whileAlive(() => this.storage.getAllKeys()),
      multiGet: keys => whileAlive(() => this.storage.multiGet(keys)),
      setItem: (key, value) => whileAlive(() => this.storage.setItem(key, value)),
      multiRemove: keys => whileAlive(() => this.storage.multiRemove(keys)),
    };
    const queue = new EditQueue<Edit>({
      accountId: account,
      storage,
      clock: this.clock,
      send: edit => whileAlive(() => this.serve(account, edit)),
      onChange: ({ pending, rejected }) => {
        expect(pending.filter(edit => edit.author !== account)).toEqual([]);
        expect(new Set(pending.map(edit => edit.opId)).size).toBe(pending.length);
        rejected.forEach(({ edit }) => this.reported.add(edit.opId));
      },
    });
    this.tabs[tab] = { queue, account, kill: () => (isAlive = false) };
    await queue.load();
  }

  async edit(tab: number, isInvalid: boolean) {
    const { queue, account } = this.tabs[tab]!;
    // Ids fall, so that sorting by id cannot pass for keeping the order.
    const edit = { opId: String(9999 - this.nextId++), author: account, tab, isInvalid };
    await queue.add(edit).then(
      () => this.confirmed.push(edit),
      () => undefined,
    );
  }

  private async serve(account: string, edit: Edit) {
    const weather = this.forecast.shift() ?? 'fine';
    if (typeof weather === 'number') {
      throw failure(weather, '', weather === 429 ? 5000 : undefined);
    }
    if (weather === 'timeout') throw new Error('Timed out');
    if (weather === 'slow') await new Promise<void>(resolve => this.clock.after(3000, resolve));
    if (!edit.isInvalid && !this.applied.some(done => done.edit.opId === edit.opId)) {
      this.applied.push({ account, edit });
    }
    if (weather === 'lost reply') throw failure(null);
    if (edit.isInvalid) throw failure(404, 'No such title.');
  }
}

const tab = fc.constantFrom(0, 1);
const named = <Name extends string>(name: Name) => fc.constant(name);
const step = fc.oneof(
  { weight: 6, arbitrary: fc.record({ do: named('edit'), tab, roll: fc.nat(7) }) },
  { weight: 2, arbitrary: fc.record({ do: named('wait'), ms: fc.nat(10_000) }) },
  fc.record({ do: named('restart'), tab }),
  fc.record({ do: named('switch account'), tab }),
  fc.record({ do: named('reconnect'), tab }),
  fc.record({ do: named('set clock'), ms: fc.integer({ min: -1e9, max: 1e9 }) }),
  fc.record({ do: named('edit on a full disk'), tab }),
);

test('no edit is lost, doubled, reordered or given to another account', async () => {
  const steps = fc.array(step, { minLength: 10, maxLength: 50 });
  const forecasts = fc.array(fc.constantFrom(...WEATHERS), { minLength: 5, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(steps, forecasts, async (story, forecast) => {
      const world = new World();
      world.forecast = [...forecast];
      await world.open(0, 'ann');
      await world.open(1, 'ann');

      for (const next of story) {
        if (next.do === 'wait') await world.clock.advance(next.ms);
        else if (next.do === 'set clock') world.clock.skew = next.ms;
        else if (next.do === 'edit') await world.edit(next.tab, next.roll === 0);
        else if (next.do === 'edit on a full disk') {
          world.storage.capacity = 0;
          await world.edit(next.tab, false);
          world.storage.capacity = Infinity;
        } else {
          const { queue, account, kill } = world.tabs[next.tab]!;
          if (next.do === 'reconnect') void queue.load().then(() => queue.flush());
          else if (next.do === 'restart') {
            kill();
            await world.open(next.tab, account);
          } else {
            await queue.stop();
            await world.open(next.tab, account === 'ann' ? 'bob' : 'ann');
          }
        }
      }

      world.tabs.forEach(({ kill }) => kill());
      world.forecast = [];
      await world.clock.advance(60_000);
      for (const account of ACCOUNTS) {
        await world.open(0, account);
        expect(await world.tabs[0]!.queue.flush()).toBe(true);
      }
      await settle();

      const valid = world.confirmed.filter(edit => !edit.isInvalid);
      expect(world.applied).toHaveLength(valid.length);
      for (const account of ACCOUNTS) {
        const received = world.applied.filter(done => done.account === account);
        for (const from of [0, 1]) {
          expect(received.map(done => done.edit).filter(edit => edit.tab === from)).toEqual(
            valid.filter(edit => edit.author === account && edit.tab === from),
          );
        }
      }
      expect(world.reported).toEqual(
        new Set(world.confirmed.filter(edit => edit.isInvalid).map(edit => edit.opId)),
      );
      expect([...world.storage.rows.keys()].filter(key => key.includes('pending'))).toEqual([]);
    }),
    { seed: 20260101, numRuns: 300 },
  );
}, 60_000);
