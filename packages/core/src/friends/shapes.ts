import { z } from 'zod';
import { usernameSchema } from '../accounts';
import { mediaTypeSchema, titleSummarySchema } from '../catalog';
import { RELATIONS } from './friendship';

export const MAX_FRIENDS = 1000;

export const usernameParams = z.object({ username: usernameSchema });

/** All that a stranger learns of a person. */
export const personSchema = z.object({ username: z.string(), isSample: z.boolean() });
export type Person = z.infer<typeof personSchema>;

export const relatedPersonSchema = personSchema.extend({ relation: z.enum(RELATIONS) });
export type RelatedPerson = z.infer<typeof relatedPersonSchema>;

export const listedFriendSchema = personSchema.extend({
  overall: z.number().nullable(),
  shared: z.number().describe('The titles behind the score, or all shared ones without a score.'),
});
export type ListedFriend = z.infer<typeof listedFriendSchema>;

const hubTwinSchema = z.object({
  percent: z.number().nullable(),
  shared: z.number(),
  judged: z.number(),
  overlap: z.number().nullable(),
  agreement: z.number().nullable(),
});

export const twinSchema = z.object({
  overall: z.number().nullable(),
  shared: listedFriendSchema.shape.shared,
  hubs: z.record(mediaTypeSchema, hubTwinSchema),
});
export type Twin = z.infer<typeof twinSchema>;

export const COMPARISONS = ['theyLoved', 'bothLoved', 'disagree', 'bothWant', 'shared'] as const;
export const comparisonSchema = z.enum(COMPARISONS);
export type Comparison = z.infer<typeof comparisonSchema>;

export const comparedTitleSchema = z.object({
  title: titleSummarySchema,
  myRating: z.number().nullable(),
  theirRating: z.number().nullable(),
});
export type ComparedTitle = z.infer<typeof comparedTitleSchema>;

const sharedLikingSchema = z.object({ name: z.string(), mine: z.number(), theirs: z.number() });
/** A genre or creator, with how many such titles each of the two watched and did not dislike. */
export type SharedLiking = z.infer<typeof sharedLikingSchema>;

export const hubComparisonSchema = z.object({
  mediaType: mediaTypeSchema,
  lists: z.record(
    comparisonSchema,
    z.object({ total: z.number(), items: z.array(comparedTitleSchema) }),
  ),
  genres: z.array(sharedLikingSchema),
  creators: z.array(sharedLikingSchema),
  feedSize: z.number().describe('How many of their watched titles the viewer has not marked.'),
});
export type HubComparison = z.infer<typeof hubComparisonSchema>;
