import { z } from 'zod';
import { usernameSchema } from '../accounts';
import { defineEndpoint } from '../api';
import { RELATIONS } from './friendship';

export const MAX_FRIENDS = 1000;

export const usernameParams = z.object({ username: usernameSchema });

/** All that a stranger learns of a person. */
export const personSchema = z.object({ username: z.string(), isSample: z.boolean() });
export type Person = z.infer<typeof personSchema>;

const relatedPersonSchema = personSchema.extend({ relation: z.enum(RELATIONS) });
export type RelatedPerson = z.infer<typeof relatedPersonSchema>;

export const friendsApi = {
  request: defineEndpoint({
    method: 'POST',
    path: '/friends/requests',
    summary: 'Ask to be friends; if they have asked too, this accepts',
    body: usernameParams,
    response: relatedPersonSchema,
  }),
  accept: defineEndpoint({
    method: 'POST',
    path: '/friends/requests/:username/accept',
    summary: 'Accept a request',
    params: usernameParams,
    response: relatedPersonSchema,
  }),
  decline: defineEndpoint({
    method: 'POST',
    path: '/friends/requests/:username/decline',
    summary: 'Decline a request, without telling its sender',
    params: usernameParams,
    response: relatedPersonSchema,
  }),
  cancel: defineEndpoint({
    method: 'DELETE',
    path: '/friends/requests/:username',
    summary: 'Take back a request',
    params: usernameParams,
    response: relatedPersonSchema,
  }),
  unfriend: defineEndpoint({
    method: 'DELETE',
    path: '/friends/:username',
    summary: 'End a friendship',
    params: usernameParams,
    response: relatedPersonSchema,
  }),
};
