import sortBy from 'lodash/sortBy';
import { accountKey } from '../accountStorage';
import { errorMessage } from '../api/apiError';
import { createTurns } from './inTurn';
import { readRows, type Row } from './queueRows';
import { askedWaitMs, backOffMs, isRefusal } from './retryRules';
import type { Operation, QueueEvent, QueueOptions, Rejection } from './types';

const ORDER_DIGITS = 15;

/**
 * One account's unsent edits. Each has a storage row of its own, so a write costs the same however
 * many wait, and two browser tabs cannot overwrite each other. Both tabs may send the same edit;
 * the server applies an `opId` once.
 */
export class EditQueue<Edit extends Operation> {
  private readonly options: QueueOptions<Edit>;
  private readonly pendingPrefix: string;
  private readonly rejectedPrefix: string;
  private readonly inTurn = createTurns();
  /** Keeps out an edit whose row outlived it. */
  private readonly seenKeys = new Set<string>();
  private rows: Row<Edit>[] = [];
  private rejected: Rejection<Edit>[] = [];
  private stall: string | null = null;
  private lastOrder = 0;
  private failures = 0;
  private isLoaded = false;
  private isStopped = false;
  private sending: Promise<void> | null = null;
  private wait: { cancel(): void; isAskedFor: boolean } | null = null;

  constructor(options: QueueOptions<Edit>) {
    this.options = options;
    this.pendingPrefix = accountKey(options.accountId, 'queue:v1:pending:');
    this.rejectedPrefix = accountKey(options.accountId, 'queue:v1:rejected:');
  }

  /** Takes in what an earlier run or another tab stored, and starts sending. */
  async load(): Promise<void> {
    await this.inTurn(() => this.readStored());
    this.startSending();
  }

  /** Resolves once the edit is stored. If it rejects, the edit was not made. */
  async add(edit: Edit): Promise<void> {
    await this.inTurn(async () => {
      if (!this.isLoaded) await this.readStored();
      if (this.isStopped) throw new Error('The queue has been stopped.');
      // Never below the last one, so that a clock set back cannot reorder edits.
      this.lastOrder = Math.max(Math.floor(this.options.clock.now()), this.lastOrder + 1);
      const order = String(this.lastOrder).padStart(ORDER_DIGITS, '0');
      const key = `${this.pendingPrefix}${order}:${edit.opId}`;
      await this.write(key, edit);
      this.seenKeys.add(key);
      this.rows = [...this.rows, { key, value: edit }];
      this.announce({ type: 'added', edit });
    });
    this.startSending();
  }

  /**
   * Tries now, cutting short a back-off but not a Retry-After. Resolves true once nothing waits,
   * and false as soon as a try fails.
   */
  async flush(): Promise<boolean> {
    await this.inTurn(async () => undefined);
    if (!this.wait?.isAskedFor) this.endWait();
    this.startSending();
    while (this.sending) await this.sending;
    return this.rows.length === 0;
  }

  async dismissRejections(): Promise<void> {
    await this.inTurn(async () => {
      const keys = this.rejected.map(({ edit }) => this.rejectedPrefix + edit.opId);
      if (keys.length) await this.options.storage.multiRemove(keys);
      this.rejected = [];
      this.announce({ type: 'dismissed' });
    });
  }

  /** Sends no more, and resolves once it writes no more. Stored edits stay. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.endWait();
    await this.inTurn(async () => undefined);
  }

  private async readStored(): Promise<void> {
    const { storage } = this.options;
    const stored = await readRows<Edit>(storage, this.pendingPrefix);
    const rejected = await readRows<Rejection<Edit>>(storage, this.rejectedPrefix);
    const unseen = stored.filter(({ key }) => !this.seenKeys.has(key));
    for (const { key } of unseen) {
      this.seenKeys.add(key);
      this.lastOrder = Math.max(this.lastOrder, parseInt(key.slice(this.pendingPrefix.length), 10));
    }
    this.rows = sortBy([...this.rows, ...unseen], 'key');
    this.rejected = rejected.map(({ value }) => value);
    this.isLoaded = true;
    this.announce({ type: 'loaded' });
  }

  private async write(key: string, value: unknown): Promise<void> {
    const { storage, makeRoom } = this.options;
    const text = JSON.stringify(value);
    try {
      await storage.setItem(key, text);
    } catch (error) {
      if (!makeRoom) throw error;
      await makeRoom();
      await storage.setItem(key, text);
    }
  }

  private startSending(): void {
    const [row] = this.rows;
    if (!row || this.sending || this.wait || this.isStopped) return;
    this.sending = this.sendRow(row).finally(() => {
      this.sending = null;
      this.startSending();
    });
  }

  private async sendRow(row: Row<Edit>): Promise<void> {
    let rejection: Rejection<Edit> | null = null;
    try {
      await this.options.send(row.value);
    } catch (error) {
      if (!isRefusal(error)) return this.waitAfter(error);
      rejection = { edit: row.value, message: error.message };
    }
    if (!this.isStopped) await this.inTurn(() => this.settle(row, rejection));
  }

  private async settle(row: Row<Edit>, rejection: Rejection<Edit> | null): Promise<void> {
    const { key, value: edit } = row;
    try {
      if (rejection) await this.write(this.rejectedPrefix + edit.opId, rejection);
      await this.options.storage.multiRemove([key]);
    } catch {
      // The row is sent again after a restart, and gets the same answer.
    }
    if (rejection) {
      const others = this.rejected.filter(other => other.edit.opId !== edit.opId);
      this.rejected = [...others, rejection];
    }
    this.rows = this.rows.filter(other => other.key !== key);
    this.failures = 0;
    this.stall = null;
    this.announce({ type: rejection ? 'rejected' : 'sent', edit });
  }

  private waitAfter(error: unknown): void {
    if (this.isStopped) return;
    this.failures += 1;
    this.stall = errorMessage(error);
    const asked = askedWaitMs(error);
    const cancel = this.options.clock.after(asked || backOffMs(this.failures), () => {
      this.wait = null;
      this.startSending();
    });
    this.wait = { cancel, isAskedFor: asked > 0 };
    this.announce({ type: 'stalled' });
  }

  private endWait(): void {
    this.wait?.cancel();
    this.wait = null;
  }

  private announce(event: QueueEvent<Edit>): void {
    if (this.isStopped) return;
    const { rows, rejected, stall } = this;
    this.options.onChange({ pending: rows.map(row => row.value), rejected, stall }, event);
  }
}
