import { z } from 'zod';
import { defineEndpoint, pageOf, pageQuery } from '../api';
import { mediaTypeSchema, titleSchema } from '../catalog';

export const feedSchema = z.object({
  key: z.string().describe('`for-you`, `popular`, `genre:Drama` or `decade:1990`.'),
  kind: z.enum(['for-you', 'popular', 'genre', 'decade']),
  label: z.string(),
});
export type Feed = z.infer<typeof feedSchema>;

export const feedsApi = {
  list: defineEndpoint({
    method: 'GET',
    path: '/feeds',
    summary: 'List the swipe feeds of a media type',
    query: z.object({ type: mediaTypeSchema }),
    response: z.object({ items: z.array(feedSchema) }),
  }),
  cards: defineEndpoint({
    method: 'GET',
    path: '/feeds/:key',
    summary: "Page through a feed's unmarked titles",
    params: z.object({ key: z.string().max(100) }),
    query: pageQuery.extend({ type: mediaTypeSchema }),
    response: pageOf(titleSchema),
  }),
};
