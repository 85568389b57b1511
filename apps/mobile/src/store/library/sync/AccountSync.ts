import type { EditStamp } from '@twinpicks/core';
import { getRandomBytes } from 'expo-crypto';
import { produce } from 'immer';
import throttle from 'lodash/throttle';
import { v4 as uuid } from 'uuid';
import type { CallOptions } from '@/services/api';
import {
  backOffMs,
  createTurns,
  EditQueue,
  type KeyValueStorage,
  type QueueClock,
  type QueueEvent,
  type QueueSnapshot,
} from '@/services/queue';
import { evictCaches } from '../cache/cacheKeys';
import { applyEdit, type EditContent, type LibraryEdit } from '../edits';
import { blankState, type LibraryState } from '../state';
import { pullLists } from './pullLists';
import { pullMarks } from './pullMarks';
import { pullMatchups } from './pullMatchups';
import { Replica } from './Replica';
import { sendEdit } from './sendEdit';

/** A long replay redraws this often, and not once for each edit. */
const REBUILD_MS = 200;

const deviceClock: QueueClock = {
  now: () => Date.now(),
  after: (ms, callback) => {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

export const newClientId = (): string => uuid({ random: getRandomBytes(16) });

export interface AccountSyncOptions {
  accountId: string;
  token: string;
  storage: KeyValueStorage;
  onState(state: LibraryState): void;
  /** The server's copy has changed, so what was computed from it is stale. */
  onServerChange(): void;
}

/** Keeps one signed-in account's library in step with the server, always under that one token. */
export class AccountSync {
  readonly options: AccountSyncOptions;
  readonly queue: EditQueue<LibraryEdit>;
  state = blankState();
  private readonly replica: Replica;
  private readonly stopping = new AbortController();
  private readonly call: CallOptions;
  private readonly editInTurn = createTurns();
  private readonly pullInTurn = createTurns();
  private readonly rebuildSoon = throttle(() => this.rebuild(), REBUILD_MS);
  private readonly opened: Promise<void>;
  private pullFailures = 0;
  private cancelPullRetry?: () => void;
  private nextPull: Promise<boolean> | null = null;

  constructor(options: AccountSyncOptions) {
    const { accountId, token, storage } = options;
    this.options = options;
    this.call = { token, signal: this.stopping.signal };
    this.replica = new Replica(storage, accountId);
    this.queue = new EditQueue<LibraryEdit>({
      accountId,
      storage,
      clock: deviceClock,
      send: edit => this.send(edit),
      onChange: (snapshot, event) => this.followQueue(snapshot, event),
      makeRoom: () => evictCaches(storage),
    });
    this.opened = this.open();
  }

  /**
   * Stores an edit, then shows it. `build` sees every earlier edit, and names the time of what it
   * changes, so that the new edit counts as later whatever the device's clock says.
   */
  submit<Content extends EditContent>(
    build: (state: LibraryState) => { content: Content; laterThan?: string },
  ): Promise<EditStamp & Content> {
    return this.editInTurn(async () => {
      await this.opened;
      const { content, laterThan } = build(this.state);
      const now = Date.now() + this.replica.confirmed.clockOffsetMs;
      const at = new Date(Math.max(now, laterThan ? Date.parse(laterThan) + 1 : 0)).toISOString();
      const edit = { ...content, opId: newClientId(), at };
      await this.queue.add(edit);
      return edit;
    });
  }

  async flush(): Promise<boolean> {
    await this.editInTurn(() => this.opened);
    return this.queue.flush();
  }

  /** Callers share a pull that has not begun, since one under way may predate their change. */
  pull(): Promise<boolean> {
    return (this.nextPull ??= this.pullInTurn(async () => {
      await this.opened;
      this.nextPull = null;
      return this.pullNow();
    }));
  }

  /** Resolves once nothing more is written for the account. */
  async stop(): Promise<void> {
    const stopped = Promise.all([this.queue.stop(), this.replica.close()]);
    this.stopping.abort();
    this.rebuildSoon.cancel();
    this.cancelPullRetry?.();
    await stopped;
  }

  private async open(): Promise<void> {
    await this.replica.open();
    // A queue that cannot be read now is read again, and the failure shown, at the first edit.
    await this.queue.load().catch(() => undefined);
    this.rebuild({ isLoaded: true });
  }

  private send(edit: LibraryEdit): Promise<void> {
    return this.replica.inTurn(async () => {
      await sendEdit(edit, this.replica, this.call);
      // Before the edit leaves the queue, so that a restart finds it in one place or the other.
      await this.replica.save();
    });
  }

  private async pullNow(): Promise<boolean> {
    const before = this.replica.confirmed;
    let pullError: unknown = null;
    try {
      for (const pullPart of [pullMarks, pullLists, pullMatchups]) {
        const { library } = this.replica.confirmed;
        await pullPart(this.replica, this.call);
        if (this.replica.confirmed.library !== library || !this.state.isComplete) this.rebuild();
      }
      this.publish({ pullError });
    } catch (error) {
      pullError = error;
      this.rebuild({ pullError });
    }
    this.retryPullLater(pullError !== null);
    const hasChanged = this.replica.confirmed.library.marks !== before.library.marks;
    if (hasChanged && before.version !== null) this.options.onServerChange();
    await this.replica.inTurn(() => this.replica.save());
    return pullError === null;
  }

  private retryPullLater(hasFailed: boolean): void {
    this.cancelPullRetry?.();
    this.pullFailures = hasFailed ? this.pullFailures + 1 : 0;
    if (!hasFailed || this.stopping.signal.aborted) return;
    this.cancelPullRetry = deviceClock.after(backOffMs(this.pullFailures), () => void this.pull());
  }

  private followQueue(snapshot: QueueSnapshot<LibraryEdit>, event: QueueEvent<LibraryEdit>): void {
    if (event.type === 'added') {
      const library = produce(this.state.library, draft => applyEdit(draft, event.edit));
      return this.publish({ ...snapshot, library });
    }
    if (event.type === 'loaded' && snapshot.pending.length !== this.state.pending.length) {
      return this.rebuild(snapshot);
    }
    if (event.type !== 'sent' && event.type !== 'rejected') return this.publish(snapshot);

    if (snapshot.pending.length) {
      this.publish(snapshot);
      this.rebuildSoon();
    } else {
      this.rebuildSoon.cancel();
      this.rebuild(snapshot);
    }
    if (event.type === 'sent') this.options.onServerChange();
    // A refusal means that the server knows something which the phone does not.
    else void this.pull();
  }

  private rebuild(changes: Partial<LibraryState> = {}): void {
    const { pending = this.state.pending } = changes;
    const library = produce(this.replica.confirmed.library, draft => {
      for (const edit of pending) applyEdit(draft, edit);
    });
    this.publish({ ...changes, library, isComplete: this.replica.confirmed.version !== null });
  }

  private publish(changes: Partial<LibraryState>): void {
    if (this.stopping.signal.aborted) return;
    this.state = { ...this.state, ...changes };
    this.options.onState(this.state);
  }
}
