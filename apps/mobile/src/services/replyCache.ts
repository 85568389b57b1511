import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKey } from './accountStorage';

/** In characters. Android gives AsyncStorage 6 MB in all, and the library and queue come first. */
const BUDGET = 600_000;

export interface StoredReply<Data> {
  data: Data;
  at: number;
}

/** Newest first. */
type Index = [key: string, size: number][];

const replyKey = (userId: string, url: string): string => accountKey(userId, `reply:${url}`);

let writes: Promise<void> = Promise.resolve();

async function readJson<Value>(key: string): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export async function readReply<Data>(
  userId: string,
  url: string,
): Promise<StoredReply<Data> | null> {
  await writes;
  return readJson(replyKey(userId, url));
}

/** Keeps a reply for offline use, dropping the oldest past the budget. `undefined` removes it. */
export function storeReply(userId: string, url: string, data: unknown): void {
  // A cache that cannot be written costs only the offline copy.
  writes = writes.then(() => write(userId, url, data)).catch(() => undefined);
}

export function repliesStored(): Promise<void> {
  return writes;
}

async function write(userId: string, url: string, data: unknown): Promise<void> {
  const [key, indexKey] = [replyKey(userId, url), accountKey(userId, 'replies')];
  const text = JSON.stringify({ data, at: Date.now() });
  const isKept = data !== undefined && text.length <= BUDGET / 2;
  const index: Index = isKept ? [[key, text.length]] : [];
  const dropped = isKept ? [] : [key];
  let total = isKept ? text.length : 0;
  for (const [other, size] of (await readJson<Index>(indexKey)) ?? []) {
    if (other === key) continue;
    total += size;
    if (total > BUDGET) dropped.push(other);
    else index.push([other, size]);
  }
  if (dropped.length) await AsyncStorage.multiRemove(dropped);
  await AsyncStorage.setItem(indexKey, JSON.stringify(index));
  if (isKept) await AsyncStorage.setItem(key, text);
}
