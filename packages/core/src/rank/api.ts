import { z } from 'zod';
import { defineEndpoint, editStamp, pageOf, pageQuery, timeSchema } from '../api';
import { mediaTypeSchema, titleIdSchema, titleSummarySchema } from '../catalog';
import { markSchema } from '../library';

export const matchupSchema = z.object({
  id: z.string().describe('The `opId` that recorded it.'),
  winnerId: z.string(),
  loserId: z.string(),
  createdAt: timeSchema,
});
export type Matchup = z.infer<typeof matchupSchema>;

export const rankApi = {
  record: defineEndpoint({
    method: 'POST',
    path: '/matchups',
    summary: 'Record a win between two watched titles of one media type',
    body: editStamp.extend({ winnerId: titleIdSchema, loserId: titleIdSchema }),
    response: z.object({ winner: markSchema, loser: markSchema }),
  }),
  matchups: defineEndpoint({
    method: 'GET',
    path: '/matchups',
    summary: 'List matchups, the last one first',
    query: pageQuery,
    response: pageOf(matchupSchema),
  }),
  pair: defineEndpoint({
    method: 'GET',
    path: '/rank/pair',
    summary: 'Draw two watched titles to compare',
    query: z.object({ type: mediaTypeSchema }),
    response: z.object({
      pair: z.array(titleSummarySchema).nullable().describe('Null when no pair is left.'),
    }),
  }),
  rankings: defineEndpoint({
    method: 'GET',
    path: '/rankings',
    summary: 'List the watched titles of a media type by score',
    query: pageQuery.extend({ type: mediaTypeSchema }),
    response: pageOf(
      z.object({
        position: z.number(),
        title: titleSummarySchema,
        score: z.number(),
        comparisons: z.number(),
      }),
    ),
  }),
};
