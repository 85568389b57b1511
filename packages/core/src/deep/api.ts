import { z } from 'zod';
import { defineEndpoint } from '../api';
import { mediaTypeSchema } from '../catalog';
import { recItemSchema } from '../recs';

export const DEEP_QUESTIONS_A_DAY = 10;
export const MAX_QUESTION_LENGTH = 300;

export const questionSchema = z
  .string()
  .trim()
  .min(3, 'Say what you are looking for.')
  .max(MAX_QUESTION_LENGTH, `Use at most ${MAX_QUESTION_LENGTH} characters.`);

export const DEEP_STEPS = ['rankings', 'searching', 'availability'] as const;
export type DeepStep = (typeof DEEP_STEPS)[number];

/** What a question's job has got to. */
export const deepProgressSchema = z.object({
  step: z.enum(DEEP_STEPS).nullable().describe('The last step that the job began.'),
  understood: z.array(z.string()).describe('What every cited title keeps to.'),
  unread: z.array(z.string()).describe('Words of the question that had no effect.'),
  answer: z.string().nullable(),
});
export type DeepProgress = z.infer<typeof deepProgressSchema>;

export const deepAnswerSchema = deepProgressSchema.extend({
  id: z.string(),
  question: z.string(),
  status: z.enum(['pending', 'done', 'failed']),
  items: z.array(recItemSchema),
});
export type DeepAnswer = z.infer<typeof deepAnswerSchema>;

export const deepApi = {
  overview: defineEndpoint({
    method: 'GET',
    path: '/rec/deep',
    summary: "Read a member's questions left today, and their latest question",
    response: z.object({
      questionsLeft: z.number(),
      searches: z.enum(['web', 'catalogue']),
      latestId: z.string().nullable(),
    }),
  }),
  ask: defineEndpoint({
    method: 'POST',
    path: '/rec/deep',
    summary: `Ask a question; 403 for a non-member, 429 after ${DEEP_QUESTIONS_A_DAY} in a day`,
    body: z.object({
      question: questionSchema,
      mediaType: mediaTypeSchema.default('movie').describe('Used where the question names none.'),
    }),
    status: 202,
    response: z.object({ id: z.string() }),
  }),
  answer: defineEndpoint({
    method: 'GET',
    path: '/rec/deep/:id',
    summary: "Poll a question's progress and answer",
    params: z.object({ id: z.uuid() }),
    response: deepAnswerSchema,
  }),
};
