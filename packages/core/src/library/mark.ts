import { z } from 'zod';
import { timeSchema } from '../api';
import type { MediaType } from '../catalog';

export const MARK_STATES = ['watched', 'watchlist', 'watching', 'reading', 'skipped'] as const;
export const markStateSchema = z.enum(MARK_STATES);
export type MarkState = z.infer<typeof markStateSchema>;

export const MARK_SOURCES = ['swipe', 'import', 'search', 'rec'] as const;
export const markSourceSchema = z.enum(MARK_SOURCES);
export type MarkSource = z.infer<typeof markSourceSchema>;

export const ratingSchema = z.number().int().min(1).max(10);

export const STARTING_RANK_SCORE = 1500;

/**
 * All that one person holds on one title. State, rating and privacy each carry the time of their
 * last edit, so that edits from two devices merge field by field.
 */
export const markSchema = z.object({
  titleId: z.string(),
  state: markStateSchema.nullable().describe('Null once cleared; rating and rank are kept.'),
  stateAt: timeSchema.nullable(),
  source: markSourceSchema,
  watchedOn: z.string().nullable().describe('A calendar date, where an import knew one.'),
  position: z.number().nullable().describe("Its place in its state's list, once moved there."),
  rating: z.number().nullable(),
  ratedAt: timeSchema.nullable(),
  isPrivate: z.boolean(),
  privateAt: timeSchema.nullable(),
  rankScore: z.number(),
  comparisons: z.number(),
  updatedAt: timeSchema.describe('No earlier than any of its other times.'),
});
export type Mark = z.infer<typeof markSchema>;

/** The mark of a title that was never touched. */
export function blankMark(titleId: string): Mark {
  return {
    titleId,
    state: null,
    stateAt: null,
    source: 'search',
    watchedOn: null,
    position: null,
    rating: null,
    ratedAt: null,
    isPrivate: false,
    privateAt: null,
    rankScore: STARTING_RANK_SCORE,
    comparisons: 0,
    updatedAt: new Date(0).toISOString(),
  };
}

export function inProgressState(mediaType: MediaType): 'watching' | 'reading' {
  return mediaType === 'book' ? 'reading' : 'watching';
}

export function stateFits(state: MarkState, mediaType: MediaType): boolean {
  return (state !== 'watching' && state !== 'reading') || state === inProgressState(mediaType);
}
