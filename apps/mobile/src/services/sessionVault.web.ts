import type { SessionVault } from './sessionVault';

const KEY = 'session';

/** A browser has no keychain, so the token lives in the origin's own storage. */
export const sessionVault: SessionVault = {
  read: async () => localStorage.getItem(KEY),
  write: async secret => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
  watch: listener =>
    window.addEventListener('storage', event => {
      if (event.key === KEY || event.key === null) listener();
    }),
};
