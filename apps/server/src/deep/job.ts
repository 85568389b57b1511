import type { DeepProgress } from '@twinpicks/core';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { writePicks } from '../recs/picks';
import { recRequests } from '../recs/tables';
import type { Services } from '../services';
import { answerQuestion } from './answer-question';
import { isUnderWay, NO_PROGRESS } from './questions';
import type { WebSearch } from './web-search';

export const DEEP_JOB = 'deep-question';

export async function failQuestion({ db }: Services, id: string): Promise<void> {
  await db
    .update(recRequests)
    .set({ status: 'failed' })
    .where(and(eq(recRequests.id, id), eq(recRequests.status, 'pending')));
}

/** It fails at the first fault: someone is waiting, and asking again costs them nothing. */
export async function runQuestion(
  services: Services,
  webSearch: WebSearch,
  id: string,
): Promise<void> {
  const { db, clock, log } = services;
  const isOpen = (): ReturnType<typeof and> => and(eq(recRequests.id, id), isUnderWay(clock));
  const [open] = await db
    .select({ user: users, question: recRequests.question, mediaType: recRequests.mediaType })
    .from(recRequests)
    .innerJoin(users, eq(users.id, recRequests.userId))
    .where(isOpen());
  if (!open) return;

  let progress: DeepProgress = NO_PROGRESS;
  try {
    const { picks, answer, mediaType } = await answerQuestion(services, {
      ...open,
      question: open.question!,
      webSearch,
      async report(more) {
        progress = { ...progress, ...more };
        await db.update(recRequests).set({ answers: progress }).where(isOpen());
      },
    });
    await db.transaction(async tx => {
      const finished = await tx
        .update(recRequests)
        .set({ status: 'done', mediaType, answers: { ...progress, answer } })
        .where(isOpen())
        .returning({ id: recRequests.id });
      if (finished.length) await writePicks(tx, id, picks);
    });
  } catch (err) {
    log.error({ err }, 'deep question failed');
    await failQuestion(services, id);
  }
}
