import AsyncStorage from '@react-native-async-storage/async-storage';
import { userSchema, type SignedIn, type User } from '@twinpicks/core';
import { z } from 'zod';
import { create } from 'zustand';
import { accountKey } from '@/services/accountStorage';
import { linkSession } from '@/services/api';
import { sessionVault } from '@/services/sessionVault';

export interface Session {
  token: string;
  user: User;
}

interface SessionState {
  session: Session | null;
  needsOnboarding: boolean;
  /** The server ended the last session, which Sign-in explains. */
  hasExpired: boolean;
}

const secretSchema = z.object({ token: z.string(), userId: z.string() });

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  needsOnboarding: false,
  hasExpired: false,
}));

export const currentSession = (): Session | null => useSessionStore.getState().session;

const userKey = (userId: string): string => accountKey(userId, 'user');
const lacksProfile = (user: User): boolean => !user.username || !user.region;

async function readSession(): Promise<Session | null> {
  try {
    const { token, userId } = secretSchema.parse(JSON.parse((await sessionVault.read()) ?? ''));
    const user = userSchema.parse(JSON.parse((await AsyncStorage.getItem(userKey(userId))) ?? ''));
    return { token, user };
  } catch {
    // Never signed in, or a keychain entry that outlived a reinstall.
    return null;
  }
}

/** Opens the stored session without the network. */
export async function restoreSession(): Promise<void> {
  const session = await readSession();
  const needsOnboarding = session !== null && lacksProfile(session.user);
  useSessionStore.setState({ session, needsOnboarding });
}

export async function startSession({ sessionToken: token, user }: SignedIn): Promise<void> {
  await AsyncStorage.setItem(userKey(user.id), JSON.stringify(user));
  await sessionVault.write(JSON.stringify({ token, userId: user.id }));
  useSessionStore.setState({
    session: { token, user },
    needsOnboarding: !user.hasMarks || lacksProfile(user),
    hasExpired: false,
  });
}

/** Takes a fresh copy of the account. A late reply about another account is ignored. */
export function updateSessionUser(user: User): void {
  const session = currentSession();
  if (session?.user.id !== user.id) return;
  useSessionStore.setState({ session: { ...session, user } });
  // Only a cache: the next start asks the server again.
  AsyncStorage.setItem(userKey(user.id), JSON.stringify(user)).catch(() => undefined);
}

export function finishOnboarding(): void {
  useSessionStore.setState({ needsOnboarding: false });
}

/** Forgets the token. The account's library and unsent edits stay for its next sign-in. */
export async function endSession({ hasExpired = false } = {}): Promise<void> {
  useSessionStore.setState({ session: null, needsOnboarding: false, hasExpired });
  await sessionVault.clear();
}

linkSession({
  currentToken: () => currentSession()?.token ?? null,
  onTokenRefused: token => {
    if (token === currentSession()?.token) void endSession({ hasExpired: true });
  },
});
sessionVault.watch(() => void restoreSession());
