import { z } from 'zod';
import { defineEndpoint, pageOf, pageQuery } from '../api';
import { mediaTypeSchema, titleParams, titleSchema } from './title';

export const MAX_SEARCH_LENGTH = 200;

export const catalogApi = {
  search: defineEndpoint({
    method: 'GET',
    path: '/catalog/search',
    summary: 'Search titles, of one media type or of all',
    query: pageQuery.extend({
      q: z.string().trim().min(1).max(MAX_SEARCH_LENGTH),
      type: mediaTypeSchema.optional(),
    }),
    response: pageOf(titleSchema),
  }),
  title: defineEndpoint({
    method: 'GET',
    path: '/catalog/title/:titleId',
    summary: 'Read a title, by its id or an alias',
    params: titleParams,
    response: titleSchema,
  }),
};
