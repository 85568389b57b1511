import { z } from 'zod';
import { usernameSchema } from '../accounts';
import { defineEndpoint } from '../api';
import { offerSchema } from '../availability';
import { mediaTypeSchema, titleSchema } from '../catalog';
import { moodSchema } from './mood';

export const PICK_COUNT = 5;
export const MARKS_FOR_RECS = 5;
export const MAX_GROUP_SIZE = 8;

export type RecMode = 'quick' | 'group' | 'deep' | 'weekly';

export const recItemSchema = z.object({
  rank: z.number(),
  title: titleSchema,
  reason: z.string(),
  offers: z.array(offerSchema).describe('Empty means no data.'),
});
export type RecItem = z.infer<typeof recItemSchema>;

const picksSchema = z.object({
  id: z.string(),
  items: z.array(recItemSchema).describe('Five, unless the catalogue has fewer left.'),
});

export const recsApi = {
  quick: defineEndpoint({
    method: 'POST',
    path: '/rec/quick',
    summary: `Pick five titles for a mood; 409 with fewer than ${MARKS_FOR_RECS} marks`,
    body: z.object({ mediaType: mediaTypeSchema, answers: moodSchema.default({}) }),
    response: picksSchema,
  }),
  group: defineEndpoint({
    method: 'POST',
    path: '/rec/group',
    summary: 'Pick five titles for the user and some of their friends',
    body: z.object({
      mediaType: mediaTypeSchema,
      usernames: z
        .array(usernameSchema)
        .min(1, 'Choose at least one friend.')
        .max(MAX_GROUP_SIZE - 1, `Choose at most ${MAX_GROUP_SIZE - 1} friends.`),
    }),
    response: picksSchema,
  }),
};
