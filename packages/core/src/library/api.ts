import { z } from 'zod';
import { defineEndpoint, editStamp, pageOf, pageQuery, timeSchema } from '../api';
import { titleParams, titleSummarySchema } from '../catalog';
import { markSchema, markSourceSchema, markStateSchema, ratingSchema } from './mark';

export const libraryApi = {
  putMark: defineEndpoint({
    method: 'PUT',
    path: '/marks/:titleId',
    summary: 'Mark, rate or hide a title; a field left out is kept, and null clears it',
    params: titleParams,
    body: editStamp
      .extend({
        state: markStateSchema.nullish(),
        rating: ratingSchema.nullish(),
        isPrivate: z.boolean().optional(),
        source: markSourceSchema,
      })
      .refine(edit => [edit.state, edit.rating, edit.isPrivate].some(part => part !== undefined), {
        path: ['state'],
        message: 'Send a state, a rating or isPrivate.',
      }),
    response: markSchema,
  }),
  undoMark: defineEndpoint({
    method: 'POST',
    path: '/marks/:titleId/undo',
    summary: 'Take back one edit of a mark, keeping any made since',
    params: titleParams,
    body: editStamp.extend({ undoneOpId: z.uuid() }),
    response: markSchema,
  }),
  marks: defineEndpoint({
    method: 'GET',
    path: '/marks',
    summary: 'List marks, by title id',
    query: pageQuery.extend({ state: markStateSchema.optional() }),
    response: pageOf(markSchema),
  }),
  changes: defineEndpoint({
    method: 'GET',
    path: '/library/changes',
    summary: 'List the marks that changed after a library version, cleared ones included',
    query: pageQuery.extend({ since: z.coerce.number<number>().int().min(0).default(0) }),
    response: pageOf(z.object({ mark: markSchema, title: titleSummarySchema })).extend({
      version: z
        .number()
        .describe("The last page's is the next `since`. Below `since`, start again from 0."),
      now: timeSchema.describe("The server's clock, to correct the device's by."),
    }),
  }),
};
