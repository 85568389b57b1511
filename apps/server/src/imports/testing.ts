import { importsApi, type EndpointInput, type ImportDetail, type ImportRow } from '@twinpicks/core';
import { strToU8, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues.js';
import type { ApiClient } from '../testing/api-client';
import { until } from '../testing/process';

type Query = Partial<EndpointInput<typeof importsApi.create>['query']>;

export const RATINGS_HEADER = 'Date,Name,Year,Letterboxd URI,Rating';

export const zipOf = (files: Record<string, string>): Uint8Array =>
  zipSync(mapValues(files, text => strToU8(text)));

export function whenMatched(user: ApiClient, id: string): Promise<ImportDetail> {
  return until(
    'review',
    async () => {
      const found = await user.call(importsApi.one, { params: { id } });
      return found.status !== 'parsing' && found;
    },
    110,
  );
}

/** Uploads a file and waits for its review. */
export async function uploadForReview(
  user: ApiClient,
  content: string | Uint8Array,
  query: Query = {},
): Promise<ImportDetail & { params: { id: string } }> {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  const { id } = await user.call(importsApi.create, { query: { kind: 'csv', ...query }, bytes });
  return { ...(await whenMatched(user, id)), params: { id } };
}

export async function allRows(user: ApiClient, id: string): Promise<ImportRow[]> {
  const rows: ImportRow[] = [];
  let cursor: string | undefined;
  do {
    const page = await user.call(importsApi.rows, {
      params: { id },
      query: { limit: 500, cursor },
    });
    rows.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}
