import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { DAY, fromNow, type Clock } from '../clock';
import { oncePerDatabase, type Database } from '../db/database';
import { signedOut } from '../http/errors';
import { hashSecret, newToken } from './secrets';
import { sessions, users, type UserRow } from './tables';

/** A session ends after this long without use. */
const SESSION_IDLE_MS = 90 * DAY;

export interface Session {
  user: UserRow;
  tokenHash: string;
}

interface Needs {
  db: Database;
  clock: Clock;
}

export async function openSession({ db, clock }: Needs, userId: string): Promise<string> {
  const token = newToken();
  await db
    .insert(sessions)
    .values({ tokenHash: hashSecret(token), userId, expiresAt: fromNow(clock, SESSION_IDLE_MS) });
  return token;
}

type StoredSession = Session & { expiresAt: Date };

/** Requests that arrive together share one query. Nothing is cached, so a sign-out holds at once. */
const sessionFinder = oncePerDatabase(db => {
  const query = db
    .select({ user: users, tokenHash: sessions.tokenHash, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')}::text[])`)
    .prepare('find_sessions');
  return new DataLoader<string, StoredSession | undefined>(
    async hashes => {
      const found = new Map((await query.execute({ hashes })).map(row => [row.tokenHash, row]));
      return hashes.map(hash => found.get(hash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
});

export async function authenticate({ db, clock }: Needs, header = ''): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(header)?.[1];
  if (!token) throw signedOut();
  const tokenHash = hashSecret(token);
  const found = await sessionFinder(db).load(tokenHash);
  if (!found || found.expiresAt <= clock.now()) throw signedOut();
  if (found.expiresAt < fromNow(clock, SESSION_IDLE_MS - DAY)) {
    await db
      .update(sessions)
      .set({ expiresAt: fromNow(clock, SESSION_IDLE_MS) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { user: found.user, tokenHash };
}

export async function endSessions(
  db: Database,
  session: Session,
  scope: 'this' | 'all',
): Promise<void> {
  await db.transaction(async tx => {
    // The device may pass to someone else, who must not get this user's notifications.
    await tx.update(users).set({ pushToken: null }).where(eq(users.id, session.user.id));
    await tx
      .delete(sessions)
      .where(
        scope === 'all'
          ? eq(sessions.userId, session.user.id)
          : eq(sessions.tokenHash, session.tokenHash),
      );
  });
}
