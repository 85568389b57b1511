import { z } from 'zod';
import { defineEndpoint } from '../api';
import { recItemSchema } from '../recs';

export const weeklyApi = {
  read: defineEndpoint({
    method: 'GET',
    path: '/rec/weekly',
    summary: "Read a member's pick of the week, chosen anew once it is marked",
    response: z.object({
      week: z.string().describe("Its Monday, in the user's time zone."),
      item: recItemSchema.nullable().describe('Null when no unmarked title is left.'),
    }),
  }),
};
