import { firstSorted, type Page, type PageQuery } from '@twinpicks/core';
import { z } from 'zod';
import { invalid } from './errors';
import { isStorable } from './validation';

export const encodeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function decodeCursor<T>(schema: z.ZodType<T>, cursor: string | undefined): T | undefined {
  if (!cursor) return undefined;
  try {
    return schema.refine(isStorable).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'Pass the nextCursor of an earlier page.');
  }
}

/** A page from rows that were fetched with a limit of `limit + 1`. */
export function keysetPage<Row>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  return {
    items,
    nextCursor: rows.length > limit ? encodeCursor(positionOf(items.at(-1)!)) : null,
  };
}

const offsetSchema = z.int32().min(0);

export const decodeOffset = (cursor: string | undefined): number =>
  decodeCursor(offsetSchema, cursor) ?? 0;

/** A page of a list that is already in memory. */
export function slicePage<Item>(all: readonly Item[], { limit, cursor }: PageQuery): Page<Item> {
  const start = decodeOffset(cursor);
  const end = start + limit;
  return { items: all.slice(start, end), nextCursor: end < all.length ? encodeCursor(end) : null };
}

/** The same for a list in no order, of which only the pages up to this one are sorted. */
export function sortedPage<Item>(
  all: readonly Item[],
  compare: (a: Item, b: Item) => number,
  query: PageQuery,
): Page<Item> {
  return slicePage(firstSorted(all, decodeOffset(query.cursor) + query.limit + 1, compare), query);
}
