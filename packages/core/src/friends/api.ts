import { z } from 'zod';
import { defineEndpoint, pageOf, pageQuery } from '../api';
import { mediaTypeSchema, titleParams, titleSchema } from '../catalog';
import { SHARED_STATES } from './privacy';
import {
  comparedTitleSchema,
  comparisonSchema,
  hubComparisonSchema,
  listedFriendSchema,
  personSchema,
  relatedPersonSchema,
  twinSchema,
  usernameParams,
} from './shapes';

const friendMarkSchema = personSchema.extend({
  state: z.enum(SHARED_STATES),
  rating: z.number().nullable(),
});

// No GET has a fixed word right after /friends/, since that word could be somebody's username.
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
  list: defineEndpoint({
    method: 'GET',
    path: '/friends',
    summary: 'List friends with their overall Twin scores, best first, and open requests',
    response: z.object({
      friends: z.array(listedFriendSchema),
      incoming: z.array(personSchema),
      outgoing: z.array(personSchema),
    }),
  }),
  requestCount: defineEndpoint({
    method: 'GET',
    path: '/friend-requests/count',
    summary: 'Count the requests that wait for an answer',
    response: z.object({ count: z.number() }),
  }),
  profile: defineEndpoint({
    method: 'GET',
    path: '/friends/:username',
    summary: 'Read the Twin score with a friend',
    params: usernameParams,
    response: personSchema.extend({ twin: twinSchema }),
  }),
  comparison: defineEndpoint({
    method: 'GET',
    path: '/friends/:username/comparison',
    summary: 'Compare one hub with a friend: the start of each list, and shared likings',
    params: usernameParams,
    query: z.object({ type: mediaTypeSchema }),
    response: hubComparisonSchema,
  }),
  comparedTitles: defineEndpoint({
    method: 'GET',
    path: '/friends/:username/titles',
    summary: 'Page through one list of the comparison',
    params: usernameParams,
    query: pageQuery.extend({ type: mediaTypeSchema, list: comparisonSchema.default('shared') }),
    response: pageOf(comparedTitleSchema),
  }),
  unseenFeed: defineEndpoint({
    method: 'GET',
    path: '/friends/:username/feed',
    summary: "Deal a friend's watched titles that the user has not marked, best known first",
    params: usernameParams,
    query: pageQuery.extend({ type: mediaTypeSchema }),
    response: pageOf(titleSchema),
  }),
  marksOfTitle: defineEndpoint({
    method: 'GET',
    path: '/friend-marks/:titleId',
    summary: "List friends' marks of one title, highest rating first",
    params: titleParams,
    response: z.object({ items: z.array(friendMarkSchema) }),
  }),
};
