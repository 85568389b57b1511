import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

export interface SessionVault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
  /** Reports a change made outside this running app, as by another browser tab. */
  watch(listener: () => void): void;
}

export const sessionVault: SessionVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: secret => SecureStore.setItemAsync(KEY, secret),
  clear: () => SecureStore.deleteItemAsync(KEY),
  watch: () => undefined,
};
