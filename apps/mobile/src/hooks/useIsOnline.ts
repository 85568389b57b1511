import { useSyncExternalStore } from 'react';
import { isOnline, onConnectivityChange } from '@/services/connectivity';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onConnectivityChange, isOnline);
}
