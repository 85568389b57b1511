import { z } from 'zod';

export const MAX_PAGE_SIZE = 500;

export const errorSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorSchema>;

export const okSchema = z.object({ ok: z.literal(true) });
export const OK = { ok: true } as const;

/** A time that the server wrote, always in UTC with milliseconds, so such times sort as text. */
export const timeSchema = z.string().meta({ format: 'date-time' });

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(30),
  cursor: z.string().max(1000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Carried by every edit that the app can queue offline. A repeat of an `opId` changes nothing. */
export const editStamp = z.object({ opId: z.uuid(), at: z.iso.datetime({ offset: true }) });
export type EditStamp = z.infer<typeof editStamp>;
