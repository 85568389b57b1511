import { ApiError } from '../api/apiError';
import type { KeyValueStorage, QueueClock } from './types';

export function failure(status: number | null, message = '', retryAfterMs?: number): ApiError {
  return status === null
    ? new ApiError('offline', message)
    : new ApiError('http', message, { status, retryAfterMs });
}

export class MemoryStorage implements KeyValueStorage {
  readonly rows = new Map<string, string>();
  readonly writtenKeys: string[] = [];
  /** In characters, over all rows. */
  capacity = Infinity;

  get size(): number {
    return [...this.rows.values()].reduce((sum, value) => sum + value.length, 0);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.rows.keys()].reverse();
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map(key => [key, this.rows.get(key) ?? null]);
  }

  async setItem(key: string, value: string): Promise<void> {
    const growth = value.length - (this.rows.get(key)?.length ?? 0);
    if (this.size + growth > this.capacity) throw new Error('database or disk is full');
    this.rows.set(key, value);
    this.writtenKeys.push(key);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    keys.forEach(key => this.rows.delete(key));
  }
}

/** Lets every promise chain that is under way run to its end. */
export const settle = (): Promise<void> => new Promise(resolve => setTimeout(resolve, 0));

export class ManualClock implements QueueClock {
  /** Added to the time of day only: timers do not notice a clock being set. */
  skew = 0;
  private elapsed = 0;
  private readonly timers = new Set<{ due: number; callback: () => void }>();

  now(): number {
    return Date.UTC(2026, 0, 1) + this.elapsed + this.skew;
  }

  after(ms: number, callback: () => void): () => void {
    const timer = { due: this.elapsed + ms, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  async advance(ms: number): Promise<void> {
    this.elapsed += ms;
    for (const timer of [...this.timers].filter(({ due }) => due <= this.elapsed)) {
      this.timers.delete(timer);
      timer.callback();
    }
    await settle();
  }
}
