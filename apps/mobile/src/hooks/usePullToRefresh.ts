import { useState } from 'react';

/** Spins only for a pull, not for a reload in the background. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): { refreshing: boolean; onRefresh: () => void } | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  const onRefresh = (): void => {
    setRefreshing(true);
    void Promise.allSettled([refresh()]).then(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
