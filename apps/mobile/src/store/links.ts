import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { HOME_PATH, readLink } from '@/utils/links';
import { resetAddress, watchLinks } from '@/services/links';

const STORAGE_KEY = 'pendingLink';
const KEPT_MS = 24 * 60 * 60 * 1000;
const storedSchema = z.object({ path: z.string(), at: z.number() });

interface LinkState {
  /** A page that waits to be opened: at once, or after sign-in and onboarding. */
  pendingPath: string | null;
  /** From a sign-in link, until it is spent or turned down. */
  signInToken: string | null;
}

export const useLinkStore = create<LinkState>(() => ({ pendingPath: null, signInToken: null }));

/** Opens a page by its path, like `/app/inbox`, from outside any screen. */
export function openPath(path: string): void {
  // Stored too, since the mail's link may open in another tab, or after the app was closed.
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ path, at: Date.now() })).catch(
    () => undefined,
  );
  useLinkStore.setState({ pendingPath: path });
}

export function clearPendingPath(): void {
  useLinkStore.setState({ pendingPath: null });
  AsyncStorage.removeItem(STORAGE_KEY).catch(() => undefined);
}

export function clearSignInToken(): void {
  resetAddress();
  useLinkStore.setState({ signInToken: null });
}

function receive(url: string): void {
  const { path, signInToken } = readLink(url);
  if (signInToken) useLinkStore.setState({ signInToken });
  else if (path !== HOME_PATH) openPath(path);
}

/** Called once at start. */
export async function receiveLinks(): Promise<void> {
  try {
    const { path, at } = storedSchema.parse(
      JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? ''),
    );
    if (Date.now() - at < KEPT_MS) useLinkStore.setState({ pendingPath: path });
  } catch {
    // No link was waiting.
  }
  await watchLinks(receive);
}
