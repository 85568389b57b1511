import { z } from 'zod';
import { timeSchema } from '../api';
import { mediaTypeSchema } from '../catalog';
import { markStateSchema } from '../library';

export const importKindSchema = z.enum(['csv', 'paste']);
export type ImportKind = z.infer<typeof importKindSchema>;

const importStatusSchema = z.enum(['parsing', 'review', 'saved', 'failed']);
export type ImportStatus = z.infer<typeof importStatusSchema>;

export const RATING_SCALES = [5, 10, 100] as const;
export const ratingScaleSchema = z.literal(RATING_SCALES);
export type RatingScale = z.infer<typeof ratingScaleSchema>;

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** The first four count rows. With `repeats` they add up to the import's `records`. */
export const importCountsSchema = z.object({
  matched: z.number(),
  ambiguous: z.number(),
  unmatched: z.number(),
  ignored: z.number().describe('Headings, episodes and rows that the user skipped.'),
  repeats: z.number().describe('Further records of a title that already has a row.'),
});
export type ImportCounts = z.infer<typeof importCountsSchema>;

/** What the input left open. A part is empty or null where nothing had to be assumed. */
const importAssumptionsSchema = z.object({
  states: z.array(
    z.object({
      group: z.string().describe('The key to send back.'),
      label: z.string().describe('Such as "Titles with no state" or "Marked “did-not-finish”".'),
      records: z.number(),
      state: markStateSchema
        .nullable()
        .describe('Null leaves them unmarked. Watching stands for reading too.'),
    }),
  ),
  ratingScale: ratingScaleSchema.nullable().describe('What bare ratings are out of.'),
  dates: z
    .object({
      example: z.string().describe('As the file writes it, such as 03/04/2021.'),
      order: dateOrderSchema.nullable().describe('Until chosen, such dates count as unknown.'),
    })
    .nullable(),
});
export type ImportAssumptions = z.infer<typeof importAssumptionsSchema>;

const importedListSchema = z.object({
  id: z.number(),
  name: z.string(),
  records: z.number(),
  isChosen: z.boolean().describe('Saving makes it a custom list, of its matched titles.'),
});
export type ImportedList = z.infer<typeof importedListSchema>;

const importedFileSchema = z.object({
  name: z.string(),
  records: z.number(),
  leftOut: z.string().nullable().describe('Why it was not read, such as "Deleted entries".'),
});
export type ImportedFile = z.infer<typeof importedFileSchema>;

export const importSummarySchema = z.object({
  id: z.string(),
  kind: importKindSchema,
  status: importStatusSchema.describe('Poll while parsing. An undo goes back to review.'),
  message: z.string().optional().describe('Why it failed.'),
  format: z.string().describe('Such as "Letterboxd", "IMDb", "CSV file" or "Pasted text".'),
  fileName: z.string().nullable(),
  mediaType: mediaTypeSchema.describe('The one that most of its records have.'),
  records: z.number(),
  counts: importCountsSchema.describe('Zeros until the first review is ready.'),
  progress: z.number().describe('From 0 to 1, while parsing.'),
  createdAt: timeSchema,
  savedAt: timeSchema.nullable(),
  undoneAt: timeSchema.nullable().describe('Set by an undo, and cleared by the next save.'),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importDetailSchema = importSummarySchema.extend({
  assumptions: importAssumptionsSchema,
  lists: z.array(importedListSchema),
  files: z.array(importedFileSchema).describe('The members of a ZIP; empty otherwise.'),
});
export type ImportDetail = z.infer<typeof importDetailSchema>;

/** Counts titles, of the matched rows that are not saved yet. */
export const importEffectsSchema = z.object({
  add: z.number().describe('Titles that get their first mark.'),
  change: z.number().describe('Marks that get a later state, a rating or a viewing date.'),
  keep: z.number().describe('Titles whose mark is left alone.'),
  lists: z.number().describe('Chosen lists that hold any of these titles.'),
});
export type ImportEffects = z.infer<typeof importEffectsSchema>;

export const importPreviewSchema = importEffectsSchema.extend({
  conflicts: z.number().describe('Ratings still to choose. Saving keeps the stored one of each.'),
  needsDateOrder: z.boolean().describe('A rating depends on it, so saving is refused until set.'),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
