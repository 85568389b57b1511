import { z } from 'zod';
import { defineEndpoint, editStamp, okSchema, pageOf, pageQuery } from '../api';
import { titleIdSchema } from '../catalog';
import { markSchema } from '../library';
import { listIdSchema, listItemSchema, listNameSchema, listSchema } from './list';

const customListId = z
  .uuid("Use the uuid of a custom list; built-in lists can't change.")
  .toLowerCase();
const customListParams = z.object({ listId: customListId });
const itemParams = z.object({ listId: listIdSchema, titleId: titleIdSchema });

export const listsApi = {
  all: defineEndpoint({
    method: 'GET',
    path: '/lists',
    summary: 'List the built-in lists and then the custom ones, in order',
    response: z.object({ items: z.array(listSchema) }),
  }),
  items: defineEndpoint({
    method: 'GET',
    path: '/lists/:listId/items',
    summary: "Page through a list's titles, in order",
    params: z.object({ listId: listIdSchema }),
    query: pageQuery,
    response: pageOf(listItemSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/lists',
    summary: 'Make a custom list, under an id that the client chose',
    body: editStamp.extend({ id: customListId, name: listNameSchema }),
    response: okSchema,
  }),
  rename: defineEndpoint({
    method: 'PATCH',
    path: '/lists/:listId',
    summary: 'Rename a custom list',
    params: customListParams,
    body: editStamp.extend({ name: listNameSchema }),
    response: okSchema,
  }),
  reorder: defineEndpoint({
    method: 'POST',
    path: '/lists/:listId/reorder',
    summary: 'Put a custom list after another, or first',
    params: customListParams,
    body: editStamp.extend({ afterId: customListId.nullable() }),
    response: okSchema,
  }),
  delete: defineEndpoint({
    method: 'DELETE',
    path: '/lists/:listId',
    summary: "Delete a custom list, leaving its titles' marks alone",
    params: customListParams,
    query: editStamp,
    response: okSchema,
  }),
  addItem: defineEndpoint({
    method: 'PUT',
    path: '/lists/:listId/items/:titleId',
    summary: 'Add a title to a list; with `fromListId`, move it from that one',
    params: itemParams,
    body: editStamp.extend({ fromListId: listIdSchema.optional() }),
    response: markSchema,
  }),
  reorderItem: defineEndpoint({
    method: 'POST',
    path: '/lists/:listId/items/:titleId/reorder',
    summary: 'Put a title after another in its list, or first',
    params: itemParams,
    body: editStamp.extend({ afterId: titleIdSchema.nullable() }),
    response: okSchema,
  }),
  removeItem: defineEndpoint({
    method: 'DELETE',
    path: '/lists/:listId/items/:titleId',
    summary: 'Take a title out of a list',
    params: itemParams,
    query: editStamp,
    response: markSchema,
  }),
};
