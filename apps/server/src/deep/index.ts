import { deepApi } from '@twinpicks/core';
import { and, desc, eq } from 'drizzle-orm';
import { HOUR } from '../clock';
import { notFound } from '../http/errors';
import { requireMember } from '../recs/members-only';
import { readPicks, withOffers } from '../recs/picks';
import { recRequests } from '../recs/tables';
import type { Feature, Services } from '../services';
import { DEEP_JOB, failQuestion, runQuestion } from './job';
import { isQuestionOf, NO_PROGRESS, questionsLeft, statusOf, storeQuestion } from './questions';
import { CatalogueSearch, type WebSearch } from './web-search';

/** Failed questions are free, so they need a limit of their own. */
const limit = { name: 'questions', max: 120, windowMs: HOUR };

export function deepWith(webSearchOf: (services: Services) => WebSearch): Feature {
  return {
    routes(router, services) {
      const { db, clock, jobs } = services;
      const { searches } = webSearchOf(services);

      router.add(deepApi.overview, async ({ user }) => {
        requireMember(user, clock);
        const [latest] = await db
          .select({ id: recRequests.id })
          .from(recRequests)
          .where(isQuestionOf(user.id))
          .orderBy(desc(recRequests.createdAt))
          .limit(1);
        const left = await questionsLeft(db, clock, user);
        return { questionsLeft: left, searches, latestId: latest?.id ?? null };
      });

      router.add(
        deepApi.ask,
        async ({ user, body }) => {
          requireMember(user, clock);
          const id = await storeQuestion(services, user, body);
          await jobs.send(DEEP_JOB, { id }).catch(async (error: unknown) => {
            await failQuestion(services, id);
            throw error;
          });
          return { id };
        },
        { limit },
      );

      router.add(deepApi.answer, async ({ user, params: { id } }) => {
        requireMember(user, clock);
        const [request] = await db
          .select()
          .from(recRequests)
          .where(and(eq(recRequests.id, id), isQuestionOf(user.id)));
        if (!request) throw notFound('That question');
        const status = statusOf(request, clock);
        const picks = status === 'done' ? await readPicks(services, id) : [];
        const items = await withOffers(db, user, picks);
        return {
          ...NO_PROGRESS,
          ...request.answers,
          id,
          question: request.question!,
          status,
          items,
        };
      });
    },

    jobs(services) {
      const webSearch = webSearchOf(services);
      services.jobs.define<{ id: string }>(
        DEEP_JOB,
        ({ id }) => runQuestion(services, webSearch, id),
        {
          concurrency: 2,
        },
      );
    },
  };
}

export const deep = deepWith(({ catalog }) => new CatalogueSearch(catalog));
