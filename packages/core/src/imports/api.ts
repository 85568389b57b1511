import { z } from 'zod';
import { defineEndpoint, okSchema, pageOf, pageQuery } from '../api';
import { mediaTypeSchema } from '../catalog';
import { markStateSchema } from '../library';
import {
  dateOrderSchema,
  importCountsSchema,
  importDetailSchema,
  importEffectsSchema,
  importKindSchema,
  importPreviewSchema,
  importSummarySchema,
  ratingScaleSchema,
} from './import';
import { MAX_IMPORT_BYTES } from './limits';
import {
  importEffectSchema,
  importRowEditSchema,
  importRowSchema,
  importRowStatusSchema,
  ownTitleSchema,
} from './row';

const importParams = z.object({ id: z.uuid() });
const rowParams = importParams.extend({ rowId: z.coerce.number<number>().int().min(1).max(1e9) });
const editedRow = z.object({ row: importRowSchema, counts: importCountsSchema });

export const importsApi = {
  create: defineEndpoint({
    method: 'POST',
    path: '/imports',
    summary: 'Upload a CSV, a ZIP or pasted UTF-8 text; a small one comes back ready for review',
    query: z.object({
      kind: importKindSchema.describe('A ZIP is sent as csv.'),
      mediaType: mediaTypeSchema.default('movie').describe('For records that name none.'),
      fileName: z.string().max(500).optional().describe('It tells a watchlist from a watched log.'),
      state: markStateSchema
        .optional()
        .describe('For records that name none. Left out: watched, unless the file suggests more.'),
    }),
    upload: { maxBytes: MAX_IMPORT_BYTES },
    status: 201,
    response: importDetailSchema,
  }),
  all: defineEndpoint({
    method: 'GET',
    path: '/imports',
    summary: 'List past imports, newest first',
    query: pageQuery,
    response: pageOf(importSummarySchema),
  }),
  one: defineEndpoint({
    method: 'GET',
    path: '/imports/:id',
    summary: 'Read an import: its progress, counts, assumptions and lists',
    params: importParams,
    response: importDetailSchema,
  }),
  configure: defineEndpoint({
    method: 'PATCH',
    path: '/imports/:id',
    summary: 'Change what was assumed, or which lists to make; only before saving',
    params: importParams,
    body: z
      .object({
        states: z.record(z.string(), markStateSchema.nullable()).describe('By group.'),
        ratingScale: ratingScaleSchema,
        dateOrder: dateOrderSchema,
        chosenListIds: z.array(z.number().int()).describe('All that are to be made.'),
      })
      .partial(),
    response: importDetailSchema,
  }),
  rows: defineEndpoint({
    method: 'GET',
    path: '/imports/:id/rows',
    summary: 'Page through the rows; the cursor stays good while rows are edited',
    params: importParams,
    query: pageQuery.extend({
      status: importRowStatusSchema.optional(),
      effect: z
        .enum([...importEffectSchema.options, 'conflict'])
        .optional()
        .describe('The matched rows behind one figure of the preview.'),
    }),
    response: pageOf(importRowSchema),
  }),
  editRow: defineEndpoint({
    method: 'PATCH',
    path: '/imports/:id/rows/:rowId',
    summary: 'Change any row that is not saved, also in an import that is',
    params: rowParams,
    body: importRowEditSchema,
    response: editedRow,
  }),
  addOwnTitle: defineEndpoint({
    method: 'POST',
    path: '/imports/:id/rows/:rowId/own-title',
    summary: 'Match a row to a new title that only this user sees',
    params: rowParams,
    body: ownTitleSchema,
    response: editedRow,
  }),
  preview: defineEndpoint({
    method: 'GET',
    path: '/imports/:id/preview',
    summary: 'Count what saving now would add, change and leave alone',
    params: importParams,
    response: importPreviewSchema,
  }),
  save: defineEndpoint({
    method: 'POST',
    path: '/imports/:id/save',
    summary: 'Save the matched rows that are not saved yet, all or nothing',
    params: importParams,
    response: importDetailSchema.extend({ saved: importEffectsSchema }),
  }),
  undo: defineEndpoint({
    method: 'POST',
    path: '/imports/:id/undo',
    summary: 'Take back every save of an import, keeping later edits, and reopen its review',
    params: importParams,
    response: importDetailSchema.extend({ restored: z.number().describe('Marks taken back.') }),
  }),
  matchAgain: defineEndpoint({
    method: 'POST',
    path: '/imports/:id/match-again',
    summary: 'Match the ambiguous and unmatched rows anew; poll where it comes back parsing',
    params: importParams,
    response: importDetailSchema,
  }),
  discard: defineEndpoint({
    method: 'DELETE',
    path: '/imports/:id',
    summary: 'Delete an import with its rows; saved marks stay, and can no longer be undone',
    params: importParams,
    response: okSchema,
  }),
  export: defineEndpoint({
    method: 'GET',
    path: '/library/export',
    summary: 'Write the library as a CSV file that imports back',
    response: z.object({ fileName: z.string(), text: z.string() }),
  }),
};
