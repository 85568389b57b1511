import { z } from 'zod';
import { timeSchema } from '../api';
import { titleSummarySchema } from '../catalog';
import { applyMarkEdit, type Mark } from '../library';

export const MAX_LIST_NAME_LENGTH = 40;
export const MAX_CUSTOM_LISTS = 1000;
export const MAX_LIST_ITEMS = 20_000;

/** Views of a mark's state. The state is also the list's id. */
export const BUILT_IN_LISTS = ['watchlist', 'watching', 'reading'] as const;
export type BuiltInListId = (typeof BUILT_IN_LISTS)[number];

export const BUILT_IN_LIST_NAMES: Record<BuiltInListId, string> = {
  watchlist: 'Watchlist',
  watching: 'Currently watching',
  reading: 'Currently reading',
};

export function isBuiltInList(listId: string): listId is BuiltInListId {
  return (BUILT_IN_LISTS as readonly string[]).includes(listId);
}

export const listIdSchema = z.union(
  [z.enum(BUILT_IN_LISTS), z.uuid().toLowerCase()],
  'Use watchlist, watching, reading or the uuid of a list.',
);

export const listNameSchema = z
  .string()
  .trim()
  .min(1, 'Give the list a name.')
  .max(MAX_LIST_NAME_LENGTH, `Use at most ${MAX_LIST_NAME_LENGTH} characters.`)
  .regex(/^\P{Cc}*$/u, 'Keep the name to one line of text.');

export const listSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum([...BUILT_IN_LISTS, 'custom']),
  position: z.number().describe('Custom lists sort by it, after the built-in ones.'),
  revision: z.number().describe("Rises with each change to a custom list's items."),
  updatedAt: timeSchema.describe('No earlier than any edit of its name or items.'),
});
export type TitleList = z.infer<typeof listSchema>;

export const listItemSchema = z.object({
  title: titleSummarySchema,
  position: z.number(),
  addedAt: timeSchema,
});
export type TitleListItem = z.infer<typeof listItemSchema>;

/** Either end is left out where a title only joins a list, or only leaves one. */
export interface ListMove {
  to?: string;
  from?: string;
}

/** The mark after a move. Only the built-in lists touch it. */
export function markAfterMove(mark: Mark, { to, from }: ListMove, at: string): Mark {
  if (to && isBuiltInList(to)) return applyMarkEdit(mark, { state: to, source: 'search', at });
  return from === mark.state ? applyMarkEdit(mark, { state: null, source: 'search', at }) : mark;
}
