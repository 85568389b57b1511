import { catalogApi, type MediaType, type Title } from '@twinpicks/core';
import type { ApiClient } from '../../apps/server/src/testing/api-client';

/** The catalogue's title of exactly this name. */
export async function findTitle(
  client: ApiClient,
  name: string,
  type: MediaType = 'movie',
): Promise<Title> {
  const { items } = await client.call(catalogApi.search, { query: { q: name, type } });
  const title = items.find(item => item.name === name);
  if (!title) throw new Error(`The catalogue has no ${type} named ${name}.`);
  return title;
}
