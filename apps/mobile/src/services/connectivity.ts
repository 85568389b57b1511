import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { serverUrl } from './api';

type Listener = (isOnline: boolean) => void;

const listeners = new Set<Listener>();
let online = true;

function report({ isConnected, isInternetReachable }: NetInfoState): void {
  // Null while a check is under way: the last answer stands until it ends.
  const next = isConnected !== false && (isInternetReachable ?? online);
  if (next === online) return;
  online = next;
  listeners.forEach(listener => listener(next));
}

/** Called once at start. Netinfo would otherwise test the connection against a Google address. */
export function watchConnectivity(): void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: response => Promise.resolve(response.status === 200),
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(report);
  if (Platform.OS === 'web') {
    // Where a browser has the Network Information API, netinfo ignores these two events.
    window.addEventListener('online', recheckConnectivity);
    window.addEventListener('offline', recheckConnectivity);
  }
}

export function recheckConnectivity(): void {
  void NetInfo.refresh();
}

/** Whether this server can be reached, which may be so on a network with no internet. */
export function isOnline(): boolean {
  return online;
}

export function onConnectivityChange(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
