/** The part of AsyncStorage that the queue and the caches use. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface QueueClock {
  now(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, callback: () => void): () => void;
}

export interface Operation {
  opId: string;
}

export interface Rejection<Edit> {
  edit: Edit;
  message: string;
}

export interface QueueSnapshot<Edit> {
  pending: readonly Edit[];
  rejected: readonly Rejection<Edit>[];
  /** Why the oldest edit is still here, once a try has failed. */
  stall: string | null;
}

export type QueueEvent<Edit> =
  | { type: 'added' | 'sent' | 'rejected'; edit: Edit }
  | { type: 'loaded' | 'stalled' | 'dismissed' };

export interface QueueOptions<Edit> {
  accountId: string;
  storage: KeyValueStorage;
  clock: QueueClock;
  /** Must carry this account's token, whoever is signed in by then. */
  send(edit: Edit): Promise<void>;
  onChange(snapshot: QueueSnapshot<Edit>, event: QueueEvent<Edit>): void;
  /** Frees storage after a failed write, which is then tried once more. */
  makeRoom?(): Promise<void>;
}
