import type { ProfileEdit, User } from '@twinpicks/core';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { Clock } from '../clock';
import { isUniqueViolation } from '../db/database';
import { HttpError, signedOut } from '../http/errors';
import { marks } from '../library/tables';
import type { Services } from '../services';
import { signInLinks, users, type UserRow } from './tables';

export const isMember = (user: Pick<UserRow, 'memberUntil'>, clock: Clock): boolean =>
  user.memberUntil !== null && user.memberUntil > clock.now();

export async function describeUser({ db, clock }: Services, user: UserRow): Promise<User> {
  const { id, email, username, region, services, timeZone, notificationsEnabled, isSample } = user;
  const [mark] = await db
    .select({ titleId: marks.titleId })
    .from(marks)
    .where(and(eq(marks.userId, id), isNotNull(marks.state)))
    // The order keeps the planner on the index; without it, it scans everyone's marks for a first.
    .orderBy(marks.titleId)
    .limit(1);
  return {
    id,
    email,
    username,
    region,
    services,
    timeZone,
    notificationsEnabled,
    isSample,
    isMember: isMember(user, clock),
    memberUntil: user.memberUntil?.toISOString() ?? null,
    hasMarks: mark !== undefined,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function findOrCreateUser({ db, clock }: Services, email: string): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ email, createdAt: clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user!;
}

export async function editProfile(
  { db }: Services,
  user: UserRow,
  edit: ProfileEdit,
): Promise<UserRow> {
  if (!Object.keys(edit).length) return user;
  if (edit.pushToken) {
    // A device's token belongs to whoever signed in on it last.
    await db
      .update(users)
      .set({ pushToken: null })
      .where(and(eq(users.pushToken, edit.pushToken), ne(users.id, user.id)));
  }
  const [edited] = await db
    .update(users)
    .set({ ...edit, services: edit.services && [...new Set(edit.services)] })
    .where(eq(users.id, user.id))
    .returning()
    .catch((error: unknown) => {
      if (!isUniqueViolation(error)) throw error;
      throw new HttpError(409, 'username_taken', 'That username is taken. Try another.');
    });
  if (!edited) throw signedOut();
  return edited;
}

/** Every other table of a user's data cascades from `users`. */
export async function deleteAccount({ db, apple, log }: Services, user: UserRow): Promise<void> {
  await db.transaction(async tx => {
    if (user.email) await tx.delete(signInLinks).where(eq(signInLinks.email, user.email));
    await tx.delete(users).where(eq(users.id, user.id));
  });
  if (user.appleRefreshToken) {
    // Apple being down must not keep a person's data here.
    await apple
      .revoke(user.appleRefreshToken)
      .catch((err: unknown) => log.error({ err }, "Apple's token was not revoked"));
  }
}
