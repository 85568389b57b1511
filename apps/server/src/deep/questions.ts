import { DEEP_QUESTIONS_A_DAY, type DeepProgress, type MediaType } from '@twinpicks/core';
import { and, eq, gt, gte, or, type SQL } from 'drizzle-orm';
import { users, type UserRow } from '../accounts/tables';
import { fromNow, MINUTE, type Clock } from '../clock';
import type { Database } from '../db/database';
import { HttpError, signedOut } from '../http/errors';
import { localDayBounds } from '../recs/local-time';
import { recRequests, type RecRequestRow } from '../recs/tables';
import type { Services } from '../services';

/** A question that is still pending after this long was lost with its server, and has failed. */
const LOST_AFTER_MS = 5 * MINUTE;

export const NO_PROGRESS: DeepProgress = { step: null, understood: [], unread: [], answer: null };

export const isQuestionOf = (userId: string): SQL =>
  and(eq(recRequests.userId, userId), eq(recRequests.mode, 'deep'))!;

export const isUnderWay = (clock: Clock): SQL =>
  and(
    eq(recRequests.status, 'pending'),
    gt(recRequests.createdAt, fromNow(clock, -LOST_AFTER_MS)),
  )!;

export function statusOf(
  { status, createdAt }: RecRequestRow,
  clock: Clock,
): RecRequestRow['status'] {
  return status === 'pending' && createdAt <= fromNow(clock, -LOST_AFTER_MS) ? 'failed' : status;
}

/** A failed question costs nothing. */
export async function questionsLeft(db: Database, clock: Clock, user: UserRow): Promise<number> {
  const asked = await db.$count(
    recRequests,
    and(
      isQuestionOf(user.id),
      gte(recRequests.createdAt, localDayBounds(clock.now(), user.timeZone).start),
      or(eq(recRequests.status, 'done'), isUnderWay(clock)),
    ),
  );
  return Math.max(0, DEEP_QUESTIONS_A_DAY - asked);
}

/** Stores a question, or throws a 429 if the day's are used up. */
export function storeQuestion(
  { db, clock }: Services,
  user: UserRow,
  asked: { question: string; mediaType: MediaType },
): Promise<string> {
  return db.transaction(async tx => {
    // The lock makes questions that arrive at once take turns at the count.
    const [held] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, user.id))
      .for('no key update');
    if (!held) throw signedOut();
    const now = clock.now();
    if (!(await questionsLeft(tx, clock, user))) {
      const waitMs = localDayBounds(now, user.timeZone).end.getTime() - now.getTime();
      const message = `You have asked today's ${DEEP_QUESTIONS_A_DAY} questions. Ask again tomorrow.`;
      throw new HttpError(429, 'no_questions_left', message, Math.ceil(waitMs / 1000));
    }
    const [stored] = await tx
      .insert(recRequests)
      .values({ ...asked, userId: user.id, mode: 'deep', status: 'pending', createdAt: now })
      .returning({ id: recRequests.id });
    return stored!.id;
  });
}
