import { accountKey } from '@/services/accountStorage';
import type { KeyValueStorage } from '@/services/queue';

const EVICTABLE = 'cache:';

/** The key of anything that the server can send again, and that may be dropped to make room. */
export function cacheKey(accountId: string, name: string): string {
  return accountKey(accountId, `${EVICTABLE}v1:${name}`);
}

/** Drops the caches of every account on the phone. */
export async function evictCaches(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key => key.includes(`:${EVICTABLE}`));
  if (keys.length) await storage.multiRemove(keys);
}
