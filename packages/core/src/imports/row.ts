import { z } from 'zod';
import { mediaTypeSchema, titleIdSchema, titleSchema, titleSummarySchema } from '../catalog';
import { markStateSchema, ratingSchema } from '../library';
import { MAX_IMPORT_NAME_LENGTH } from './limits';

export const importRowStatusSchema = z.enum(['matched', 'ambiguous', 'unmatched', 'ignored']);
export type ImportRowStatus = z.infer<typeof importRowStatusSchema>;

export const importEffectSchema = z.enum(['add', 'change', 'keep']);
export type ImportEffect = z.infer<typeof importEffectSchema>;

const keptRatingSchema = z.enum(['stored', 'imported']);
export type KeptRating = z.infer<typeof keptRatingSchema>;

const importSourceSchema = z.object({
  file: z.string().nullable().describe('Its path, in a ZIP.'),
  line: z.number(),
  text: z.string().describe('The pasted line, or the cells that the import uses.'),
});
export type ImportSource = z.infer<typeof importSourceSchema>;

const stateAndRating = z.object({
  state: markStateSchema.nullable(),
  rating: z.number().nullable(),
});

export const importRowSchema = z.object({
  id: z.number().describe('Unique in its import. Rows come in this order.'),
  lines: z.array(z.number()).describe('The 1-based line of each of its records.'),
  sources: z.array(importSourceSchema).describe('The first few of those records.'),
  name: z.string().describe('As read from the source: start a search or an own title from it.'),
  year: z.number().nullable(),
  creator: z.string().nullable(),
  mediaType: mediaTypeSchema,
  status: importRowStatusSchema,
  reason: z.string().nullable().describe('A sentence on why it is not matched.'),
  warning: z.string().nullable().describe('A sentence on a cell that could not be read.'),
  titleId: z.string().nullable().describe('Set where it is matched.'),
  title: titleSummarySchema.nullable(),
  candidates: z.array(titleSchema).describe('Up to five, best first.'),
  state: markStateSchema.nullable().describe('Null where it only belongs to a list.'),
  rating: z.number().nullable().describe('Out of 10.'),
  watchedOn: z.string().nullable(),
  isSkipped: z.boolean().describe('By the user. Its status is then ignored.'),
  isSaved: z.boolean().describe('It can be edited again only after an undo.'),
  outcome: z
    .object({
      effect: importEffectSchema,
      before: stateAndRating,
      after: stateAndRating,
      conflict: z
        .object({ stored: z.number(), imported: z.number(), kept: keptRatingSchema.nullable() })
        .nullable()
        .describe('Two ratings that no date decides between. Answer with `keepRating`.'),
    })
    .nullable()
    .describe('What saving does, for a matched row that is not saved yet.'),
});
export type ImportRow = z.infer<typeof importRowSchema>;

/** A field that is left out stays as it is. */
export const importRowEditSchema = z
  .object({
    titleId: titleIdSchema.describe('Matches the row, and ends a skip.'),
    isSkipped: z.boolean(),
    state: markStateSchema.nullable(),
    rating: ratingSchema.nullable().describe('A rating makes it watched, unless `state` is sent.'),
    keepRating: keptRatingSchema,
  })
  .partial()
  .refine(edit => Object.keys(edit).length > 0, 'Send at least one field to change.');
export type ImportRowEdit = z.infer<typeof importRowEditSchema>;

const oneLine = z
  .string()
  .trim()
  .max(MAX_IMPORT_NAME_LENGTH, `Use at most ${MAX_IMPORT_NAME_LENGTH} characters.`)
  .regex(/^\P{Cc}*$/u, 'Keep it to one line of text.');
const YEAR_RULE = 'Give a year such as 1999.';

export const ownTitleSchema = z.object({
  mediaType: mediaTypeSchema,
  name: oneLine.min(1, 'Give the title a name.'),
  year: z.number(YEAR_RULE).int(YEAR_RULE).min(-3000, YEAR_RULE).max(2200, YEAR_RULE).nullish(),
  creator: oneLine.nullish(),
});
export type OwnTitle = z.infer<typeof ownTitleSchema>;
