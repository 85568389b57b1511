import { z } from 'zod';

export const MEDIA_TYPES = ['movie', 'tv', 'book'] as const;
export const mediaTypeSchema = z.enum(MEDIA_TYPES);
export type MediaType = z.infer<typeof mediaTypeSchema>;

export const titleIdSchema = z.string().min(1).max(200);
export const titleParams = z.object({ titleId: titleIdSchema });

/** Enough to draw a poster card. The phone keeps one for every title in the library. */
export const titleSummarySchema = z.object({
  id: z.string(),
  mediaType: mediaTypeSchema,
  name: z.string(),
  year: z.number().nullable(),
  creators: z.array(z.string()),
  genres: z.array(z.string()),
  posterUrl: z.string().nullable(),
});
export type TitleSummary = z.infer<typeof titleSummarySchema>;

export const titleSchema = titleSummarySchema.extend({
  synopsis: z.string().nullable(),
  externalIds: z.record(z.string(), z.string()),
  runtimeMinutes: z.number().nullable(),
  pages: z.number().nullable(),
  popularity: z.number().describe('A vote count, comparable within one media type.'),
  averageRating: z.number().nullable(),
});
export type Title = z.infer<typeof titleSchema>;
