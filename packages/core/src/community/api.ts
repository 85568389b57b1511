import { z } from 'zod';
import { defineEndpoint, timeSchema } from '../api';
import { mediaTypeSchema, titleSummarySchema } from '../catalog';
import { COMMUNITY_SECTIONS } from './rules';

export const publicRatingSchema = z.object({
  title: titleSummarySchema,
  avgRating: z.number(),
  ratingCount: z.number(),
});
export type PublicRating = z.infer<typeof publicRatingSchema>;

export const communityStatSchema = publicRatingSchema.extend({
  ratingStdDev: z.number(),
  deltaRank: z.number().describe('Places risen since the week before.'),
});
export type CommunityStat = z.infer<typeof communityStatSchema>;

export const communityPageSchema = z.object({
  week: z.string().nullable().describe('Its Monday. Null until the first nightly run.'),
  computedAt: timeSchema.nullable(),
  hasSamples: z.boolean().describe("The demo's sample accounts count in the figures."),
  sections: z.record(z.enum(COMMUNITY_SECTIONS), z.array(communityStatSchema)),
});
export type CommunityFigures = z.infer<typeof communityPageSchema>;

export const communityApi = {
  page: defineEndpoint({
    method: 'GET',
    path: '/community/:mediaType',
    summary: 'Read the Board, Hidden Gems, Heating Up and Most Debated',
    params: z.object({ mediaType: mediaTypeSchema }),
    response: communityPageSchema,
  }),
};
