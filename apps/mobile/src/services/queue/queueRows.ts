import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import type { KeyValueStorage } from './types';

export interface Row<Value> {
  key: string;
  value: Value;
}

/** The JSON rows under a prefix, in key order. A damaged row does not hide the others. */
export async function readRows<Value>(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Row<Value>[]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix)).sort();
  const pairs = keys.length ? await storage.multiGet(keys) : [];
  return pairs.flatMap(([key, text]) => {
    const value = attempt(() => JSON.parse(text ?? 'null') as Value | null);
    return value === null || isError(value) ? [] : [{ key, value }];
  });
}
