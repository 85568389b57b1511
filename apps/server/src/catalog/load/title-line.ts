import { mediaTypeSchema, titleIdSchema } from '@twinpicks/core';
import { z } from 'zod';
import { isStorable } from '../../http/validation';
import type { CatalogTitle } from '../catalog-title';
import { MAX_ALT_NAMES } from '../merge/combine';

const MAX_NAME_LENGTH = 1000;
const MAX_SYNOPSIS_LENGTH = 10_000;
const MAX_LIST_LENGTH = 200;

const name = z.string().trim().max(MAX_NAME_LENGTH);
const names = z.array(name).max(MAX_LIST_LENGTH).nullish();
/** A file that was converted from CSV has its numbers as text. */
const numeric = (range: z.ZodNumber): z.ZodOptional<z.ZodType<number | null, unknown>> =>
  z
    .union([range, z.string().regex(z.regexes.number).transform(Number).pipe(range), z.null()])
    .optional();
const length = numeric(z.number().min(0).max(1_000_000));

const lineSchema = z.object({
  id: titleIdSchema,
  mediaType: mediaTypeSchema,
  name: name.min(1),
  altNames: names,
  year: numeric(z.int().min(-9999).max(9999)),
  creators: names,
  genres: names,
  posterUrl: z.string().max(2000).nullish(),
  synopsis: z.string().max(MAX_SYNOPSIS_LENGTH).nullish(),
  externalIds: z.record(name, z.union([name, z.number()]).nullish()).nullish(),
  runtimeMinutes: length,
  pages: length,
  popularity: numeric(z.number().min(0)),
  averageRating: numeric(z.number().min(0).max(10)),
});

/** A line of a JSON Lines catalogue, which is also what each dump's reader makes. */
export type TitleLine = z.output<typeof lineSchema>;

const distinct = (list: string[] | null | undefined): string[] => [
  ...new Set(list?.filter(Boolean)),
];

/** Null for a line that is no valid title. */
export function readTitleLine(input: unknown): CatalogTitle | null {
  const { data: line } = lineSchema.safeParse(input);
  if (!line || !isStorable(line)) return null;
  const externalIds = Object.entries(line.externalIds ?? {}).filter(([, id]) => id);
  return {
    id: line.id,
    mediaType: line.mediaType,
    name: line.name,
    altNames: distinct(line.altNames).slice(0, MAX_ALT_NAMES),
    year: line.year ?? null,
    creators: distinct(line.creators),
    genres: distinct(line.genres),
    posterUrl: line.posterUrl || null,
    synopsis: line.synopsis || null,
    externalIds: Object.fromEntries(externalIds.map(([source, id]) => [source, `${id}`])),
    runtimeMinutes: Math.round(line.runtimeMinutes ?? 0) || null,
    pages: Math.round(line.pages ?? 0) || null,
    popularity: line.popularity ?? 0,
    averageRating: line.averageRating ?? null,
    ownerId: null,
  };
}
