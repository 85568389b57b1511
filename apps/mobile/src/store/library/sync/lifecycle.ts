import AsyncStorage from '@react-native-async-storage/async-storage';
import debounce from 'lodash/debounce';
import { AppState } from 'react-native';
import { onConnectivityChange } from '@/services/connectivity';
import { currentSession, useSessionStore } from '@/store/session';
import { blankState, useLibraryStore } from '../state';
import { AccountSync } from './AccountSync';

/** A run of swipes refreshes online queries once, after it. */
const REFRESH_PAUSE_MS = 500;

let active: AccountSync | null = null;
let stopped: Promise<unknown> = Promise.resolve();

export function activeSync(): AccountSync {
  if (!active) throw new Error('Nobody is signed in.');
  return active;
}

/** Pulls what changed on the server. Never rejects; resolves false if it could not. */
export async function syncLibrary(): Promise<boolean> {
  if (!active) return false;
  void active.flush();
  return active.pull();
}

/** Resolves true once every edit has reached the server, and false as soon as one cannot. */
export async function waitUntilSent(): Promise<boolean> {
  return active?.flush() ?? true;
}

export async function dismissRejections(): Promise<void> {
  await active?.queue.dismissRejections();
}

/** Resolves once nothing more is written for the account, so that its data can be erased. */
export async function stopLibrary(): Promise<void> {
  stopped = Promise.all([stopped, active?.stop()]);
  active = null;
  useLibraryStore.setState(blankState());
  await stopped;
}

async function catchUp(): Promise<void> {
  // Another browser tab may have left edits behind.
  await active?.queue.load().catch(() => undefined);
  await syncLibrary();
}

/** Called once at start. The library then follows whoever is signed in. */
export function watchLibrary(refreshQueries: () => void): () => void {
  const onServerChange = debounce(refreshQueries, REFRESH_PAUSE_MS);
  let token: string | undefined;
  const followSession = (): void => {
    const session = currentSession();
    if (session?.token === token) return;
    token = session?.token;
    void stopLibrary();
    if (!session) return;
    active = new AccountSync({
      accountId: session.user.id,
      token: session.token,
      storage: AsyncStorage,
      onState: state => useLibraryStore.setState(state),
      onServerChange,
    });
    void syncLibrary();
  };

  followSession();
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') void catchUp();
  });
  const unsubscribers = [
    useSessionStore.subscribe(followSession),
    onConnectivityChange(isOnline => isOnline && void catchUp()),
  ];
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    foreground.remove();
    onServerChange.cancel();
    void stopLibrary();
  };
}
