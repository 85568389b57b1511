import { z } from 'zod';
import { defineEndpoint, okSchema, timeSchema } from '../api';
import { reportSchema } from '../reports';
import { RELATIONS } from './friendship';
import { personSchema, relatedPersonSchema, usernameParams } from './shapes';

export const MIN_PEOPLE_QUERY = 2;
export const INVITE_DAYS = 14;

export const peopleApi = {
  search: defineEndpoint({
    method: 'GET',
    path: '/people',
    summary: 'Find up to 20 people by the start of their username',
    query: z.object({ q: z.string().trim().min(MIN_PEOPLE_QUERY).max(200) }),
    response: z.object({ items: z.array(relatedPersonSchema) }),
  }),
  report: defineEndpoint({
    method: 'POST',
    path: '/people/:username/report',
    summary: 'Report a person to the operator',
    params: usernameParams,
    body: reportSchema,
    response: okSchema,
  }),
  blocked: defineEndpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'List the people whom the user has blocked',
    response: z.object({ items: z.array(personSchema) }),
  }),
  block: defineEndpoint({
    method: 'PUT',
    path: '/blocks/:username',
    summary: 'Block a person, ending any friendship or request',
    params: usernameParams,
    response: okSchema,
  }),
  unblock: defineEndpoint({
    method: 'DELETE',
    path: '/blocks/:username',
    summary: 'Lift a block; the friendship does not come back',
    params: usernameParams,
    response: okSchema,
  }),
};

const inviteSchema = z.object({ url: z.string(), code: z.string(), expiresAt: timeSchema });
export type Invite = z.infer<typeof inviteSchema>;

const inviteParams = z.object({ code: z.string().min(1).max(100) });

export const invitesApi = {
  mine: defineEndpoint({
    method: 'GET',
    path: '/invite',
    summary: "Read the user's live invite, if there is one",
    response: z.object({ invite: inviteSchema.nullable() }),
  }),
  create: defineEndpoint({
    method: 'PUT',
    path: '/invite',
    summary: 'Make an invite, unless one is live',
    response: inviteSchema,
  }),
  revoke: defineEndpoint({
    method: 'DELETE',
    path: '/invite',
    summary: "Revoke the user's invite",
    response: okSchema,
  }),
  preview: defineEndpoint({
    method: 'GET',
    path: '/invites/:code',
    summary: 'Say whose invite this is',
    params: inviteParams,
    response: personSchema.extend({ relation: z.enum([...RELATIONS, 'self']) }),
  }),
  accept: defineEndpoint({
    method: 'POST',
    path: '/invites/:code/accept',
    summary: "Become friends with an invite's owner",
    params: inviteParams,
    response: relatedPersonSchema,
  }),
};
