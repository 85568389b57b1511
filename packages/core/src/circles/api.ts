import { z } from 'zod';
import { defineEndpoint, pageOf, pageQuery } from '../api';
import { mediaTypeSchema } from '../catalog';
import { publicRatingSchema } from '../community';
import { personSchema } from '../friends';

export const circleSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  seedGenres: z.array(z.string()),
  memberCount: z.number(),
  isJoined: z.boolean(),
});
export type TasteCircle = z.infer<typeof circleSchema>;

const params = z.object({ circleId: z.string().min(1).max(100) });
const query = z.object({ type: mediaTypeSchema.default('movie') });

export const circlesApi = {
  list: defineEndpoint({
    method: 'GET',
    path: '/circles',
    summary: "List the Taste Circles, best fit to the user's taste first",
    query,
    response: z.object({ circles: z.array(circleSchema) }),
  }),
  one: defineEndpoint({
    method: 'GET',
    path: '/circles/:circleId',
    summary: 'Read a circle and its top titles of one media type',
    params,
    query,
    response: circleSchema.extend({
      topTitles: z.array(publicRatingSchema),
      hasSamples: z.boolean().describe("Some members are the demo's sample accounts."),
    }),
  }),
  members: defineEndpoint({
    method: 'GET',
    path: '/circles/:circleId/members',
    summary: "List a circle's members, newest first",
    params,
    query: pageQuery,
    response: pageOf(personSchema),
  }),
  join: defineEndpoint({
    method: 'PUT',
    path: '/circles/:circleId/membership',
    summary: 'Join a circle',
    params,
    response: circleSchema,
  }),
  leave: defineEndpoint({
    method: 'DELETE',
    path: '/circles/:circleId/membership',
    summary: 'Leave a circle',
    params,
    response: circleSchema,
  }),
};
