import { z } from 'zod';
import { regionSchema } from '../accounts';
import { defineEndpoint } from '../api';
import { titleParams } from '../catalog';
import { offerSchema } from './offer';

export const availabilityApi = {
  ofTitle: defineEndpoint({
    method: 'GET',
    path: '/availability/:titleId',
    summary: 'List where to stream, rent or buy a title',
    params: titleParams,
    query: z.object({ region: regionSchema.optional().describe("The user's own by default.") }),
    response: z.object({
      titleId: z.string(),
      region: regionSchema,
      offers: z.array(offerSchema).describe('Empty means no data, not that there is no offer.'),
      mayBeOutOfDate: z.boolean(),
    }),
  }),
};
